import * as z from 'zod';
import { optionalText } from './fields.js';
import { itemLine, totalOf } from './orders.js';
import { fillSavedReply } from './savedReplies.js';
import { codePoints } from './text.js';

export const confirmationSlots = ['name', 'number', 'items', 'total', 'phone', 'address', 'note'];

const SLOT = /{\s*([^{}]*?)\s*}/g;

const slotsIn = (text) => [...text.matchAll(SLOT)].map(([, slot]) => slot.toLowerCase());

/** A null text stands for the app's own, in the agent's language. */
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
export function confirmationFor(order, text, { money, phone, moreItems, limit }) {
  const { number, total, recipient, deliveryNote } = order;
  const lines = order.items.map((item) => `${itemLine(item)}: ${money(totalOf([item]))}`);
  for (let shown = lines.length; ; shown -= 1) {
    const rest = shown < lines.length ? [moreItems(lines.length - shown)] : [];
    const filled = fill(text, recipient.name, {
      number: String(number),
      items: [...lines.slice(0, shown), ...rest].join('\n'),
      total: money(total),
      phone: recipient.phoneE164 && phone(recipient.phoneE164),
      address: recipient.address,
      note: deliveryNote,
    });
    if (codePoints(filled) <= limit || shown === 0) return filled;
  }
}
