import { newId } from '../rows.js';

export default function alerts({ db, orgId, now, signal }) {
  const update = (id, changes) =>
    db.updateTable('alerts').set(changes).where('orgId', '=', orgId).where('id', '=', id);

  return {
    /** Queues `text` for a chat, unless it has had that `subject`. No text only marks the subject. */
    async add({ accountId, chatId, address, agentId = null }, subject, text) {
      const runAt = text === null ? null : now;
      await db
        .insertInto('alerts')
        .values({
          id: newId(),
          orgId,
          accountId,
          chatId,
          address,
          agentId,
          subject,
          text,
          runAt,
          createdAt: now,
        })
        .onConflict((conflict) => conflict.columns(['accountId', 'chatId', 'subject']).doNothing())
        .execute();
      signal('alerts', orgId);
    },

    /** Tells whether this caller is the one to send it. */
    async claim(id) {
      const unclaimed = update(id, { runAt: null, text: null }).where('runAt', '<=', now);
      return (await unclaimed.returning('id').executeTakeFirst()) !== undefined;
    },

    putBack: ({ id, text }, waitMs) =>
      update(id, { text, runAt: now + waitMs, billedOn: null }).execute(),

    get: (id) =>
      db
        .selectFrom('alerts')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('id', '=', id)
        .executeTakeFirst(),

    /** Counts it among the templates of `day`, or with null among none. */
    bill: (id, day) => update(id, { billedOn: day }).execute(),

    async billedOn(accountId, day) {
      const { count } = await db
        .selectFrom('alerts')
        .select(({ fn }) => fn.countAll().as('count'))
        .where('orgId', '=', orgId)
        .where('accountId', '=', accountId)
        .where('billedOn', '=', day)
        .executeTakeFirst();
      return Number(count);
    },

    /** The events after `cursor`, with when each was stored. */
    eventsAfter: (cursor, limit) =>
      db
        .selectFrom('events')
        .select(['cursor', 'type', 'data', 'createdAt'])
        .where('orgId', '=', orgId)
        .where('cursor', '>', cursor)
        .orderBy('cursor')
        .limit(limit)
        .execute(),

    async isSignedIn(agentId) {
      const signIn = await db
        .selectFrom('signIns')
        .select('id')
        .where('agentId', '=', agentId)
        .where('orgId', '=', orgId)
        .where('endedAt', 'is', null)
        .where('expiresAt', '>', now)
        .limit(1)
        .executeTakeFirst();
      return signIn !== undefined;
    },
  };
}
