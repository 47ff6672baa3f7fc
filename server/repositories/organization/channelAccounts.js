import { newId } from '../rows.js';

export const unsealAccount = (vault, row) =>
  row && { settings: vault.open(row.sealedSettings), ...row };

const OUTAGE_AFTER_SENDS = 3;

export const isInOutage = ({ failedSends }) => failedSends >= OUTAGE_AFTER_SENDS;

export default function channelAccounts({ db, orgId, now, vault }) {
  const all = () => db.selectFrom('channelAccounts').selectAll().where('orgId', '=', orgId);
  const first = async (query) => unsealAccount(vault, await query.executeTakeFirst());

  return {
    get: (id) => first(all().where('id', '=', id)),
    list: async () => (await all().orderBy('id').execute()).map((row) => unsealAccount(vault, row)),

    removed: (kind, externalId) =>
      first(
        all()
          .where('kind', '=', kind)
          .where('externalId', '=', externalId)
          .where('removedAt', 'is not', null),
      ),

    add: ({ id = newId(), settings, ...account }) =>
      first(
        db
          .insertInto('channelAccounts')
          .values({ ...account, id, orgId, sealedSettings: vault.seal(settings), createdAt: now })
          .returningAll(),
      ),

    update: (id, { settings, ...changes }) =>
      first(
        db
          .updateTable('channelAccounts')
          .set({ ...changes, ...(settings && { sealedSettings: vault.seal(settings) }) })
          .where('orgId', '=', orgId)
          .where('id', '=', id)
          .returningAll(),
      ),

    delete: (id) =>
      db.deleteFrom('channelAccounts').where('orgId', '=', orgId).where('id', '=', id).execute(),

    /** All that the app is told of an account. */
    view: ({ id, kind, name, problem, failedSends, removedAt }) => ({
      id,
      kind,
      name,
      problem: problem ?? (isInOutage({ failedSends }) && !removedAt ? 'unreachable' : null),
      removed: removedAt !== null,
    }),
  };
}
