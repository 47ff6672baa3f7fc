import { ChatRejection } from '../outcomes.js';
import { formWith, nothingWasSent } from '../uploads.js';
import { call } from './api.js';

async function contentOf(client, { text, file, quotes }) {
  if (!file) {
    const quote = quotes && { referenced_message_id: quotes };
    return { message_type: 'TEXT', text: { body: text }, referenced_message_info: quote };
  }
  const { media_id: mediaId } = await call(client, 'business/message/media/upload', {
    body: formWith('file', file, { business_id: client.settings.businessId, media_type: 'IMAGE' }),
  }).catch(nothingWasSent);
  return { message_type: 'IMAGE', image: { media_id: mediaId } };
}

export async function send(client, outgoing) {
  const { conversationId } = outgoing.address;
  if (!conversationId) throw new ChatRejection('tiktok_app_only');
  const { message } = await call(client, 'business/message/send', {
    body: {
      business_id: client.settings.businessId,
      recipient_type: 'CONVERSATION',
      recipient: conversationId,
      ...(await contentOf(client, outgoing)),
    },
  });
  return { externalId: message.message_id };
}
