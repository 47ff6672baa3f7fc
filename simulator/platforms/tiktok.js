import { createHmac } from 'node:crypto';
import { businessWithToken, ok, path, refusal, serveAccounts } from '../accounts/tiktok.js';
import { startStep } from '../faults.js';
import { addressOf, fits, withoutBytes } from '../files.js';
import { takeSend } from '../sending.js';
import { asListed } from './tiktokEvents.js';

export { newAccount } from '../accounts/tiktok.js';
export * from './tiktokEvents.js';

const WINDOW_MS = 48 * 3_600_000;
const RETRY_SECONDS = 72 * 3600;
const LISTED_MS = 90 * 24 * 3_600_000;

/** A retry bears the time of the first try. */
export function sign({ settings }, payload) {
  const body = JSON.stringify(payload);
  const now = Math.floor(Date.now() / 1000);
  const age = now - payload?.create_time;
  const seconds = age > 0 && age <= RETRY_SECONDS ? now - age : now;
  const signature = createHmac('sha256', settings.appSecret)
    .update(`${seconds}.${body}`)
    .digest('hex');
  return { body, headers: { 'tiktok-signature': `t=${seconds},s=${signature}` } };
}

const invalid = (name) => refusal(40002, `Param ${name} is invalid.`);
const BLOCKED = refusal(40064, 'The message was blocked by the direct message rules.');

export const faultAnswers = {
  refusal: [200, BLOCKED],
  throttle: [200, refusal(40100, 'Requests made too frequently.')],
};

const chatAt = (world, account, id) =>
  world.findChat(account, ({ conversationId }) => conversationId === id);

function fieldsOf(world, account, body) {
  const { message_type: type, text, image, referenced_message_info: quote } = body;
  if (type === 'TEXT') {
    const isGood = !image && text?.body && text.body.length <= 6000;
    return isGood && { text: text.body, quoteId: quote?.referenced_message_id };
  }
  const file = type === 'IMAGE' && !text && !quote && world.files.get(image?.media_id);
  return file?.accountId === account.id && { text: '', file: withoutBytes(file) };
}

async function send({ world, account, body }) {
  const chat = chatAt(world, account, body.recipient);
  if (body.recipient_type !== 'CONVERSATION' || !chat) return invalid('recipient');
  const fields = fieldsOf(world, account, body);
  if (!fields) return invalid('message_type');
  if (chat.hasBlocked || world.sinceCustomerWrote(chat) > WINDOW_MS) return BLOCKED;
  return ok({ message: { message_id: (await takeSend(world, chat, fields)).id } });
}

async function upload({ world, account, body: { media_type: type, file } }) {
  if (type !== 'IMAGE' || !fits(file, 3, /^image\/(jpeg|png)$/))
    return refusal(40908, 'The file type or size is not supported.');
  await startStep(world, account.id, 'upload', faultAnswers);
  return ok({ media_id: world.files.add({ ...file, type: 'photo', accountId: account.id }).id });
}

function download({ world, account, body }) {
  const { messages = [] } = chatAt(world, account, body.conversation_id) ?? {};
  const { file } = messages.find(({ id }) => id === body.message_id) ?? {};
  const type = { photo: 'IMAGE', video: 'VIDEO' }[file?.type];
  if (!type || file.id !== body.media_id || type !== body.media_type) return invalid('media_id');
  return ok({ download_url: addressOf(account, file) });
}

async function listContent({ world, account, query }) {
  const chat = chatAt(world, account, query.conversation_id);
  if (!chat) return invalid('conversation_id');
  await startStep(world, chat.id, 'profile', faultAnswers);
  const participants = [
    { id: account.id, role: 'BUSINESS_ACCOUNT', display_name: account.name },
    { id: chat.id, role: 'PERSONAL_ACCOUNT', display_name: chat.name },
  ];
  const past = world.pastChats(account).includes(chat) ? chat.messages.slice(-20).reverse() : [];
  return ok({ messages: past.map((message) => asListed(account, chat, message)), participants });
}

async function listConversations({ world, account, query }) {
  const { conversation_type: type, limit = 100, cursor = 0 } = query;
  if (!['STRANGER', 'SINGLE'].includes(type)) return invalid('conversation_type');
  await startStep(world, account.id, 'history', faultAnswers);
  const isAnswered = ({ messages }) => messages.some(({ from }) => from === 'business');
  const all = world
    .pastChats(account)
    .filter((chat) => isAnswered(chat) === (type === 'SINGLE'))
    .map((chat) => ({ conversation_id: chat.conversationId, update_time: chat.messages.at(-1).at }))
    .filter((chat) => world.now() - chat.update_time < LISTED_MS)
    .slice(0, 100);
  const end = Number(cursor) + Number(limit);
  return ok({
    conversations: all.slice(Number(cursor), end),
    has_more: end < all.length,
    cursor: end,
  });
}

export function serve(app, world) {
  const withToken =
    (endpoint) =>
    ({ headers, query, body }) => {
      const account = businessWithToken(world, headers['access-token']);
      if (!account) return refusal(40105, 'Access token is incorrect or has been revoked.');
      if ((body ?? query).business_id !== account.id)
        return refusal(40001, 'No permission for this business_id.');
      return endpoint({ world, account, query, body });
    };

  serveAccounts(app, world);
  app.post(path('business/message/send'), withToken(send));
  app.post(path('business/message/media/upload'), withToken(upload));
  app.post(path('business/message/media/download'), withToken(download));
  app.get(path('business/message/content/list'), withToken(listContent));
  app.get(path('business/message/conversation/list'), withToken(listConversations));
}
