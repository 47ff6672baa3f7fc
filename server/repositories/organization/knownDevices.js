const KEPT_PER_AGENT = 20;

export default function knownDevices({ db, orgId, now }) {
  const whose = (query, agentId) => query.where('orgId', '=', orgId).where('agentId', '=', agentId);
  const known = (agentId) => whose(db.selectFrom('knownDevices').select('hash'), agentId);

  return {
    has: async (agentId, hash) =>
      Boolean(await known(agentId).where('hash', '=', hash).executeTakeFirst()),

    async remember(agentId, hash) {
      await db
        .insertInto('knownDevices')
        .values({ orgId, agentId, hash, usedAt: now })
        .onConflict((row) => row.columns(['agentId', 'hash']).doUpdateSet({ usedAt: now }))
        .execute();
      const latest = known(agentId).orderBy('usedAt', 'desc').limit(KEPT_PER_AGENT);
      await whose(db.deleteFrom('knownDevices'), agentId).where('hash', 'not in', latest).execute();
    },
  };
}
