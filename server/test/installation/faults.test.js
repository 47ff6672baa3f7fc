import { expect, onTestFinished, test } from 'vitest';
import { command } from '../support/command.js';
import { openShop } from '../support/index.js';
import { HARD_WORK, killUnderLoad, serveApart } from '../support/kills.js';
import { startLoad } from '../support/load.js';

const UNHARMED = { lost: 0, doubled: 0, disordered: 0 };

test('SIGKILL under load loses and doubles nothing, and leaves nothing sending', async () => {
  const totals = await killUnderLoad(await openShop(), 3);

  expect(totals).toMatchObject(UNHARMED);
  expect(totals.received + totals.replies).toBeGreaterThan(60);
});

test('SIGTERM under load finishes what is in flight, so no reply is left with its outcome unknown', async () => {
  const shop = await openShop({ env: HARD_WORK });
  const server = await serveApart(shop);
  const load = await startLoad(shop);
  await load.progress(100);

  expect(await server.stop('SIGTERM')).toBe(0);
  await shop.restart();
  expect(await load.finish()).toMatchObject({ ...UNHARMED, markedUnknown: 0 });
});

test('a second server is refused on one SQLite folder, and welcome on PostgreSQL', async () => {
  const { storage, url } = await openShop();
  const { stderr } = await command(storage, ['serve'], { env: { PORT: new URL(url).port } });

  expect(stderr).toMatch(
    storage.env.DATABASE_URL
      ? /Port \d+ is taken/
      : /^error: A Team Inbox server is already running on .*\n$/,
  );
});

test('after a kill, the lock on the folder is gone', async () => {
  const shop = await openShop();
  await (await serveApart(shop)).stop('SIGKILL');
  const server = await serveApart(shop);
  onTestFinished(() => server.stop());

  expect((await shop.anyone.get('/health')).status).toBe(200);
});
