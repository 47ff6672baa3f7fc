import { digits, token } from '../ids.js';
import { isCallbackUrl } from '../webhooks.js';

export function newAccount() {
  const id = digits(10);
  return { id, settings: { botToken: `${id}:${token()}`, mode: 'webhook' } };
}

export const newCustomer = () => ({ id: digits(10) });

export const newMessageId = (chat) => chat.messages.length + 1;

export const sign = (account, payload) => ({
  body: JSON.stringify(payload),
  headers: account.webhook.secret
    ? { 'x-telegram-bot-api-secret-token': account.webhook.secret }
    : {},
});

const botOf = (account) => ({
  id: Number(account.id),
  is_bot: true,
  first_name: account.name,
  username: 'simulated_bot',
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

const ok = (result) => ({ ok: true, result });
const refusal = (code, description) => ({ ok: false, error_code: code, description });

const methods = {
  getMe: ({ account }) => ok(botOf(account)),

  setWebhook({ world, account, body }) {
    if (!isCallbackUrl(body.url))
      return refusal(400, 'Bad Request: bad webhook: An HTTPS URL must be provided for webhook');
    account.webhook = { url: body.url, secret: body.secret_token };
    world.changed();
    return ok(true);
  },

  deleteWebhook({ world, account }) {
    account.webhook = null;
    world.changed();
    return ok(true);
  },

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
  const account = world.findAccount(
    'telegram',
    ({ settings }) => settings.botToken === params.token,
  );
  if (!account) return refusal(401, 'Unauthorized');
  if (!Object.hasOwn(methods, params.method)) return refusal(404, 'Not Found');
  return methods[params.method]({ world, account, body: body ?? {} });
}

export function serve(app, world) {
  app.post('/bot:token/:method', async (request, reply) => {
    const result = await answer(world, request);
    return reply.code(result.error_code ?? 200).send(result);
  });
}
