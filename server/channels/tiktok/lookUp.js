import { call } from './api.js';
import { listMessages, personIn } from './history.js';

// TikTok documents no list of hosts. These are the domains of its API and its content network.
const domains = [
  'tiktok.com',
  'tiktokv.com',
  'tiktokv.us',
  'tiktokcdn.com',
  'tiktokcdn-us.com',
  'tiktokcdn-eu.com',
  'ibyteimg.com',
  'ibytedtos.com',
];

export async function locate(client, { type, source, address, externalId }) {
  if (type === 'sticker') return { url: source, domains };
  const { download_url: url } = await call(client, 'business/message/media/download', {
    body: {
      business_id: client.settings.businessId,
      conversation_id: address.conversationId,
      message_id: externalId,
      media_id: source,
      media_type: type === 'video' ? 'VIDEO' : 'IMAGE',
    },
  });
  return { url, domains, headers: { 'x-user': client.settings.accessToken } };
}

/** Webhooks carry only the username. */
export async function nameOf(client, { conversationId }) {
  if (!conversationId) return undefined;
  return personIn(await listMessages(client, conversationId))?.display_name;
}
