import { pageOf } from '../paging.js';
import { isoTime, newId } from '../rows.js';

export default function points({ db, orgId, now }) {
  return {
    /** Writes an entry and counts it in its agent's total for each of `periods`. */
    async add({ agentId, orderId, delta }, periods) {
      await db
        .insertInto('pointEntries')
        .values({ id: newId(), orgId, agentId, orderId, delta, createdAt: now })
        .execute();
      await db
        .insertInto('pointTotals')
        .values(periods.map((period) => ({ orgId, period, agentId, points: delta })))
        .onConflict((conflict) =>
          conflict
            .columns(['orgId', 'period', 'agentId'])
            .doUpdateSet((eb) => ({ points: eb('pointTotals.points', '+', delta) })),
        )
        .execute();
    },

    /** Highest first; equal totals share a rank. */
    ranking: (period) =>
      db
        .selectFrom('pointTotals')
        .innerJoin('agents', 'agents.id', 'pointTotals.agentId')
        .select(['agentId', 'displayName', 'points'])
        .select(({ fn }) =>
          fn
            .agg('rank')
            .over((window) => window.orderBy('points', 'desc'))
            .as('rank'),
        )
        .where('pointTotals.orgId', '=', orgId)
        .where('period', '=', period)
        .orderBy('points', 'desc')
        .orderBy('agentId')
        .execute(),

    page: (paging) =>
      pageOf(db.selectFrom('pointEntries').selectAll().where('orgId', '=', orgId), {
        by: { createdAt: Number, id: String },
        ...paging,
      }),

    view: ({ id, agentId, orderId, delta, createdAt }) => ({
      id,
      agentId,
      orderId,
      delta,
      createdAt: isoTime(createdAt),
    }),
  };
}
