/** Which record an agent's `clientId` made. A key is `{agentId, kind, clientId}`. */
export default function creations({ db, orgId }) {
  return {
    find: (key) =>
      db
        .selectFrom('creations')
        .select('recordId')
        .where((eb) => eb.and({ ...key, orgId }))
        .executeTakeFirst(),

    add: (key, recordId) =>
      db
        .insertInto('creations')
        .values({ ...key, orgId, recordId })
        .execute(),
  };
}
