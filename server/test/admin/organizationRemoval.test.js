import { expect, test } from 'vitest';
import { post } from '../../../simulator/webhooks.js';
import { removeOrganization } from '../../services/admin/organizationRemoval.js';
import { updateAccount } from '../../services/channelAccounts/accounts.js';
import { openShop } from '../support/index.js';

test.each(['messenger', 'tiktok', 'whatsapp'])(
  "the %s app's address serves the other shops after the shop that it names is removed",
  async (kind) => {
    const shop = await openShop();
    const { context } = shop.server;
    const { world } = shop.simulator;
    const neighbour = await shop.addShop('orchid');
    const leaving = world.accounts.get(shop.accounts[kind].externalId);
    const { appSecret } = leaving.settings;
    await updateAccount(context, neighbour.accounts[kind], {
      settings: { appSecret },
      check: false,
    });
    const app = { ...leaving };

    expect((await removeOrganization(context, shop.organization)).notes).toEqual([]);
    expect(await post(world, app, neighbour.customer(kind).compose('Still here'))).toBe(200);
    expect(await neighbour.mai.inbox()).toMatchObject([{ lastMessagePreview: 'Still here' }]);
  },
);

test("a removed shop's own subscriptions end", async () => {
  const shop = await openShop();
  const atPlatform = (kind) => shop.simulator.world.accounts.get(shop.accounts[kind].externalId);

  await removeOrganization(shop.server.context, shop.organization);
  expect(atPlatform('messenger').subscribedFields).toBeNull();
  expect(atPlatform('whatsapp').subscribedFields).toBeNull();
  expect(atPlatform('telegram').webhook).toBeNull();
});

test("a WhatsApp Business Account stays subscribed while another shop's number is on it", async () => {
  const shop = await openShop();
  const neighbour = await shop.addShop('orchid');
  const leaving = shop.simulator.world.accounts.get(shop.accounts.whatsapp.externalId);
  const { appSecret, businessAccountId } = leaving.settings;
  const settings = { appSecret, businessAccountId };
  await updateAccount(shop.server.context, neighbour.accounts.whatsapp, { settings, check: false });

  await removeOrganization(shop.server.context, shop.organization);
  expect(leaving.subscribedFields).not.toBeNull();
});
