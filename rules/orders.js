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
import { normalisePhone } from './phone.js';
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

/** A recipient as typed, which comes out as an order holds it. */
const typedRecipient = (country) =>
  z
    .object({
      name: personName,
      phone: typedPhone.refine(
        (typed) => typed.trim() === '' || normalisePhone(typed, country) !== null,
        'phone_invalid',
      ),
      address,
    })
    .transform(({ name, phone, address }) => ({
      name,
      phoneE164: normalisePhone(phone, country),
      address,
    }));

export const orderForm = (currency, country) =>
  orderWith(typedLine(currency)).extend({ recipient: typedRecipient(country).optional() });

export const correctionForm = (country) =>
  z.object({ recipient: typedRecipient(country), deliveryNote });

/**
 * The `total` of those lines of a form that can be read so far, and the numbers of the lines that
 * it has `leftOut`. A line on which nothing is typed yet is not one of them.
 */
export function typedTotal(lines, currency) {
  const read = lines.map(
    (typed) => typed.unitPrice && z.object(typedLine(currency)).safeParse(typed).data,
  );
  const isLeftOut = ({ name, unitPrice }, at) => !read[at] && Boolean(name || unitPrice);
  return {
    total: totalOf(read.filter(Boolean)),
    leftOut: lines.flatMap((typed, at) => (isLeftOut(typed, at) ? at + 1 : [])),
  };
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

export const daysForm = z
  .object({
    from: z.iso.date('date_invalid').nullable(),
    to: z.iso.date('date_invalid').nullable(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { error: 'dates_reversed', path: ['to'] });

export const ordersQuery = orderFilters.extend(pageQuery.shape);

export const soldItemsQuery = z.object({ q: searchQuery, limit: pageLimit(6) });

/** The order number in a search. With a # or under 4 digits it is not also part of a phone. */
export function orderNumberIn(query) {
  const [, mark, digits] = /^(#?)\s*([1-9]\d{0,8})$/.exec(asciiDigits(query).trim()) ?? [];
  return { number: digits && Number(digits), isOnlyNumber: Boolean(mark) || digits?.length < 4 };
}

export const boardQuery = z.object({ period: optionalParameter(z.enum(periods)) });
