import { sql } from 'kysely';
import { itemKey } from '../../../rules/orders.js';
import { fold } from '../../../rules/search.js';
import { matching } from '../searching.js';

/** The items of the active orders, with running totals, from which the order form makes its offers. */
export default function soldItems({ db, orgId }) {
  const ofKeys = (query, keys) => query.where('orgId', '=', orgId).where('itemKey', 'in', keys);

  return {
    /** `order` must be the organization's newest. */
    async addFrom({ id: orderId, number }, items) {
      const added = await db
        .insertInto('soldItems')
        .values(
          items.map(({ name, unitPrice }) => ({
            orgId,
            orderId,
            number,
            itemKey: itemKey(name),
            searchText: fold(name),
            name,
            unitPrice,
          })),
        )
        .onConflict((conflict) => conflict.doNothing())
        .returning(['orgId', 'itemKey', 'searchText'])
        .execute();
      await db
        .insertInto('itemTotals')
        .values(added.map((item) => ({ ...item, orders: 1, last: number })))
        .onConflict((conflict) =>
          conflict
            .columns(['orgId', 'itemKey'])
            .doUpdateSet((eb) => ({ orders: eb('itemTotals.orders', '+', 1), last: number })),
        )
        .execute();
    },

    async removeOf(orderId) {
      const removing = db.deleteFrom('soldItems').where('orderId', '=', orderId);
      const keys = (await removing.returning('itemKey').execute()).map((item) => item.itemKey);
      if (keys.length === 0) return;
      await ofKeys(db.deleteFrom('itemTotals'), keys).where('orders', '=', 1).execute();
      const last = db
        .selectFrom('soldItems')
        .select(sql`max("number")`.as('last'))
        .where('soldItems.orgId', '=', orgId)
        .whereRef('soldItems.itemKey', '=', 'itemTotals.itemKey');
      await ofKeys(db.updateTable('itemTotals'), keys)
        .set((eb) => ({ orders: eb('orders', '-', 1), last }))
        .execute();
    },

    /** Those with every word of `q`, most often ordered first, each as its last order had it. */
    mostSold({ q = '', limit }) {
      const words = fold(q).split(/\s+/).filter(Boolean);
      const byRank = (query, table) =>
        query
          .orderBy(`${table}.orders`, 'desc')
          .orderBy(`${table}.last`, 'desc')
          .orderBy(`${table}.itemKey`);
      const ranked = byRank(db.selectFrom('itemTotals'), 'itemTotals')
        .select(['itemKey', 'orders', 'last'])
        .where('orgId', '=', orgId)
        .where((eb) => eb.and(matching(db, 'itemTotals', words)))
        .limit(limit);
      return byRank(db.selectFrom(ranked.as('ranked')), 'ranked')
        .innerJoin('soldItems', (join) =>
          join
            .on('soldItems.orgId', '=', orgId)
            .onRef('soldItems.itemKey', '=', 'ranked.itemKey')
            .onRef('soldItems.number', '=', 'ranked.last'),
        )
        .select(['name', 'unitPrice'])
        .execute();
    },
  };
}
