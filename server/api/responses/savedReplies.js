import * as z from 'zod';
import { id, record, version } from './fields.js';
import { attachmentSchema } from './media.js';

export const savedReplySchema = record(
  {
    id,
    shortcut: z.string(),
    text: z.string(),
    mediaIds: z.array(id),
    attachments: z.array(attachmentSchema),
    version,
  },
  'SavedReply',
);
