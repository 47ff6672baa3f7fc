import * as z from 'zod';
import { record, time } from './fields.js';

export const telegramAlertsSchema = record({
  available: z.boolean(),
  linkedTo: z.string().nullable(),
});

export const linkCodeSchema = record({
  code: z.string(),
  bot: z.string(),
  url: z.string(),
  expiresAt: time,
});
