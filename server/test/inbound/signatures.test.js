import { expect, onTestFinished, test, vi } from 'vitest';
import { post } from '../../../simulator/webhooks.js';
import { channels } from '../../channels/index.js';
import { removeAccount } from '../../services/channelAccounts/accounts.js';
import { openPublicShop } from '../support/accounts.js';

test("Meta's signature covers the bytes as sent, escapes included", () => {
  const body = String.raw`{"t":"Ch\u00e0o \ud83d\ude00 a\/b"}`;
  const headers = {
    'x-hub-signature-256':
      'sha256=df4222580ad08cd3629c5db98d03d2350fd72849e3b5fadad056ef9e8e67f7d6',
  };
  const fits = (text) =>
    channels.whatsapp.isSigned({ appSecret: 's3cret' }, { headers, body: Buffer.from(text) });

  expect(fits(body)).toBe(true);
  expect(fits(JSON.stringify(JSON.parse(body)))).toBe(false);
});

test("TikTok's signature holds for its 72 hours of retries, or as long as the account sets", () => {
  const body = Buffer.from(
    String.raw`{"client_key":"7400000000000000001","event":"im_receive_msg","create_time":1790000001,"user_openid":"_000LotusTea","content":"{\"from\":\"mai.shops\",\"to\":\"lotus.tea\",\"unique_identifier\":\"Qm7+kP2/xw==\",\"from_user\":{\"id\":\"Qm7+kP2/xw==\",\"role\":\"personal_account\"},\"to_user\":{\"id\":\"_000LotusTea\",\"role\":\"business_account\"},\"conversation_id\":\"c9Xr+Lm4/Tq==\",\"message_id\":\"m4Hn+8Zs/Ab==\",\"timestamp\":1790000000123,\"type\":\"text\",\"text\":{\"body\":\"Is the oolong in stock?\"},\"message_tag\":{\"source\":\"APP\"}}"}`,
  );
  const headers = {
    'tiktok-signature':
      't=1790000001, s=5f9372b115bda562fd99f0d9495cd1e9e91264c004fc4edf4d22136b58b024f9',
  };
  onTestFinished(() => vi.useRealTimers());
  function fitsAfter(seconds, settings) {
    vi.setSystemTime((1_790_000_001 + seconds) * 1000);
    return channels.tiktok.isSigned(
      { appSecret: 'example-secret', ...settings },
      { headers, body },
    );
  }

  expect(fitsAfter(72 * 3600)).toBe(true);
  expect(fitsAfter(74 * 3600)).toBe(false);
  expect(fitsAfter(600, { signatureSeconds: 600 })).toBe(true);
  expect(fitsAfter(601, { signatureSeconds: 600 })).toBe(false);
  expect(fitsAfter(0, { appSecret: 'another' })).toBe(false);
});

test('a TikTok message from a two-day outage arrives under its first signature, once', async () => {
  const shop = await openPublicShop();
  const lina = shop.customer('tiktok');
  shop.passTime(-48 * 3_600_000);
  const late = lina.compose('Still open?');
  shop.passTime(48 * 3_600_000);

  expect([await lina.post(late), await lina.post(late)]).toEqual([200, 200]);
  expect(await shop.mai.inbox()).toMatchObject([{ unreadCount: 1 }]);
});

test.each(['messenger', 'whatsapp', 'tiktok'])(
  "a %s item counts only if the signature fits its own account's secret",
  async (kind) => {
    const shop = await openPublicShop();
    const other = await shop.addShop('orchid');
    const forOrchid = other.customer(kind).compose('Signed by the wrong app');

    expect(await post(shop.simulator.world, shop.atPlatform(kind), forOrchid)).toBe(200);
    expect(await other.mai.inbox()).toEqual([]);
    expect(await shop.mai.inbox()).toEqual([]);
  },
);

test("an app's one address serves all its accounts, also once its own is removed", async () => {
  const shop = await openPublicShop();
  const first = shop.atPlatform('whatsapp');
  const second = shop.simulator.openAccount('whatsapp', 'Outlet');
  second.settings.appSecret = first.settings.appSecret;
  const { id } = await shop.add('whatsapp', second.settings);
  const sokha = shop.simulator.customer(second.id, { name: 'Sokha' });
  // The second stays subscribed, and its app calls the first one's address.
  const app = { ...second, webhook: first.webhook };

  await post(shop.simulator.world, app, sokha.compose('One'));
  await removeAccount(shop.server.context, shop.accounts.whatsapp, { check: true });
  await post(shop.simulator.world, app, sokha.compose('Two'));
  await post(shop.simulator.world, app, shop.customer('whatsapp').compose('To the removed number'));

  expect(await shop.mai.inbox()).toMatchObject([{ accountId: id, unreadCount: 2 }]);
});
