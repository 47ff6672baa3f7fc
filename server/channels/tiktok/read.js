import { unsupported } from '../fields.js';

export function read({ event, user_openid: account, content: json }) {
  if (event !== 'im_receive_msg') return [];
  const content = JSON.parse(json);
  return [
    {
      account,
      customer: {
        ids: [content.unique_identifier],
        address: { conversationId: content.conversation_id },
        name: content.from,
      },
      externalId: content.message_id,
      at: Number(content.timestamp),
      ...(content.type === 'text' ? { text: content.text.body } : unsupported),
    },
  ];
}
