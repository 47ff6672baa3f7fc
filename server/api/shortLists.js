import * as z from 'zod';
import { optionalParameter, pageLimit } from '../../rules/fields.js';
import { ok, pageOf } from './responses/fields.js';

const querystring = z.object({
  limit: pageLimit(null),
  cursor: optionalParameter(z.string().regex(/^\d{1,9}$/, 'invalid_cursor')),
});

/** Route options for a list short enough to come whole, which is paged only if `limit` asks. */
export const shortList = (item, schema) => ({
  schema: { ...schema, querystring, response: ok(pageOf(item)) },
  async preSerialization({ query: { limit, cursor = 0 } }, _reply, answer) {
    if (!answer.items) return answer;
    const end = Number(cursor) + (limit ?? Infinity);
    const nextCursor = end < answer.items.length ? String(end) : null;
    return { items: answer.items.slice(Number(cursor), end), nextCursor };
  },
});
