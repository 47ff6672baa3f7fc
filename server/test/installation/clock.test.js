import { expect, onTestFinished, test, vi } from 'vitest';
import { picture } from '../../../simulator/samples.js';
import { checkAccounts } from '../../services/channelAccounts/healthChecks.js';
import { fixImpossibleDeadlines } from '../../services/installation/deadlines.js';
import { openPublicShop } from '../support/accounts.js';
import { link, pass } from '../support/alerts.js';
import { openShop, until } from '../support/index.js';
import { copiedFile, HOUR, hurrying, LASTING } from '../support/messages.js';
import { openUntil, passUntil } from '../support/openingHours.js';
import { put } from '../support/teamwork.js';

const FAST_MS = 7 * HOUR;

async function correctClock(shop) {
  shop.passTime(-FAST_MS);
  await fixImpossibleDeadlines(shop.server.context);
}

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

test('alerts of chats and tasks go to a phone that was linked while the clock ran fast', async () => {
  const shop = await openShop(LASTING);
  shop.passTime(FAST_MS);
  const dara = await link(shop, shop.dara);
  await correctClock(shop);

  const { customerId } = await shop.chat('whatsapp');
  await until(() => dara.alerts().length === 1);
  const dueAt = new Date(shop.now() + HOUR).toISOString();
  await shop.dara.post('/tasks', { customerId, title: 'Call', dueAt, assigneeId: shop.dara.id });
  await pass(shop, HOUR);
  expect(dara.alerts().slice(1)).toEqual(['A task of yours is due.\nCall']);
});

test('an away reply that was turned on while the clock ran fast goes that night', async () => {
  const shop = await openShop(LASTING);
  passUntil(shop, '22:00');
  shop.passTime(FAST_MS);
  await put(shop.somchai, '/inbox-settings', { ...openUntil('21:00'), awayReply: 'We open at 8.' });
  await correctClock(shop);

  const lina = await shop.chat('telegram');
  await expect.poll(lina.replies).toEqual(['We open at 8.']);
});

test('a chat that a fast clock made late is late no longer', async () => {
  const shop = await openShop(LASTING);
  await put(shop.somchai, '/inbox-settings', { answerWithinMinutes: 60 });
  const lina = await shop.chat('telegram');
  const isLate = async () => (await shop.mai.conversation(lina.id)).late;
  shop.passTime(FAST_MS);
  await expect.poll(isLate).toBe(true);

  await correctClock(shop);
  await expect.poll(isLate).toBe(false);
});

test("the platform's list is read again for what no webhook brought while the clock ran fast", async () => {
  const shop = await openPublicShop(LASTING.env);
  shop.simulator.world.listsHistory = true;
  const page = shop.simulator.openAccount('messenger', 'Outlet');
  const { id } = await shop.add('messenger', page.settings);
  const untilRead = () => hurrying(shop, async () => (await shop.stored(id)).historyDueAt === null);
  async function check() {
    await checkAccounts(shop.server.context, shop.organization.id, await shop.stored(id));
    await untilRead();
  }
  await untilRead();
  shop.passTime(FAST_MS);
  await check();

  shop.passTime(HOUR - FAST_MS);
  shop.simulator.customer(page.id, { name: 'Lina' }).compose('Cancel my order');
  shop.passTime(FAST_MS + HOUR);
  await correctClock(shop);
  await check();
  expect(await shop.mai.inbox()).toMatchObject([{ lastMessagePreview: 'Cancel my order' }]);
});

test('a minute of requests that began while the clock ran fast ends', async () => {
  const { mai } = await openShop({ env: { REQUESTS_PER_MINUTE: '3', ...LASTING.env } });
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(Date.now() + FAST_MS);
  for (let request = 0; request < 3; request += 1) await mai.get('/me');
  expect((await mai.get('/me')).status).toBe(429);

  vi.useRealTimers();
  expect((await mai.get('/me')).status).toBe(200);
});
