import * as z from 'zod';
import { id, record, version } from './fields.js';

export const savedReplySchema = record(
  { id, shortcut: z.string(), text: z.string(), version },
  'SavedReply',
);
