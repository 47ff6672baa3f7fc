import { formWith, nothingWasSent } from '../uploads.js';
import { call } from './account.js';

const TYPES = { photo: 'image', video: 'video', audio: 'audio', file: 'document' };
const ASK = 'request_contact_info';

// Without the plus, Meta may put the business's own country code in front.
const recipientOf = ({ waId, userId }) => (waId ? { to: `+${waId}` } : { recipient: userId });

async function uploaded(line, file, caption) {
  const { id } = await call(line, `${line.settings.phoneNumberId}/media`, {
    body: formWith('file', file, { messaging_product: 'whatsapp', type: file.mimeType }),
  }).catch(nothingWasSent);
  const type = TYPES[file.type];
  const filename = type === 'document' ? file.name : undefined;
  return { type, [type]: { id, caption: caption || undefined, filename } };
}

function contentOf(line, { text, file, template, asksPhone }) {
  if (file) return uploaded(line, file, text);
  if (template) return { type: 'template', template };
  if (!asksPhone) return { type: 'text', text: { body: text, preview_url: false } };
  return { type: 'interactive', interactive: { type: ASK, body: { text }, action: { name: ASK } } };
}

export async function send(line, outgoing) {
  const { address, quotes, reference } = outgoing;
  const { messages } = await call(line, `${line.settings.phoneNumberId}/messages`, {
    body: {
      messaging_product: 'whatsapp',
      recipient_type: 'individual',
      ...recipientOf(address),
      ...(await contentOf(line, outgoing)),
      context: quotes && { message_id: quotes },
      biz_opaque_callback_data: reference,
    },
  });
  return { externalId: messages[0].id };
}
