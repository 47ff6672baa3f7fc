// Parts of a query that each database needs worded in its own way.
import { sql } from 'kysely';
import { SHORTEST_RUN_TOGETHER } from '../../rules/search.js';
import { isSqlite } from './isSqlite.js';
import { SEARCHED } from './searchIndex.js';

export { isSqlite };

const within = (db, whole, part) =>
  sql`${sql.raw(isSqlite(db) ? 'instr' : 'strpos')}(${whole}, ${part}) > 0`;

export const contains = (db, column, text) => within(db, sql.ref(column), text);

/** `holdsTerm` of the rules. */
export function holdsTerm(db, column, term) {
  const text = sql.ref(column);
  const starts = [3, 1, 2].map((cut) => {
    const head = sql`' ' || substr(${term}, 1, ${sql.lit(cut)})`;
    const start =
      cut === 3
        ? head
        : sql`${head} || ' ' || substr(${term}, ${sql.lit(cut + 1)}, ${sql.lit(3 - cut)})`;
    return within(db, sql`' ' || ${text}`, start);
  });
  return sql`(${within(db, text, term)} or (length(${term}) >= ${sql.lit(SHORTEST_RUN_TOGETHER)}
    and ${within(db, sql`replace(${text}, ' ', '')`, term)} and (${sql.join(starts, sql` or `)})))`;
}

/** The ids of the `candidates` that the search index gave, as a subquery. */
export const idsOf = (db, candidates, table = 'customers') =>
  isSqlite(db)
    ? sql`(select known.id from json_each(${candidates})
        cross join ${sql.table(SEARCHED[table].keys)} as known on place = value)`
    : sql`(select unnest(${candidates}::text[]))`;

/**
 * The rows of sorted and limited queries, for a query that sorts and limits them in the same way
 * and so reads each only as far as it must. SQLite does that only with those clauses left out.
 */
export function merged(db, runs) {
  const parts = runs.map((run) => (isSqlite(db) ? run.clearOrderBy().clearLimit() : run));
  return sql`(${sql.join(
    parts.map((part) => sql`select * from ${part} as run`),
    sql` union all `,
  )})`;
}
