import { sql } from 'kysely';
import { itemKey } from '../../../rules/orders.js';
import { fold } from '../../../rules/search.js';

const BATCH = 1000;

async function listSoldItems(db) {
  for (let after = ''; ;) {
    const orders = await db
      .selectFrom('orders')
      .select(['id', 'orgId', 'number', 'items'])
      .where('status', '=', 'active')
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH)
      .execute();
    if (orders.length === 0) return;
    after = orders.at(-1).id;

    const sold = orders.flatMap(({ id: orderId, orgId, number, items }) =>
      JSON.parse(items).map(({ name, unitPrice }) => ({
        orgId,
        orderId,
        number,
        itemKey: itemKey(name),
        searchText: fold(name),
        name,
        unitPrice,
      })),
    );
    for (let at = 0; at < sold.length; at += BATCH) {
      await db
        .insertInto('soldItems')
        .values(sold.slice(at, at + BATCH))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}

export async function up({ db, table, index, addColumn, column }) {
  await addColumn('customers', 'address', column.optionalText);
  await addColumn('customers', 'notes', column.optionalText);
  // JSON: the `{name, phoneE164}` of each record that was merged into this one.
  await addColumn('customers', 'aliases', column.optionalText);
  await addColumn('organizations', 'confirmationText', column.optionalText);

  await addColumn('orders', 'number', column.counter);
  await addColumn('orders', 'recipientName', column.optionalText);
  await addColumn('orders', 'recipientPhone', column.optionalText);
  await addColumn('orders', 'recipientAddress', column.optionalText);
  await addColumn('orders', 'searchText', column.optionalText);
  await addColumn('orders', 'dispatchedAt', column.optionalInteger);
  await sql`
    update orders set "number" = known.place, "recipientName" = known.name,
      "recipientPhone" = known."phoneE164", "searchText" = known."searchText"
    from (
      select orders.id, name, "phoneE164", customers."searchText", row_number() over (
        partition by orders."orgId" order by orders."createdAt", orders.id) as place
      from orders join customers on customers.id = orders."customerId") as known
    where known.id = orders.id`.execute(db);
  await index('ordersByNumber', 'orders', ['orgId', 'number'], (i) => i.unique());

  // A row for each item of each active order.
  await table(
    'soldItems',
    {
      orgId: column.ownedBy('organizations'),
      orderId: column.ownedBy('orders'),
      number: column.integer,
      itemKey: column.key,
      searchText: column.key,
      name: column.text,
      unitPrice: column.text,
    },
    (items) => items.addPrimaryKeyConstraint('soldItemsByOrder', ['orderId', 'itemKey']),
  );
  await index('soldItemsByKey', 'soldItems', ['orgId', 'itemKey', 'number', 'searchText']);
  await listSoldItems(db);

  await index('dealsByStage', 'deals', ['orgId', 'stage', 'createdAt', 'id']);
}
