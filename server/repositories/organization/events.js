import { sql } from 'kysely';
import { blankAll, subjectOf, withoutMessage } from '../../core/redaction.js';
import { compiledOnce } from '../../db/compiledOnce.js';
import { insertEvents, redactStored } from '../../db/storedEvents.js';
import { isoTime } from '../rows.js';

const LARGE_BYTES = 32 * 1024;

const eventsAfter = compiledOnce((db, { orgId, cursor }, limit) =>
  db
    .selectFrom('events')
    .select(['cursor', 'type', 'onlyFor'])
    .select(sql`case when octet_length(data) <= ${sql.lit(LARGE_BYTES)} then data end`.as('data'))
    .where('orgId', '=', orgId)
    .where('cursor', '>', cursor)
    .orderBy('cursor')
    .limit(sql.lit(limit)),
);

async function append(db, orgId, entries) {
  let events = [];
  const insertSoFar = () => events.length > 0 && insertEvents(db, orgId, events);
  for (const entry of entries) {
    if (entry.redact) {
      await insertSoFar();
      await redactStored(db, entry);
      events = [];
    } else {
      events.push(entry);
    }
  }
  await insertSoFar();
}

const isAsReadBack = ({ redact, data }) => !redact && data.length <= LARGE_BYTES;

/**
 * Appends the events of every transaction in one commit, each with its `orgId`, in their order. A
 * redaction among them acts on all that came before it, in this commit too. Gives `[orgId, events]`
 * for each organization, without the events if they are large or may have been redacted.
 */
export async function appendEvents(db, entries) {
  const appended = [];
  for (const orgId of new Set(entries.map((entry) => entry.orgId))) {
    const own = entries.filter((entry) => entry.orgId === orgId);
    await append(db, orgId, own);
    appended.push([orgId, own.every(isAsReadBack) ? own : undefined]);
  }
  return appended;
}

export default function events({ db, orgId, now }) {
  const pending = [];
  const redact = (subjectId, how) => pending.push({ orgId, subjectId, redact: how });

  return {
    pending,

    /** Appends an event with this transaction. `onlyFor` keeps it to one agent's devices. */
    add(type, data = {}, { onlyFor = null } = {}) {
      const subjectId = subjectOf(type, data);
      pending.push({ orgId, type, data: JSON.stringify(data), onlyFor, subjectId, createdAt: now });
    },

    /**
     * Blanks every event so far about these customers (their deals, tasks and orders too) or
     * conversations (their messages too). Events added after this call stay.
     */
    blank(subjectIds) {
      for (const subjectId of subjectIds) redact(subjectId, blankAll);
    },

    /** Takes a stored message's words and files out of every event so far. */
    forgetMessage: (message, deletedAt) =>
      redact(message.conversationId, withoutMessage({ ...message, deletedAt: isoTime(deletedAt) })),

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

    /** Up to `limit` events, ending early at a large one, so that a page never takes much memory. */
    async after(cursor, limit) {
      const rows = await eventsAfter(db, { orgId, cursor }, limit);
      const at = rows.findIndex(({ data }) => data === null);
      if (at === -1) return rows;
      const large = await db
        .selectFrom('events')
        .select(['type', 'data'])
        .where('orgId', '=', orgId)
        .where('cursor', '=', rows[at].cursor)
        .executeTakeFirst();
      // It may have expired between the two reads.
      if (!large) return rows.slice(0, at);
      return [...rows.slice(0, at), { ...rows[at], ...large, endsEarly: at < rows.length - 1 }];
    },
  };
}
