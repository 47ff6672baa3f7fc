import { listOf } from '../fields.js';
import { eachOf, reader } from '../items.js';
import { readBody, readCart, readTap } from './readBody.js';

export const customerAt = (psid) => ({ ids: [psid], address: { psid } });

// Meta's own inbox. One of its pages drops the last digit.
const META_INBOX = [263902037430900, 26390203743090];

function referralOf(referral) {
  if (!referral) return undefined;
  const { source, ref, product, ads_context_data: ad } = referral;
  if (product) return { source: 'product', title: String(product.id ?? '') };
  return { source: source === 'ADS' ? 'ad' : 'link', title: ad?.ad_title ?? ref };
}

function readMessage({ message, referral = message.referral }) {
  if (message.is_deleted) return { kind: 'deletion', externalId: message.mid };
  const whole = { externalId: message.mid, quotes: message.reply_to?.mid, ...readBody(message) };
  if (!message.is_echo) return { kind: 'message', ...whole, referral: referralOf(referral) };
  const mayBeOurs = !META_INBOX.includes(Number(message.app_id));
  return { kind: 'echo', ...whole, reference: message.metadata, mayBeOurs };
}

const readDelivery = ({ mids, watermark }) => [
  ...listOf(mids).map((externalId) => ({ kind: 'receipt', status: 'delivered', externalId })),
  { kind: 'receipt', status: 'delivered', upTo: watermark },
];

function readReaction({ mid, action, emoji }) {
  const emojis = action === 'unreact' ? [] : [emoji || '👍'];
  return { kind: 'reaction', externalId: mid, emojis };
}

function itemsOf(event) {
  const { postback, order, referral, message_edit: edit, timestamp } = event;
  // An event without an id of its own is told from its repeats by its time.
  const message = (name, fields) => ({
    kind: 'message',
    externalId: event[name].mid ?? `${name}:${timestamp}`,
    ...fields,
  });

  if (event.message) return readMessage(event);
  if (event.delivery) return readDelivery(event.delivery);
  if (event.read) return { kind: 'receipt', status: 'read', upTo: event.read.watermark };
  if (event.reaction) return readReaction(event.reaction);
  if (edit) {
    const { mid: externalId, num_edit: revision, text } = edit;
    return { kind: 'edit', externalId, revision, ...readBody({ text }) };
  }
  if (postback)
    return message('postback', { ...readTap(postback), referral: referralOf(postback.referral) });
  if (order) return message('order', readCart(order));
  if (referral) return message('referral', { text: '', files: [], referral: referralOf(referral) });
  return [];
}

function readEvent(pageId, event) {
  // Meta has spelt this both ways.
  const policy = event.policy_enforcement ?? event['policy-enforcement'];
  if (policy) return { ...policy, kind: 'policy', account: pageId ?? null, at: event.timestamp };

  const isFromPage = event.message?.is_echo || String(event.sender.id) === String(pageId);
  if (isFromPage && !event.message?.is_echo && !event.message_edit) return null;
  const psid = (isFromPage ? event.recipient : event.sender).id;
  return [itemsOf(event)].flat().map((item) => ({
    ...item,
    account: pageId ?? null,
    customer: customerAt(psid),
    at: event.timestamp,
    isEcho: Boolean(isFromPage),
  }));
}

export const read = reader((payload) =>
  eachOf(payload.entry, ({ id, messaging, standby }) =>
    eachOf([...listOf(messaging), ...listOf(standby)], (event) => readEvent(id, event)),
  ),
);
