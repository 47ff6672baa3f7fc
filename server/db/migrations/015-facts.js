export async function up({ table, column }) {
  // What is true of the installation as a whole, by name.
  await table('facts', { name: column.id, value: column.text });
}
