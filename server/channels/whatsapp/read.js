import { listOf } from '../fields.js';
import { eachOf, reader } from '../items.js';
import { failureCodeOf, isBarred } from '../meta/graph.js';
import { readBody } from './readBody.js';
import { readSentBody } from './readSentBody.js';

const FIELDS = ['messages', 'smb_message_echoes', 'standby'];

const known = (userId, waId, name) => ({
  ids: [...new Set([userId, waId])].filter(Boolean),
  address: { userId: userId || undefined, waId: waId || undefined },
  name,
  phone: waId && `+${waId}`,
});

/** A batch can hold thousands of cards, which are looked up and not searched. The first of an id wins. */
function indexCards(cards) {
  const by = (field) => new Map(cards.map((card) => [card?.[field], card]).reverse());
  return { first: cards[0], byUserId: by('user_id'), byWaId: by('wa_id') };
}

/** Either id can be missing from an item and present on its entry in `contacts`. */
function customerOf(userId, waId, contacts) {
  const fitting = (userId && contacts.byUserId.get(userId)) || (waId && contacts.byWaId.get(waId));
  const card = fitting || (userId || waId ? {} : contacts.first);
  const { name, username } = card.profile ?? {};
  return known(userId || card.user_id, waId || card.wa_id, name || username);
}

const timeOf = ({ timestamp }) => timestamp * 1000;

function readAmendment({ type, edit, revoke }) {
  if (type === 'revoke') return { kind: 'deletion', externalId: revoke.original_message_id };
  if (type !== 'edit') return null;
  return { kind: 'edit', externalId: edit.original_message_id, ...readBody(edit.message) };
}

function readNewIds({ from, from_user_id: fromUserId, system }) {
  const userId = system.user_id ?? system.new_user_id;
  const waId = system.wa_id ?? system.new_wa_id;
  if (!userId && !waId) return null;
  // The notice can itself come under the new user id.
  const customer = known(system.previous_user_id ?? (fromUserId !== userId && fromUserId), from);
  return { kind: 'newIds', customer, successor: known(userId, waId) };
}

function referralOf({ referral, context }) {
  if (referral)
    return { source: referral.source_type, title: referral.headline, url: referral.source_url };
  const product = context?.referred_product;
  return product && { source: 'product', title: product.product_retailer_id };
}

const wholeMessage = (message) => ({
  externalId: message.id,
  quotes: message.context?.id,
  ...readBody(message),
});

function readMessage(message, contacts) {
  if (message.group_id) return null;
  if (message.type === 'system') return readNewIds(message);
  const base = {
    customer: customerOf(message.from_user_id, message.from, contacts),
    at: timeOf(message),
  };
  if (message.type === 'reaction') {
    const { message_id: externalId, emoji } = message.reaction;
    return { ...base, kind: 'reaction', externalId, emojis: emoji ? [emoji] : [] };
  }
  const amendment = readAmendment(message);
  if (amendment) return { ...base, ...amendment };
  return { kind: 'message', ...base, ...wholeMessage(message), referral: referralOf(message) };
}

/** What the shop typed in the WhatsApp Business app. Our own sends get statuses, never echoes. */
function readEcho(echo, contacts) {
  if (echo.group_id || (echo.message ?? echo).type === 'reaction') return null;
  if (echo.message) return readStandbyEcho(echo, contacts);
  return {
    customer: customerOf(echo.to_user_id, echo.to, contacts),
    at: timeOf(echo),
    isEcho: true,
    ...(readAmendment(echo) ?? { kind: 'echo', mayBeOurs: false, ...wholeMessage(echo) }),
  };
}

/** What Meta's own agent, or another responder that holds the chat, sent: the body of its call. */
const readStandbyEcho = ({ message, template, ...echo }, contacts) => ({
  kind: 'echo',
  mayBeOurs: false,
  isAutomatic: true,
  customer: customerOf(message.recipient, message.to?.replace(/\D/g, ''), contacts),
  at: timeOf(echo),
  externalId: echo.id,
  quotes: message.context?.message_id,
  ...readSentBody(message, template),
});

function readStatus(status, contacts) {
  if (status.recipient_type === 'group') return null;
  const [error] = listOf(status.errors);
  return {
    kind: 'receipt',
    customer: customerOf(status.recipient_user_id, status.recipient_id, contacts),
    at: timeOf(status),
    status: status.status === 'played' ? 'read' : status.status,
    externalId: status.id,
    reference: status.biz_opaque_callback_data,
    reason: error?.error_data?.details || error?.title,
    failureCode: error && failureCodeOf(error),
    blamesAccount: isBarred({ code: error?.code }),
  };
}

function readChange({ field, value }) {
  const account = value.metadata.phone_number_id;
  if (!FIELDS.includes(field) || !account) return null;
  const traffic = value.standby ?? value;
  const contacts = indexCards(listOf(traffic.contacts));
  return [
    ...eachOf(traffic.messages, (message) => readMessage(message, contacts)),
    ...eachOf(traffic.message_echoes, (echo) => readEcho(echo, contacts)),
    ...eachOf(traffic.statuses, (status) => readStatus(status, contacts)),
  ].map((item) => ({ account, ...item }));
}

export const read = reader((payload) =>
  eachOf(payload.entry, (entry) => eachOf(entry.changes, readChange)),
);
