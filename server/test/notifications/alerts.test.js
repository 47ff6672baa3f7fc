import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { disableAgent } from '../../services/admin/agentAccounts.js';
import { queueAlerts } from '../../services/notifications/alertQueue.js';
import { sendDueAlerts } from '../../services/notifications/alertDelivery.js';
import { codeFor, connect, link, pass } from '../support/alerts.js';
import { openShop, until } from '../support/index.js';

const [SECOND, MINUTE, HOUR] = [1000, 60_000, 3_600_000];

async function shopWithMaiLinked() {
  const shop = await openShop({ env: { ACCESS_TOKEN_SECONDS: String(3 * 86_400) } });
  const lina = await shop.chat('whatsapp');
  await shop.mai.settled((await shop.mai.reply(lina.id, 'Hello Lina')).body);
  return { shop, lina, telegram: await link(shop, shop.mai) };
}

describe('linking', () => {
  test('a code links once, however it is typed, and the agent never becomes a customer', async () => {
    const shop = await openShop();
    const { code, url } = await codeFor(shop.mai);
    expect(url).toBe(`https://t.me/simulated_bot?start=${code}`);

    const telegram = shop.customer('telegram', { name: 'Mai N' });
    const update = telegram.compose(` ${code.toLowerCase().replaceAll('-', ' ')} `);
    await Promise.all([telegram.post(update), telegram.post(update)]);
    await telegram.write('Is this thing on?');
    const stranger = shop.customer('telegram', { name: 'Niran' });
    await stranger.write(code);
    await pass(shop, 0);

    expect(telegram.replies().sort()).toEqual([
      expect.stringContaining('Alerts are on'),
      expect.stringContaining('only carries your alerts'),
    ]);
    expect(stranger.replies()).toEqual([expect.stringContaining('wrong or has expired')]);
    expect((await shop.mai.get('/me/telegram-alerts')).body).toEqual({
      available: true,
      linkedTo: 'Mai N',
    });
    expect(await shop.mai.inbox()).toEqual([]);
    expect((await shop.mai.get('/customers')).body.items).toEqual([]);
  });

  test("a code lasts ten minutes, and works only with its own organization's bot", async () => {
    const shop = await openShop();
    const other = await shop.addShop('orchid');
    const { code } = await codeFor(shop.mai);
    await other.customer('telegram').write(code);
    shop.passTime(10 * MINUTE);
    await shop.customer('telegram').write(code);

    expect((await shop.mai.get('/me')).body.hasTelegramAlerts).toBe(false);
  });

  test('an app of version 1.0.0 still gets a code and the name of the bot', async () => {
    const { mai } = await openShop();
    const { body } = await mai.post('/me/telegram-alerts/code', {});
    expect(body).toMatchObject({ bot: 'simulated_bot', code: expect.stringMatching(/^ALERTS-/) });
  });

  test("a customer's words that only resemble a code reach the inbox", async () => {
    const shop = await openShop();
    const niran = await shop.chat('telegram', { name: 'Niran' }, 'alerts 0901 234 567');
    expect((await shop.mai.conversation(niran.id)).lastMessagePreview).toBe('alerts 0901 234 567');
  });
});

