import { writeCompiledOnce } from '../../db/compiledOnce.js';
import { fromJson, newId, toJson } from '../rows.js';

const heldIn = (delivery) => fromJson(delivery.held) ?? [];

const enqueue = writeCompiledOnce((db, delivery) => {
  const position = db
    .selectFrom('deliveries')
    .select((eb) => eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', eb.lit(1)).as('next'))
    .where('conversationId', '=', delivery.conversationId);
  return db.insertInto('deliveries').values({ ...delivery, position });
});

export default function deliveries({ db, orgId, now, signal }) {
  const update = (id, changes) =>
    db.updateTable('deliveries').set(changes).where('orgId', '=', orgId).where('id', '=', id);
  const remove = () => db.deleteFrom('deliveries').where('orgId', '=', orgId);

  return {
    /** Queues one attempt at a message, behind whatever its conversation already has waiting. */
    async add(conversation, messageId) {
      const { id: conversationId, accountId } = conversation;
      await enqueue(db, {
        id: newId(),
        orgId,
        messageId,
        conversationId,
        accountId,
        runAt: now,
        queuedAt: now,
      });
      signal('deliveries');
    },

    /** Returns the delivery, or nothing when another worker got there first. */
    lease: ({ id, tries }, forMs) =>
      update(id, { leasedUntil: now + forMs, tries: tries + 1 })
        .where('leasedUntil', 'is', null)
        .where('tries', '=', tries)
        .returningAll()
        .executeTakeFirst(),

    /** Keeps an item until the conversation's call in flight has ended. False when there is none. */
    async hold(conversationId, item) {
      const inFlight = await db
        .selectFrom('deliveries')
        .select(['id', 'held'])
        .where('conversationId', '=', conversationId)
        .where('leasedUntil', 'is not', null)
        .executeTakeFirst();
      if (!inFlight) return false;
      await update(inFlight.id, { held: toJson([...heldIn(inFlight), item]) }).execute();
      return true;
    },

    /** Removes a leased delivery. Gives it with the items that it held, or nothing if the lease had ended. */
    async end({ id, leasedUntil }) {
      const ended = await remove()
        .where('id', '=', id)
        .where('leasedUntil', '=', leasedUntil)
        .returningAll()
        .executeTakeFirst();
      return ended && { ...ended, held: heldIn(ended) };
    },

    /** Puts a delivery that has just ended back in its place in the queue. */
    resume: (delivery, { tries, afterMs }) =>
      db
        .insertInto('deliveries')
        .values({
          ...delivery,
          id: newId(),
          tries,
          runAt: now + afterMs,
          leasedUntil: null,
          held: null,
        })
        .execute(),

    cancel: (messageId) => remove().where('messageId', '=', messageId).execute(),

    /** Takes a message out of the queue, unless its call is in flight. Tells whether it did. */
    withdraw: async (messageId) =>
      Boolean(
        await remove()
          .where('messageId', '=', messageId)
          .where('leasedUntil', 'is', null)
          .returning('id')
          .executeTakeFirst(),
      ),

    /** Empties a conversation's queue, and gives what was in it, in order. */
    async cancelAll(conversationId) {
      const removed = await remove()
        .where('conversationId', '=', conversationId)
        .returningAll()
        .execute();
      return removed.sort((a, b) => a.position - b.position);
    },

    /** Ends the back-off of everything that waits for an account. */
    hurry: (accountId) =>
      db
        .updateTable('deliveries')
        .set({ runAt: now })
        .where('orgId', '=', orgId)
        .where('accountId', '=', accountId)
        .where('runAt', '>', now)
        .execute(),
  };
}
