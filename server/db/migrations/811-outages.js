export async function up({ db, addColumn, index, column }) {
  // A reply is tried for an hour from here.
  await addColumn('deliveries', 'queuedAt', column.counter);
  await db
    .updateTable('deliveries')
    .set((eb) => ({ queuedAt: eb.ref('runAt') }))
    .execute();

  // Sends in a row to which the platform gave no yes or no.
  await addColumn('channelAccounts', 'failedSends', column.counter);

  // When a reply failed through no fault of its own, for as long as it stays failed.
  await addColumn('messages', 'outageAt', column.optionalInteger);
  await index('messagesByOutage', 'messages', ['orgId', 'outageAt'], (i) =>
    i.where('outageAt', 'is not', null),
  );
}
