import { createHmac } from 'node:crypto';
import { businessWithToken, ok, path, refusal, serveAccounts } from '../accounts/tiktok.js';
import { opaque } from '../ids.js';

export { newAccount } from '../accounts/tiktok.js';

const WINDOW_MS = 48 * 3_600_000;

export const newCustomer = () => ({ id: opaque(), conversationId: opaque() });

export const newMessageId = opaque;

export function sign({ settings }, payload) {
  const body = JSON.stringify(payload);
  const seconds = Math.floor(Date.now() / 1000);
  const signature = createHmac('sha256', settings.appSecret)
    .update(`${seconds}.${body}`)
    .digest('hex');
  return { body, headers: { 'tiktok-signature': `t=${seconds},s=${signature}` } };
}

export const messageEvent = (account, chat, { id, at, text }) => ({
  client_key: account.settings.appId,
  event: 'im_receive_msg',
  create_time: Math.floor(at / 1000),
  user_openid: account.id,
  content: JSON.stringify({
    from: chat.name,
    to: account.name,
    unique_identifier: chat.id,
    from_user: { id: chat.id, role: 'personal_account' },
    to_user: { id: account.id, role: 'business_account' },
    conversation_id: chat.conversationId,
    message_id: id,
    timestamp: at,
    type: 'text',
    text: { body: text },
    message_tag: { source: 'APP' },
  }),
});

function send({ world, account, body }) {
  const text = body.text?.body;
  const chat = world.findChat(account, ({ conversationId }) => conversationId === body.recipient);
  if (body.recipient_type !== 'CONVERSATION' || !chat)
    return refusal(40002, 'Param recipient is invalid.');
  if (body.message_type !== 'TEXT' || !text || text.length > 6000)
    return refusal(40002, 'Param text is invalid.');
  if (chat.hasBlocked || world.sinceCustomerWrote(chat) > WINDOW_MS) {
    return refusal(40064, 'The message was blocked by the direct message rules.');
  }
  return ok({ message: { message_id: world.record(chat, 'business', { text }).id } });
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
  app.get(
    path('business/message/conversation/list'),
    withToken(() => ok({ conversations: [], has_more: false, cursor: 0 })),
  );
}
