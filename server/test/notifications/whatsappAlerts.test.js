import { expect, test } from 'vitest';
import { chooseAlertTemplate } from '../../services/notifications/alertTemplate.js';
import { addAdministrator } from '../support/admin.js';
import { codeFor, connect, link, pass } from '../support/alerts.js';
import { command } from '../support/command.js';
import { openShop, until } from '../support/index.js';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const WHATSAPP = { channel: 'whatsapp' };
const WAITING = 'A customer is waiting on Telegram, and nobody has taken the chat.';

async function shopWithMaiLinked() {
  const shop = await openShop({ env: { ACCESS_TOKEN_SECONDS: String(5 * 86_400) } });
  return {
    shop,
    whatsapp: await link(shop, shop.mai, WHATSAPP),
    choose: (choice) =>
      shop.administer(chooseAlertTemplate, { id: shop.accounts.whatsapp.id, ...choice }),
    state: async () => (await shop.mai.get('/me/alerts')).body,
  };
}

async function customersWrite(shop, count) {
  for (let n = 0; n < count; n += 1) await shop.chat('telegram', { name: `Guest ${n}` });
  await pass(shop, 0);
}

test('an agent links by a code, is alerted there alone, and never becomes a customer', async () => {
  const shop = await openShop();
  const telegram = await link(shop, shop.mai);
  const { code, to, url } = await codeFor(shop.mai, WHATSAPP);
  expect([to, url]).toEqual(['+84 28 3555 0100', `https://wa.me/842835550100?text=${code}`]);
  const whatsapp = await link(shop, shop.mai, WHATSAPP);

  await customersWrite(shop, 1);
  await whatsapp.write('On my way');
  await pass(shop, 0);

  expect(whatsapp.alerts()).toEqual([
    `${WAITING}\nChats waiting: 1.`,
    expect.stringContaining('only carries your alerts'),
  ]);
  expect(telegram.alerts()).toEqual([]);
  expect((await shop.mai.inbox()).map(({ customer }) => customer.name)).toEqual(['Guest 0']);
  expect((await shop.mai.get('/me/alerts')).body).toMatchObject({
    by: 'whatsapp',
    link: { name: `${shop.mai.displayName} at home`, worksUntil: expect.any(String) },
  });
});

test('with no template, alerts stop when the window closes and resume when the agent writes', async () => {
  const { shop, whatsapp, state } = await shopWithMaiLinked();
  shop.passTime(DAY - MINUTE);
  await customersWrite(shop, 1);
  expect(whatsapp.alerts()).toEqual([]);
  expect(await state()).toMatchObject({ by: null, obstacle: 'windowClosed' });
  expect((await shop.mai.post('/me/alerts/test')).body.code).toBe('alert_window_closed');

  await whatsapp.write('Morning');
  expect(await state()).toMatchObject({ by: 'whatsapp', obstacle: null });
});

test("outside the window the chosen template goes, up to the day's cap", async () => {
  const { shop, whatsapp, choose, state } = await shopWithMaiLinked();
  await choose({ template: 'follow_up', dailyCap: 2 });
  await customersWrite(shop, 1);
  expect(await choose({})).toEqual({ template: 'follow_up', dailyCap: 2, sentToday: 0 });

  // To noon in the shop's zone, so that the day cannot end under the test.
  shop.passTime(2 * DAY + 5 * HOUR - (shop.now() % DAY));
  await customersWrite(shop, 3);
  const templates = () => whatsapp.alerts().slice(1);
  const filled = expect.stringMatching(new RegExp(`^Hi ${WAITING} Chats waiting: \\d\\.`));
  expect(templates()).toEqual([filled, filled]);
  expect((await state()).obstacle).toBe('capReached');

  // 23:00 and 01:00 there, both on one UTC date.
  shop.passTime(11 * HOUR);
  expect((await state()).obstacle).toBe('capReached');
  shop.passTime(2 * HOUR);
  await customersWrite(shop, 1);
  expect(templates()).toHaveLength(3);
});

