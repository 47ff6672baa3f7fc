import { accountMethods, botOf, botWithToken, ok, refusal } from '../accounts/telegram.js';
import { digits } from '../ids.js';

export { keepForPoll, newAccount } from '../accounts/telegram.js';

export const newCustomer = () => ({ id: digits(10) });

export const newMessageId = (chat) => chat.messages.length + 1;

export const sign = (account, payload) => ({
  body: JSON.stringify(payload),
  headers: account.webhook.secret
    ? { 'x-telegram-bot-api-secret-token': account.webhook.secret }
    : {},
});

const messageOf = (chat, from, { id, at, text }) => ({
  message_id: id,
  date: Math.floor(at / 1000),
  from,
  chat: { id: Number(chat.id), type: 'private', first_name: chat.name },
  text,
});

export function messageEvent(account, chat, message) {
  account.lastUpdateId = (account.lastUpdateId ?? 640_120_000) + 1;
  const from = { id: Number(chat.id), is_bot: false, first_name: chat.name };
  return { update_id: account.lastUpdateId, message: messageOf(chat, from, message) };
}

const methods = {
  sendMessage({ world, account, body: { chat_id: chatId, text } }) {
    const chat = world.findChat(account, ({ id }) => id === String(chatId));
    if (!chat) return refusal(400, 'Bad Request: chat not found');
    if (chat.hasBlocked) return refusal(403, 'Forbidden: bot was blocked by the user');
    if (!text?.trim()) return refusal(400, 'Bad Request: message text is empty');
    if (text.length > 4096) return refusal(400, 'Bad Request: message is too long');
    return ok(messageOf(chat, botOf(account), world.record(chat, 'business', { text })));
  },
};

function answer(world, { params, body }) {
  const account = botWithToken(world, params.token);
  const method = new Map(Object.entries({ ...accountMethods, ...methods })).get(params.method);
  if (!account) return refusal(401, 'Unauthorized');
  if (!method) return refusal(404, 'Not Found');
  return method({ world, account, body: body ?? {} });
}

export function serve(app, world) {
  app.post('/bot:token/:method', async (request, reply) => {
    const result = await answer(world, request);
    return reply.code(result.error_code ?? 200).send(result);
  });
}
