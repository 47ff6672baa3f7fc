import Big from 'big.js';
import * as z from 'zod';
import {
  address,
  clientId,
  id,
  optionalParameter,
  optionalText,
  pageLimit,
  pageQuery,
  personName,
  searchQuery,
  shortText,
  typedPhone,
} from './fields.js';
import { fitsLimit, typedMoney, unitPrice } from './money.js';
import { asciiDigits } from './text.js';

export const MAX_ITEMS = 100;
export const MAX_DISPATCHED = 1000;
/** A second order of the same total within this time may be the first one again. */
export const REPEAT_WITHIN_MS = 86_400_000;

export const orderStatuses = ['active', 'cancelled'];
export const orderSources = ['chat', 'outside'];
export const periods = ['month', 'all'];

/** The exact sum, rounded once and half up. */
export const totalOf = (items) =>
  items
    .reduce((sum, item) => sum.plus(Big(item.unitPrice).times(item.qty)), Big(0))
    .toFixed(2, Big.roundHalfUp);

export const pointsFor = (total) => Big(total).round(0, Big.roundDown).toNumber();

/** Items whose names differ only in case or spacing are the same item. */
export const itemKey = (name) => name.toLowerCase().replace(/\s+/g, ' ').trim();

export const itemLine = ({ qty, name }) => `${qty} × ${name}`;

const deliveryNote = optionalText(500, 'delivery_note_too_long');

const recipient = z.object({ name: personName.nullish(), phone: typedPhone.nullish(), address });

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
    deliveryNote,
  });

export const newOrder = orderWith({ qty, unitPrice }).extend({
  customerId: id,
  conversationId: id.nullish(),
  recipient: recipient.nullish(),
  refuseRepeat: z.boolean().optional(),
  clientId: clientId.nullish(),
});

const typedLine = (currency) => ({ qty: typedQty, unitPrice: typedMoney(unitPrice, currency) });

export const orderForm = (currency) => orderWith(typedLine(currency));

/** The total of those lines of a form that can be read so far. */
export function typedTotal(lines, currency) {
  const line = z.object(typedLine(currency));
  return totalOf(lines.flatMap((typed) => line.safeParse(typed).data ?? []));
}

export const orderCorrection = z.object({ recipient: recipient.optional(), deliveryNote });

export const dispatchMarks = z.object({
  ids: z.array(id).min(1).max(MAX_DISPATCHED, 'too_many_to_dispatch'),
  dispatched: z.boolean(),
});

const day = optionalParameter(z.iso.date('date_invalid'));

export const orderFilters = z.object({
  status: optionalParameter(z.enum(orderStatuses)),
  source: optionalParameter(z.enum(orderSources)),
  customerId: optionalParameter(id),
  q: searchQuery,
  from: day,
  to: day,
  dispatched: optionalParameter(z.stringbool()),
  // The last number to take, so that a file holds no order that came after its list was shown.
  upTo: optionalParameter(z.coerce.number().int().min(0)),
});

export const ordersQuery = orderFilters.extend(pageQuery.shape);

export const soldItemsQuery = z.object({ q: searchQuery, limit: pageLimit(6) });

/** The order number in a search. With a # or under 4 digits it is not also part of a phone. */
export function orderNumberIn(query) {
  const [, mark, digits] = /^(#?)\s*([1-9]\d{0,8})$/.exec(asciiDigits(query).trim()) ?? [];
  return { number: digits && Number(digits), isOnlyNumber: Boolean(mark) || digits?.length < 4 };
}

export const boardQuery = z.object({ period: optionalParameter(z.enum(periods)) });
