export async function up({ table, column }) {
  // The webhook addresses of removed organizations, which a platform app may still use for others.
  await table('retiredAddresses', { id: column.id, kind: column.text, removedAt: column.integer });
}
