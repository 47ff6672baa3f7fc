export default function identities({ db, orgId }) {
  return {
    add: ({ id: conversationId, accountId }, externalIds) =>
      db
        .insertInto('identities')
        .values(externalIds.map((externalId) => ({ orgId, accountId, externalId, conversationId })))
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
  };
}
