export async function up({ table, index, column }) {
  await table('customers', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    name: column.text,
    // Who chose the name: placeholder, platform or agent.
    namedBy: column.text,
    phoneE164: column.optionalKey,
    source: column.text,
    searchText: column.key,
    createdBy: column.optionalKey,
    createdAt: column.integer,
    updatedAt: column.integer,
    version: column.integer,
  });
  await index('customersByPhone', 'customers', ['orgId', 'phoneE164'], (i) => i.unique());
}
