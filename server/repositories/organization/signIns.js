import { isoTime, newId } from '../rows.js';

export default function signIns({ db, orgId, now }) {
  const all = () => db.selectFrom('signIns').selectAll().where('orgId', '=', orgId);
  const update = (changes) => db.updateTable('signIns').set(changes).where('orgId', '=', orgId);
  const ending = () =>
    update({ endedAt: now }).where('endedAt', 'is', null).returning(['id', 'agentId']);

  return {
    get: (id) => all().where('id', '=', id).executeTakeFirst(),

    /** An agent's sign-ins that still work, the most lately used first. */
    liveOf: (agentId) =>
      all()
        .where('agentId', '=', agentId)
        .where('endedAt', 'is', null)
        .where('expiresAt', '>', now)
        .orderBy('renewedAt', 'desc')
        .limit(100)
        .execute(),

    add: (signIn) =>
      db
        .insertInto('signIns')
        .values({ ...signIn, id: newId(), orgId, createdAt: now, renewedAt: now })
        .returningAll()
        .executeTakeFirst(),

    addToken: (token) => db.insertInto('tokens').values(token).execute(),
    update: (id, changes) => update(changes).where('id', '=', id).execute(),
    end: (id) => ending().where('id', '=', id).execute(),

    endAllOf: (agentId, keptId = '') =>
      ending().where('agentId', '=', agentId).where('id', '!=', keptId).execute(),

    view: ({ id, deviceName, address, createdAt, renewedAt }) => ({
      id,
      deviceName,
      address,
      createdAt: isoTime(createdAt),
      lastActiveAt: isoTime(renewedAt),
    }),
  };
}
