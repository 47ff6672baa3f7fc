import { sql } from 'kysely';

const ROWS = 1_000_000;
// Columns with few values, which narrow a search only a little.
const BROAD = new Set([
  'orgId',
  'accountId',
  'assigneeId',
  'labelId',
  'shelf',
  'channel',
  'status',
  'source',
  'done',
  'kind',
]);

function statistics(columns, isUnique) {
  let rows = ROWS;
  const perPrefix = columns.map(
    (column) => (rows = BROAD.has(column) ? Math.ceil(rows / 3) : Math.min(rows, 5)),
  );
  if (isUnique) perPrefix[columns.length - 1] = 1;
  return [ROWS, ...perPrefix].join(' ');
}

/**
 * Tells SQLite's planner that every table is large. Left alone it takes `orgId` to be as selective
 * as an id, and measured statistics go stale as a shop grows; fixed ones give one plan at any size.
 * See "Fixed results of ANALYZE" in SQLite's documentation.
 */
export async function fixQueryPlans(db) {
  const { rows: indexes } = await sql`
    select own.name as tableName, list.name, list."unique" as isUnique,
      (select group_concat(coalesce(name, '(expression)'), ' ' order by seqno) from pragma_index_info(list.name)) as columns
    from ownTables own, pragma_index_list(own.name) list`.execute(db);

  await sql`analyze sqlite_schema`.execute(db);
  await sql`delete from sqlite_stat1`.execute(db);
  for (const { tableName, name, isUnique, columns } of indexes) {
    await sql`insert into sqlite_stat1 values (${tableName}, ${name}, ${statistics(columns.split(' '), isUnique)})`.execute(
      db,
    );
  }
  await sql`analyze sqlite_schema`.execute(db);
}
