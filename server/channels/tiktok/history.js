import { setTimeout as sleep } from 'node:timers/promises';
import { listOf } from '../fields.js';
import { eachOf, reader } from '../items.js';
import { AccountRejection, PlatformRejection } from '../outcomes.js';
import { call } from './api.js';
import { readEcho, wholeMessage } from './read.js';

const CHATS_A_PAGE = 10;
// TikTok allows ten calls a second, which replies need too.
const BETWEEN_CALLS_MS = 200;

export const listMessages = (client, conversationId) =>
  call(client, 'business/message/content/list', {
    query: { business_id: client.settings.businessId, conversation_id: conversationId },
  });

export const personIn = ({ participants }) =>
  listOf(participants).find(({ role }) => role === 'PERSONAL_ACCOUNT');

const readChat = reader(({ listed, conversationId }) => {
  const { id: userId, display_name: name } = personIn(listed);
  const customer = { ids: [userId], address: { userId, conversationId }, name, isNamed: true };
  return eachOf(listed.messages, (message) => {
    // Enumerations are upper case here, and lower case in webhooks.
    const content = { ...message, type: message.message_type.toLowerCase() };
    if (content.type === 'reaction') return null;
    const isOurs = message.from_user.role === 'BUSINESS_ACCOUNT';
    const item = isOurs ? readEcho(content) : { kind: 'message', ...wholeMessage(content) };
    return { ...item, customer, at: message.timestamp };
  }).sort((one, other) => one.at - other.at);
});

/** A chat that TikTok will not show, such as one with somebody in Europe, costs only itself. */
function skipIfRefused(error) {
  if (!(error instanceof PlatformRejection) || error instanceof AccountRejection) throw error;
}

/** A chat is a STRANGER's until the shop answers. Those come first, as they can move meanwhile. */
export async function history(client, { cursor: [type, cursor] = ['STRANGER', 0], since }) {
  const { businessId } = client.settings;
  const page = await call(client, 'business/message/conversation/list', {
    query: { business_id: businessId, conversation_type: type, limit: CHATS_A_PAGE, cursor },
  });

  const chats = [];
  for (const { conversation_id: conversationId, ...chat } of listOf(page.conversations)) {
    // Copies of TikTok's reference differ on this name.
    if ((chat.update_time ?? chat.up_time) < since) continue;
    await sleep(BETWEEN_CALLS_MS, undefined, { signal: client.signal });
    const listed = await listMessages(client, conversationId).catch(skipIfRefused);
    chats.push(readChat({ listed, conversationId }));
  }
  if (page.has_more) return { chats, next: [type, page.cursor] };
  return { chats, next: type === 'STRANGER' ? ['SINGLE', 0] : undefined };
}
