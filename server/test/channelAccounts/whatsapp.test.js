import { expect, test } from 'vitest';
import { moveNumber } from '../../../simulator/accounts/whatsapp.js';
import { RetryableError } from '../../channels/outcomes.js';
import { call } from '../../channels/whatsapp/account.js';
import { updateAccount } from '../../services/channelAccounts/accounts.js';
import { openPublicShop, openRecorder } from '../support/accounts.js';
import { HOUR, LASTING } from '../support/messages.js';

test("a number that is not the business account's, or is not registered, is not connected", async () => {
  const shop = await openPublicShop();
  const number = shop.simulator.openAccount('whatsapp', 'Outlet');
  const stale = { ...number.settings };
  moveNumber(number, '880011223344556');

  await expect(shop.add('whatsapp', stale)).rejects.toThrow('the account that holds this number');
  number.isUnregistered = true;
  await expect(shop.add('whatsapp', number.settings)).rejects.toThrow('not registered');
  number.isUnregistered = false;
  expect(await shop.add('whatsapp', number.settings)).toMatchObject({ problem: null });
});

test('no check erases a callback override, and one that leads elsewhere is reported', async () => {
  const shop = await openPublicShop();
  const { id } = shop.accounts.whatsapp;
  const number = shop.atPlatform('whatsapp');
  const ours = `${shop.url}/webhooks/whatsapp/${id}`;

  number.callbackOverride = 'https://crm.example/hook';
  shop.passTime(HOUR);
  await expect.poll(() => shop.problemOf(id)).toBe('conflict');
  expect(number.callbackOverride).toBe('https://crm.example/hook');

  number.callbackOverride = ours;
  shop.passTime(HOUR);
  await expect.poll(() => shop.problemOf(id)).toBeNull();
  expect(number.callbackOverride).toBe(ours);
});

test('a number that moves raises a banner and offers no stale template, until it is followed', async () => {
  const shop = await openPublicShop({ ...LASTING.env });
  const { id } = shop.accounts.whatsapp;
  const templates = () => shop.mai.get(`/channels/${id}/templates`);
  await templates();

  moveNumber(shop.atPlatform('whatsapp'), '880011223344556');
  shop.atPlatform('whatsapp').templates = [];
  shop.passTime(61_000);
  expect((await templates()).body.code).toBe('templates_unavailable');
  expect(await shop.problemOf(id)).toBe('moved');

  const settings = { businessAccountId: '880011223344556' };
  await updateAccount(shop.server.context, await shop.stored(id), { settings, check: true });
  expect([await shop.problemOf(id), (await templates()).body.items]).toEqual([null, []]);
});

test.each([
  [1, false],
  [2, true],
  [131000, true],
])("whether Meta's code %i may be sent again unasked is %s", async (code, isRetried) => {
  const { url } = await openRecorder(() => ({ error: { code, message: 'Something went wrong' } }));
  const client = { settings: { apiBase: url, accessToken: 'EAA' }, timeoutMs: 20_000 };

  const error = await call(client, '1/messages', { body: {} }).catch((thrown) => thrown);

  expect(error).toMatchObject({ message: 'Something went wrong' });
  expect(error instanceof RetryableError).toBe(isRetried);
});
