import { unsupported } from '../fields.js';

export function read({ message }) {
  if (message?.chat?.type !== 'private') return [];
  const { chat, from = chat } = message;
  return [
    {
      customer: {
        ids: [String(chat.id)],
        address: { chatId: String(chat.id) },
        name: [from.first_name, from.last_name].filter(Boolean).join(' '),
      },
      externalId: String(message.message_id),
      at: message.date * 1000,
      ...(message.text ? { text: message.text } : unsupported),
    },
  ];
}
