import * as z from 'zod';
import { weekdays } from './days.js';
import { id } from './fields.js';

export const MAX_SPANS_A_DAY = 4;
const MAX_HOLIDAYS = 366;
// Every channel takes this much in one message.
const AWAY_REPLY_LENGTH = 1000;
const MINUTES_A_WEEK = 7 * 24 * 60;

export const defaultInboxSettings = {
  roundRobin: false,
  roundRobinExcludedIds: [],
  openingHours: null,
  holidays: [],
  awayReply: null,
  answerWithinMinutes: null,
};

const opens = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_invalid');
const closes = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'time_invalid');
const withoutRepeats = (values) => [...new Set(values)].sort();

/** A field that is left out keeps its value. A closing time before its opening is the next day's. */
export const inboxSettingsChanges = z
  .object({
    roundRobin: z.boolean(),
    roundRobinExcludedIds: z.array(id).max(1000).overwrite(withoutRepeats),
    openingHours: z
      .partialRecord(
        z.enum(weekdays),
        z.array(z.tuple([opens, closes])).max(MAX_SPANS_A_DAY, 'too_many_spans'),
      )
      .nullable(),
    holidays: z
      .array(z.iso.date('holiday_invalid'))
      .max(MAX_HOLIDAYS, 'too_many_holidays')
      .overwrite(withoutRepeats),
    awayReply: z
      .string()
      .trim()
      .min(1, 'away_reply_required')
      .max(AWAY_REPLY_LENGTH, 'away_reply_too_long')
      .nullable(),
    answerWithinMinutes: z
      .int('answer_time_invalid')
      .min(1, 'answer_time_invalid')
      .max(MINUTES_A_WEEK, 'answer_time_invalid')
      .nullable(),
  })
  .partial();
