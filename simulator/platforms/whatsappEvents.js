import { randomBytes } from 'node:crypto';
import { digits } from '../ids.js';

const SHOP_NUMBER = '842835550100';
const MEDIA = { photo: 'image', voice: 'audio', file: 'document' };

export const kinds = [
  'photo',
  'sticker',
  'voice',
  'file',
  'location',
  'contact',
  'cart',
  'tap',
  'referral',
  'unknown',
];

export const newCustomer = ({ phone }) => ({
  id: `VN.${digits(16)}`,
  waId: phone?.replace(/\D/g, '') || undefined,
});

/** A chat keeps its `id` when a new number brings a new user id. */
export const userIdOf = (chat) => chat.userId ?? chat.id;

const counted = (text) => String.fromCharCode(0x18, text.length) + text;
const messageId = (scope, token) =>
  `wamid.${btoa(`\x1c${counted(scope)}\x15\x02\0\x12${counted(token)}\0`)}`;

/** An id holds the customer's number or user id, and then the message's own token. */
export const newMessageId = (chat) =>
  messageId(chat?.waId ?? chat?.id ?? SHOP_NUMBER, randomBytes(10).toString('hex').toUpperCase());

/** The same message's other id. */
export const scopedToUser = (chat, id) =>
  messageId(userIdOf(chat), atob(id.slice('wamid.'.length)).slice(-21, -1));

const seconds = (ms) => String(Math.floor(ms / 1000));

function envelope({ settings }, value, field = 'messages') {
  const metadata = { display_phone_number: SHOP_NUMBER, phone_number_id: settings.phoneNumberId };
  const changes = [{ field, value: { messaging_product: 'whatsapp', metadata, ...value } }];
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: settings.businessAccountId, changes }],
  };
}

const contactsOf = (chat) => [
  { profile: { name: chat.name }, wa_id: chat.waId, user_id: userIdOf(chat) },
];

const typed = (type, content) => ({ type, [type]: content });

const cardOf = ({ name, phone, isOwn }) => ({
  name: { formatted_name: name },
  phones: [{ phone, wa_id: phone.replace(/\D/g, ''), type: 'CELL' }],
  origin: isOwn ? 'contact_request' : 'other',
});

const productOf = ({ name, qty, unitPrice, currency }) => ({
  product_retailer_id: name,
  quantity: qty,
  item_price: unitPrice,
  currency,
});

function contentOf({ text, file, location, contact, cart, tap, unknown }) {
  if (file) {
    const { id, type, name, mimeType } = file;
    return typed(MEDIA[type] ?? type, {
      id,
      mime_type: mimeType,
      sha256: id,
      caption: text || undefined,
      filename: type === 'file' ? name : undefined,
      voice: type === 'voice' || undefined,
    });
  }
  if (location) return typed('location', location);
  if (contact) return typed('contacts', [cardOf(contact)]);
  if (cart) return typed('order', { catalog_id: '1', text, product_items: cart.map(productOf) });
  if (tap) return typed('button', { text: tap, payload: tap });
  if (unknown) return { ...typed('unsupported', { type: unknown }), errors: [{ code: 131051 }] };
  return typed('text', { body: text });
}

const wholeMessage = ({ id, at, quoteId, referral, ...message }) => ({
  id,
  timestamp: seconds(at),
  context: quoteId && { id: quoteId },
  referral: referral && { source_type: 'ad', source_url: referral.url, headline: referral.title },
  ...contentOf(message),
});

const onStandby = (account, standby) => envelope(account, { standby }, 'standby');

const fromCustomer = (account, chat, message) =>
  (chat.isHeldElsewhere ? onStandby : envelope)(account, {
    contacts: contactsOf(chat),
    messages: [{ from: chat.waId, from_user_id: userIdOf(chat), ...message }],
  });

/** What the responder that holds a chat sent: the body of its call, and a template's definition. */
export const standbyEchoEvent = (account, chat, content, at, template) =>
  onStandby(account, {
    message_echoes: [
      {
        id: newMessageId(chat),
        timestamp: seconds(at),
        message: {
          messaging_product: 'whatsapp',
          ...(chat.waId ? { to: chat.waId } : { recipient: userIdOf(chat) }),
          ...content,
        },
        template,
      },
    ],
  });

export const messageEvent = (account, chat, message) =>
  fromCustomer(account, chat, wholeMessage(message));

const notice = (type, at, content) => ({
  id: newMessageId(),
  timestamp: seconds(at),
  ...typed(type, content),
});

const amendment = (type, contentFor) => (account, chat, message, at) =>
  fromCustomer(account, chat, notice(type, at, contentFor(message)));

export const reactionEvent = amendment('reaction', ({ id, reaction }) => ({
  message_id: id,
  emoji: reaction || undefined,
}));

export const editEvent = amendment('edit', (message) => ({
  original_message_id: message.id,
  message: contentOf(message),
}));

export const deletionEvent = amendment('revoke', ({ id }) => ({ original_message_id: id }));

export function echoEvent(account, chat, message) {
  const sides = { from: SHOP_NUMBER, to: chat.waId, to_user_id: userIdOf(chat) };
  const value = {
    contacts: contactsOf(chat),
    message_echoes: [{ ...sides, ...wholeMessage(message) }],
  };
  return envelope(account, value, 'smb_message_echoes');
}

export function receiptEvent(account, chat, message, status, at = message.at) {
  const { code = 131026, details = 'Message undeliverable.' } = message.failure ?? {};
  const isFailed = status === 'failed';
  const receipt = {
    id: message.id,
    status,
    timestamp: seconds(at),
    recipient_id: chat.waId,
    recipient_user_id: userIdOf(chat),
    biz_opaque_callback_data: message.reference,
    errors: isFailed ? [{ code, title: 'Not delivered', error_data: { details } }] : undefined,
  };
  return envelope(account, {
    contacts: isFailed ? undefined : contactsOf(chat),
    statuses: [receipt],
  });
}

export const sentEvent = (account, chat, message) =>
  receiptEvent(account, chat, message, message.failure ? 'failed' : 'sent');

export function changeNumber(account, chat, phone, at) {
  const { id: userId, waId } = newCustomer({ phone });
  const system = {
    type: waId ? 'user_changed_number' : 'user_changed_user_id',
    wa_id: waId,
    user_id: userId,
    previous_user_id: userIdOf(chat),
  };
  const event = envelope(account, {
    messages: [{ from: chat.waId, ...notice('system', at, system) }],
  });
  Object.assign(chat, { userId, waId, phone });
  return event;
}
