export async function up({ db, addColumn, column }) {
  await addColumn('lookups', 'queuedAt', column.counter);
  await db
    .updateTable('lookups')
    .set((eb) => ({ queuedAt: eb.ref('runAt') }))
    .execute();
}
