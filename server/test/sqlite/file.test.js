import fs from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../core/settings.js';
import { openContext } from '../../services/installation/context.js';
import { command } from '../support/command.js';
import { openShop } from '../support/index.js';

const fileOf = ({ storage }) => join(storage.env.DATA_DIR, 'team-inbox.sqlite');

const filesHold = (shop, words) =>
  [fileOf(shop), `${fileOf(shop)}-wal`].some(
    (path) => fs.existsSync(path) && fs.readFileSync(path).includes(words),
  );

test('health fails while the database has no room, and passes once it has', async () => {
  const shop = await openShop({ env: { LOG_LEVEL: 'silent' } });
  const { db } = shop.server.context.store.installation();
  const health = async () => (await shop.anyone.get('/health')).body;

  await sql`vacuum`.execute(db);
  await sql`pragma max_page_count = 1`.execute(db);
  await expect.poll(health).toEqual({ code: 'disk_full', message: "The server's disk is full" });
  await sql`pragma max_page_count = 1000000`.execute(db);
  await expect.poll(health).toEqual({ status: 'ok' });
});

test.each([
  ['its header', (bytes) => bytes.fill('x', 0, 100)],
  ['its pages', (bytes) => bytes.fill('x', 4096)],
])('a file with %s overwritten is named as damaged', async (_, damage) => {
  const shop = await openShop();
  await shop.stopServer();
  fs.writeFileSync(fileOf(shop), damage(fs.readFileSync(fileOf(shop))));

  for (const args of [['serve'], ['org', 'list']]) {
    expect((await command(shop.storage, args)).stderr).toMatch(
      /^error: .*team-inbox\.sqlite is damaged \(.+\); .* restore a backup\n$/,
    );
  }
});

test.each([
  ['at once', 0],
  ['of a large file too', 40e6],
])("a removed organization's messages leave the database's files %s", async (_, fillerBytes) => {
  const shop = await openShop();
  const neighbour = await shop.addShop('orchid');
  const [lina, niran] = [await shop.chat('telegram'), await neighbour.chat('telegram')];
  for (let n = 0; n < 20; n += 1)
    await Promise.all([lina.write(`Lina's secret ${n}`), niran.write('Kept')]);
  await shop.server.context.store.installationTransaction(({ facts }) =>
    facts.set('filler', 'x'.repeat(fillerBytes)),
  );

  const removal = await command(shop.storage, ['org', 'remove', 'lotus', '--confirm', 'lotus']);
  expect(removal.stderr).toBe('');
  if (fillerBytes > 0) await shop.restart();
  expect(await neighbour.mai.messages(niran.id)).toHaveLength(21);
  expect(filesHold(shop, "Lina's secret")).toBe(false);
});

test("a deleted message leaves search at once, and the database's files once no reader holds it", async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp', { name: 'Lina' }, 'My card is zebra 4111');
  const found = async () => (await shop.mai.get('/messages?q=zebra')).body.items;
  expect(await found()).toHaveLength(1);
  const reader = new Database(fileOf(shop), { readonly: true });
  onTestFinished(() => reader.close());
  reader.exec('begin; select count(*) from messages');

  await lina.remove(lina.latest());
  expect(await found()).toEqual([]);
  expect(await shop.server.context.store.emptyLog()).toBe(false);
  reader.exec('rollback');
  await expect.poll(() => filesHold(shop, 'zebra')).toBe(false);
});

test('a backup that reads its snapshot does not keep the log from being emptied', async () => {
  const shop = await openShop();
  const { store } = shop.server.context;
  const backing = await openContext(readSettings(shop.storage.env));
  onTestFinished(backing.close);

  await backing.store.dump(async ({ batches }) => {
    await batches.next();
    await store.installationTransaction(({ facts }) => facts.set('filler', 'x'.repeat(2e6)));
    expect(await store.emptyLog()).toBe(true);
  });
  expect(fs.readdirSync(join(shop.storage.env.DATA_DIR, 'incoming'))).toEqual([]);
});
