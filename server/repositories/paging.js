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

/** The sort values that a page starts after; none for the first page. */
export const startOf = ({ by, cursor }) => (cursor ? decode(cursor, Object.entries(by)) : []);

/** Narrows a query to the rows of one page and one more, which tells whether another follows. */
export function rowsOfPage(query, { by, order = 'desc', limit }, start = []) {
  const columns = Object.keys(by);
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, order), query);
  if (start.length > 0) {
    const beyond = order === 'desc' ? '<' : '>';
    page = page.where(
      sql`(${sql.join(columns.map((column) => sql.ref(column)))})`,
      beyond,
      sql`(${sql.join(start)})`,
    );
  }
  // SQLite plans a statement again each time that a bound limit is set.
  return page.limit(sql.lit(limit + 1));
}

export function asPage(rows, { by, limit }) {
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? encode(Object.keys(by).map((column) => last[column.split('.').pop()]))
      : null,
  };
}

/**
 * One page by keyset, which neither skips nor repeats while rows are added. `by` maps the sort
 * columns, which together must be unique, to `Number` or `String`.
 */
export const pageOf = async (query, paging) =>
  asPage(await rowsOfPage(query, paging, startOf(paging)).execute(), paging);

export const viewPage = (page, view) => ({ ...page, items: page.items.map(view) });
