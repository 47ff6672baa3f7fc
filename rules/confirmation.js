import * as z from 'zod';
import { optionalText } from './fields.js';
import { showMoney } from './money.js';
import { itemLine, totalOf } from './orders.js';
import { showPhone } from './phone.js';
import { fillSavedReply } from './savedReplies.js';
import { codePoints } from './text.js';

export const confirmationSlots = ['name', 'number', 'items', 'total', 'phone', 'address', 'note'];

// A customer reads these, so they are in the shop's language and not in that of the agent's app.
const WORDING = {
  en: {
    usual:
      'Thank you {name}! Your order #{number}:\n{items}\nTotal: {total}\nPhone: {phone}\nDeliver to: {address}\nPlease tell us if anything is wrong.',
    moreItems: (count) => `and ${count} more ${count === 1 ? 'item' : 'items'}`,
  },
  vi: {
    usual:
      'Cảm ơn {name}! Đơn hàng #{number} của bạn:\n{items}\nTổng cộng: {total}\nĐiện thoại: {phone}\nGiao đến: {address}\nNếu có gì chưa đúng, bạn báo shop nhé.',
    moreItems: (count) => `và ${count} mặt hàng khác`,
  },
};

// Amounts are written as the text around them would have them.
const languageOf = (text) => (/[ăđơưạ-ỹ]/iu.test(text.normalize('NFC')) ? 'vi' : 'en');

/** The text of a shop that has not written its own. */
export const usualConfirmation = ({ country }) => WORDING[country === 'VN' ? 'vi' : 'en'].usual;

const SLOT = /{\s*([^{}]*?)\s*}/g;

const slotsIn = (text) => [...text.matchAll(SLOT)].map(([, slot]) => slot.toLowerCase());

/** A null text stands for the usual one. */
export const orderSettings = z.object({
  confirmationText: optionalText(500, 'confirmation_too_long')
    .nonoptional()
    .refine(
      (text) => slotsIn(text ?? '').every((slot) => confirmationSlots.includes(slot)),
      'confirmation_slot_unknown',
    ),
});

function fill(text, name, values) {
  const isWanted = (line) => {
    const slots = slotsIn(line);
    return slots.length === 0 || slots.some((slot) => values[slot]);
  };
  // Braces in a name must not be taken for a slot.
  const greeted = fillSavedReply({ text }, { name: name.replace(/[{}]/g, '') });
  return greeted
    .split('\n')
    .filter(isWanted)
    .join('\n')
    .replace(SLOT, (_, slot) => values[slot.toLowerCase()] ?? '')
    .trim();
}

/**
 * What the customer is sent for `order`. A line whose slots are all empty is left out, and so are
 * the last items if the whole would be longer than `limit`.
 */
export function confirmationFor(order, text, { country, currency }, limit) {
  const language = languageOf(text);
  const money = (amount) => showMoney(amount, currency, language);
  const { number, total, recipient, deliveryNote } = order;
  const lines = order.items.map((item) => `${itemLine(item)}: ${money(totalOf([item]))}`);
  for (let shown = lines.length; ; shown -= 1) {
    const rest = shown < lines.length ? [WORDING[language].moreItems(lines.length - shown)] : [];
    const filled = fill(text, recipient.name, {
      number: String(number),
      items: [...lines.slice(0, shown), ...rest].join('\n'),
      total: money(total),
      phone: recipient.phoneE164 && showPhone(recipient.phoneE164, country),
      address: recipient.address,
      note: deliveryNote,
    });
    if (codePoints(filled) <= limit || shown === 0) return filled;
  }
}
