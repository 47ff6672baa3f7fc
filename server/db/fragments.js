// Parts of a query that each database needs worded in its own way.
import { sql, SqliteAdapter } from 'kysely';

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

export const contains = (db, column, text) =>
  sql`${sql.raw(isSqlite(db) ? 'instr' : 'strpos')}(${sql.ref(column)}, ${text}) > 0`;

/** The ids of the `candidates` that the search index gave, as a subquery. */
export const idsOf = (db, candidates) =>
  isSqlite(db)
    ? sql`(select searchKeys.id from json_each(${candidates}) cross join searchKeys on place = value)`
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
