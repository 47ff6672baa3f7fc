import * as z from 'zod';
import { id } from './fields.js';

/** How long one report of typing lasts. A device repeats it well within that. */
export const TYPING_MS = 6000;

export const presenceReport = z.object({
  conversationId: id.nullable(),
  typing: z.boolean().default(false),
});
