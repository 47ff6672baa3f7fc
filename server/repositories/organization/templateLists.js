export default function templateLists({ db, orgId, now }) {
  return {
    /** An account's approved templates as the platform last listed them. */
    async get(accountId) {
      const list = await db
        .selectFrom('templateLists')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('accountId', '=', accountId)
        .executeTakeFirst();
      return list && { ...list, templates: JSON.parse(list.templates) };
    },

    forget: (accountId) =>
      db
        .deleteFrom('templateLists')
        .where('orgId', '=', orgId)
        .where('accountId', '=', accountId)
        .execute(),

    save(accountId, templates) {
      const list = { templates: JSON.stringify(templates), fetchedAt: now };
      return db
        .insertInto('templateLists')
        .values({ ...list, accountId, orgId })
        .onConflict((conflict) => conflict.column('accountId').doUpdateSet(list))
        .execute();
    },
  };
}
