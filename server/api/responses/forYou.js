import * as z from 'zod';
import { channelKinds } from '../../../rules/channels.js';
import { id, record, time } from './fields.js';

const item = record({
  id,
  kind: z.enum(['mention', 'handover', 'notSent', 'task']),
  at: time,
  isNew: z.boolean(),
  text: z.string(),
  byId: id.nullable(),
  conversationId: id.nullable(),
  channel: z.enum(channelKinds).nullable(),
  customer: record({ id, name: z.string() }),
});

export const forYouSchema = record({
  items: z.array(item),
  newCount: z.int(),
  nextDueAt: time.nullable(),
});
