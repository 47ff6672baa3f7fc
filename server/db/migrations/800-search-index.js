export async function up({ db, searchIndex, index }) {
  await searchIndex.create(db);

  // With these a search checks and sorts what it finds, and reads only the rows of its page.
  await index('customersToSearch', 'customers', ['id', 'searchText', 'orgId']);
  await index('conversationsByTime', 'conversations', [
    'orgId',
    'lastMessageAt',
    'id',
    'searchText',
  ]);
}
