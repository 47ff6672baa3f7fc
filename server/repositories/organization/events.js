import { sql } from 'kysely';
import { compiledOnce, firstCompiledOnce, writeCompiledOnce } from '../../db/compiledOnce.js';

const MAX_PER_INSERT = 16;

const advanceCursor = firstCompiledOnce((db, { orgId, count }) =>
  db
    .updateTable('organizations')
    .set((eb) => ({ cursor: eb('cursor', '+', count) }))
    .where('id', '=', orgId)
    .returning('cursor'),
);

const insertEvents = writeCompiledOnce((db, { orgId, createdAt, cursors, types, data, onlyFor }) =>
  db.insertInto('events').values(
    cursors.map((cursor, at) => ({
      orgId,
      createdAt,
      cursor,
      type: types[at],
      data: data[at],
      onlyFor: onlyFor[at],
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

/** Appends the events of every change in one commit, each with its `orgId`, in their order. */
export async function appendEvents(db, events) {
  for (const orgId of new Set(events.map((event) => event.orgId))) {
    const pending = events.filter((event) => event.orgId === orgId);
    const { cursor: last } = await advanceCursor(db, { orgId, count: pending.length });
    while (pending.length > 0) {
      const first = last - pending.length + 1;
      const slice = pending.splice(0, MAX_PER_INSERT);
      await insertEvents(db, {
        orgId,
        createdAt: slice.at(-1).createdAt,
        cursors: slice.map((_, at) => first + at),
        types: slice.map(({ type }) => type),
        data: slice.map(({ data }) => data),
        onlyFor: slice.map(({ onlyFor }) => onlyFor),
      });
    }
  }
}

export default function events({ db, orgId, now }) {
  const pending = [];

  return {
    pending,

    /** Appends an event with this change. `onlyFor` keeps it to one agent's devices. */
    add(type, data = {}, { onlyFor = null } = {}) {
      pending.push({ orgId, type, data: JSON.stringify(data), onlyFor, createdAt: now });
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
