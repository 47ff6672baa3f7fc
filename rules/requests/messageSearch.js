import * as z from 'zod';
import { id, optionalParameter, pageQuery } from '../fields.js';

export const messageSearchQuery = pageQuery.extend({
  q: z.string().max(200).default(''),
  conversationId: optionalParameter(id),
});
