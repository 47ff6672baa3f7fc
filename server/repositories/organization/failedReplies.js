// An older reply may no longer be true, so somebody should read it before it goes.
const RETRY_WITHIN_MS = 86_400_000;

const laterInChat = (eb) =>
  eb
    .selectFrom('messages as later')
    .select('later.id')
    .whereRef('later.conversationId', '=', 'messages.conversationId')
    .whereRef('later.seq', '>', 'messages.seq')
    .where('later.state', '!=', 'failed');

export default function failedReplies({ db, orgId, now }) {
  /** Leaves out those after which somebody saw the failure and answered anew. */
  const byOutage = () =>
    db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
      .where('messages.orgId', '=', orgId)
      .where('messages.outageAt', '>', now - RETRY_WITHIN_MS)
      .where('messages.sentBy', 'is not', null)
      .where('conversations.spam', '=', 0)
      .where((eb) =>
        eb.not(
          eb.exists(
            laterInChat(eb)
              .where('later.answersSeq', 'is not', null)
              .whereRef('later.createdAt', '>', 'messages.outageAt'),
          ),
        ),
      );

  return {
    /** For each account, how many replies an outage failed, and how many of those may have gone. */
    countByAccount: () =>
      byOutage()
        .select(({ fn }) => [
          'accountId',
          fn.countAll().as('count'),
          fn.countAll().filterWhere('failureCode', '=', 'outcome_unknown').as('unknownCount'),
        ])
        .groupBy('accountId')
        .orderBy('accountId')
        .execute(),

    /** The ids of those replies, chat by chat and in the order in which they were written. */
    async idsByChat(accountId) {
      const rows = await byOutage()
        .select(['messages.id', 'conversationId'])
        .where('accountId', '=', accountId)
        .orderBy('seq')
        .execute();
      const byChat = new Map(rows.map(({ conversationId }) => [conversationId, []]));
      for (const { id, conversationId } of rows) byChat.get(conversationId).push(id);
      return [...byChat.values()];
    },

    /** Whether the customer has written, or been sent something, since this reply. */
    isOvertaken: async ({ id }) =>
      Boolean(
        await db
          .selectFrom('messages')
          .select('id')
          .where('orgId', '=', orgId)
          .where('id', '=', id)
          .where((eb) => eb.exists(laterInChat(eb).where('later.kind', '=', 'message')))
          .executeTakeFirst(),
      ),
  };
}
