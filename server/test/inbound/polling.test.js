import { once } from 'node:events';
import TelegramServer from 'telegram-test-api';
import { expect, onTestFinished, test } from 'vitest';
import { affectAccount } from '../../../simulator/accounts/controls.js';
import { removeAccount, updateAccount } from '../../services/channelAccounts/accounts.js';
import { openPublicShop, openRecorder } from '../support/accounts.js';
import { serveProcess } from '../support/command.js';
import { until } from '../support/index.js';

const previews = async (shop) => (await shop.mai.inbox()).map((row) => row.lastMessagePreview);

/** A shop with a second bot, which it polls, and Niran, who writes to that bot. */
async function openPollingShop() {
  const shop = await openPublicShop();
  const bot = shop.simulator.openAccount('telegram', 'Outlet');
  const { id } = await shop.add('telegram', { ...bot.settings, mode: 'polling' });
  return { shop, bot, id, niran: shop.simulator.customer(bot.id, { name: 'Niran' }) };
}

/** A shop that polls a Bot API whose `getUpdates` is `answer(body, response)`. */
async function pollScripted(answer) {
  const shop = await openPublicShop({ LOG_LEVEL: 'silent' });
  const api = await openRecorder(({ url, body }, response) =>
    url.endsWith('/getUpdates') ? answer(body, response) : { ok: true, result: true },
  );
  const settings = { botToken: '77:scripted', apiBase: api.url };
  const begin = async () => (await shop.add('telegram', settings, { check: false })).id;
  const polls = () => api.requests.filter(({ url }) => url.endsWith('/getUpdates'));
  return { shop, api, begin, polls };
}

const updateOf = (id, text) => ({
  update_id: id,
  message: {
    message_id: id,
    date: Math.floor(Date.now() / 1000),
    chat: { id: 5, type: 'private' },
    from: { id: 5, first_name: 'Niran' },
    text,
  },
});

test('a message and its reply make the round trip through telegram-test-api', async () => {
  const telegram = new TelegramServer({ host: '127.0.0.1' });
  // Its constructor reads port 0 as "use 9000".
  telegram.config.port = 0;
  await telegram.start();
  onTestFinished(() => telegram.stop());
  const apiBase = `http://127.0.0.1:${telegram.server.address().port}`;
  telegram.config.apiURL = apiBase;

  const shop = await openPublicShop();
  const botToken = '666:independent';
  const added = await shop.channel('add', ['telegram', '--name', 'Bot'], {
    settings: { botToken, apiBase },
    env: { PUBLIC_URL: '' },
  });
  expect(added.stdout).toContain('https://t.me/TestNameBot');

  const niran = telegram.getClient(botToken, { firstName: 'Niran', timeout: 20_000, interval: 20 });
  await niran.sendMessage(niran.makeMessage('Còn trà ô long không?'));
  const row = await until(async () => (await shop.mai.inbox())[0]);
  expect(row).toMatchObject({ lastMessagePreview: 'Còn trà ô long không?' });

  const sent = await shop.mai.settled((await shop.mai.reply(row.id, 'Còn 2 hộp')).body);
  expect(sent.state).toBe('sent');
  expect((await niran.getUpdates()).result).toMatchObject([{ message: { text: 'Còn 2 hộp' } }]);
});

test('what was written while the server was down arrives once, in order', async () => {
  const { shop, bot, niran } = await openPollingShop();
  await niran.write('One');
  await expect.poll(() => previews(shop)).toEqual(['One']);
  await shop.stopServer();
  await niran.write('Two');
  await niran.write('Three');
  await shop.restart();

  await until(() => bot.updates.length === 0);
  const [{ id }] = await shop.mai.inbox();
  expect((await shop.mai.messages(id)).map(({ text }) => text)).toEqual(['One', 'Two', 'Three']);
});

test('a poll moves on only past what is stored, and forgets its place once confirmed', async () => {
  let waiting = [{ update_id: 40, message: 'mangled' }, updateOf(41, 'Keep me')];
  const { shop, api, begin, polls } = await pollScripted(({ offset = 0 }) => {
    waiting = waiting.filter((update) => update.update_id >= offset);
    return { ok: true, result: waiting };
  });
  const { store } = shop.server.context;
  const { transaction } = store;
  await begin();
  store.transaction = () => Promise.reject(new Error('The disk is full'));

  await until(() => polls().length >= 2);
  expect(waiting).toHaveLength(2);
  store.transaction = transaction;
  await until(() => waiting.length === 0);
  expect(await previews(shop)).toEqual(['Keep me']);
  expect(api.requests[0].url).toMatch(/deleteWebhook$/);

  // After a quiet week Telegram numbers updates anew, maybe lower.
  await until(() => polls().at(-1).body.offset === undefined);
  waiting = [updateOf(7, 'A week later')];
  await expect.poll(() => previews(shop)).toEqual(['A week later']);
});

