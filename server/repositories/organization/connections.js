const liveAt = (db, { orgId, now }) =>
  db.selectFrom('connections').where('connections.orgId', '=', orgId).where('until', '>', now);

export default function connections({ db, orgId, now }) {
  const own = () => db.deleteFrom('connections').where('orgId', '=', orgId);

  return {
    /** The agents who have a socket open on any process, or who poll. */
    async agentIds() {
      const rows = await liveAt(db, { orgId, now }).select('agentId').distinct().execute();
      return rows.map(({ agentId }) => agentId);
    },

    /** Replaces what one process holds, and drops what a dead one left behind. */
    async keep(processId, agentIds, forMs) {
      await own()
        .where((eb) => eb.or([eb('processId', '=', processId), eb('until', '<=', now)]))
        .execute();
      const rows = agentIds.map((agentId) => ({ agentId, processId, orgId, until: now + forMs }));
      if (rows.length > 0) await db.insertInto('connections').values(rows).execute();
    },

    /** Until when `processId` vouches for an agent; 0 if it does not. */
    async heldUntil(processId, agentId) {
      const row = await liveAt(db, { orgId, now })
        .select('until')
        .where('agentId', '=', agentId)
        .where('processId', '=', processId)
        .executeTakeFirst();
      return row?.until ?? 0;
    },

    hold: (processId, agentId, forMs) =>
      db
        .insertInto('connections')
        .values({ agentId, processId, orgId, until: now + forMs })
        .onConflict((conflict) =>
          conflict.columns(['agentId', 'processId']).doUpdateSet({ until: now + forMs }),
        )
        .execute(),
  };
}
