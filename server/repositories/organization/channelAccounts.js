import { fromJson, newId } from '../rows.js';

export const unsealAccount = (vault, row) =>
  row && { settings: vault.open(row.sealedSettings), ...row };

const OUTAGE_AFTER_SENDS = 3;

export const isInOutage = ({ failedSends }) => failedSends >= OUTAGE_AFTER_SENDS;

/** Only the first reading of an account's past messages shows. One that was refused tries in silence. */
export const importProgressOf = ({ historyUntil, historyDueAt, historyRun, historyFailure }) => {
  const chats = fromJson(historyRun)?.chats ?? 0;
  const isShown = historyUntil === null && historyDueAt !== null && (!historyFailure || chats > 0);
  return isShown ? { chats } : null;
};

export default function channelAccounts({ db, orgId, now, vault }) {
  const all = () => db.selectFrom('channelAccounts').selectAll().where('orgId', '=', orgId);
  const changing = () => db.updateTable('channelAccounts').where('orgId', '=', orgId);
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
        changing()
          .set({ ...changes, ...(settings && { sealedSettings: vault.seal(settings) }) })
          .where('id', '=', id)
          .returningAll(),
      ),

    /** Moves a due check on. Of several processes that try, one is told true. */
    async claimCheck({ id, checkAt }, nextAt) {
      const claimed = changing().set({ checkAt: nextAt }).where('checkAt', '=', checkAt);
      return (await claimed.where('id', '=', id).returning('id').executeTakeFirst()) !== undefined;
    },

    makeAllDue: () => changing().set({ checkAt: now }).where('checkAt', '>', now).execute(),

    delete: (id) =>
      db.deleteFrom('channelAccounts').where('orgId', '=', orgId).where('id', '=', id).execute(),

    /** All that the app is told of an account. */
    view: ({ id, kind, name, problem, failedSends, warning, removedAt, ...rest }) => ({
      id,
      kind,
      name,
      problem: problem ?? (isInOutage({ failedSends }) && !removedAt ? 'unreachable' : null),
      warning,
      importing: importProgressOf(rest),
      removed: removedAt !== null,
    }),
  };
}
