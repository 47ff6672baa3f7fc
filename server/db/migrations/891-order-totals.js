import { sql } from 'kysely';

export async function up({ db, table, column }) {
  const key = ['orgId', 'status', 'source', 'dispatched'];
  await table(
    'orderTotals',
    {
      orgId: column.ownedBy('organizations'),
      status: column.key,
      source: column.key,
      dispatched: column.integer,
      orders: column.integer,
      totalCents: column.integer,
    },
    (totals) => totals.addPrimaryKeyConstraint('orderTotalsByKind', key),
  );
  await sql`insert into "orderTotals" ("orgId", status, source, dispatched, orders, "totalCents")
    select "orgId", status, source, case when "dispatchedAt" is null then 0 else 1 end,
      count(*), sum("totalCents")
    from orders group by 1, 2, 3, 4`.execute(db);
}
