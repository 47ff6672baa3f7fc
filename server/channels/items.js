// The neutral items that every channel turns its platform's webhooks into. What is merely odd gets
// a harmless value here, so that nothing a platform sends can fail the transaction that stores it.
import * as z from 'zod';
import { listOf } from './fields.js';

const text = z.string().overwrite((words) => words.toWellFormed());
const orNull = (schema) => schema.nullable().catch(null);
const orNone = (schema) => schema.optional().catch(undefined);
const key = z.union([text.min(1).max(512), z.int().transform(String)]);
const count = orNone(z.coerce.number().int().positive());
const time = count;
const label = orNull(text.min(1));
// The app opens these, so no other scheme may get through.
const webAddress = orNull(z.url({ protocol: /^https?$/ }));
const phone = orNone(z.string().regex(/^\+[1-9]\d{7,14}$/));
const degrees = (limit) =>
  z
    .union([z.number(), z.string().min(1).transform(Number)])
    .pipe(z.number().min(-limit).max(limit));
const price = z.coerce
  .number()
  .min(0)
  .max(1e12)
  .transform((amount) => amount.toFixed(4).replace(/0{1,2}$/, ''));

const ofType = (type, shape) => z.object({ type: z.literal(type), ...shape });
const content = z.discriminatedUnion('type', [
  ofType('location', {
    latitude: degrees(90),
    longitude: degrees(180),
    name: label,
    address: label,
  }),
  ofType('contacts', { cards: z.array(z.object({ name: label, phones: z.array(text) })).min(1) }),
  ofType('cart', {
    items: z
      .array(z.object({ name: text, qty: z.coerce.number(), unitPrice: price, currency: label }))
      .min(1),
  }),
  ofType('link', { url: webAddress, title: label }).refine((link) => link.url ?? link.title),
  ofType('tap'),
  ofType('unsupported', { what: orNull(text.min(1).max(40)) }),
]);

const file = z.object({
  type: z.enum(['photo', 'video', 'voice', 'audio', 'sticker', 'file']),
  // An id or address that only the channel's `locate` reads.
  source: z.union([text.min(1), key]),
  // Stays the same when an edit keeps the file.
  fingerprint: orNone(key),
  name: orNone(text),
  mimeType: orNone(text.max(200)),
  size: orNone(z.int().min(0)),
  width: orNone(z.int().positive()),
  height: orNone(z.int().positive()),
});

const body = z
  .object({
    text: text.nullish().transform((words) => words ?? ''),
    content: content.optional(),
    files: z.array(file).max(100).default([]),
    // A number that the platform vouches is the sender's own.
    ownPhone: phone,
  })
  .refine((read) => read.text || read.content || read.files.length > 0);

export const placeholder = (what) => ({ content: { type: 'unsupported', what } });

/** What `read` makes of a message, or a placeholder naming `what` it was when that is nothing. */
export function bodyOr(what, read) {
  try {
    return body.parse(read());
  } catch {
    return body.parse(placeholder(what));
  }
}

const customer = z.object({
  // The surest first. Each is also a value of `address`, which is where replies go.
  ids: z.array(key).min(1),
  address: z.record(z.string(), key.optional()),
  name: orNone(text),
  // The name is the one that the platform shows, so there is none to look up.
  isNamed: z.boolean().optional(),
  phone,
});

const ofKind = (kind, shape) =>
  z.looseObject({ kind: z.literal(kind), account: key.optional(), customer, at: time, ...shape });
const message = {
  externalId: key,
  quotes: orNone(key),
  // What it quotes from a chat that we do not hold.
  quotesElsewhere: orNone(z.object({ text, type: label })),
};
const ofAccount = (kind, shape) =>
  z.object({ kind: z.literal(kind), account: key.optional(), at: time, ...shape });

const item = z.discriminatedUnion('kind', [
  // These three also hold the fields of `body`.
  ofKind('message', {
    ...message,
    referral: orNone(z.object({ source: label, title: label, url: webAddress })),
  }),
  // `isAutomatic` is left out where the platform does not tell a greeting from a person.
  ofKind('echo', {
    ...message,
    reference: orNone(key),
    mayBeOurs: z.boolean(),
    isAutomatic: z.boolean().optional(),
  }),
  // `revision` rises with each edit, and orders those that bear the same time.
  ofKind('edit', { ...message, isEcho: z.boolean().default(false), revision: count }),
  ofKind('deletion', { externalId: key }),
  ofKind('reaction', { externalId: key, emojis: z.array(text.min(1).max(64)).max(20) }),
  // About one message, or with `upTo` about all that were sent until then.
  ofKind('receipt', {
    status: z.enum(['sent', 'delivered', 'read', 'failed']),
    externalId: key.optional(),
    reference: orNone(key),
    upTo: time,
    reason: orNone(text.min(1)),
    failureCode: z.string().optional(),
  }),
  ofKind('newIds', { successor: customer }),
  ofAccount('policy', { action: z.enum(['warning', 'block', 'unblock']), reason: label }),
  // Somebody attached the bot to their own account, changed its rights or detached it.
  ofAccount('connection', {
    connectionId: key,
    ownerId: key,
    name: label,
    username: label,
    mayReply: z.boolean(),
  }),
]);

/** Gathers what `read` gives for each part of a list. A part that it throws on costs only itself. */
export const eachOf = (parts, read) =>
  listOf(parts).flatMap((part) => {
    try {
      return read(part) ?? [];
    } catch {
      return [];
    }
  });

/** A channel's `read`: it never throws, and gives only items that can be stored. */
export const reader = (readPayload) => (payload) =>
  eachOf(eachOf([payload], readPayload), item.parse);
