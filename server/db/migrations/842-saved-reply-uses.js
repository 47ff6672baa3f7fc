export async function up({ table, index, column }) {
  await table(
    'savedReplyUses',
    {
      agentId: column.ownedBy('agents'),
      savedReplyId: column.ownedBy('savedReplies'),
      orgId: column.ownedBy('organizations'),
      count: column.integer,
    },
    (uses) => uses.addPrimaryKeyConstraint('savedReplyUsesByAgent', ['agentId', 'savedReplyId']),
  );
  await index('savedReplyUsesByReply', 'savedReplyUses', ['savedReplyId']);
}
