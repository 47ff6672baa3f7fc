import { newId } from '../rows.js';

export default function deliveries({ db, orgId, now, signal }) {
  const update = (id, changes) =>
    db.updateTable('deliveries').set(changes).where('orgId', '=', orgId).where('id', '=', id);

  return {
    /** Queues one attempt at a message, behind whatever its conversation already has waiting. */
    async add(conversation, messageId) {
      const position = db
        .selectFrom('deliveries')
        .select((eb) =>
          eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', eb.lit(1)).as('next'),
        )
        .where('conversationId', '=', conversation.id);
      await db
        .insertInto('deliveries')
        .values({
          id: newId(),
          orgId,
          messageId,
          conversationId: conversation.id,
          accountId: conversation.accountId,
          position,
          runAt: now,
        })
        .execute();
      signal('deliveries');
    },

    /** Returns the delivery, or nothing when another worker got there first. */
    lease: ({ id, tries }, forMs) =>
      update(id, { leasedUntil: now + forMs, tries: tries + 1 })
        .where('leasedUntil', 'is', null)
        .where('tries', '=', tries)
        .returningAll()
        .executeTakeFirst(),

    postpone: (id, forMs) => update(id, { leasedUntil: null, runAt: now + forMs }).execute(),

    /** Tells whether the delivery was still there, so that only one outcome is recorded. */
    async remove(id) {
      const removed = db.deleteFrom('deliveries').where('orgId', '=', orgId).where('id', '=', id);
      return (await removed.executeTakeFirst()).numDeletedRows > 0;
    },
  };
}
