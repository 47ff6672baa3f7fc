import { newId, updateVersioned } from './rows.js';

/** A repository for a short list that an organization's leads keep, read whole. */
export function sharedList(scope, table, fields) {
  const { db, orgId } = scope;
  const all = () =>
    db
      .selectFrom(table)
      .select(['id', ...fields, 'version'])
      .where('orgId', '=', orgId);

  return {
    get: (id) => all().where('id', '=', id).executeTakeFirst(),
    list: () => all().orderBy('id').execute(),

    async add(values) {
      const row = { id: newId(), ...values, version: 1 };
      await db
        .insertInto(table)
        .values({ ...row, orgId })
        .execute();
      return row;
    },

    update: (row, changes) => updateVersioned(scope, table, row, changes),
    remove: (id) => db.deleteFrom(table).where('orgId', '=', orgId).where('id', '=', id).execute(),
  };
}
