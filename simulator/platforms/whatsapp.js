import { accountEndpoints } from '../accounts/whatsapp.js';
import { startStep } from '../faults.js';
import { addressOf, factsOfPicture, fits, withoutBytes } from '../files.js';
import { digits, token } from '../ids.js';
import { takeSend } from '../sending.js';
import { GraphError, graphProducts } from './graph.js';
import { userIdOf } from './whatsappEvents.js';
import { listTemplates, renderTemplate } from './whatsappTemplates.js';

export { isAskedFor } from '../accounts/whatsapp.js';
export { enterCallback, serve, sign } from './graph.js';
export * from './whatsappEvents.js';

const WINDOW_MS = 24 * 3_600_000;
const WINDOW_CLOSED = {
  code: 131047,
  details:
    'Message failed to send because more than 24 hours have passed since the customer last replied to this number.',
};
const MEDIA = {
  image: ['photo', 5, /^image\/(jpeg|png)$/],
  video: ['video', 16, /^video\/(mp4|3gpp)$/],
  audio: ['audio', 16, /^audio\/(aac|amr|mpeg|mp4|ogg)$/],
  document: ['file', 100, /^(text\/plain|application\/(pdf|msword|vnd\.(ms-|openxml).+))$/],
};

export function newAccount() {
  const id = digits(15);
  const secrets = { accessToken: `EAA${token()}`, appSecret: token(), verifyToken: token() };
  return { id, settings: { phoneNumberId: id, businessAccountId: digits(15), ...secrets } };
}

const refusal = (code, details) =>
  new GraphError(code, `(#${code}) Request failed`, {
    error_data: { messaging_product: 'whatsapp', details },
  });

function refuse(code, details) {
  throw refusal(code, details);
}

export const faultAnswers = {
  refusal: [400, refusal(131026, 'Message undeliverable.').body],
  throttle: [400, refusal(130429, 'Cloud API message throughput has been reached.').body],
};

function checkLength(text, limit) {
  if (!text || text.length > limit) refuse(100, `text must be 1 to ${limit} characters`);
  return text;
}

function mediaIn(world, account, type, { id, caption, filename, voice }) {
  const [kind, ...limits] = MEDIA[type];
  const file = world.files.get(id);
  if (file?.accountId !== account.id || !fits(file, ...limits))
    refuse(131053, `That media cannot be sent as ${type}`);
  if (caption !== undefined) checkLength(caption, type === 'audio' ? 0 : 1024);
  return {
    text: caption ?? '',
    file: { ...withoutBytes(file), type: voice ? 'voice' : kind, name: filename },
  };
}

function fieldsOf(world, account, { type, [type]: content = {} }) {
  if (type === 'text') return { text: checkLength(content.body, 4096) };
  if (type === 'template') {
    const { text, header } = renderTemplate(account, content, refuse);
    const { file } = header ? mediaIn(world, account, header.type, header[header.type] ?? {}) : {};
    return { text, file, template: content.name };
  }
  if (Object.hasOwn(MEDIA, type)) return mediaIn(world, account, type, content);
  if (content.type !== 'request_contact_info' || content.action?.name !== content.type)
    refuse(131051, 'Unsupported message type');
  return { text: checkLength(content.body?.text, 1024), asksPhone: true };
}

function recipientOf(world, account, { to, recipient }) {
  const known = world.findChat(account, (chat) =>
    to ? to === `+${chat.waId}` : recipient === userIdOf(chat),
  );
  const isNumber = /^\+\d{8,15}$/.test(to);
  const chat = known ?? (isNumber && world.addChat(account.id, { name: to, phone: to }));
  if (!chat || chat.hasBlocked) refuse(131026, 'Message undeliverable.');
  return chat;
}

async function send({ world, account, body }) {
  if (body.messaging_product !== 'whatsapp') refuse(100, 'messaging_product is required');
  if (body.biz_opaque_callback_data?.length > 512) refuse(100, 'callback data is too long');
  const fields = fieldsOf(world, account, body);
  const chat = recipientOf(world, account, body);
  // Outside the window the call succeeds all the same, and a failed status follows.
  const isLate = !fields.template && world.sinceCustomerWrote(chat) > WINDOW_MS;

  // A business takes a chat from Meta's agent by writing in it.
  chat.isHeldElsewhere = false;
  const { id } = await takeSend(world, chat, {
    ...fields,
    quoteId: body.context?.message_id,
    reference: body.biz_opaque_callback_data,
    failure: isLate ? WINDOW_CLOSED : undefined,
  });
  const contact = body.to
    ? { input: body.to, wa_id: chat.waId }
    : { input: body.recipient, user_id: userIdOf(chat) };
  return { messaging_product: 'whatsapp', contacts: [contact], messages: [{ id }] };
}

async function upload({ world, account, body: { messaging_product: product, type, file } }) {
  const isTaken = Object.values(MEDIA).some(([, ...limits]) => fits(file, ...limits));
  if (product !== 'whatsapp' || !isTaken || type?.split(';')[0] !== file.mimeType)
    refuse(100, 'Param file must be a file of a supported type and size');
  if (type.startsWith('image/') && (await factsOfPicture(file)).space !== 'srgb')
    refuse(131053, 'Images must be 8-bit, RGB or RGBA');
  await startStep(world, account.id, 'upload', faultAnswers);
  return { id: world.files.add({ ...file, accountId: account.id }).id };
}

function describeMedia({ world, account, id }) {
  const file = world.files.get(id);
  if (file?.accountId !== account.id) return undefined;
  return { id, url: addressOf(account, file), mime_type: file.mimeType, file_size: file.size };
}

graphProducts.whatsapp = (account) => ({
  ...accountEndpoints(account),
  [`POST ${account.id}/messages`]: send,
  [`POST ${account.id}/media`]: upload,
  [`GET ${account.settings.businessAccountId}/message_templates`]: listTemplates,
  'GET *': describeMedia,
});
