export async function up({ addColumn, column }) {
  // Tries in a row that began and never ended, because the process died.
  await addColumn('lookups', 'unfinished', column.counter);
}
