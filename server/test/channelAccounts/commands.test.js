import { PassThrough } from 'node:stream';
import { expect, test } from 'vitest';
import { askSettings } from '../../cli/channel/settings.js';
import {
  questionsFor,
  removeAccount,
  updateAccount,
} from '../../services/channelAccounts/accounts.js';
import { openPublicShop, openRecorder, secretsOf } from '../support/accounts.js';
import { until } from '../support/index.js';

test('adding Messenger prints what to enter at Meta, and entering it brings messages', async () => {
  const shop = await openPublicShop();
  const page = shop.simulator.openAccount('messenger', 'Outlet');
  const { verifyToken: _left, ...settings } = page.settings;
  const { stdout } = await shop.channel('add', ['messenger', '--name', 'Outlet'], { settings });

  const [, callbackUrl] = /Callback URL +(\S+)/.exec(stdout);
  page.settings.verifyToken = /Verify token +(\S+)/.exec(stdout)[1];
  expect(stdout).toContain('messages, message_echoes');
  for (const secret of secretsOf(settings)) expect(stdout).not.toContain(secret);

  await shop.simulator.enterInDashboard(page.id, callbackUrl);
  await shop.simulator.customer(page.id, { name: 'Bopha' }).write('To the outlet');
  await shop.customer('messenger').write('To the first page');
  expect(new Set((await shop.mai.inbox()).map(({ accountId }) => accountId)).size).toBe(2);
});

test('a wrong setting is named in plain words, and nothing is stored', async () => {
  const shop = await openPublicShop();
  const wrong = [
    ['messenger', { pageToken: 'EAAmistyped' }, /^pageToken is wrong.*token \[pageToken\]\)$/],
    ['messenger', { appSecret: 'mistyped' }, /^appSecret is not the secret/],
    ['messenger', { pageId: '12345' }, /^pageId must be the Page's id/],
    ['whatsapp', { phoneNumberId: '842835550100' }, /^phoneNumberId .* not the phone number/],
    ['whatsapp', { businessAccountId: '12345' }, /^businessAccountId must be/],
    ['whatsapp', { accessToken: undefined }, /accessToken: is missing/],
    ['whatsapp', { graphVersion: '26' }, /graphVersion: must look like v26.0/],
    ['telegram', { botToken: '12:mistyped' }, /^botToken is wrong or revoked/],
    ['telegram', { botToken: '@lotus_bot' }, /botToken: must look like/],
    ['telegram', { token: 'x' }, /Unrecognized key: "token"/],
    ['tiktok', { appSecret: 'mistyped' }, /^appId, appSecret or PUBLIC_URL is wrong/],
    ['tiktok', { accessToken: 'act.old', refreshToken: 'rft.old' }, /^The tokens are wrong/],
    ['tiktok', { refreshToken: undefined }, /together, or none of them/],
  ];
  for (const [kind, mistake, words] of wrong) {
    const { settings } = shop.simulator.openAccount(kind, 'Outlet');
    await expect(shop.add(kind, { ...settings, ...mistake })).rejects.toThrow(words);
  }
  expect((await shop.mai.get('/channels')).body.items).toHaveLength(4);
});

test('an account is connected once, in any organization', async () => {
  const shop = await openPublicShop();
  const other = await shop.addShop('orchid');
  const { settings } = shop.atPlatform('whatsapp');

  await expect(shop.add('whatsapp', settings)).rejects.toThrow('already connected as "Lotus Tea"');
  await expect(shop.add('whatsapp', settings, { orgId: other.organization.id })).rejects.toThrow(
    'already connected to another organization',
  );
});

test('without PUBLIC_URL, only what needs it is refused', async () => {
  const shop = await openPublicShop();
  shop.server.context.settings.publicUrl = undefined;
  const add = (kind, more) =>
    shop.add(kind, { ...shop.simulator.openAccount(kind, 'Outlet').settings, ...more });

  await expect(add('telegram')).rejects.toThrow(/set PUBLIC_URL.*or use the polling mode/);
  await expect(add('tiktok')).rejects.toThrow(/set PUBLIC_URL/);
  expect(await add('telegram', { mode: 'polling' })).toMatchObject({ problem: null });
  expect(await add('whatsapp')).toMatchObject({ dashboard: { callbackUrl: null } });
});

test('--no-check calls nobody', async () => {
  const shop = await openPublicShop();
  await shop.stopServer();
  const platform = await openRecorder(() => ({}));
  for (const kind of ['messenger', 'telegram', 'tiktok', 'whatsapp']) {
    const settings = { ...shop.simulator.openAccount(kind, 'x').settings, apiBase: platform.url };
    const { json } = await shop.channel('add', [kind, '--name', 'x', '--no-check', '--json'], {
      settings,
      env: { PUBLIC_URL: '' },
    });
    expect(json.webhookPath).toBe(`/webhooks/${kind}/${json.id}`);
  }
  expect(platform.requests).toEqual([]);
});

