import * as z from 'zod';
import { weekdays } from '../../../rules/days.js';
import { id, record } from './fields.js';

const spans = z.array(z.tuple([z.string(), z.string()]));

export const inboxSettingsSchema = record(
  {
    roundRobin: z.boolean(),
    roundRobinExcludedIds: z.array(id),
    openingHours: z.partialRecord(z.enum(weekdays), spans).nullable(),
    holidays: z.array(z.iso.date()),
    awayReply: z.string().nullable(),
    answerWithinMinutes: z.int().nullable(),
  },
  'InboxSettings',
);
