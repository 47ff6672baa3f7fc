import { v7 } from 'uuid';

/** Ids rise with time, so new rows land at the end of their index. */
export const newId = () => v7();

export const isoTime = (ms) => (ms === null ? null : new Date(ms).toISOString());

export const toJson = (value) => (value === null ? null : JSON.stringify(value));

export const fromJson = (text) => (text === null ? null : JSON.parse(text));

/** Writes `changes` to a row with a `version`, raises it, and returns the row as it now stands. */
export async function updateVersioned({ db, orgId }, table, row, changes) {
  const { version } = await db
    .updateTable(table)
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('orgId', '=', orgId)
    .where('id', '=', row.id)
    .returning('version')
    .executeTakeFirstOrThrow();
  return { ...row, ...changes, version };
}
