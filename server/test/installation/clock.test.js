import { expect, test } from 'vitest';
import { picture } from '../../../simulator/samples.js';
import { openPublicShop } from '../support/accounts.js';
import { openShop, until } from '../support/index.js';
import { copiedFile, HOUR, LASTING } from '../support/messages.js';

const FAST_MS = 7 * HOUR;

test('a reply and a download that were put off while the clock ran fast go once it is corrected', async () => {
  const shop = await openShop(LASTING);
  const [lina, niran] = [
    await shop.chat('telegram'),
    await shop.chat('telegram', { name: 'Niran' }),
  ];
  shop.passTime(FAST_MS);
  lina.next('send', { answer: 'throttle', times: 1000 });
  niran.next('download', { answer: 'throttle', times: 1000 });
  const { body: reply } = await shop.mai.reply(lina.id, 'Still there?');
  await niran.write({ file: await picture() });
  const { db } = shop.server.context.store.installation();
  for (const table of ['deliveries', 'lookups'])
    await until(() => db.selectFrom(table).selectAll().where('tries', '>', 0).executeTakeFirst());

  await shop.stopServer();
  shop.passTime(-FAST_MS);
  shop.simulator.world.faults.clear(lina.chat.id, 'send');
  shop.simulator.world.faults.clear(niran.chat.id, 'download');
  await shop.restart();

  expect((await shop.mai.settled(reply)).state).toBe('sent');
  expect(lina.replies()).toEqual(['Still there?']);
  expect((await copiedFile(shop.mai, niran)).state).toBe('ready');
});

test('Telegram is polled although a process that died with a fast clock holds the lease', async () => {
  const shop = await openPublicShop();
  await shop.server.context.store.installationTransaction(({ leases }) =>
    leases.hold('polling', 'a dead process', FAST_MS),
  );
  const bot = shop.simulator.openAccount('telegram', 'Outlet');
  await shop.add('telegram', { ...bot.settings, mode: 'polling' });
  await shop.simulator.customer(bot.id, { name: 'Niran' }).write('Hello');

  await expect.poll(() => shop.mai.inbox()).toHaveLength(1);
});

test('a lock-out from a fast clock lasts its usual quarter of an hour', async () => {
  const shop = await openShop();
  const attempt = (password) =>
    shop.anyone.post('/auth/login', { ...shop.credentials('mai'), password });
  shop.passTime(FAST_MS);
  for (let guess = 0; guess < 10; guess += 1) await attempt('a wrong guess');
  shop.passTime(-FAST_MS);

  await expect.poll(async () => (await attempt('another')).body.minutes).toBe(15);
});
