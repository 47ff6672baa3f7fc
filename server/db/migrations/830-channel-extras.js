export async function up({ db, table, index, addColumn, column }) {
  const added = {
    // A platform's warning about its policy, and the time of its latest word on that.
    warning: column.optionalText,
    policyAt: column.optionalInteger,
    // What was written before this is history, and what came after is news.
    connectedAt: column.optionalInteger,
    // The platform's list of past messages: when it was last wanted, when its next page is due, how
    // far it has been read in full, the reading under way (JSON), and why the last one stopped.
    historyWantedAt: column.optionalInteger,
    historyDueAt: column.optionalInteger,
    historyUntil: column.optionalInteger,
    historyRun: column.optionalText,
    historyFailure: column.optionalText,
  };
  for (const [name, type] of Object.entries(added)) await addColumn('channelAccounts', name, type);
  await db
    .updateTable('channelAccounts')
    .set((eb) => ({ connectedAt: eb.ref('createdAt') }))
    .where('externalId', 'is not', null)
    .execute();

  // The platform's own count for the latest edit, which orders those of one second.
  await addColumn('messages', 'revision', column.optionalInteger);

  // People who attached a Telegram bot to their own account, or may.
  await table(
    'businessOwners',
    {
      accountId: column.ownedBy('channelAccounts'),
      ownerId: column.key,
      orgId: column.ownedBy('organizations'),
      name: column.optionalText,
      username: column.optionalText,
      connectionId: column.optionalKey,
      attachedAt: column.optionalInteger,
      mayReply: column.counter,
      approvedAt: column.optionalInteger,
    },
    (owners) => owners.addPrimaryKeyConstraint('businessOwnersById', ['accountId', 'ownerId']),
  );
  await index('businessOwnersByConnection', 'businessOwners', ['accountId', 'connectionId']);

  // These copies hold one-time-code templates, and are fetched again when next needed.
  await db.deleteFrom('templateLists').execute();
}
