import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../core/settings.js';
import { call } from '../../channels/tiktok/api.js';
import { removeAccount } from '../../services/channelAccounts/accounts.js';
import { callAccount } from '../../services/channelAccounts/platformCalls.js';
import { offerConsent } from '../../services/channelAccounts/oauth.js';
import { openContext } from '../../services/installation/context.js';
import { openPublicShop } from '../support/accounts.js';
import { until } from '../support/index.js';

const HOUR = 3_600_000;

const appOf = ({ settings: { appId, appSecret, apiBase } }) => ({ appId, appSecret, apiBase });

/** The owner opens the link and allows the app. Resolves to the text they land on. */
const follow = async (url) => (await fetch(url)).text();

test("the owner's consent connects the account, and its link works once", async () => {
  const shop = await openPublicShop();
  const outlet = shop.simulator.openAccount('tiktok', 'Outlet');
  const { json } = await shop.channel('add', ['tiktok', '--name', 'Outlet', '--json'], {
    settings: appOf(outlet),
  });
  expect(json).toMatchObject({
    problem: 'consent',
    consent: { redirectUrl: `${shop.url}/consent/tiktok/` },
  });
  expect(json.consent.url).not.toContain(outlet.settings.appSecret);

  expect(await follow(json.consent.url)).toMatch(/^Outlet is connected/);
  expect(await shop.problemOf(json.id)).toBeNull();
  const bopha = shop.simulator.customer(outlet.id, { name: 'Bopha' });
  await bopha.write('Hello');
  await shop.mai.reply((await shop.mai.inbox())[0].id, 'Welcome');
  await bopha.untilReply('Welcome');

  expect(await follow(json.consent.url)).toContain('This link was used');
});

test('a consent that is declined, partial, late or not ours connects nothing', async () => {
  const shop = await openPublicShop();
  const outlet = shop.simulator.openAccount('tiktok', 'Outlet');
  const { id, consent } = await shop.add('tiktok', appOf(outlet));
  const state = new URL(consent.url).searchParams.get('state');

  expect(await follow(`${consent.redirectUrl}?state=${state}&error=access_denied`)).toContain(
    'Access was not given',
  );
  expect(await follow(consent.url.replace(state, `${id}.another`))).toContain('has expired');
  expect(await follow(consent.redirectUrl)).toContain('has expired');
  outlet.withheldScope = 'message.list.send';
  expect(await follow(consent.url)).toContain('not granted: message.list.send');
  outlet.withheldScope = null;
  shop.passTime(25 * HOUR);
  expect(await follow(consent.url)).toContain('has expired');
  expect(await shop.problemOf(id)).toBe('consent');
});

test('consent for a removed account brings that account back', async () => {
  const shop = await openPublicShop();
  const lina = await shop.chat('tiktok');
  await removeAccount(shop.server.context, shop.accounts.tiktok, { check: true });
  expect(shop.atPlatform('tiktok').isRevoked).toBe(true);

  await follow((await shop.add('tiktok', appOf(shop.atPlatform('tiktok')))).consent.url);
  await lina.write('Still there?');
  expect(await shop.mai.inbox()).toMatchObject([{ id: lina.id, unreadCount: 2 }]);
  expect((await shop.mai.get('/channels')).body.items).toHaveLength(4);
});

test('tokens are renewed before they expire, day after day', async () => {
  const shop = await openPublicShop();
  const account = shop.atPlatform('tiktok');
  const isStored = async () =>
    (await shop.stored(shop.accounts.tiktok.id)).settings.refreshToken ===
    account.settings.refreshToken;

  for (const grants of [1, 2]) {
    shop.passTime(13 * HOUR);
    await until(async () => account.grants === grants && (await isStored()));
  }
  expect(await shop.problemOf(shop.accounts.tiktok.id)).toBeNull();
});

test('a reply that meets an expired token renews it and goes out once', async () => {
  const shop = await openPublicShop();
  const lina = await shop.chat('tiktok');
  shop.affect('tiktok', 'expire');

  expect((await shop.mai.settled((await shop.mai.reply(lina.id, 'Yes')).body)).state).toBe('sent');
  expect(lina.replies()).toEqual(['Yes']);
  expect(shop.atPlatform('tiktok').grants).toBe(1);
});

test('calls on two connections to the database share one renewal', async () => {
  const shop = await openPublicShop();
  const second = await openContext(readSettings(shop.storage.env));
  onTestFinished(second.close);
  const account = shop.accounts.tiktok;
  const list = (line) =>
    call(line, 'business/message/conversation/list', {
      query: { business_id: account.externalId, conversation_type: 'SINGLE' },
    });
  shop.affect('tiktok', 'expire');

  // SQLite would block this one thread if both wrote at once, so there the second comes late.
  const together = shop.storage.env.DATABASE_URL ? second : shop.server.context;
  const contexts = [shop.server.context, together, shop.server.context, together];
  await Promise.all(contexts.map((context) => callAccount(context, account, list)));
  await callAccount(second, account, list);
  expect(shop.atPlatform('tiktok').grants).toBe(1);
});

test('a dead refresh token asks for reconnecting, and a new consent fixes it', async () => {
  const shop = await openPublicShop();
  const { id } = shop.accounts.tiktok;
  const lina = await shop.chat('tiktok');
  shop.affect('tiktok', 'revoke');

  const failed = await shop.mai.settled((await shop.mai.reply(lina.id, 'Yes')).body);
  expect(failed).toMatchObject({ state: 'failed', failureReason: 'The refresh token is invalid.' });
  expect(await shop.problemOf(id)).toBe('credentials');

  await follow((await shop.channel('consent', ['tiktok', '--json'])).json.url);
  expect(await shop.problemOf(id)).toBeNull();
  await shop.mai.post(`/messages/${failed.id}/retry`);
  await lina.untilReply('Yes');
});

test("another account's consent cannot replace this one", async () => {
  const shop = await openPublicShop();
  const { url } = await offerConsent(shop.server.context, shop.accounts.tiktok);
  shop.atPlatform('tiktok').id = '_000SomeoneElse';
  expect(await follow(url)).toContain('That is another TikTok account');
});
