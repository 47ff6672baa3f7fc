const MAX_MESSAGES = 1000;

export default function platformIds({ db, orgId }) {
  return {
    /** The platform's ids of a conversation's latest messages. */
    latestIn: ({ id, lastSeq }) =>
      db
        .selectFrom('messages')
        .select(['id', 'externalId', 'captionExternalId'])
        .where('orgId', '=', orgId)
        .where('conversationId', '=', id)
        .where('seq', '>', lastSeq - MAX_MESSAGES)
        .execute(),
  };
}
