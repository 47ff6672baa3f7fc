import Big from 'big.js';
import * as z from 'zod';
import { clientId, id, optionalParameter, pageQuery, shortText } from './fields.js';
import { fitsLimit, typedMoney, unitPrice } from './money.js';
import { asciiDigits, codePoints } from './text.js';

export const MAX_ITEMS = 100;

export const orderStatuses = ['active', 'cancelled'];
export const orderSources = ['chat', 'outside'];
export const periods = ['month', 'all'];

/** The exact sum, rounded once and half up. */
export const totalOf = (items) =>
  items
    .reduce((sum, item) => sum.plus(Big(item.unitPrice).times(item.qty)), Big(0))
    .toFixed(2, Big.roundHalfUp);

export const pointsFor = (total) => Big(total).round(0, Big.roundDown).toNumber();

const qty = z.int('qty_invalid').min(1, 'qty_invalid').max(999, 'qty_invalid');

const typedQty = z
  .string()
  .overwrite((typed) => asciiDigits(typed).trim())
  .regex(/^\d+$/, 'qty_invalid')
  .transform(Number)
  .pipe(qty);

const orderWith = (quantityAndPrice) =>
  z.object({
    items: z
      .array(z.unknown(), 'items_required')
      .min(1, 'items_required')
      .max(MAX_ITEMS, 'too_many_items')
      .pipe(z.array(z.object({ name: shortText('item_name_required'), ...quantityAndPrice })))
      .pipe(z.custom((items) => fitsLimit(totalOf(items)), 'total_too_large')),
    deliveryNote: z
      .string()
      .trim()
      .refine((note) => codePoints(note) <= 500, 'delivery_note_too_long')
      .transform((note) => note || null)
      .nullish(),
  });

export const newOrder = orderWith({ qty, unitPrice }).extend({
  customerId: id,
  conversationId: id.nullish(),
  clientId: clientId.nullish(),
});

const typedLine = (currency) => ({ qty: typedQty, unitPrice: typedMoney(unitPrice, currency) });

export const orderForm = (currency) => orderWith(typedLine(currency));

/** The total of those lines of a form that can be read so far. */
export function typedTotal(lines, currency) {
  const line = z.object(typedLine(currency));
  return totalOf(lines.flatMap((typed) => line.safeParse(typed).data ?? []));
}

export const ordersQuery = pageQuery.extend({
  status: optionalParameter(z.enum(orderStatuses)),
  source: optionalParameter(z.enum(orderSources)),
  customerId: optionalParameter(id),
});

export const boardQuery = z.object({ period: optionalParameter(z.enum(periods)) });
