/** Lets `redact` change the stored events about one conversation or customer, and saves what it changed. */
export async function redactStored(db, { orgId, subjectId, redact }) {
  const rows = await db
    .selectFrom('events')
    .select(['orgId', 'cursor', 'type', 'data'])
    .where('subjectId', '=', subjectId)
    .execute();
  const own = rows.filter((row) => row.orgId === orgId);
  const events = own.map(({ type, data }) => ({ type, data: JSON.parse(data) }));
  redact(events);

  for (const [at, row] of own.entries()) {
    const changed = { type: events[at].type, data: JSON.stringify(events[at].data) };
    if (changed.type === row.type && changed.data === row.data) continue;
    await db
      .updateTable('events')
      .set(changed)
      .where('orgId', '=', orgId)
      .where('cursor', '=', row.cursor)
      .execute();
  }
}
