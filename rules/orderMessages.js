// What a customer's message gives an order, for the agent to check.
import { normalisePhone, phonesIn } from './phone.js';
import { recipientIn } from './recipients.js';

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
export function orderFromMessage(message, { country, currency }, customerName) {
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
  return recipientIn(text, country, customerName);
}
