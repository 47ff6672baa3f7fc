export async function up({ table, index, column }) {
  await table('channelAccounts', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    kind: column.text,
    name: column.text,
    externalId: column.optionalKey,
    sealedSettings: column.text,
    createdAt: column.integer,
  });
  await index('channelAccountsByExternalId', 'channelAccounts', ['kind', 'externalId'], (i) =>
    i.unique(),
  );
}
