import { digest } from '../../core/secrets.js';
import { rowWhere } from '../rows.js';

const keyOf = (accountId, externalId) => ({
  accountId,
  digest: digest(`${accountId}:${externalId}`),
});

export default function erasedSenders(scope) {
  const { db, orgId, now } = scope;

  return {
    /** Call it before the conversation's identities are deleted. */
    async add({ id, accountId }) {
      const identities = db
        .selectFrom('identities')
        .select('externalId')
        .where('orgId', '=', orgId);
      for (const { externalId } of await identities.where('conversationId', '=', id).execute()) {
        await db
          .insertInto('erasedSenders')
          .values({ ...keyOf(accountId, externalId), orgId, erasedAt: now })
          .onConflict((conflict) =>
            conflict.columns(['accountId', 'digest']).doUpdateSet({ erasedAt: now }),
          )
          .execute();
      }
    },

    /** When a sender was last erased, or 0. */
    erasedAt: async (accountId, externalId) =>
      (await rowWhere(scope, 'erasedSenders', keyOf(accountId, externalId)))?.erasedAt ?? 0,
  };
}
