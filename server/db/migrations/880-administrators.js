export async function up({ addColumn, column }) {
  await addColumn('agents', 'isAdmin', column.counter);
  // When the password was last typed for this sign-in.
  await addColumn('signIns', 'passwordAt', column.counter);
}
