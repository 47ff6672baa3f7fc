import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';

test('the server starts on a database that has an index over an expression', async () => {
  const shop = await openShop();
  await shop.server.context.store.installationTransaction(({ db }) =>
    sql`create index byLowerName on customers (lower(name))`.execute(db),
  );

  await shop.restart();

  expect((await shop.mai.get('/customers')).status).toBe(200);
});
