export default function alerts({ db, now }) {
  return {
    /** The organizations in which somebody has linked a chat for alerts. */
    async organizationIds() {
      const rows = await db.selectFrom('alertLinks').select('orgId').distinct().execute();
      return rows.map(({ orgId }) => orgId);
    },

    due: (limit) =>
      db
        .selectFrom('alerts')
        .selectAll()
        .where('runAt', '<=', now)
        .orderBy('runAt')
        .limit(limit)
        .execute(),

    forgetOlderThan: (ageMs) =>
      db
        .deleteFrom('alerts')
        .where('createdAt', '<', now - ageMs)
        .execute(),
  };
}
