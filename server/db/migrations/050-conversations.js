export async function up({ table, index, column }) {
  await table('conversations', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    customerId: column.ownedBy('customers'),
    accountId: column.ownedBy('channelAccounts'),
    channel: column.text,
    // JSON that only the channel reads: where replies go.
    address: column.text,
    status: column.text,
    assigneeId: column.optionalKey,
    lastMessageAt: column.integer,
    lastMessagePreview: column.optionalText,
    lastSeq: column.counter,
    readSeq: column.counter,
    unreadCount: column.counter,
    waitingSince: column.optionalInteger,
    replyWindowEndsAt: column.optionalInteger,
    version: column.integer,
  });
  await index('conversationsByAssignee', 'conversations', [
    'orgId',
    'assigneeId',
    'lastMessageAt',
    'id',
  ]);
  await index('conversationsByCustomer', 'conversations', ['customerId', 'lastMessageAt', 'id']);

  // A platform can know one person by several ids; each leads to the one conversation.
  await table(
    'identities',
    {
      accountId: column.ownedBy('channelAccounts'),
      externalId: column.key,
      orgId: column.ownedBy('organizations'),
      conversationId: column.ownedBy('conversations'),
    },
    (identities) =>
      identities.addPrimaryKeyConstraint('identitiesByExternalId', ['accountId', 'externalId']),
  );
  await index('identitiesByConversation', 'identities', ['conversationId']);
}
