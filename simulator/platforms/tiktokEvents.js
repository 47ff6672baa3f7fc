import { addressOf } from '../files.js';
import { opaque } from '../ids.js';

export const kinds = ['photo', 'sticker', 'link', 'unknown'];

export const newCustomer = () => ({ id: opaque(), conversationId: opaque() });

export const newMessageId = opaque;

function envelope(event, account, chat, at, content) {
  const customer = [chat.username ?? chat.name, { id: chat.id, role: 'personal_account' }];
  const shop = [account.name, { id: account.id, role: 'business_account' }];
  const [[from, fromUser], [to, toUser]] =
    event === 'im_send_msg' ? [shop, customer] : [customer, shop];
  return {
    client_key: account.settings.appId,
    event,
    create_time: Math.floor(at / 1000),
    user_openid: account.id,
    content: JSON.stringify({
      from,
      to,
      unique_identifier: chat.id,
      from_user: fromUser,
      to_user: toUser,
      conversation_id: chat.conversationId,
      timestamp: at,
      ...content,
    }),
  };
}

const typed = (type, content) => ({ type, [type]: content });

function contentOf(account, { text, file, link, unknown }) {
  if (file?.type === 'sticker') return typed('sticker', { url: addressOf(account, file) });
  if (file) return typed(file.type === 'photo' ? 'image' : file.type, { media_id: file.id });
  if (link) return typed('share_post', { embed_url: link.url });
  return unknown ? { type: unknown } : typed('text', { body: text });
}

const wholeMessage = (event, source) => (account, chat, message) =>
  envelope(event, account, chat, message.at, {
    message_id: message.id,
    referenced_message_info: message.quoteId && { referenced_message_id: message.quoteId },
    message_tag: { source },
    ...contentOf(account, message),
  });

export const messageEvent = wholeMessage('im_receive_msg', 'APP');
export const echoEvent = wholeMessage('im_send_msg', 'APP');
export const sentEvent = wholeMessage('im_send_msg', 'API');

export function reactionEvent(account, chat, { id, reaction: emoji }, at) {
  const reaction = {
    operation: emoji ? 'ADD' : 'REMOVE',
    type: 'EMOJI',
    emoji,
    original_msg_id: id,
  };
  const content = { message_id: opaque(), ...typed('reaction', [reaction]) };
  return envelope('im_receive_msg', account, chat, at, content);
}

/** TikTok reports reading, and not delivery. */
export const receiptEvent = (account, chat, message, status, at = message.at) =>
  status === 'read' &&
  envelope('im_mark_read_msg', account, chat, at, { read: { last_read_timestamp: message.at } });

/** A message as the list of a chat gives it, where enumerations are upper case. */
export function asListed(account, chat, message) {
  const { type, ...content } = contentOf(account, message);
  const sides = [
    { id: chat.id, role: 'PERSONAL_ACCOUNT' },
    { id: account.id, role: 'BUSINESS_ACCOUNT' },
  ];
  const [from, to] = message.from === 'customer' ? sides : sides.reverse();
  return {
    message_id: message.id,
    conversation_id: chat.conversationId,
    timestamp: message.at,
    from_user: from,
    to_user: to,
    message_type: message.unknown ? 'OTHER' : type.toUpperCase(),
    ...content,
  };
}
