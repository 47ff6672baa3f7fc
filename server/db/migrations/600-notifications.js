export async function up({ table, index, addColumn, column }) {
  const orgId = column.ownedBy('organizations');
  const accountId = column.ownedBy('channelAccounts');
  const agentId = column.ownedBy('agents');
  const onePerAgent = (name) => (rows) => rows.addPrimaryKeyConstraint(name, ['agentId']);

  // JSON, holding only the switches that the agent has touched.
  await addColumn('agents', 'notifications', column.optionalText);
  await addColumn('agents', 'hasTelegramAlerts', column.counter);

  await table(
    'alertCodes',
    { orgId, agentId, hash: column.key, language: column.text, expiresAt: column.integer },
    onePerAgent('alertCodesByAgent'),
  );
  await index('alertCodesByHash', 'alertCodes', ['orgId', 'hash']);

  await table(
    'alertLinks',
    {
      orgId,
      agentId,
      accountId,
      chatId: column.key,
      chatName: column.text,
      language: column.text,
      // Events up to here, and reminders up to then, have been acknowledged or dealt with.
      cursor: column.integer,
      remindedUntil: column.integer,
    },
    onePerAgent('alertLinksByAgent'),
  );
  await index('alertLinksByChat', 'alertLinks', ['orgId', 'accountId', 'chatId']);

  // A row outlives its sending, so that the same `subject` is never alerted again.
  await table('alerts', {
    id: column.id,
    orgId,
    accountId,
    chatId: column.key,
    subject: column.key,
    agentId: column.optionalKey,
    text: column.optionalText,
    runAt: column.optionalInteger,
    createdAt: column.integer,
  });
  await index('alertsBySubject', 'alerts', ['accountId', 'chatId', 'subject'], (i) => i.unique());
  await index('alertsByRunAt', 'alerts', ['runAt']);
  await index('alertsByAge', 'alerts', ['createdAt']);
}
