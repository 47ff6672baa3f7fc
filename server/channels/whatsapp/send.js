import { formWith, nothingWasSent } from '../uploads.js';
import { call } from './account.js';

const TYPES = { photo: 'image', video: 'video', audio: 'audio', voice: 'audio', file: 'document' };
const OPUS = 'audio/ogg; codecs=opus';
const ASK = 'request_contact_info';

// Without the plus, Meta may put the business's own country code in front.
const recipientOf = ({ waId, userId }) => (waId ? { to: `+${waId}` } : { recipient: userId });

async function uploaded(client, stored, caption) {
  // Only Opus is drawn as a voice message, and Meta takes it only under its full name.
  const voice = (stored.type === 'voice' && stored.mimeType === 'audio/ogg') || undefined;
  const file = voice
    ? { ...stored, mimeType: OPUS, blob: stored.blob.slice(0, undefined, OPUS) }
    : stored;
  const { id } = await call(client, `${client.settings.phoneNumberId}/media`, {
    body: formWith('file', file, { messaging_product: 'whatsapp', type: file.mimeType }),
  }).catch(nothingWasSent);
  const type = TYPES[file.type];
  const filename = type === 'document' ? file.name : undefined;
  return { type, [type]: { id, caption: caption || undefined, filename, voice } };
}

async function templateWith(client, template, file) {
  const header = file ? [{ type: 'header', parameters: [await uploaded(client, file)] }] : [];
  const components = [...header, ...template.components];
  return { type: 'template', template: { ...template, components } };
}

function contentOf(client, { text, file, template, asksPhone }) {
  if (template) return templateWith(client, template, file);
  if (file) return uploaded(client, file, text);
  if (!asksPhone) return { type: 'text', text: { body: text, preview_url: false } };
  return { type: 'interactive', interactive: { type: ASK, body: { text }, action: { name: ASK } } };
}

export async function send(client, outgoing) {
  const { address, quotes, reference } = outgoing;
  const { messages } = await call(client, `${client.settings.phoneNumberId}/messages`, {
    body: {
      messaging_product: 'whatsapp',
      recipient_type: 'individual',
      ...recipientOf(address),
      ...(await contentOf(client, outgoing)),
      context: quotes && { message_id: quotes },
      biz_opaque_callback_data: reference,
    },
  });
  return { externalId: messages[0].id };
}
