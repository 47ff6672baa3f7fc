import * as z from 'zod';
import { id } from '../fields.js';
import { MAX_FILES } from '../messages.js';

export const savedReplyFields = z
  .object({
    shortcut: z
      .string('shortcut_required')
      .trim()
      .normalize('NFC')
      .overwrite((typed) => typed.replace(/^\/+/, ''))
      .min(1, 'shortcut_required')
      .regex(/^\S{1,30}$/u, 'shortcut_invalid'),
    text: z.string('text_required').trim().max(4000, 'saved_reply_too_long').default(''),
    mediaIds: z.array(id).max(MAX_FILES, 'too_many_files').nullish(),
  })
  .refine(({ text, mediaIds }) => text !== '' || mediaIds?.length > 0, {
    error: 'text_required',
    path: ['text'],
  });
