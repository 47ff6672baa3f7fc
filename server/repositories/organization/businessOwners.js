import { rowWhere } from '../rows.js';

export default function businessOwners(scope) {
  const { db, orgId } = scope;

  return {
    get: (accountId, ownerId) => rowWhere(scope, 'businessOwners', { accountId, ownerId }),

    byConnection: (accountId, connectionId) =>
      rowWhere(scope, 'businessOwners', { accountId, connectionId }),

    list: (accountId) =>
      db
        .selectFrom('businessOwners')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('accountId', '=', accountId)
        .orderBy('ownerId')
        .execute(),

    save: (accountId, ownerId, changes) =>
      db
        .insertInto('businessOwners')
        .values({ orgId, accountId, ownerId, ...changes })
        .onConflict((conflict) => conflict.columns(['accountId', 'ownerId']).doUpdateSet(changes))
        .returningAll()
        .executeTakeFirst(),

    view: ({ ownerId, name, username, mayReply, approvedAt }) => ({
      id: ownerId,
      name,
      username,
      mayReply: Boolean(mayReply),
      approved: approvedAt !== null,
    }),
  };
}
