export async function up({ addColumn, column }) {
  // The `seq` at which the chat last began to wait. Its time can be the same from wait to wait.
  await addColumn('conversations', 'waitSeq', column.counter);
  // The `clientId` of the last change of password from this device, which may have missed the answer.
  await addColumn('signIns', 'passwordChangeId', column.optionalKey);
}
