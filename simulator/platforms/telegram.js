import { accountMethods, botOf, botWithToken, ok, refusal } from '../accounts/telegram.js';
import { factsOfPicture, fits, sendFile } from '../files.js';
import { takeSend } from '../sending.js';
import { businessRefusal, connectionOf, ownerAt } from './telegramBusiness.js';
import { messageOf, userIdOf } from './telegramEvents.js';

export { isAskedFor, keepForPoll, newAccount } from '../accounts/telegram.js';
export * from './telegramEvents.js';

export const sign = (account, payload) => ({
  body: JSON.stringify(payload),
  headers: account.webhook.secret
    ? { 'x-telegram-bot-api-secret-token': account.webhook.secret }
    : {},
});

const badRequest = (why) => refusal(400, `Bad Request: ${why}`);
const BLOCKED = refusal(403, 'Forbidden: bot was blocked by the user');
const SLOW_DOWN = refusal(429, 'Too Many Requests: retry after 1');

export const faultAnswers = {
  refusal: [403, BLOCKED],
  throttle: [429, { ...SLOW_DOWN, parameters: { retry_after: 1 } }],
};

async function send({ world, account, body }, fields) {
  const { business_connection_id: connectionId } = body;
  const owner = connectionId && ownerAt(account, connectionId);
  const isIt = (known) => userIdOf(known) === Number(body.chat_id) && known.ownerId === owner?.id;
  const chat = world.findChat(account, isIt);
  const why = connectionId && businessRefusal(world, owner, chat);
  if (why) return badRequest(why);
  if (!chat) return badRequest('chat not found');
  if (chat.hasBlocked) return BLOCKED;

  // A multipart call carries its objects as JSON strings.
  const { reply_parameters: given = {}, reply_markup: markup } = body;
  const quote = typeof given === 'string' ? JSON.parse(given) : given;
  const quoted = chat.messages.find(({ id }) => id === quote.message_id);
  if (quote.message_id && !quoted && !quote.allow_sending_without_reply)
    return badRequest('message to be replied not found');
  const asksPhone = markup?.keyboard?.flat().some((button) => button.request_contact);
  const message = await takeSend(world, chat, { ...fields, quoteId: quoted?.id, asksPhone });
  return ok(messageOf(chat, botOf(account), message));
}

async function hasPhotoSize(upload) {
  const { width, height } = await factsOfPicture(upload);
  return width + height <= 10_000 && Math.max(width / height, height / width) <= 20;
}

const sendingFile =
  (field, type, ...limits) =>
  async (call) => {
    const { [field]: given, caption = '' } = call.body;
    const upload = typeof given === 'string' ? call.body[given.replace('attach://', '')] : given;
    if (!fits(upload, ...limits)) return badRequest(`wrong ${field} file or size`);
    if (type === 'photo' && !(await hasPhotoSize(upload)))
      return badRequest('PHOTO_INVALID_DIMENSIONS');
    if (caption.length > 1024) return badRequest('message caption is too long');
    return send(call, { text: caption, file: call.world.files.add({ ...upload, type }) });
  };

const methods = {
  sendMessage(call) {
    const { text } = call.body;
    if (!text?.trim()) return badRequest('message text is empty');
    return text.length > 4096 ? badRequest('message is too long') : send(call, { text });
  },

  sendPhoto: sendingFile('photo', 'photo', 10),
  sendVoice: sendingFile('voice', 'voice', 50),
  sendDocument: sendingFile('document', 'file', 50),

  getBusinessConnection({ account, body }) {
    const owner = ownerAt(account, body.business_connection_id);
    return owner ? ok(connectionOf(owner)) : badRequest('business connection not found');
  },

  getFile({ world, account, body: { file_id: id } }) {
    const file = world.files.get(id);
    if (file?.accountId !== account.id) return badRequest('invalid file_id');
    if (!fits(file, 20)) return badRequest('file is too big');
    return ok({ file_id: id, file_size: file.size, file_path: `documents/${id}` });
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
  app.get('/file/bot:token/documents/:id', ({ params }, reply) =>
    sendFile(world, botWithToken(world, params.token) && world.files.get(params.id), reply),
  );
}
