import { startStep } from '../faults.js';
import { fits } from '../files.js';
import { digits, token } from '../ids.js';
import { takeSend } from '../sending.js';
import { GraphError, graphProducts, subscribe } from './graph.js';
import { listConversations } from './messengerHistory.js';

export { enterCallback, serve, sign } from './graph.js';
export * from './messengerEvents.js';

const DAY_MS = 24 * 3_600_000;
const FILES = { image: 'photo', audio: 'audio', video: 'video', file: 'file' };

export function newAccount() {
  const id = digits(15);
  return {
    id,
    settings: { pageId: id, pageToken: `EAA${token()}`, appSecret: token(), verifyToken: token() },
  };
}

const refusal = (code, subcode, message) =>
  new GraphError(code, `(#${code}) ${message}`, { error_subcode: subcode });
const invalid = (message) => refusal(100, undefined, message);
const unavailable = () => refusal(551, 1545041, "This person isn't available right now.");

export const faultAnswers = {
  refusal: [400, unavailable().body],
  throttle: [400, refusal(613, undefined, 'Calls to this api have exceeded the rate limit.').body],
};

function windowOf(account, { messaging_type: type, tag }) {
  if (!type) throw invalid('The parameter messaging_type is required');
  if (type !== 'MESSAGE_TAG') return DAY_MS;
  if (tag !== 'HUMAN_AGENT') throw invalid('Invalid parameter tag');
  if (!account.isHumanAgentApproved)
    throw refusal(100, 2018276, 'Cannot tag messages with "HUMAN_AGENT" without prior approval.');
  return 7 * DAY_MS;
}

function fieldsOf(world, account, { message = {}, filedata }) {
  const { text, attachment, metadata, quick_replies: offers = [] } = message;
  if (message.reply_to) throw invalid('Invalid keys "reply_to" were found in param "message".');
  if (metadata?.length >= 1000) throw invalid('Param message[metadata] is too long');
  if (text && attachment) throw invalid('Only one of the text and attachment fields can be given');
  if (attachment) {
    if (!FILES[attachment.type] || !fits(filedata, 25))
      throw refusal(100, 2018047, 'Upload attachment failure.');
    const file = { ...filedata, type: FILES[attachment.type], accountId: account.id };
    return { text: '', file: world.files.add(file) };
  }
  if (!text)
    throw refusal(100, 2018034, 'Message cannot be empty, must provide valid attachment or text');
  if (text.length >= 2000) throw invalid('Length of param message[text] must be less than 2000');
  return { text, asksPhone: offers.some((offer) => offer.content_type === 'user_phone_number') };
}

/** A multipart call carries its objects as JSON strings. */
const parsed = (value) => (typeof value === 'string' ? JSON.parse(value) : value);

async function send({ world, account, body }) {
  const [recipient, message, replyTo] = [body.recipient, body.message, body.reply_to].map(parsed);
  const windowMs = windowOf(account, body);
  const fields = fieldsOf(world, account, { ...body, message });

  const chat = world.findChat(account, ({ id }) => id === recipient?.id);
  if (!chat) throw refusal(100, 2018001, 'No matching user found');
  if (chat.hasBlocked) throw unavailable();
  if (chat.isHeldElsewhere)
    throw refusal(
      10,
      2018300,
      'Message failed to send because another app is controlling this thread now.',
    );
  if (world.sinceCustomerWrote(chat) > windowMs)
    throw refusal(10, 2018278, 'This message is sent outside of allowed window.');

  const about = { quoteId: replyTo?.mid, reference: message.metadata, tag: body.tag };
  const { id } = await takeSend(world, chat, { ...fields, ...about });
  return { recipient_id: chat.id, message_id: id };
}

/** A chat's `profile` stands in for what Meta would answer. */
async function describePerson({ world, account, id }) {
  const chat = world.findChat(account, (known) => known.id === id);
  if (!chat) return undefined;
  if (account.lacksProfileAccess)
    throw refusal(100, 2018247, 'Insufficient permission to access user profile.');
  await startStep(world, id, 'profile', {
    ...faultAnswers,
    refusal: [400, refusal(100, 2018218, 'No profile available for this user.').body],
  });
  const [first, ...rest] = (chat.name ?? '').split(' ');
  return { id, ...(chat.profile ?? { first_name: first, last_name: rest.join(' ') }) };
}

/** A Page's routing says whether an app may take a chat that another one holds. */
function takeControl({ world, account, body }) {
  const chat = world.findChat(account, ({ id }) => id === body.recipient?.id);
  if (!chat) throw refusal(100, 2018001, 'No matching user found');
  if (chat.isHeldElsewhere && account.forbidsTakingControl)
    throw refusal(10, undefined, 'Only Main Receiver can call this API');
  chat.isHeldElsewhere = false;
  world.changed();
  return { success: true };
}

graphProducts.messenger = ({ id }) => ({
  [`POST ${id}/messages`]: send,
  [`POST ${id}/subscribed_apps`]: subscribe,
  [`POST ${id}/take_thread_control`]: takeControl,
  [`GET ${id}/conversations`]: listConversations,
  'GET *': describePerson,
});
