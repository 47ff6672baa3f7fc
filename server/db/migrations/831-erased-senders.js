// A platform goes on listing an erased customer's messages. A digest of their id keeps those out.
export async function up({ table, column }) {
  await table(
    'erasedSenders',
    {
      accountId: column.ownedBy('channelAccounts'),
      digest: column.key,
      orgId: column.ownedBy('organizations'),
      erasedAt: column.integer,
    },
    (senders) => senders.addPrimaryKeyConstraint('erasedSendersByDigest', ['accountId', 'digest']),
  );
}
