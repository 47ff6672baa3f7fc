import { call } from './api.js';

export async function send(line, { address, text }) {
  const { message } = await call(line, 'business/message/send', {
    body: {
      business_id: line.settings.businessId,
      recipient_type: 'CONVERSATION',
      recipient: address.conversationId,
      message_type: 'TEXT',
      text: { body: text },
    },
  });
  return { externalId: message.message_id };
}