test('repeated conflicts are reported and end with the rival, while a single one is not', async () => {
  const conflict = { ok: false, error_code: 409, description: 'Conflict: terminated by other' };
  let answers = [conflict];
  const { shop, begin, polls } = await pollScripted(
    () => answers.shift() ?? { ok: true, result: [] },
  );
  const socket = await shop.mai.socket();
  await begin();
  const problems = () => socket.all('channel.updated').map(({ problem }) => problem);

  await until(() => polls().length >= 3);
  expect(problems()).toEqual([null]);
  answers = [conflict, conflict];
  await expect.poll(problems).toEqual([null, 'conflict', null]);
});

test('a revoked token is noticed by the poll, and polling resumes with the new one', async () => {
  const { shop, bot, id, niran } = await openPollingShop();
  affectAccount(shop.simulator.world, bot.id, 'revoke');
  await expect.poll(() => shop.problemOf(id)).toBe('credentials');

  await niran.write('Anyone?');
  const botToken = `${bot.id}:thenewone`;
  Object.assign(bot, { isRevoked: false, settings: { ...bot.settings, botToken } });
  await shop.channel('update', [id], { settings: { botToken } });
  await expect.poll(() => previews(shop)).toEqual(['Anyone?']);
  expect(await shop.problemOf(id)).toBeNull();
});

test('a running server follows a change of mode', async () => {
  const { shop, bot, id, niran } = await openPollingShop();
  const { context } = shop.server;
  await niran.write('At first');
  await expect.poll(() => previews(shop)).toEqual(['At first']);
  for (const mode of ['webhook', 'polling']) {
    await updateAccount(context, await shop.stored(id), { settings: { mode }, check: true });
    expect(Boolean(bot.webhook)).toBe(mode === 'webhook');
    await niran.write(mode);
    await expect.poll(() => previews(shop)).toEqual([mode]);
  }
  expect(await shop.problemOf(id)).toBeNull();
});

test('a webhook that the last poll removes is set again', async () => {
  const { shop, bot, id } = await openPollingShop();
  const change = { settings: { mode: 'webhook' }, check: true };
  await updateAccount(shop.server.context, await shop.stored(id), change);

  bot.webhook = null;
  shop.passTime(5000);

  await expect.poll(() => bot.webhook?.url).toContain(id);
});

test('polling moves on when the process that did it dies', async () => {
  const { shop, bot, id, niran } = await openPollingShop();
  await shop.stopServer();
  const first = await serveProcess(shop.storage);
  onTestFinished(() => first.stop('SIGKILL'));
  const isConfirmed = () => bot.updates.length === 0;
  await niran.write('To the first');
  await until(isConfirmed);

  // Only PostgreSQL takes two servers at once. There the second must leave the first alone.
  const canShare = Boolean(shop.storage.env.DATABASE_URL);
  if (canShare) await shop.restart();
  await niran.write('Still to the first');
  await until(isConfirmed);
  await first.stop('SIGKILL');
  if (!canShare) await shop.restart();

  await niran.write('To the second');
  await until(isConfirmed);
  expect(await shop.mai.inbox()).toMatchObject([{ unreadCount: 3 }]);
  const { items } = (await shop.mai.get('/events?since=0&limit=100')).body;
  expect(items.filter(({ data }) => data.id === id && data.problem)).toEqual([]);
});

test('stopping does not wait for an open poll', async () => {
  const { shop, begin, polls } = await pollScripted(() => new Promise(() => {}));
  shop.server.context.settings.platformTimeoutMs = 3_600_000;
  await begin();
  await until(() => polls().length === 1);
  await shop.stopServer();
  expect(polls()).toHaveLength(1);
});

test('removing an account ends its poll', async () => {
  let isCut = false;
  const { shop, begin, polls } = await pollScripted(async (_body, response) => {
    await once(response, 'close');
    isCut = true;
  });
  shop.server.context.settings.platformTimeoutMs = 3_600_000;
  const id = await begin();
  await until(() => polls().length === 1);
  await removeAccount(shop.server.context, await shop.stored(id), { check: true });
  await expect.poll(() => isCut).toBe(true);
});

test('a Bot API that keeps failing is reported, until it answers again', async () => {
  let answer = { ok: false, error_code: 429, description: 'Slow', parameters: { retry_after: 0 } };
  const { shop, begin } = await pollScripted(() => answer);
  const id = await begin();
  await expect.poll(() => shop.problemOf(id)).toBe('unreachable');
  answer = { ok: true, result: [] };
  await expect.poll(() => shop.problemOf(id)).toBeNull();
});
