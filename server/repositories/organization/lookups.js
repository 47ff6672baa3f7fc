import { newId } from '../rows.js';

export default function lookups({ db, orgId, now, vault, signal }) {
  const update = (id, changes) =>
    db.updateTable('lookups').set(changes).where('orgId', '=', orgId).where('id', '=', id);

  return {
    /** `details` are sealed, since a file's address lets anyone fetch it. */
    async add({ id: conversationId, accountId }, kind, details) {
      const sealedDetails = vault.seal(details);
      await db
        .insertInto('lookups')
        .values({
          id: newId(),
          orgId,
          conversationId,
          accountId,
          kind,
          sealedDetails,
          queuedAt: now,
          runAt: now,
        })
        .execute();
      signal('lookups');
    },

    /** Counts a try and keeps other workers off for a while. Nothing when one got there first. */
    async take({ id, tries }, forMs) {
      const taken = await update(id, (eb) => ({
        tries: tries + 1,
        unfinished: eb('unfinished', '+', 1),
        runAt: now + forMs,
      }))
        .where('tries', '=', tries)
        .where('runAt', '<=', now)
        .returningAll()
        .executeTakeFirst();
      return taken && { ...taken, details: vault.open(taken.sealedDetails) };
    },

    renew: (id, forMs) => update(id, { runAt: now + forMs }).execute(),

    /** Ends a try that failed without taking the process along. */
    postpone: (id, forMs) => update(id, { runAt: now + forMs, unfinished: 0 }).execute(),

    remove: (id) =>
      db.deleteFrom('lookups').where('orgId', '=', orgId).where('id', '=', id).execute(),
  };
}