describe('alerts', () => {
  test("a waiting chat gives one alert, with a link and none of the customer's words", async () => {
    const { shop, lina, telegram } = await shopWithMaiLinked();
    shop.server.context.settings.publicUrl = shop.url;
    await lina.write('Còn size M không?');
    await lina.write('Hello?');
    await until(() => telegram.alerts().length > 0);
    await lina.write('Anyone?');
    await pass(shop, MINUTE);

    expect(telegram.alerts()).toEqual([
      `A customer is waiting for you on WhatsApp.\nChats waiting: 1.\n${shop.url}/app/conversations/${lina.id}`,
    ]);

    await shop.mai.reply(lina.id, 'Yes');
    await lina.write('Two, please');
    await pass(shop, MINUTE);
    expect(telegram.alerts()).toHaveLength(2);
  });

  test('with no device connected it goes at once; a connected one has 15 seconds', async () => {
    const { shop, lina, telegram: mai } = await shopWithMaiLinked();
    const dara = await link(shop, shop.dara);
    await connect(shop, shop.dara);
    const { context } = shop.server;
    const markOf = async ({ id, orgId }) =>
      (await context.store.read(orgId).alertLinks.of(id)).cursor;
    // A clock that stands still, so that a slow machine cannot end the grace.
    const now = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
    onTestFinished(() => now.mockRestore());
    await shop.chat('tiktok');
    await queueAlerts(context);
    expect(await markOf(shop.dara)).toBeLessThan(await markOf(shop.mai));
    await lina.write('Hello?');
    await until(() => mai.alerts().length === 2);
    expect(mai.alerts()).toContain('A customer is waiting for you on WhatsApp.\nChats waiting: 2.');
    expect(dara.alerts()).toEqual([]);

    shop.passTime(15 * SECOND);
    await until(() => dara.alerts().length === 1);
  });

  test('it follows the language that the agent uses now', async () => {
    const { shop, lina, telegram } = await shopWithMaiLinked();
    await shop.mai.patch('/me/alerts', { language: 'vi' });
    await lina.write('Hello?');
    await pass(shop, 0);
    expect(telegram.alerts()).toEqual([
      'Có khách đang chờ bạn trên WhatsApp.\nSố cuộc trò chuyện đang chờ: 1.',
    ]);
  });

  const quiet = {
    'a device acknowledges it': async ({ mai }) => {
      const { cursor } = await mai.socket();
      await mai.post('/me/notifications/seen', { cursor });
    },
    'she reads the chat': ({ mai }, lina) =>
      mai.post(`/conversations/${lina.id}/read`, { seq: 99 }),
    'a colleague answers': ({ dara }, lina) => dara.reply(lina.id, 'One moment'),
    'she is away': ({ mai }) => mai.call('PUT', '/me/away', { away: true }),
    'its switch is off': ({ mai }) => mai.patch('/me/notifications', { mine: false }),
    'the master switch is off': ({ mai }) => mai.patch('/me/notifications', { pushEnabled: false }),
    'she unlinks': ({ mai }) => mai.delete('/me/telegram-alerts'),
    'she signs out of her last device': ({ mai }) => mai.post('/auth/logout'),
    'she is disabled': (shop) => shop.administer(disableAgent, { id: shop.mai.id }),
  };

  test.each(Object.entries(quiet))('there is none when %s', async (_name, act) => {
    const { shop, lina, telegram } = await shopWithMaiLinked();
    await connect(shop, shop.mai);
    await lina.write('Hello?');
    await act(shop, lina);
    await pass(shop, MINUTE);
    expect(telegram.alerts()).toEqual([]);
  });

  test('an acknowledgement cannot cover what has not happened yet', async () => {
    const { shop, lina, telegram } = await shopWithMaiLinked();
    await shop.mai.post('/me/notifications/seen', { cursor: 1e9 });
    await lina.write('Hello?');
    await pass(shop, MINUTE);
    expect(telegram.alerts()).toHaveLength(1);
  });

  test('each agent hears of their own news, in their language', async () => {
    const { shop, lina, telegram: mai } = await shopWithMaiLinked();
    const dara = await link(shop, shop.dara, { language: 'vi' });
    await shop.chat('messenger');
    await shop.mai.reply(lina.id, '@Dara knows her', { kind: 'note', mentions: [shop.dara.id] });
    await pass(shop, MINUTE);
    await shop.somchai.patch(`/conversations/${lina.id}`, { assigneeId: shop.dara.id });
    await pass(shop, MINUTE);

    expect(mai.alerts()).toEqual([
      'A customer is waiting on Messenger, and nobody has taken the chat.\nChats waiting: 1.',
    ]);
    expect(dara.alerts().sort()).toEqual([
      'Bạn vừa được giao một cuộc trò chuyện WhatsApp.\nSố cuộc trò chuyện đang chờ: 1.',
      'Bạn được nhắc đến trong một cuộc trò chuyện WhatsApp.\nSố cuộc trò chuyện đang chờ: 1.',
      'Có khách đang chờ trên Messenger và chưa ai nhận cuộc trò chuyện.\nSố cuộc trò chuyện đang chờ: 1.',
    ]);
  });

  test("a lead moving all of a colleague's chats gives one alert", async () => {
    const { shop } = await shopWithMaiLinked();
    await shop.mai.reply((await shop.chat('tiktok')).id, 'Hi');
    const dara = await link(shop, shop.dara);
    await shop.somchai.post(`/agents/${shop.mai.id}/reassign`, { assigneeId: shop.dara.id });
    await pass(shop, MINUTE);
    expect(dara.alerts()).toEqual(["A colleague's chats were moved to you."]);
  });

  test.each([
    ['is tried again after a rate limit', { answer: 'throttle' }],
    ['is not repeated when its answer is lost', { lose: 'gateway' }],
  ])('an alert %s', async (_name, fault) => {
    const { shop, lina, telegram } = await shopWithMaiLinked();
    telegram.next('send', fault);
    await lina.write('Hello?');
    await pass(shop, MINUTE);
    await pass(shop, MINUTE);
    expect(telegram.alerts()).toHaveLength(1);
  });

  test('workers that run at once send an alert once', async () => {
    const { shop, lina, telegram } = await shopWithMaiLinked();
    await lina.write('Hello?');
    shop.passTime(MINUTE);
    const four = (work) => Promise.all([1, 2, 3, 4].map(() => work(shop.server.context)));
    await four(queueAlerts);
    await four(sendDueAlerts);
    await pass(shop, MINUTE);
    expect(telegram.alerts()).toHaveLength(1);
  });

  test('blocking the bot unlinks, and leaves the account healthy', async () => {
    const { shop, lina, telegram } = await shopWithMaiLinked();
    telegram.block();
    await lina.write('Hello?');
    await pass(shop, MINUTE);

    expect((await shop.mai.get('/me/telegram-alerts')).body.linkedTo).toBeNull();
    expect((await shop.mai.get('/channels')).body.items.filter((one) => one.problem)).toEqual([]);
  });
});

