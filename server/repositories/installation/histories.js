export default function histories({ db, now }) {
  return {
    /** Accounts whose next page is due. Files go first, or a live photo would wait behind them all. */
    due: (busyAccountIds, limit) =>
      db
        .selectFrom('channelAccounts')
        .select(['id', 'id as accountId', 'orgId'])
        .where('historyDueAt', '<=', now)
        .$if(busyAccountIds.length > 0, (query) => query.where('id', 'not in', busyAccountIds))
        .where((eb) =>
          eb.not(
            eb.exists(
              eb
                .selectFrom('lookups')
                .select('lookups.id')
                .whereRef('lookups.accountId', '=', 'channelAccounts.id')
                .where('tries', '=', 0),
            ),
          ),
        )
        .orderBy('historyDueAt')
        .limit(limit)
        .execute(),
  };
}
