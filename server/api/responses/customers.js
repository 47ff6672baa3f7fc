import * as z from 'zod';
import { id, record, time, version } from './fields.js';

export const customerSchema = record(
  {
    id,
    orgId: id,
    name: z.string(),
    phoneE164: z.string().nullable(),
    source: z.string(),
    address: z.string().nullable(),
    notes: z.string().nullable(),
    aliases: z.array(record({ name: z.string(), phoneE164: z.string().nullable() })),
    erased: z.boolean(),
    createdBy: id.nullable(),
    createdAt: time,
    updatedAt: time,
    version,
  },
  'Customer',
);

export const addedCustomerSchema = customerSchema.extend({ existing: z.literal(true).optional() });

export const customerCountSchema = record({ count: z.int() });

/** What every deal, task and order has. */
export const customerRecordFields = {
  id,
  orgId: id,
  customerId: id,
  customer: record({ id, name: z.string() }),
  createdAt: time,
  version,
};
