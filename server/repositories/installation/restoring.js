// Further than any log can have run between a backup and its restore.
const CURSOR_LEAP = 1e10;

export default function restoring({ db, now }) {
  return {
    activeAgents: () =>
      db
        .selectFrom('agents')
        .innerJoin('organizations', 'organizations.id', 'agents.orgId')
        .select(['code as orgCode', 'email', 'displayName', 'role'])
        .where('disabledAt', 'is', null)
        .orderBy('code')
        .orderBy('email')
        .execute(),

    async forgetTheRecentPast() {
      await db.updateTable('signIns').set({ endedAt: now }).where('endedAt', 'is', null).execute();
      await db.deleteFrom('events').execute();
      await db
        .updateTable('organizations')
        .set((eb) => ({ cursor: eb('cursor', '+', CURSOR_LEAP) }))
        .execute();
      await db.deleteFrom('leases').execute();
      // As if its worker had died in mid-call, which fails it as "May not have been delivered".
      await db.updateTable('deliveries').set({ leasedUntil: 0 }).execute();
    },
  };
}
