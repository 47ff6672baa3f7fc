export default function identities({ db, orgId }) {
  const insert = ({ id: conversationId, accountId }, externalIds) =>
    db
      .insertInto('identities')
      .values(externalIds.map((externalId) => ({ orgId, accountId, externalId, conversationId })));

  return {
    /** Leads each id to the conversation, unless it already leads somewhere. */
    add: (conversation, externalIds) =>
      insert(conversation, externalIds)
        .onConflict((conflict) => conflict.doNothing())
        .execute(),

    /** Leads each id to the conversation, also one that used to be somebody else's. */
    claim: (conversation, externalIds) =>
      insert(conversation, externalIds)
        .onConflict((conflict) =>
          conflict
            .columns(['accountId', 'externalId'])
            .doUpdateSet({ conversationId: conversation.id }),
        )
        .execute(),
  };
}
