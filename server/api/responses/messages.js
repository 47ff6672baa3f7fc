import * as z from 'zod';
import { attachmentSchema } from './media.js';
import { id, record, time, version } from './fields.js';

const direction = z.enum(['in', 'out']);
export const senderType = z.enum(['customer', 'agent', 'outside', 'automatic']);

export const messageSchema = record(
  {
    id,
    conversationId: id,
    seq: z.int(),
    kind: z.enum(['message', 'note', 'activity']),
    direction,
    text: z.string(),
    content: z.looseObject({ type: z.string() }).nullable(),
    attachments: z.array(attachmentSchema),
    attachmentUrl: z.string().nullable(),
    mentions: z.array(id),
    referral: z.looseObject({}).nullable(),
    quote: record({
      id: id.nullable(),
      direction: direction.nullable(),
      text: z.string().nullable(),
      type: z.string().nullable(),
    }).nullable(),
    reactions: z.array(z.string()),
    editedAt: time.nullable(),
    deletedAt: time.nullable(),
    discardedAt: time.nullable(),
    senderType,
    imported: z.boolean(),
    sentBy: id.nullable(),
    clientId: z.string().nullable(),
    state: z.enum(['sending', 'sent', 'failed', 'received']),
    sentPart: z.enum(['file', 'caption']).nullable(),
    failureCode: z.string().nullable(),
    failureReason: z.string().nullable(),
    deliveredAt: time.nullable(),
    readAt: time.nullable(),
    createdAt: time,
    version,
  },
  'Message',
);

export const foundMessageSchema = record(
  { ...messageSchema.shape, channel: z.string(), customer: record({ id, name: z.string() }) },
  'FoundMessage',
);

export const outageSchema = record({ accountId: id, count: z.int(), unknownCount: z.int() });

export const retriedSchema = record({ retried: z.int() });
