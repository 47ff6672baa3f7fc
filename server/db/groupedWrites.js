// The writes that every message makes. Each is called as `write(db, row)` inside a transaction.
// SQLite runs it at once. On PostgreSQL the rows wait and go together, so a failure may show only
// later in the same transaction. No trigger or key of these tables may change one that is read meanwhile.
import { sql } from 'kysely';
import { compiler } from './compiledOnce.js';
import { connectionOf, execute } from './connections.js';
import { storableJson } from './postgres/storable.js';

function gathered(group, statementFor) {
  return (db, row) => {
    const connection = connectionOf(db);
    if (connection?.gather) return connection.gather(db, group, row);
    return execute(db, statementFor(db, row));
  };
}

function grouped(about, buildOne, forMany) {
  const forOne = compiler(buildOne);
  // A lone row costs PostgreSQL less as plain values than as JSON.
  const statementsFor = (db, rows) => [rows.length > 1 ? forMany(db, rows) : forOne(db, rows[0])];
  return gathered({ ...about, statementsFor }, forOne);
}

/**
 * Any write to `table` that gives nothing. Each stays a statement, but needs no round trip of its
 * own. A row's `shape` goes to `build` as it does in `compiledOnce`.
 */
export function deferredWrite(table, build) {
  const compile = compiler(build);
  const forOne = (db, { shape, ...values }) => compile(db, values, shape);
  const statementsFor = (db, rows) => rows.map((row) => forOne(db, row));
  return gathered({ table, statementsFor }, forOne);
}

const refs = (names) => sql.join(names.map((name) => sql.ref(name)));
const rowsIn = (table, json) => sql`json_populate_recordset(null::${sql.table(table)}, ${json})`;

function fromJson(build) {
  const compile = compiler(build);
  return (db, rows) => compile(db, { json: storableJson(rows) }, Object.keys(rows[0]));
}

/** Adds rows that all have the same columns. */
export const groupedInsert = (table) =>
  grouped(
    { table, isInsert: true },
    (db, row) => db.insertInto(table).values(row),
    fromJson((db, { json }, names) =>
      db
        .insertInto(table)
        .columns(names)
        .expression(sql`select ${refs(names)} from ${rowsIn(table, json)}`),
    ),
  );

/** Adds a row's `totals` to those stored under its `key`. */
export function groupedSum(table, key, totals) {
  const sumOf = (name) => sql`${sql.ref(`${table}.${name}`)} + ${sql.ref(`excluded.${name}`)}`;
  const adding = (conflict) =>
    conflict.columns(key).doUpdateSet(Object.fromEntries(totals.map((n) => [n, sumOf(n)])));
  const sums = sql.join(totals.map((name) => sql`sum(${sql.ref(name)})`));

  return grouped(
    { table },
    (db, row) => db.insertInto(table).values(row).onConflict(adding),
    fromJson((db, { json }) =>
      db
        .insertInto(table)
        .columns([...key, ...totals])
        .expression(
          sql`select ${refs(key)}, ${sums} from ${rowsIn(table, json)} group by ${refs(key)}`,
        )
        .onConflict(adding),
    ),
  );
}

/** Each id's changes as one, with the columns that any of them names. */
function mergedById(rows) {
  const byId = {};
  const names = new Set();
  for (const { orgId, id, ...changes } of rows) {
    const merged = (byId[id] ??= { orgId, times: 0, changes: {} });
    merged.times += 1;
    for (const name in changes) {
      if (changes[name] === undefined) continue;
      merged.changes[name] = changes[name];
      names.add(name);
    }
  }
  return { byId, names: [...names].sort() };
}

/** Writes `{orgId, id, ...changes}`. Where the table `hasVersion`, each write raises it. */
export function groupedUpdate(table, { hasVersion } = {}) {
  const raising = (query, by) => (hasVersion ? query.set('version', sql`version + ${by}`) : query);

  // The ids are a subquery so that the planner, which cannot count them, keeps to the key.
  const compile = compiler((db, { json, ids }, names) => {
    const own = sql`(given -> ${sql.ref(`${table}.id`)})`;
    const changed = sql`jsonb_populate_record(${sql.table(table)}, ${own} -> 'changes')`;
    return raising(db.updateTable(table), sql`(${own} ->> 'times')::integer`)
      .from(sql`(select ${json}::jsonb as given)`.as('writes'))
      .$if(names.length > 0, (query) =>
        query.set(sql`(${refs(names)})`, sql`(select ${refs(names)} from ${changed})`),
      )
      .where(sql`id = any(array(select json_array_elements_text(${ids})))`)
      .where(sql`coalesce("orgId" = ${own} ->> 'orgId', false)`);
  });

  return grouped(
    { table },
    (db, { orgId, id, ...changes }) =>
      raising(db.updateTable(table).set(changes), sql.lit(1))
        .where('orgId', '=', orgId)
        .where('id', '=', id),
    (db, rows) => {
      const { byId, names } = mergedById(rows);
      return compile(db, { json: storableJson(byId), ids: storableJson(Object.keys(byId)) }, names);
    },
  );
}
