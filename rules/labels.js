import * as z from 'zod';
import { codePoints } from './text.js';

export const MAX_LABELS = 100;
export const labelTones = ['cyan', 'green', 'orange', 'rose', 'grey'];

export const labelFields = z.object({
  name: z
    .string('label_name_required')
    .trim()
    .normalize('NFC')
    .min(1, 'label_name_required')
    .refine((name) => codePoints(name) <= 30, 'label_name_too_long'),
  tone: z.enum(labelTones).default('cyan'),
});
