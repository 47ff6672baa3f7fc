import { newId } from '../rows.js';

export default function signIns({ db, orgId, now }) {
  const update = (changes) => db.updateTable('signIns').set(changes).where('orgId', '=', orgId);
  const end = async (column, value) => {
    const ended = update({ endedAt: now }).where(column, '=', value).where('endedAt', 'is', null);
    return ended.returning(['id', 'agentId']).execute();
  };

  return {
    get: (id) =>
      db
        .selectFrom('signIns')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('id', '=', id)
        .executeTakeFirst(),

    add: (agentId, expiresAt) =>
      db
        .insertInto('signIns')
        .values({ id: newId(), orgId, agentId, createdAt: now, expiresAt })
        .returningAll()
        .executeTakeFirst(),

    addTokens: (tokens) => db.insertInto('tokens').values(tokens).execute(),
    advance: (id, generation) => update({ generation }).where('id', '=', id).execute(),
    end: (id) => end('id', id),
    endAllOf: (agentId) => end('agentId', agentId),
  };
}
