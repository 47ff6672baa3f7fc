export async function up({ addColumn, index, column }) {
  await addColumn('customers', 'erasedAt', column.optionalInteger);
  await addColumn('conversations', 'erased', column.counter);
  await index('customersErased', 'customers', ['orgId', 'erasedAt'], (i) =>
    i.where('erasedAt', 'is not', null),
  );
}
