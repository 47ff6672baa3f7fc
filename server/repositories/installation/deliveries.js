const earlierInConversation = (eb) =>
  eb
    .selectFrom('deliveries as earlier')
    .select('earlier.id')
    .whereRef('earlier.conversationId', '=', 'deliveries.conversationId')
    .whereRef('earlier.position', '<', 'deliveries.position');

export default function deliveries({ db, now }) {
  const all = (limit) => db.selectFrom('deliveries').selectAll().limit(limit);

  return {
    /** Deliveries that are due and first in their conversation, leaving out the busy accounts. */
    due: (busyAccountIds, limit) =>
      all(limit)
        .where('leasedUntil', 'is', null)
        .where('runAt', '<=', now)
        .where((eb) => eb.not(eb.exists(earlierInConversation(eb))))
        .$if(busyAccountIds.length > 0, (query) =>
          query.where('accountId', 'not in', busyAccountIds),
        )
        .orderBy('runAt')
        .execute(),

    /** Deliveries whose worker died in mid-call. */
    abandoned: (limit) => all(limit).where('leasedUntil', '<', now).execute(),
  };
}
