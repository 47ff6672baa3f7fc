import { groupedSum } from '../../db/groupedWrites.js';

const KIND = ['status', 'source', 'dispatched'];

const addToKind = groupedSum('orderTotals', ['orgId', ...KIND], ['orders', 'totalCents']);

const given = (filters) => Object.entries(filters).filter(([, value]) => value !== undefined);

/** Running totals, kept with each change so that summing all orders never reads them. */
export default function orderTotals({ db, orgId }) {
  const count = ({ status, source, dispatchedAt, totalCents }, by) =>
    addToKind(db, {
      orgId,
      status,
      source,
      dispatched: Number(dispatchedAt !== null),
      orders: by,
      totalCents: by * totalCents,
    });

  return {
    /** Follows an order that was added or changed. */
    async follow(before, after) {
      if (before) await count(before, -1);
      await count(after, 1);
    },

    /** A query of the totals that `filters` let through, or null if they are not kept that finely. */
    matching(filters) {
      if (given(filters).some(([name]) => !KIND.includes(name))) return null;
      const dispatched = filters.dispatched === undefined ? undefined : Number(filters.dispatched);
      return db.selectFrom('orderTotals').where((eb) => eb.and({ ...filters, dispatched, orgId }));
    },
  };
}
