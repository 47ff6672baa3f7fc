import { sql } from 'kysely';
import { invalid } from '../core/errors.js';

const encode = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

function decode(cursor, keys) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    const fits = ([, type], at) =>
      type === Number ? Number.isSafeInteger(values[at]) : typeof values[at] === 'string';
    if (values.length === keys.length && keys.every(fits)) return values;
  } catch {
    // Refused below, like any other cursor that we did not hand out.
  }
  throw invalid('invalid_cursor');
}

/** Narrows a query to the rows of one page and one more, which tells whether another follows. */
export function rowsOfPage(query, { by, order = 'desc', limit, cursor }) {
  const keys = Object.entries(by);
  let page = keys.reduce((sorted, [column]) => sorted.orderBy(column, order), query);
  if (cursor) {
    const columns = sql.join(keys.map(([column]) => sql.ref(column)));
    const beyond = order === 'desc' ? '<' : '>';
    page = page.where(sql`(${columns})`, beyond, sql`(${sql.join(decode(cursor, keys))})`);
  }
  return page.limit(limit + 1);
}

/**
 * One page by keyset, which neither skips nor repeats while rows are added. `by` maps the sort
 * columns, which together must be unique, to `Number` or `String`.
 */
export async function pageOf(query, paging) {
  const { by, limit } = paging;
  const rows = await rowsOfPage(query, paging).execute();
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? encode(Object.keys(by).map((column) => last[column.split('.').pop()]))
      : null,
  };
}

export const viewPage = (page, view) => ({ ...page, items: page.items.map(view) });
