export async function up({ table, index, addColumn, column }) {
  // WhatsApp knows a person by a user id, a number or both. `address` is JSON, as `send` takes it.
  await addColumn('alertLinks', 'otherChatId', column.optionalKey);
  await addColumn('alertLinks', 'address', column.optionalText);
  await addColumn('alertLinks', 'windowEndsAt', column.optionalInteger);
  // The platform's reason, while the latest alert is one that failed.
  await addColumn('alertLinks', 'failure', column.optionalText);

  await addColumn('alerts', 'address', column.optionalText);
  // The organization's date on which it went as a template, which Meta bills.
  await addColumn('alerts', 'billedOn', column.optionalKey);
  await index('alertsByBilledDay', 'alerts', ['accountId', 'billedOn']);

  await addColumn('signIns', 'staysConnected', column.counter);

  await table(
    'alertTemplates',
    {
      orgId: column.ownedBy('organizations'),
      accountId: column.ownedBy('channelAccounts'),
      // JSON: the chosen template in each of its languages. Empty for none.
      translations: column.text,
      dailyCap: column.integer,
    },
    (rows) => rows.addPrimaryKeyConstraint('alertTemplatesByAccount', ['accountId']),
  );
}
