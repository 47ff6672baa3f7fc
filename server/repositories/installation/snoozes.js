export default function snoozes({ db, now }) {
  return {
    due: (limit) =>
      db
        .selectFrom('conversations')
        .select(['id', 'orgId'])
        .where('snoozedUntil', '<=', now)
        .orderBy('snoozedUntil')
        .limit(limit)
        .execute(),
  };
}
