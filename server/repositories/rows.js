import { v7 } from 'uuid';
import { firstCompiledOnce, writeCompiledOnce } from '../db/compiledOnce.js';

/** Ids rise with time, so new rows land at the end of their index. */
export const newId = () => v7();

export const isoTime = (ms) => (ms === null ? null : new Date(ms).toISOString());

export const toJson = (value) => (value === null ? null : JSON.stringify(value));

export const fromJson = (text) => (text === null ? null : JSON.parse(text));

const insert = firstCompiledOnce((db, row, table) =>
  db.insertInto(table).values(row).returningAll(),
);

const select = firstCompiledOnce((db, columns, table) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(columns)),
);

const updating = (db, { orgId, id, ...changes }, table) =>
  db
    .updateTable(table)
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('orgId', '=', orgId)
    .where('id', '=', id);

const update = firstCompiledOnce((...given) => updating(...given).returning('version'));
const updateUnread = writeCompiledOnce(updating);

/** Adds a row to the organization and returns it whole. */
export const insertRow = ({ db, orgId }, table, row) => insert(db, { orgId, ...row }, table);

/** The organization's row with these values in a unique key. A missing value matches nothing. */
export const rowWhere = async ({ db, orgId }, table, columns) =>
  Object.values(columns).includes(undefined) ? undefined : select(db, { orgId, ...columns }, table);

/** Writes `changes` to a row with a `version`, raises it, and returns the row as it now stands. */
export async function updateVersioned({ db, orgId }, table, row, changes) {
  const { version } = await update(db, { orgId, id: row.id, ...changes }, table);
  return { ...row, ...changes, version };
}

/**
 * The same without waiting for the database, for a row that was read in this change. Under its lock
 * nobody else raises the version, so the scope's `versions` can keep count.
 */
export async function updateStored({ db, orgId, versions }, table, row, changes) {
  const version = (versions.get(row.id) ?? row.version) + 1;
  versions.set(row.id, version);
  await updateUnread(db, { orgId, id: row.id, ...changes }, table);
  return { ...row, ...changes, version };
}
