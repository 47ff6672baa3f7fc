import { digits, token } from '../ids.js';
import { GraphError, graphProducts, subscribe } from './graph.js';

export { enterCallback, serve, sign } from './graph.js';

const WINDOW_MS = 24 * 3_600_000;

export function newAccount() {
  const id = digits(15);
  return {
    id,
    settings: { pageId: id, pageToken: `EAA${token()}`, appSecret: token(), verifyToken: token() },
  };
}

export const newCustomer = () => ({ id: digits(17) });

export const newMessageId = () => `m_${token()}`;

export const messageEvent = (account, chat, { id, at, text }) => ({
  object: 'page',
  entry: [
    {
      id: account.id,
      time: at,
      messaging: [
        {
          sender: { id: chat.id },
          recipient: { id: account.id },
          timestamp: at,
          message: { mid: id, text },
        },
      ],
    },
  ],
});

const refusal = (code, subcode, message) =>
  new GraphError(code, `(#${code}) ${message}`, { error_subcode: subcode });

function send({ world, account, body }) {
  const text = body.message?.text;
  if (!body.messaging_type)
    throw refusal(100, undefined, 'The parameter messaging_type is required');
  if (!text)
    throw refusal(100, 2018034, 'Message cannot be empty, must provide valid attachment or text');
  if (text.length >= 2000)
    throw refusal(100, undefined, 'Length of param message[text] must be less than 2000');

  const chat = world.findChat(account, ({ id }) => id === body.recipient?.id);
  if (!chat) throw refusal(100, 2018001, 'No matching user found');
  if (chat.hasBlocked) throw refusal(551, 1545041, "This person isn't available right now.");
  if (world.sinceCustomerWrote(chat) > WINDOW_MS) {
    throw refusal(10, 2018278, 'This message is sent outside of allowed window.');
  }
  return { recipient_id: chat.id, message_id: world.record(chat, 'business', { text }).id };
}

graphProducts.messenger = ({ id }) => ({
  [`POST ${id}/messages`]: send,
  [`POST ${id}/subscribed_apps`]: subscribe,
});
