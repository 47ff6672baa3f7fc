import * as z from 'zod';
import { id, record, time } from './fields.js';

export const attachmentSchema = record(
  {
    id,
    type: z.enum(['photo', 'video', 'voice', 'audio', 'sticker', 'file']),
    state: z.string(),
    name: z.string().nullable(),
    mimeType: z.string().nullable(),
    size: z.int().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    url: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    expiresAt: time.nullable(),
  },
  'Attachment',
);
