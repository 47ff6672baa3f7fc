export default function events({ db, orgId, now, signal }) {
  const pending = [];

  return {
    /** Appends an event with this change. `onlyFor` keeps it to one agent's devices. */
    add(type, data = {}, { onlyFor = null } = {}) {
      pending.push({ type, data: JSON.stringify(data), onlyFor });
    },

    async flush() {
      if (pending.length === 0) return;
      const { cursor } = await db
        .updateTable('organizations')
        .set((eb) => ({ cursor: eb('cursor', '+', pending.length) }))
        .where('id', '=', orgId)
        .returning('cursor')
        .executeTakeFirstOrThrow();
      const first = cursor - pending.length + 1;
      const rows = pending.map((event, at) => ({
        ...event,
        orgId,
        cursor: first + at,
        createdAt: now,
      }));
      // In slices, under both databases' limits on parameters.
      for (let at = 0; at < rows.length; at += 1000) {
        await db
          .insertInto('events')
          .values(rows.slice(at, at + 1000))
          .execute();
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

    after: (cursor, limit) =>
      db
        .selectFrom('events')
        .select(['cursor', 'type', 'data', 'onlyFor'])
        .where('orgId', '=', orgId)
        .where('cursor', '>', cursor)
        .orderBy('cursor')
        .limit(limit)
        .execute(),
  };
}
