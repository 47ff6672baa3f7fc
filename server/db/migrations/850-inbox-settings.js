export async function up({ addColumn, column }) {
  // JSON, holding only the settings that a lead has touched. Round-robin keeps its own column.
  await addColumn('organizations', 'inboxSettings', column.optionalText);
  // The away reply answers only what arrives after it, or the hours, were last changed.
  await addColumn('organizations', 'awayReplyFrom', column.counter);
}
