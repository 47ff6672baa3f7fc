import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../core/settings.js';
import { signIn } from '../../services/auth/signIn.js';
import { openContext } from '../../services/installation/context.js';
import { openShop, PASSWORD } from '../support/index.js';
import { codeFor, turnOnTwoStep } from '../support/twoStep.js';

const WRONG = { password: 'a wrong guess' };

const attemptOn =
  ({ anyone, credentials }) =>
  (more, name = 'mai') =>
    anyone.post('/auth/login', { ...credentials(name), ...more });

async function statusesOf(count, attempt) {
  const answers = await Promise.all(Array.from({ length: count }, (_, at) => attempt(at)));
  return answers.map(({ status }) => status).sort();
}

const tenFailuresThen = (refused) => [...Array(10).fill(400), ...Array(refused).fill(429)];

test.each([{}, { email: 'nobody@lotus.example' }, { orgCode: 'nowhere' }])(
  'of many guesses at once on %j, ten get a verdict',
  async (account) => {
    const attempt = attemptOn(await openShop());
    expect(await statusesOf(16, () => attempt({ ...account, ...WRONG }))).toEqual(
      tenFailuresThen(6),
    );

    const { body, headers } = await attempt(account);
    expect(body.message).toBe('Too many attempts. Try again in 15 min.');
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  },
);

test('failed sign-ins are counted across processes and spellings', async () => {
  const shop = await openShop();
  const other = await openContext(readSettings(shop.storage.env));
  onTestFinished(other.close);
  const attempt = attemptOn(shop);
  for (let failure = 0; failure < 5; failure++) {
    await attempt({ ...WRONG, orgCode: ' LOTUS', email: 'MAI@lotus.example' });
    await expect(signIn(other, { ...shop.credentials('mai'), ...WRONG })).rejects.toThrow('Wrong');
  }

  expect((await attempt()).status).toBe(429);
});

test("a stranger's guessing leaves the agent's sign-in, their device and their colleagues alone", async () => {
  const shop = await openShop();
  const attempt = attemptOn(shop);
  const { deviceKey } = (await attempt()).body;
  const darasKey = (await attempt({}, 'dara')).body.deviceKey;
  await statusesOf(10, (at) => attempt({ ...WRONG, deviceKey: `made up ${at}` }));

  expect((await attempt({ deviceKey: darasKey })).status).toBe(429);
  expect((await attempt({ deviceKey })).status).toBe(200);
  expect((await attempt()).status).toBe(429);
  expect((await attempt({}, 'dara')).status).toBe(200);
  expect((await shop.anyone.post('/auth/refresh', shop.mai)).status).toBe(200);
  expect((await shop.mai.post('/me/two-step/key', { password: PASSWORD })).status).toBe(200);
});

test('a known device and an open sign-in get ten guesses each, too', async () => {
  const shop = await openShop();
  const attempt = attemptOn(shop);
  const { deviceKey } = (await attempt()).body;

  expect(await statusesOf(11, () => attempt({ ...WRONG, deviceKey }))).toEqual(tenFailuresThen(1));
  expect(await statusesOf(11, () => shop.mai.post('/me/two-step/key', WRONG))).toEqual(
    tenFailuresThen(1),
  );
});

test('after ten failures there is one try every quarter of an hour, until one is right', async () => {
  const shop = await openShop();
  const attempt = attemptOn(shop);
  await statusesOf(10, () => attempt(WRONG));
  shop.passTime(15 * 60_000);
  expect(await statusesOf(2, () => attempt(WRONG))).toEqual([400, 429]);

  shop.passTime(15 * 60_000);
  expect((await attempt()).status).toBe(200);
  expect(await statusesOf(2, () => attempt(WRONG))).toEqual([400, 400]);
});

test('wrong codes count, and the right password between them clears nothing', async () => {
  const shop = await openShop();
  const attempt = attemptOn(shop);
  const { key } = await turnOnTwoStep(shop, shop.mai);
  for (let failure = 0; failure < 10; failure++) {
    expect((await attempt()).body.code).toBe('two_step_required');
    expect((await attempt({ code: '12345' })).body.code).toBe('two_step_invalid');
  }

  expect((await attempt({ code: codeFor(shop, key) })).status).toBe(429);
});

test('right passwords are never throttled, however many come at once', async () => {
  const attempt = attemptOn(await openShop());
  expect(await statusesOf(25, () => attempt())).toEqual(Array(25).fill(200));
});

test('one address cannot try account after account, yet its known devices still get in', async () => {
  const attempt = attemptOn(await openShop());
  const { deviceKey } = (await attempt()).body;
  let statuses = [];
  // The limit goes by the real clock, so its minute may turn over during the test.
  for (let round = 0; round < 40 && !statuses.includes(429); round++) {
    statuses = await statusesOf(20, (at) => attempt({ email: `${round}.${at}@lotus.example` }));
    if (round < 6) expect(statuses).not.toContain(429);
  }

  expect(statuses).toContain(429);
  expect((await attempt({ deviceKey })).status).toBe(200);
});
