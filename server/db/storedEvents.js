import { sql } from 'kysely';
import { compiler, firstCompiledOnce, writeCompiledOnce } from './compiledOnce.js';
import { connectionOf } from './connections.js';
import { storableJson } from './postgres/storable.js';

const COLUMNS = ['orgId', 'type', 'data', 'onlyFor', 'subjectId', 'createdAt'];

const advancingCursor = (db, { orgId, count }) =>
  db
    .updateTable('organizations')
    .set((eb) => ({ cursor: eb('cursor', '+', count) }))
    .where('id', '=', orgId)
    .returning('cursor');

function number(events, lastCursor) {
  for (const [at, event] of events.entries()) event.cursor = lastCursor - events.length + at + 1;
}

const advanceCursor = firstCompiledOnce(advancingCursor);
const insert = writeCompiledOnce((db, event) => db.insertInto('events').values(event));

const advanceAndInsert = compiler((db, { orgId, count, json }) =>
  db
    .with('moved', () => advancingCursor(db, { orgId, count }))
    .with('added', () =>
      db
        .insertInto('events')
        .columns([...COLUMNS, 'cursor'])
        .expression(
          sql`select ${sql.join(COLUMNS.map((name) => sql.ref(name)))}, moved.cursor - ${count} + ordinality
            from moved, json_populate_recordset(null::events, ${json}) with ordinality`,
        ),
    )
    .selectFrom('moved')
    .select('cursor'),
);

// On PostgreSQL a transaction holds one organization's lock, so all of its events are that one's.
const IN_ONE_STATEMENT = {
  table: 'events',
  statementsFor: (db, events) => [
    advanceAndInsert(db, {
      orgId: events[0].orgId,
      count: events.length,
      json: storableJson(events),
    }),
  ],
  onAnswer: ([{ cursor }], events) => number(events, cursor),
};

/** Appends events to their organization's log. By the end of the commit, each has its `cursor`. */
export async function insertEvents(db, orgId, events) {
  const connection = connectionOf(db);
  if (connection.gather) {
    for (const event of events) connection.gather(db, IN_ONE_STATEMENT, event);
    return;
  }
  number(events, (await advanceCursor(db, { orgId, count: events.length })).cursor);
  for (const event of events) await insert(db, event);
}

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