test.each([
  ['is tried again after a rate limit', { answer: 'throttle' }],
  ['is not repeated when its answer is lost', { lose: 'gateway' }],
])('a template %s, and counts once', async (_name, fault) => {
  const { shop, whatsapp, choose } = await shopWithMaiLinked();
  await choose({ template: 'follow_up' });
  shop.passTime(2 * DAY + 5 * HOUR - (shop.now() % DAY));
  whatsapp.next('send', fault);
  await customersWrite(shop, 1);
  await pass(shop, MINUTE);
  expect(whatsapp.alerts()).toHaveLength(1);
  expect((await choose({})).sentToday).toBe(1);
});

test('a test arrives even while away, and one that is refused or fails later shows why', async () => {
  const { shop, whatsapp, state } = await shopWithMaiLinked();
  whatsapp.next('send', { answer: 'refusal' });
  await shop.mai.post('/me/alerts/test');
  await pass(shop, MINUTE);
  expect(await state()).toMatchObject({
    obstacle: 'lastFailed',
    link: { failure: 'Message undeliverable.' },
  });

  await shop.mai.call('PUT', '/me/away', { away: true });
  await shop.mai.post('/me/alerts/test');
  await pass(shop, MINUTE);
  expect(whatsapp.alerts()).toEqual(['This is a test. Your Team Inbox alerts arrive here.']);
  expect(await state()).toMatchObject({ obstacle: 'away', link: { failure: null } });

  // We believe the window open and WhatsApp does not, which it tells by a receipt.
  shop.passTime(DAY);
  await shop.server.context.store.transaction(shop.mai.orgId, ({ alertLinks, now }) =>
    alertLinks.update(shop.mai.id, { windowEndsAt: now + HOUR }),
  );
  await shop.mai.post('/me/alerts/test');
  expect(await until(async () => (await state()).link.failure)).toContain('24 hours');
});

test('leads see who cannot be reached, and why', async () => {
  const { shop } = await shopWithMaiLinked();
  const { mai, dara, somchai } = shop;
  const reach = async () =>
    Object.fromEntries(
      (await somchai.get('/agents/reach')).body.items.map((one) => [
        one.agentId,
        one.by ?? one.obstacle,
      ]),
    );
  await dara.patch('/me/alerts', { staysConnected: true });
  expect(await reach()).toEqual({
    [mai.id]: 'whatsapp',
    [dara.id]: 'notLinked',
    [somchai.id]: 'notLinked',
  });

  await connect(shop, dara);
  await mai.post('/auth/logout');
  await somchai.patch('/me/notifications', { mine: false });
  expect(await reach()).toEqual({
    [mai.id]: 'signedOut',
    [dara.id]: 'app',
    [somchai.id]: 'notificationsOff',
  });
  expect((await dara.get('/agents/reach')).status).toBe(403);
  expect((await dara.post('/me/alerts/test')).body.code).toBe('alerts_not_linked');
});

test('only an administrator picks the template, and only one that fits', async () => {
  const shop = await openShop();
  const linh = await addAdministrator(shop);
  const path = `/admin/channels/${shop.accounts.whatsapp.id}/alert-template`;
  const refusalOf = async (body, at = path) => (await linh.call('PUT', at, body)).body.code;

  expect((await shop.somchai.call('PUT', path, { template: 'follow_up' })).status).toBe(403);
  expect((await linh.get(path)).body.choices.map(({ name }) => name)).toEqual(['follow_up']);
  for (const template of ['order_ready', 'new_arrivals', 'spring_sale'])
    expect(await refusalOf({ template })).toBe('alert_template_unfit');
  expect(await refusalOf({ dailyCap: -1 })).toBe('alert_cap_invalid');
  expect(await refusalOf({}, `/admin/channels/${shop.accounts.telegram.id}/alert-template`)).toBe(
    'alert_template_not_whatsapp',
  );

  const run = async (...args) =>
    (await command(shop.storage, ['alerts', 'template', 'lotus', ...args])).stdout;
  expect(await run('follow_up', '--daily-cap', '20')).toContain('follow_up: at most 20 a day');
  expect(await run()).toMatch(/follow_up +en +Hi/);
  expect(await run('--none')).toContain('No template is chosen');
});
