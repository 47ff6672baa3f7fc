import * as z from 'zod';
import { orderSources, orderStatuses } from '../../../rules/orders.js';
import { customerRecordFields } from './customers.js';
import { id, money, record, time } from './fields.js';

const recipient = record({
  name: z.string(),
  phoneE164: z.string().nullable(),
  address: z.string().nullable(),
});

export const orderSchema = record(
  {
    ...customerRecordFields,
    number: z.int(),
    conversationId: id.nullable(),
    source: z.enum(orderSources),
    items: z.array(record({ name: z.string(), qty: z.int(), unitPrice: money })),
    total: money,
    points: z.int(),
    recipient,
    deliveryNote: z.string().nullable(),
    status: z.enum(orderStatuses),
    dispatchedAt: time.nullable(),
    createdBy: id,
    cancelledAt: time.nullable(),
    cancelledBy: id.nullable(),
  },
  'Order',
);

const sum = record({ count: z.int(), total: money });

export const orderSumsSchema = record({ active: sum, cancelled: sum });

export const soldItemSchema = record({ name: z.string(), unitPrice: money });

export const lastRecipientSchema = record({ recipient: recipient.nullable() });

export const orderSettingsSchema = record({ confirmationText: z.string().nullable() });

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
