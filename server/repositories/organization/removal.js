/** The steps of deleting an organization. Each row takes along whatever it owns. */
export default function removal({ db, orgId, now }) {
  const idsIn = (table, limit) =>
    db.selectFrom(table).select('id').where('orgId', '=', orgId).limit(limit);

  const counted = async (deleting) => Number((await deleting.executeTakeFirst()).numDeletedRows);

  return {
    ofEvents(limit) {
      const oldest = db
        .selectFrom('events')
        .select('cursor')
        .where('orgId', '=', orgId)
        .orderBy('cursor')
        .limit(limit);
      return counted(
        db.deleteFrom('events').where('orgId', '=', orgId).where('cursor', 'in', oldest),
      );
    },

    /** Takes the emptied conversations along, so that each step starts at one with messages. */
    async ofMessages(limit) {
      const messages = db.selectFrom('messages').select('id');
      const some = messages
        .where('conversationId', 'in', idsIn('conversations', limit))
        .limit(limit);
      const removed = await counted(db.deleteFrom('messages').where('id', 'in', some));
      const emptied = db
        .deleteFrom('conversations')
        .where('id', 'in', idsIn('conversations', limit))
        .where(({ not, exists }) =>
          not(exists(messages.whereRef('conversationId', '=', 'conversations.id'))),
        );
      return Math.max(removed, await counted(emptied));
    },

    ofCustomers: (limit) =>
      counted(db.deleteFrom('customers').where('id', 'in', idsIn('customers', limit))),

    fileIds: async (limit) => (await idsIn('media', limit).execute()).map(({ id }) => id),

    ofFiles: (ids) =>
      db.deleteFrom('media').where('orgId', '=', orgId).where('id', 'in', ids).execute(),

    /** Its webhook addresses stay known, since a platform app may use one for other shops too. */
    async ofTheRest() {
      const accounts = db
        .selectFrom('channelAccounts')
        .select(['id', 'kind'])
        .where('orgId', '=', orgId);
      for (const address of await accounts.execute())
        await db
          .insertInto('retiredAddresses')
          .values({ ...address, removedAt: now })
          .execute();
      await db.deleteFrom('organizations').where('id', '=', orgId).execute();
    },
  };
}
