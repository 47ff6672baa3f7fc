import { addressOf } from '../files.js';
import { digits, token } from '../ids.js';
import { APP_ID } from './graph.js';

const META_INBOX = 263902037430900;
const ATTACHMENTS = { photo: 'image', voice: 'audio' };

export const kinds = [
  'photo',
  'sticker',
  'voice',
  'file',
  'location',
  'cart',
  'link',
  'tap',
  'referral',
  'unknown',
];

export const newCustomer = () => ({ id: digits(17) });

export const newMessageId = () => `m_${token()}`;

function envelope(account, [from, to], at, event) {
  const messaging = [
    { sender: { id: from.id }, recipient: { id: to.id }, timestamp: at, ...event },
  ];
  const key = from.isHeldElsewhere ? 'standby' : 'messaging';
  return { object: 'page', entry: [{ id: account.id, time: at, [key]: messaging }] };
}

function attachmentOf(account, { file, location, link, unknown }) {
  if (file) {
    const stickerId = file.type === 'sticker' ? 369239263222822 : undefined;
    const payload = { url: addressOf(account, file), sticker_id: stickerId };
    return { type: ATTACHMENTS[file.type] ?? file.type, payload };
  }
  if (location) {
    const coordinates = { lat: location.latitude, long: location.longitude };
    return { type: 'location', title: location.name, payload: { coordinates } };
  }
  if (link) return { type: 'fallback', payload: link };
  return unknown && { type: unknown };
}

function wholeMessage(account, message) {
  const { id, text, contact, quoteId, referral } = message;
  const attachment = attachmentOf(account, message);
  return {
    mid: id,
    text: contact?.phone ?? (text || undefined),
    attachments: attachment && [attachment],
    quick_reply: contact && { payload: contact.phone },
    reply_to: quoteId && { mid: quoteId },
    referral: referral && { source: 'ADS', ads_context_data: { ad_title: referral.title } },
  };
}

const productOf = ({ name, qty, unitPrice, currency }) => ({
  name,
  quantity: qty,
  unit_price: unitPrice,
  currency,
});

function eventOf(account, message) {
  const { id, text, tap, cart } = message;
  if (tap) return { postback: { mid: id, title: tap, payload: 'TAPPED' } };
  if (cart) return { order: { products: cart.map(productOf), note: text } };
  return { message: wholeMessage(account, message) };
}

const fromCustomer =
  (eventFor) =>
  (account, chat, message, at = message.at) =>
    envelope(account, [chat, account], at, eventFor(message, account));

export const messageEvent = fromCustomer((message, account) => eventOf(account, message));

export const reactionEvent = fromCustomer(({ id, reaction }) => ({
  reaction: { mid: id, action: reaction ? 'react' : 'unreact', emoji: reaction || undefined },
}));

export const editEvent = fromCustomer(({ id, text }) => ({
  message_edit: { mid: id, text, num_edit: 1 },
}));

export const deletionEvent = fromCustomer(({ id }) => ({ message: { mid: id, is_deleted: true } }));

const echoFrom = (appId) => (account, chat, message) =>
  envelope(account, [account, chat], message.at, {
    message: {
      ...wholeMessage(account, message),
      is_echo: true,
      app_id: appId,
      metadata: message.reference,
    },
  });

export const echoEvent = echoFrom(META_INBOX);
export const sentEvent = echoFrom(Number(APP_ID));

export function receiptEvent(account, chat, { id, at: watermark }, status, at = watermark) {
  const event =
    status === 'read' ? { read: { watermark } } : { delivery: { mids: [id], watermark } };
  return envelope(account, [chat, account], at, event);
}

/** `action` is `warning`, `block` or `unblock`. */
export function policyEvent(account, _chat, action, reason, at) {
  const event = { recipient: { id: account.id }, timestamp: at };
  const messaging = [{ ...event, policy_enforcement: { action, reason } }];
  return { object: 'page', entry: [{ id: account.id, time: at, messaging }] };
}
