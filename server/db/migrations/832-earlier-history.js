export async function up({ addColumn, column }) {
  // How many imported messages stand before `seq` 1, because the chat had begun when they came.
  await addColumn('conversations', 'earlierCount', column.counter);
}
