import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { connectConsoleToSimulator } from '../../cli/demo/simulatedAccounts.js';
import { readSettings } from '../../core/settings.js';
import { startServer } from '../../server.js';
import { setAdministrator } from '../../services/admin/agentAccounts.js';
import { offerSetup } from '../../services/admin/firstRun.js';
import { addAdministrator } from '../support/admin.js';
import { httpClient } from '../support/clients.js';
import { serveProcess } from '../support/command.js';
import { openShop, openStorage, PASSWORD, until } from '../support/index.js';
import { LASTING } from '../support/messages.js';
import { listOf } from '../support/records.js';

const MINUTE = 60_000;

const firstRun = (token, code = 'lotus') => ({
  token,
  organization: { code, name: 'Lotus', country: 'VN', timezone: 'Asia/Bangkok', currency: 'USD' },
  administrator: { name: 'Linh', email: 'linh@lotus.example', password: PASSWORD },
});

async function administeredShop() {
  const shop = await openShop(LASTING);
  return Object.assign(shop, { linh: await addAdministrator(shop) });
}

test('the link that serve prints makes one organization, however many use it at once', async () => {
  const server = await serveProcess(await openStorage());
  onTestFinished(() => server.stop());
  const [, token] = await until(() => /\/console\/#setup=(\S+)/.exec(server.output.stdout));
  const anyone = httpClient(() => server.url);

  expect((await anyone.post('/setup', firstRun('guessed'))).status).toBe(403);
  const answers = await Promise.all(
    ['lotus', 'orchid'].map((code) => anyone.post('/setup', firstRun(token, code))),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 403]);
  const orgCode = answers.find(({ status }) => status === 201).body.code;
  const { body } = await anyone.post('/auth/login', { ...firstRun().administrator, orgCode });
  expect(body.agent).toMatchObject({ role: 'lead', isAdmin: true });
});

test('the link ends after 30 minutes, and none is made once there is an organization', async () => {
  let aheadMs = 0;
  const clock = () => Date.now() + aheadMs;
  const server = await startServer(readSettings((await openStorage()).env), { clock });
  onTestFinished(server.stop);
  const setUp = async (token) =>
    (await httpClient(() => server.url).post('/setup', firstRun(token))).status;

  const old = await offerSetup(server.context);
  aheadMs = 30 * MINUTE;
  expect(await setUp(old)).toBe(403);
  expect(await setUp(await offerSetup(server.context))).toBe(201);
  expect(await offerSetup(server.context)).toBeNull();
});

test('the right counts only with two-step, and ends at once when it is taken', async () => {
  const { linh, mai, administer } = await administeredShop();
  await administer(setAdministrator, { id: mai.id, isAdmin: true });
  expect((await mai.get('/admin/agents')).body.code).toBe('administrator_needs_two_step');
  expect((await linh.get('/admin/agents')).status).toBe(200);
  await administer(setAdministrator, { id: linh.id, isAdmin: false });
  expect((await linh.get('/admin/agents')).body.code).toBe('administrators_only');
});

test('ten minutes after the password, whatever is grave asks for it again', async () => {
  const { linh, mai, accounts, passTime } = await administeredShop();
  const [agent, account] = [`/admin/agents/${mai.id}`, `/admin/channels/${accounts.tiktok.id}`];
  const grave = [
    ['POST', '/admin/agents', { email: 'an@lotus.example', name: 'An' }],
    ['POST', `${agent}/role`, { role: 'lead' }],
    ['POST', `${agent}/admin`, { isAdmin: true }],
    ...['reset-password', 'reset-two-step', 'unlock', 'sign-out', 'disable', 'enable'].map(
      (action) => ['POST', `${agent}/${action}`],
    ),
    ['POST', '/admin/channels', { kind: 'telegram', name: 'Bot', settings: {} }],
    ['PATCH', account, { name: 'Other' }],
    ['POST', `${account}/consent`],
    ['DELETE', account],
    ['PATCH', '/admin/organization', { requireTwoStep: true }],
    ['GET', '/admin/customers/export'],
    ['POST', `/admin/customers/${mai.id}/erase`],
  ];

  passTime(10 * MINUTE);
  expect((await linh.post('/admin/password', { password: 'wrong' })).status).toBe(400);
  for (const request of grave)
    expect((await linh.call(...request)).body.code, request[1]).toBe('password_again');
  expect((await linh.get('/admin/agents')).status).toBe(200);

  await linh.post('/admin/password', { password: PASSWORD });
  const { status, body: added } = await linh.call(...grave[0]);
  expect([status, added.temporaryPassword]).toEqual([201, expect.any(String)]);
  expect((await linh.call(...grave[0])).body.code).toBe('agent_exists');
});

