// What a customer's message gives an order, for the agent to check.
import { normalisePhone, phonesIn } from './phone.js';

const anyOf = (...words) => `(?:${words.join('|')})`;
const PHONE_WORDS = anyOf(
  'số điện thoại',
  'so dien thoai',
  'điện thoại',
  'sđt',
  'sdt',
  'đt',
  'dt',
  'phone number',
  'phone',
  'mobile',
  'tel',
);
const ADDRESS_WORDS = anyOf(
  'địa chỉ(?: nhận hàng| giao hàng)?',
  'dia chi',
  'đ/c',
  'đc',
  'dc',
  'address',
);
const NAME_WORDS = anyOf('họ (?:và )?tên', 'người nhận', 'tên', 'name');

const PHONE_LABEL = new RegExp(`(?:^|[\\s,;.(])${PHONE_WORDS}(?: là| is)?\\s*[:.-]?\\s*$`, 'iu');
const ADDRESS_LABEL = new RegExp(
  `(^|[,;]\\s*)${ADDRESS_WORDS}(?: là| is)?(?:\\s*[:.-]\\s*|\\s+)`,
  'gimu',
);
const NAME_LINE = new RegExp(`^\\s*${NAME_WORDS}\\s*:\\s*([^,;\\n]+)`, 'imu');

const asOneLine = (text) =>
  text
    // What is left of brackets around the number.
    .replace(/\(?\s*\n\s*\)/g, '\n')
    .split(/[\n,;]/)
    .map((part) => part.replace(/^[\s:.–-]+|[\s:.–-]+$/g, ''))
    .filter(Boolean)
    .join(', ');

function recipientIn(typed, country) {
  const text = typed.normalize('NFC');
  const [phone] = phonesIn(text, country);
  const rest = phone
    ? `${text.slice(0, phone.start).replace(PHONE_LABEL, '')}\n${text.slice(phone.end)}`
    : text;
  return {
    name: NAME_LINE.exec(rest)?.[1].trim(),
    phoneE164: phone?.phoneE164,
    address: asOneLine(rest.replace(NAME_LINE, '').replace(ADDRESS_LABEL, '$1')),
  };
}

/** The numbers in a message's words and contact cards. */
export function phonesOfMessage({ text, content }, country) {
  const onCards = (content?.cards ?? []).flatMap(({ phones }) => phones ?? []);
  const numbers = [
    ...phonesIn(text, country).map(({ phoneE164 }) => phoneE164),
    ...onCards.map((phone) => normalisePhone(phone, country)),
  ];
  return [...new Set(numbers.filter(Boolean))];
}

/** `{items?, deliveryNote?, recipient?}`. A price in another currency than the shop's is left out. */
export function orderFromMessage(message, { country, currency }) {
  const { text, content } = message;
  if (content?.type === 'cart') {
    const items = content.items.map(({ name, qty, unitPrice, currency: its }) => ({
      name,
      qty,
      unitPrice: (its ?? currency) === currency ? unitPrice : null,
    }));
    return { items, deliveryNote: text };
  }
  if (content?.type === 'location') {
    const place = [content.name, content.address || `${content.latitude}, ${content.longitude}`];
    return { recipient: { address: place.filter(Boolean).join(', ') } };
  }
  if (content?.cards?.length > 0) {
    const [phoneE164] = phonesOfMessage(message, country);
    return { recipient: { name: content.cards[0].name, phoneE164 } };
  }
  return { recipient: recipientIn(text, country) };
}
