import { checkAccounts } from '../../services/channelAccounts/healthChecks.js';
import { openPublicShop } from './accounts.js';
import { hurrying, LASTING } from './messages.js';

/** A shop with an account at the platform that is not connected yet. */
export async function openWithPast(kind) {
  const shop = await openPublicShop({ ...LASTING.env });
  const { simulator } = shop;
  simulator.world.listsHistory = true;
  const atPlatform = simulator.openAccount(kind, 'Outlet');
  const outlet = {
    atPlatform,
    customer: (name) => simulator.customer(atPlatform.id, { name }),
    fault: (fault) => simulator.world.faults.add(atPlatform.id, 'history', fault),
    untilRead: () =>
      hurrying(shop, async () => (await shop.stored(outlet.id)).historyDueAt === null),

    async connect() {
      const { id, webhookPath } = await shop.add(kind, { ...atPlatform.settings });
      await simulator.enterInDashboard(atPlatform.id, shop.url + webhookPath);
      outlet.id = id;
    },

    async check() {
      await checkAccounts(shop.server.context, shop.organization.id, await shop.stored(outlet.id));
      await outlet.untilRead();
    },
  };
  return { shop, mai: shop.mai, outlet };
}
