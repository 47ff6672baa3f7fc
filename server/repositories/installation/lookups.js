export default function lookups({ db, now }) {
  return {
    due: (busyAccountIds, limit) =>
      db
        .selectFrom('lookups')
        .select(['id', 'orgId', 'accountId', 'tries'])
        .where('runAt', '<=', now)
        .$if(busyAccountIds.length > 0, (query) =>
          query.where('accountId', 'not in', busyAccountIds),
        )
        .orderBy('runAt')
        .limit(limit)
        .execute(),
  };
}
