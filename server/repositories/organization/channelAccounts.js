import { newId } from '../rows.js';

export const unsealAccount = (vault, row) =>
  row && { ...row, settings: vault.open(row.sealedSettings) };

export default function channelAccounts({ db, orgId, now, vault }) {
  const all = () => db.selectFrom('channelAccounts').selectAll().where('orgId', '=', orgId);

  return {
    get: async (id) => unsealAccount(vault, await all().where('id', '=', id).executeTakeFirst()),
    list: async () => (await all().orderBy('id').execute()).map((row) => unsealAccount(vault, row)),

    async add({ id = newId(), settings, ...account }) {
      const row = { ...account, id, orgId, sealedSettings: vault.seal(settings), createdAt: now };
      await db.insertInto('channelAccounts').values(row).execute();
      return { ...row, settings };
    },

    saveSettings: (id, settings) =>
      db
        .updateTable('channelAccounts')
        .set({ sealedSettings: vault.seal(settings) })
        .where('orgId', '=', orgId)
        .where('id', '=', id)
        .execute(),
  };
}