test('an account with apiBase follows no redirect to another origin', async () => {
  const shop = await openPublicShop();
  const elsewhere = await openRecorder(() => ({}));
  const platform = await openRecorder(({ url }, response) => {
    response.writeHead(307, { location: elsewhere.url + url });
  });

  for (const kind of ['messenger', 'telegram', 'tiktok', 'whatsapp']) {
    const { settings } = shop.simulator.openAccount(kind, 'Outlet');
    await expect(shop.add(kind, { ...settings, apiBase: platform.url })).rejects.toThrow(
      'gave no clear answer',
    );
  }
  expect(platform.requests).toHaveLength(4);
  expect(elsewhere.requests).toEqual([]);
});

test('the Graph version is a setting', async () => {
  const shop = await openPublicShop();
  const { settings } = shop.simulator.openAccount('whatsapp', 'Outlet');
  const platform = await openRecorder(() => ({ id: '1', data: [{ id: settings.phoneNumberId }] }));
  await shop.add('whatsapp', { ...settings, apiBase: platform.url, graphVersion: 'v27.0' });
  expect(platform.requests.map(({ url }) => url.split('/')[1])).toEqual(Array(5).fill('v27.0'));
});

test('a removed account keeps its history, and goes on with it when added again', async () => {
  const shop = await openPublicShop();
  const { mai } = shop;
  const { id } = shop.accounts.telegram;
  const niran = await shop.chat('telegram', { name: 'Niran' }, 'Before');

  expect((await shop.channel('remove', ['telegram'])).stdout).toContain('conversations stay');
  expect((await shop.stored(id)).settings).toEqual({});
  expect(shop.atPlatform('telegram').webhook).toBeNull();
  expect((await shop.channel('list')).stdout).toContain(`${id}  Telegram "Lotus Tea": removed`);
  expect(await mai.settled((await mai.reply(niran.id, 'Too late')).body)).toMatchObject({
    state: 'failed',
    failureReason: 'This account is no longer connected',
  });

  expect(await shop.add('telegram', shop.atPlatform('telegram').settings)).toMatchObject({ id });
  await niran.write('After');
  const fromNiran = (await mai.messages(niran.id)).filter(({ direction }) => direction === 'in');
  expect(fromNiran.map(({ text }) => text)).toEqual(['Before', 'After']);
});

test('a removed account can move to another organization, without its history', async () => {
  const shop = await openPublicShop();
  const other = await shop.addShop('orchid');
  const niran = await shop.chat('telegram', { name: 'Niran' }, 'For Lotus');
  await removeAccount(shop.server.context, shop.accounts.telegram, { check: true });
  const orgId = other.organization.id;
  await shop.add('telegram', shop.atPlatform('telegram').settings, { orgId });

  await niran.write('For Orchid');
  expect(await other.mai.inbox()).toMatchObject([{ lastMessagePreview: 'For Orchid' }]);
  expect(await shop.mai.inbox()).toMatchObject([{ lastMessagePreview: 'For Lotus' }]);
});

test('an update changes only what is given, and never to another account', async () => {
  const shop = await openPublicShop();
  const held = shop.accounts.messenger;
  const update = (settings) => updateAccount(shop.server.context, held, { settings, check: true });

  await expect(update({ pageId: '12345' })).rejects.toThrow('another Messenger account');
  await expect(update({ pageToken: 'EAAmistyped' })).rejects.toThrow('pageToken is wrong');
  await update({ humanAgent: true });
  await shop.channel('update', ['MESSENGER', '--name', ' Flagship ']);
  expect(await shop.stored(held.id)).toMatchObject({
    name: 'Flagship',
    settings: { ...held.settings, humanAgent: true },
  });
});

test('an account that is not named clearly, or has nobody to ask, gets one line', async () => {
  const shop = await openPublicShop();
  expect((await shop.channel('remove', ['Lotus Tea'])).stderr).toMatch(/^error: Several .*\n$/);
  expect((await shop.channel('add', ['telegram', '--name', 'Bot'])).stderr).toMatch(
    /^error: .*give --settings FILE.*\n$/,
  );
});

test('questions mask secrets and say what is wrong with an answer', async () => {
  const input = Object.assign(new PassThrough(), { isTTY: true });
  let screen = '';
  const output = new PassThrough().on('data', (bytes) => (screen += bytes));
  // Each prompt ends the stream that it is given, which a terminal would outlive.
  output.end = () => {};
  const answer = async (awaited, keys) => {
    await until(() => screen.includes(awaited));
    input.write(keys);
  };

  const asking = askSettings(questionsFor('telegram'), undefined, { input, output });
  await answer('Bot token', '\r');
  await answer('It is missing', '123:topsecret\r');
  await answer('How should messages arrive?', '\r');

  expect(await asking).toEqual({ botToken: '123:topsecret', mode: 'polling' });
  expect(screen).not.toContain('topsecret');
});
