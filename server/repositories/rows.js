import { v7 } from 'uuid';
import { firstCompiledOnce } from '../db/compiledOnce.js';

/** Ids rise with time, so new rows land at the end of their index. */
export const newId = () => v7();

export const isoTime = (ms) => (ms === null ? null : new Date(ms).toISOString());

export const toJson = (value) => (value === null ? null : JSON.stringify(value));

export const fromJson = (text) => (text === null ? null : JSON.parse(text));

/** A row as it will be stored, so that it need not be read back. `blank` has every column's default. */
export function filledIn(blank, fields) {
  const row = { ...blank };
  for (const name in fields) row[name] = fields[name] ?? blank[name];
  return row;
}

const select = firstCompiledOnce((db, columns, table) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(columns)),
);

const update = firstCompiledOnce((db, { orgId, id, ...changes }, table) =>
  db
    .updateTable(table)
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .returning('version'),
);

/** The organization's row with these values in a unique key. A missing value matches nothing. */
export const rowWhere = async ({ db, orgId }, table, columns) =>
  Object.values(columns).includes(undefined) ? undefined : select(db, { orgId, ...columns }, table);

/** Writes `changes` to a row with a `version`, raises it, and returns the row as it now stands. */
export async function updateVersioned({ db, orgId }, table, row, changes) {
  const { version } = await update(db, { orgId, id: row.id, ...changes }, table);
  return { ...row, ...changes, version };
}
