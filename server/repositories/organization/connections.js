import { sql } from 'kysely';
import { firstCompiledOnce } from '../../db/compiledOnce.js';

const liveAt = (db, { orgId, now }) =>
  db.selectFrom('connections').where('connections.orgId', '=', orgId).where('until', '>', now);

const nextInTurn = firstCompiledOnce((db, { orgId, now }) =>
  liveAt(db, { orgId, now })
    .innerJoin('organizations', 'organizations.id', 'connections.orgId')
    .innerJoin('agents', 'agents.id', 'connections.agentId')
    .select((eb) => [
      'agents.id',
      eb
        .selectFrom('agents as team')
        .select(({ fn }) => fn.max('team.lastTurn').as('turn'))
        .where('team.orgId', '=', orgId)
        .as('turn'),
    ])
    .where('roundRobin', '=', 1)
    .where('away', '=', 0)
    .where('disabledAt', 'is', null)
    .orderBy('agents.lastTurn')
    .orderBy('agents.id')
    .limit(sql.lit(1)),
);

export default function connections({ db, orgId, now }) {
  const own = () => db.deleteFrom('connections').where('orgId', '=', orgId);

  return {
    /** The agents who have a socket open, on any process. */
    async agentIds() {
      const rows = await liveAt(db, { orgId, now }).select('agentId').distinct().execute();
      return rows.map(({ agentId }) => agentId);
    },

    /** Replaces what one process holds, and drops what a dead one left behind. */
    async keep(processId, agentIds, forMs) {
      await own()
        .where((eb) => eb.or([eb('processId', '=', processId), eb('until', '<=', now)]))
        .execute();
      const rows = agentIds.map((agentId) => ({ agentId, processId, orgId, until: now + forMs }));
      if (rows.length > 0) await db.insertInto('connections').values(rows).execute();
    },

    /** Until when `processId` vouches for an agent; 0 if it does not. */
    async heldUntil(processId, agentId) {
      const row = await liveAt(db, { orgId, now })
        .select('until')
        .where('agentId', '=', agentId)
        .where('processId', '=', processId)
        .executeTakeFirst();
      return row?.until ?? 0;
    },

    hold: (processId, agentId, forMs) =>
      db
        .insertInto('connections')
        .values({ agentId, processId, orgId, until: now + forMs })
        .onConflict((conflict) =>
          conflict.columns(['agentId', 'processId']).doUpdateSet({ until: now + forMs }),
        )
        .execute(),

    /** With round-robin on, takes the turn of the available agent who has gone longest without. */
    async takeTurn() {
      const next = await nextInTurn(db, { orgId, now });
      if (!next) return null;
      await db
        .updateTable('agents')
        .set({ lastTurn: next.turn + 1 })
        .where('id', '=', next.id)
        .execute();
      return next.id;
    },
  };
}
