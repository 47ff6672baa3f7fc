import { expect, onTestFinished, test } from 'vitest';
import { affectAccount } from '../../../simulator/accounts/controls.js';
import { agentClient, openSocket } from '../support/clients.js';
import { serveProcess } from '../support/command.js';
import { openShop, PASSWORD } from '../support/index.js';
import { turnOnTwoStep } from '../support/twoStep.js';

test('the database holds no password, token, key or code as it was given', async () => {
  const shop = await openShop();
  const mistyped = 'my secret phrase';
  await shop.anyone.post('/auth/login', { ...shop.credentials('mai'), orgCode: mistyped });
  const { body } = await shop.anyone.post('/auth/login', shop.credentials('dara'));
  const { key, recoveryCodes } = await turnOnTwoStep(shop, shop.mai);

  const { db } = shop.server.context.store.installation();
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  const stored = JSON.stringify(rows);
  const tokens = [body.accessToken, body.refreshToken, body.signOutKey, body.deviceKey];
  const codes = recoveryCodes.flatMap((code) => [code, code.replaceAll('-', '')]);
  expect(stored).toContain('$argon2id$');
  expect(
    [PASSWORD, mistyped, key, ...tokens, ...codes].filter((secret) => stored.includes(secret)),
  ).toEqual([]);
});

test('the log holds no secret and no message, at its most talkative and when things fail', async () => {
  const shop = await openShop();
  const words = 'Meet at 12 Le Loi';
  const chat = await shop.chat('telegram', { name: 'Niran' }, words);
  await shop.stopServer();
  const env = { LOG_LEVEL: 'debug', PORT: new URL(shop.url).port };
  const served = await serveProcess(shop.storage, { env });
  onTestFinished(() => served.stop());

  const { body } = await shop.anyone.post('/auth/login', shop.credentials('mai'));
  const mai = agentClient(() => shop.url, body);
  await shop.anyone.post('/auth/login', { ...shop.credentials('mai'), password: `${PASSWORD}!` });
  await fetch(`${shop.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": "${PASSWORD}`,
  });
  const socket = await openSocket(shop.url);
  socket.send('auth', { token: body.refreshToken });
  await socket.closed;
  await chat.write(words);
  const account = shop.accounts.telegram;
  affectAccount(shop.simulator.world, account.externalId, 'revoke');
  expect((await mai.settled((await mai.reply(chat.id, words)).body)).state).toBe('failed');
  await served.stop();

  const log = served.output.stdout + served.output.stderr;
  expect(log).toContain(account.id);
  const secrets = [PASSWORD, words, body.accessToken, body.refreshToken, account.settings.botToken];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('answers carry security headers, and the web app a policy with no inline or foreign script', async () => {
  const { anyone, mai, credentials } = await openShop();
  const answers = [await mai.get('/me'), await anyone.post('/auth/login', credentials('mai'))];
  for (const { headers } of answers) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "script-src 'none'; frame-ancestors 'none'",
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  }

  const policy = (await anyone.get('/app/')).headers.get('content-security-policy');
  expect(policy.split(';')).toEqual(
    expect.arrayContaining(["default-src 'self'", "frame-ancestors 'none'"]),
  );
  expect(policy).not.toMatch(/script-src|unsafe-eval|https?:|\*/);
});
