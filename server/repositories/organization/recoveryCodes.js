export default function recoveryCodes({ db, orgId, vault }) {
  const whose = (query, agentId) => query.where('orgId', '=', orgId).where('agentId', '=', agentId);
  const existing = (agentId) => whose(db.selectFrom('recoveryCodes').select('hash'), agentId);
  const removal = (agentId) => whose(db.deleteFrom('recoveryCodes'), agentId);
  const hashOf = (code) => vault.sign(`recovery code ${code}`);

  return {
    count: async (agentId) => (await existing(agentId).execute()).length,

    has: async (agentId, code) =>
      Boolean(await existing(agentId).where('hash', '=', hashOf(code)).executeTakeFirst()),

    spend: (agentId, code) => removal(agentId).where('hash', '=', hashOf(code)).execute(),
    removeAllOf: (agentId) => removal(agentId).execute(),

    add: (agentId, codes) =>
      db
        .insertInto('recoveryCodes')
        .values(codes.map((code) => ({ orgId, agentId, hash: hashOf(code) })))
        .execute(),
  };
}
