import * as z from 'zod';
import { channelKinds } from '../../../rules/channels.js';
import { id, record } from './fields.js';

export const importProgress = record({ chats: z.int() }).nullable();

export const channelAccountSchema = record(
  {
    id,
    kind: z.enum(channelKinds),
    name: z.string(),
    problem: z.string().nullable(),
    warning: z.string().nullable(),
    importing: importProgress,
    removed: z.boolean(),
  },
  'ChannelAccount',
);

export const templateSchema = record(
  {
    name: z.string(),
    language: z.string(),
    text: z.string(),
    fields: z.array(z.string()),
    header: z.enum(['photo', 'video', 'file']).nullable(),
  },
  'Template',
);
