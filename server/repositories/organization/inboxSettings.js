export default function inboxSettings({ db, orgId }) {
  return {
    async get() {
      const { roundRobin } = await db
        .selectFrom('organizations')
        .select('roundRobin')
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow();
      return { roundRobin: Boolean(roundRobin) };
    },

    set: ({ roundRobin }) =>
      db
        .updateTable('organizations')
        .set({ roundRobin: Number(roundRobin) })
        .where('id', '=', orgId)
        .execute(),
  };
}
