import { compiledOnce } from '../../db/compiledOnce.js';

// Asked for every poll of a channel that carries alerts.
const ofAccount = compiledOnce((db, { orgId, accountId }) =>
  db
    .selectFrom('alertLinks')
    .innerJoin('agents', 'agents.id', 'alertLinks.agentId')
    .selectAll('alertLinks')
    .where('alertLinks.orgId', '=', orgId)
    .where('accountId', '=', accountId)
    .where('disabledAt', 'is', null),
);

/** The chats that agents have linked for alerts, and the codes that link them. */
export default function alertLinks({ db, orgId, now }) {
  const all = () => db.selectFrom('alertLinks').selectAll().where('orgId', '=', orgId);
  const put = (table, row) =>
    db
      .insertInto(table)
      .values({ ...row, orgId })
      .onConflict((conflict) => conflict.column('agentId').doUpdateSet(row))
      .execute();
  const remove = (table, agentId) =>
    db.deleteFrom(table).where('orgId', '=', orgId).where('agentId', '=', agentId).execute();

  return {
    list: () => all().execute(),
    of: (agentId) => all().where('agentId', '=', agentId).executeTakeFirst(),

    /** A disabled agent is an outsider again, who may write to the shop as anyone does. */
    ofAccount: (accountId) => ofAccount(db, { orgId, accountId }),

    update: (agentId, changes) =>
      db
        .updateTable('alertLinks')
        .set(changes)
        .where('orgId', '=', orgId)
        .where('agentId', '=', agentId)
        .execute(),

    put: (link) => put('alertLinks', link),

    remove: async (agentId) => {
      await remove('alertLinks', agentId);
      await remove('alertCodes', agentId);
    },

    /** Moves `cursor` or `remindedUntil` on, and never back. */
    advance: (agentIds, mark, to) =>
      db
        .updateTable('alertLinks')
        .set({ [mark]: to })
        .where('orgId', '=', orgId)
        .where('agentId', 'in', agentIds)
        .where(mark, '<', to)
        .execute(),

    putCode: (code) => put('alertCodes', code),

    useCode: (hash) =>
      db
        .deleteFrom('alertCodes')
        .where('orgId', '=', orgId)
        .where('hash', '=', hash)
        .where('expiresAt', '>', now)
        .returningAll()
        .executeTakeFirst(),
  };
}
