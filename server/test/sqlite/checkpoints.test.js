import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { LOG_PAGES } from '../../db/sqlite/checkpoints.js';
import { openShop } from '../support/index.js';

test('the log is folded into the database once it is full, and is gone after a stop', async () => {
  const shop = await openShop();
  const file = join(shop.storage.env.DATA_DIR, 'team-inbox.sqlite');
  const bytes = LOG_PAGES * 4096;

  await shop.server.context.store.transaction(shop.organization.id, ({ events }) =>
    events.add('noted', 'x'.repeat(bytes)),
  );

  await expect.poll(() => statSync(file).size).toBeGreaterThan(bytes);
  await shop.stopServer();
  expect(existsSync(`${file}-wal`)).toBe(false);
});

test('a log that is nearly full is folded without another commit', async () => {
  const shop = await openShop();
  const { store } = shop.server.context;
  const file = join(shop.storage.env.DATA_DIR, 'team-inbox.sqlite');
  const bytes = 0.8 * LOG_PAGES * 4096;
  await store.emptyLog();

  await store.transaction(shop.organization.id, ({ events }) =>
    events.add('noted', 'x'.repeat(bytes)),
  );

  await expect.poll(() => statSync(file).size).toBeGreaterThan(bytes);
  await shop.stopServer();
  expect(existsSync(`${file}-wal`)).toBe(false);
});
