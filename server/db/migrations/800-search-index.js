export async function up({ db, searchIndex, addColumn, index, column }) {
  await searchIndex.create(db);

  // A copy of the customer's, so that a search can read down the Inbox's own index.
  await addColumn('conversations', 'searchText', column.optionalKey);
  await index('conversationsByTime', 'conversations', [
    'orgId',
    'lastMessageAt',
    'id',
    'searchText',
    'assigneeId',
    'shelf',
    'channel',
    'waitRank',
  ]);
}
