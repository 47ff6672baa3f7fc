import { sql } from 'kysely';
import { itemKey } from '../../../rules/orders.js';
import { fold } from '../../../rules/search.js';
import { matching } from '../searching.js';

/** The items of the active orders, from which the order form makes its offers. */
export default function soldItems({ db, orgId }) {
  return {
    addFrom: ({ id: orderId, number }, items) =>
      db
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
        .execute(),

    removeOf: (orderId) => db.deleteFrom('soldItems').where('orderId', '=', orderId).execute(),

    /** Those with every word of `q`, most often ordered first, each as its last order had it. */
    mostSold({ q = '', limit }) {
      const words = fold(q).split(/\s+/).filter(Boolean);
      const ranked = db
        .selectFrom('soldItems')
        .select(['itemKey', sql`count(*)`.as('orders'), sql`max("number")`.as('last')])
        .where('orgId', '=', orgId)
        .where((eb) => eb.and(matching(db, 'soldItems', words)))
        .groupBy('itemKey')
        .orderBy('orders', 'desc')
        .orderBy('last', 'desc')
        .limit(limit);
      return db
        .selectFrom(ranked.as('ranked'))
        .innerJoin('soldItems', (join) =>
          join
            .on('soldItems.orgId', '=', orgId)
            .onRef('soldItems.itemKey', '=', 'ranked.itemKey')
            .onRef('soldItems.number', '=', 'ranked.last'),
        )
        .select(['name', 'unitPrice'])
        .orderBy('ranked.orders', 'desc')
        .orderBy('ranked.last', 'desc')
        .orderBy('ranked.itemKey')
        .execute();
    },
  };
}