test("a leaver's chats and tasks go to the heir, and the log says who did it", async () => {
  const shop = await administeredShop();
  const { linh, mai, dara, somchai } = shop;
  const chat = await shop.chat('telegram');
  await mai.reply(chat.id, 'One moment');
  const task = { customerId: chat.customerId, title: 'Call', dueAt: '2099-01-01T08:00:00Z' };
  await mai.post('/tasks', task);
  const disable = (agent, body) => linh.post(`/admin/agents/${agent.id}/disable`, body);
  const owners = async () => [
    (await somchai.conversation(chat.id)).assigneeId,
    (await listOf(somchai, '/tasks'))[0].assigneeId,
  ];

  expect((await disable(mai, { heirId: mai.id })).body.code).toBe('heir_is_leaver');
  await disable(mai, { heirId: dara.id });
  expect(await owners()).toEqual([dara.id, dara.id]);
  expect((await mai.get('/me')).body.code).toBe('account_disabled');
  await disable(dara);
  expect(await owners()).toEqual([null, somchai.id]);

  expect(await listOf(linh, `/admin/audit?action=agent.disabled&agentId=${mai.id}`)).toMatchObject([
    { by: linh.email, details: { email: mai.email } },
  ]);
  expect(await listOf(linh, '/admin/audit?until=2020-01-01')).toEqual([]);
});

test('one administrator always remains, even when two remove each other at once', async () => {
  const shop = await administeredShop();
  const { linh, mai } = shop;
  const path = (agent, action) => `/admin/agents/${agent.id}/${action}`;
  expect((await linh.post(path(linh, 'disable'))).body.code).toBe('last_administrator');
  expect((await linh.post(path(linh, 'admin'), { isAdmin: false })).status).toBe(409);

  await linh.post(path(mai, 'admin'), { isAdmin: true });
  await Promise.allSettled([
    linh.post(path(mai, 'disable')),
    shop.administer(setAdministrator, { id: linh.id, isAdmin: false }),
  ]);
  const team = await listOf(shop.somchai, '/agents');
  expect(team.filter(({ isAdmin, disabled }) => isAdmin && !disabled)).toHaveLength(1);
});

test('a channel shows when a customer last wrote, whatever was answered or closed since', async () => {
  const { linh, mai, chat } = await administeredShop();
  const earlier = await chat('whatsapp', { name: 'Lina', phone: '+84901230001' });
  const later = await chat('whatsapp', { name: 'Niran', phone: '+84901230002' });
  await sleep(1000);
  await later.write('Anybody there?');
  const { createdAt } = (await mai.messages(later.id)).at(-1);
  const shown = async () =>
    (await listOf(linh, '/admin/channels')).find(({ kind }) => kind === 'whatsapp').lastMessageAt;

  await mai.reply(earlier.id, 'Yes, two left');
  expect(await shown()).toBe(createdAt);
  await mai.patch(`/conversations/${later.id}`, { status: 'closed' });
  expect(await shown()).toBe(createdAt);
});

test('a channel is connected, checked, updated and removed without its secrets coming back', async () => {
  const shop = await administeredShop();
  const { linh, simulator } = shop;
  connectConsoleToSimulator(shop.server, simulator);
  const { apiBase, ...settings } = simulator.openAccount('telegram', 'Outlet').settings;
  const connect = (given) =>
    linh.post('/admin/channels', { kind: 'telegram', name: 'Outlet', settings: given });

  expect((await connect({ ...settings, apiBase })).body.code).toBe('api_base_refused');
  expect((await connect({ botToken: '1:wrong-token' })).body.code).toBe('account_refused');
  const { body: added } = await connect(settings);
  const path = `/admin/channels/${added.id}`;
  expect((await linh.patch(path, { settings: { apiBase } })).body.code).toBe('api_base_refused');
  await simulator.customer(added.externalId, { name: 'Niran' }).write('Hello');

  const listed = async () => (await listOf(linh, '/admin/channels')).at(-1);
  await until(async () => (await listed()).lastMessageAt);
  const told = [
    added,
    await linh.post(`${path}/check`),
    await linh.patch(path, { name: 'Second shop', settings: { mode: 'polling' } }),
    await listOf(linh, '/admin/channels'),
    await linh.delete(path),
    await listOf(linh, '/admin/audit?action=channel&limit=4'),
  ];
  const secrets = [settings, ...Object.values(shop.accounts).map((one) => one.settings)]
    .flatMap(Object.entries)
    .filter(([name]) => /token|secret/i.test(name));
  for (const [name, value] of secrets) expect(JSON.stringify(told), name).not.toContain(value);
  expect(told.at(-1).map(({ action, by }) => [action, by])).toEqual(
    ['removed', 'updated', 'checked', 'added'].map((done) => [`channel.${done}`, linh.email]),
  );
  expect((await linh.delete(path)).status).toBe(404);
});

test('the demo opens a simulated account for a form that is left empty', async () => {
  const shop = await administeredShop();
  connectConsoleToSimulator(shop.server, shop.simulator);
  for (const kind of Object.keys(shop.accounts)) {
    const { body } = await shop.linh.post('/admin/channels', { kind, name: 'New', settings: {} });
    await shop.simulator
      .customer(body.externalId, { name: 'A', phone: '+84901234567' })
      .write('Hi');
    await until(async () => (await shop.mai.inbox()).some((row) => row.accountId === body.id));
  }
});
