import { sql } from 'kysely';

export async function up({ db, searchIndex, table, index, column }) {
  await searchIndex.ofOrders.create(db);
  await index('ordersToDispatch', 'orders', ['orgId', 'status', 'createdAt', 'id'], (i) =>
    i.where('dispatchedAt', 'is', null),
  );

  // For each item, how many active orders hold it and the number of the last.
  await table(
    'itemTotals',
    {
      orgId: column.ownedBy('organizations'),
      itemKey: column.key,
      searchText: column.key,
      orders: column.integer,
      last: column.integer,
    },
    (totals) => totals.addPrimaryKeyConstraint('itemTotalsByKey', ['orgId', 'itemKey']),
  );
  await sql`insert into "itemTotals" ("orgId", "itemKey", "searchText", orders, "last")
    select "orgId", "itemKey", max("searchText"), count(*), max("number")
    from "soldItems" group by "orgId", "itemKey"`.execute(db);
  await index('itemTotalsByRank', 'itemTotals', ['orgId', 'orders', 'last']);
}
