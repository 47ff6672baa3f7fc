import * as z from 'zod';
import { id } from '../fields.js';

export const presenceReport = z.object({
  conversationId: id.nullable(),
  typing: z.boolean().default(false),
});
