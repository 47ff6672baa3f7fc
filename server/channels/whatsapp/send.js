import { call } from './account.js';

// Without the plus, Meta may put the business's own country code in front.
const recipientOf = ({ waId, userId }) => (waId ? { to: `+${waId}` } : { recipient: userId });

export async function send(line, { address, text, reference }) {
  const { messages } = await call(line, `${line.settings.phoneNumberId}/messages`, {
    body: {
      messaging_product: 'whatsapp',
      recipient_type: 'individual',
      ...recipientOf(address),
      type: 'text',
      text: { body: text, preview_url: false },
      biz_opaque_callback_data: reference,
    },
  });
  return { externalId: messages[0].id };
}
