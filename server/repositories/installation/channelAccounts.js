import { unsealAccount } from '../organization/channelAccounts.js';

export default function channelAccounts({ db, vault, now }) {
  const all = () => db.selectFrom('channelAccounts').selectAll();
  const inUse = (kind) => all().where('kind', '=', kind).where('removedAt', 'is', null);
  const first = async (query) => unsealAccount(vault, await query.executeTakeFirst());
  const each = async (query) => (await query.execute()).map((row) => unsealAccount(vault, row));

  return {
    /** Removed accounts too. */
    get: (kind, id) => first(all().where('kind', '=', kind).where('id', '=', id)),
    byExternalId: (kind, externalId) => first(inUse(kind).where('externalId', '=', externalId)),
    inUse: (kind) => each(inUse(kind)),

    dueForCheck: (limit) => each(all().where('checkAt', '<=', now).orderBy('checkAt').limit(limit)),

    makeAllDue: () =>
      db.updateTable('channelAccounts').set({ checkAt: now }).where('checkAt', '>', now).execute(),
  };
}
