import { sql } from 'kysely';

export async function up({ db, addColumn, index, column }) {
  const added = {
    problem: column.optionalText,
    problemDetail: column.optionalText,
    checkAt: column.optionalInteger,
    renewAt: column.optionalInteger,
    consentDigest: column.optionalKey,
    consentEndsAt: column.optionalInteger,
    removedAt: column.optionalInteger,
  };
  for (const [name, type] of Object.entries(added)) await addColumn('channelAccounts', name, type);

  // A removed account keeps its platform id, so that adding it again finds its conversations.
  await db.schema.dropIndex('channelAccountsByExternalId').execute();
  await index('channelAccountsInUse', 'channelAccounts', ['kind', 'externalId'], (i) =>
    i.unique().where(sql.ref('removedAt'), 'is', null),
  );
  await index('channelAccountsByOrganization', 'channelAccounts', ['orgId', 'id']);
  await index('channelAccountsByCheck', 'channelAccounts', ['checkAt']);
}
