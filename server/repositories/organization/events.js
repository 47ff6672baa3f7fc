import { sql } from 'kysely';
import { compiledOnce, firstCompiledOnce } from '../../db/compiledOnce.js';

const MOST_PER_INSERT = 8;

const advanceCursor = firstCompiledOnce((db, { orgId, count }) =>
  db
    .updateTable('organizations')
    .set((eb) => ({ cursor: eb('cursor', '+', count) }))
    .where('id', '=', orgId)
    .returning('cursor'),
);

const insertEvents = compiledOnce((db, { orgId, createdAt, ...numbered }, count) =>
  db.insertInto('events').values(
    Array.from({ length: count }, (_, at) => ({
      orgId,
      createdAt,
      cursor: numbered[`cursor${at}`],
      type: numbered[`type${at}`],
      data: numbered[`data${at}`],
      onlyFor: numbered[`onlyFor${at}`],
    })),
  ),
);

const eventsAfter = compiledOnce((db, { orgId, cursor }, limit) =>
  db
    .selectFrom('events')
    .select(['cursor', 'type', 'data', 'onlyFor'])
    .where('orgId', '=', orgId)
    .where('cursor', '>', cursor)
    .orderBy('cursor')
    .limit(sql.lit(limit)),
);

export default function events({ db, orgId, now, signal }) {
  const pending = [];

  return {
    /** Appends an event with this change. `onlyFor` keeps it to one agent's devices. */
    add(type, data = {}, { onlyFor = null } = {}) {
      pending.push({ type, data: JSON.stringify(data), onlyFor });
    },

    async flush() {
      if (pending.length === 0) return;
      const { cursor: last } = await advanceCursor(db, { orgId, count: pending.length });
      while (pending.length > 0) {
        const first = last - pending.length + 1;
        const slice = pending.splice(0, MOST_PER_INSERT);
        const values = { orgId, createdAt: now };
        slice.forEach((event, at) => {
          for (const name in event) values[name + at] = event[name];
          values[`cursor${at}`] = first + at;
        });
        await insertEvents(db, values, slice.length);
      }
      signal('events', orgId);
    },

    oldest: (limit) =>
      db
        .selectFrom('events')
        .select(['cursor', 'createdAt'])
        .where('orgId', '=', orgId)
        .orderBy('cursor')
        .limit(limit)
        .execute(),

    removeThrough: (cursor) =>
      db.deleteFrom('events').where('orgId', '=', orgId).where('cursor', '<=', cursor).execute(),

    after: (cursor, limit) => eventsAfter(db, { orgId, cursor }, limit),
  };
}
