import * as z from 'zod';
import { customerRecordFields } from './customers.js';
import { id, money, record, time } from './fields.js';

export const orderSchema = record(
  {
    ...customerRecordFields,
    conversationId: id.nullable(),
    source: z.enum(['chat', 'outside']),
    items: z.array(record({ name: z.string(), qty: z.int(), unitPrice: money })),
    total: money,
    points: z.int(),
    deliveryNote: z.string().nullable(),
    status: z.enum(['active', 'cancelled']),
    createdBy: id,
    cancelledAt: time.nullable(),
    cancelledBy: id.nullable(),
  },
  'Order',
);

export const boardRowSchema = record({
  agentId: id,
  displayName: z.string(),
  points: z.number(),
  rank: z.int(),
});

export const pointEntrySchema = record({
  id,
  agentId: id,
  orderId: id,
  delta: z.int(),
  createdAt: time,
});