describe('reminders', () => {
  async function taskForDara() {
    const { shop, lina, telegram: mai } = await shopWithMaiLinked();
    const dara = await link(shop, shop.dara);
    const inHours = (hours) => new Date(shop.now() + hours * HOUR).toISOString();
    const { body: task } = await shop.somchai.post('/tasks', {
      customerId: lina.customerId,
      title: 'Call about the teapot',
      dueAt: inHours(1),
      assigneeId: shop.dara.id,
    });
    const edit = (changes) => shop.somchai.patch(`/tasks/${task.id}`, changes);
    return { shop, mai, dara, task, edit, inHours };
  }

  test('a task that is moved an hour later gives one alert, at the new time', async () => {
    const { shop, dara, edit, inHours } = await taskForDara();
    await edit({ dueAt: inHours(2) });
    await pass(shop, HOUR + MINUTE);
    expect(dara.alerts()).toEqual([]);

    await pass(shop, HOUR);
    await pass(shop, HOUR);
    expect(dara.alerts()).toEqual(['A task of yours is due.\nCall about the teapot']);
  });

  test('a device is offered it for a day after its time', async () => {
    const { shop, task } = await taskForDara();
    const offered = async () => (await shop.dara.get('/me/reminders')).body.items;
    shop.passTime(24 * HOUR);
    expect(await offered()).toMatchObject([{ id: task.id }]);
    shop.passTime(2 * HOUR);
    expect(await offered()).toEqual([]);
  });

  test('it follows the assignee, whose hidden text stays hidden', async () => {
    const { shop, mai, dara, edit } = await taskForDara();
    await shop.mai.patch('/me/notifications', { hideText: true });
    await edit({ assigneeId: shop.mai.id });
    expect((await shop.dara.get('/me/reminders')).body.items).toEqual([]);
    expect((await shop.mai.get('/me/reminders')).body.items).toHaveLength(1);
    await pass(shop, 2 * HOUR);
    expect([mai.alerts(), dara.alerts()]).toEqual([['A task of yours is due.'], []]);
  });

  test.each([
    ['is done first', ({ edit }) => edit({ done: true })],
    ['was already past when saved', ({ edit, inHours }) => edit({ dueAt: inHours(-0.001) })],
    [
      'was shown by a device',
      ({ shop, task }) => shop.dara.post('/me/notifications/seen', { task }),
    ],
  ])('there is none for a task that %s', async (_name, act) => {
    const given = await taskForDara();
    await act(given);
    await pass(given.shop, 2 * HOUR);
    expect(given.dara.alerts()).toEqual([]);
  });
});

test('each switch is saved alone, and an unknown one is refused', async () => {
  const { mai } = await openShop();
  await mai.patch('/me/notifications', { unassigned: false });
  const { body } = await mai.patch('/me/notifications', { pushEnabled: false });

  expect(body).toMatchObject({
    pushEnabled: false,
    notifications: { unassigned: false, mine: true },
  });
  expect((await mai.patch('/me/notifications', { sound: true })).status).toBe(400);
  expect((await mai.patch('/me/notifications', { mine: 'no' })).status).toBe(400);
});
