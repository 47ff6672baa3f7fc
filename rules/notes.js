import * as z from 'zod';
import { id } from './fields.js';

export const NOTE_LENGTH = 4000;

export const noteText = z
  .string('text_required')
  .max(NOTE_LENGTH, 'note_too_long')
  .refine((text) => text.trim() !== '', 'text_required');

/** What a message from an agent carries for the team's sake. */
export const teamworkFields = {
  kind: z.enum(['message', 'note']).nullable().optional(),
  seenSeq: z.int().min(0).nullable().optional(),
  mentions: z.array(id).max(50).nullable().optional(),
};
