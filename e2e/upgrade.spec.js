import { serveProcess } from '../server/test/support/command.js';
import {
  DRAFT,
  keptJson,
  keptReleases,
  LEAD,
  QUEUED,
  readEverything,
  unpackData,
} from '../server/test/support/releaseData.js';
import { emptyStorage } from '../server/test/support/storage.js';
import { expect, fillSignIn, inboxRow, openChat, openTab, shown, test } from './support.js';

for (const release of keptReleases()) {
  test(`what ${release} stored on a device opens offline, and its queue goes once`, async ({
    page,
  }) => {
    const storage = await emptyStorage();
    unpackData(release, storage.env.DATA_DIR);
    const server = await serveProcess(storage);
    const [device, answers] = [keptJson(release, 'device'), keptJson(release, 'answers')];
    const draftKey = Object.keys(device).find((key) => key.startsWith('drafts/'));
    const chat = answers.conversations.items.find(({ id }) => draftKey.endsWith(id));
    const [order] = answers.orders.items;
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    let isOffline = true;
    const isApi = ({ pathname }) => !pathname.startsWith('/app');
    await page.route(isApi, (route) => (isOffline ? route.abort() : route.continue()));
    await page.routeWebSocket(isApi, (socket) =>
      isOffline ? socket.close() : socket.connectToServer(),
    );
    await page.addInitScript((stored) => {
      if (localStorage.length === 0) Object.assign(localStorage, stored);
    }, device);

    try {
      await page.goto(`${server.url}/app/orders/${order.id}`);
      await expect(shown(page, order.items[0].name)).toBeVisible();
      await page.goto(`${server.url}/app/customers/${order.customerId}`);
      await expect(shown(page, order.customer.name).first()).toBeVisible();
      await page.goto(`${server.url}/app/saved-replies`);
      await expect(shown(page, `/${answers['saved-replies'].items[0].shortcut}`)).toBeVisible();
      await page.goto(`${server.url}/app/settings`);
      for (const [tab, text] of [
        ['Contacts', answers.customers.items[0].name],
        ['Orders', order.customer.name],
        ['Board', 'Dara'],
      ]) {
        await openTab(page, tab);
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      }
      await openTab(page, 'Inbox');
      await openChat(page, chat.customer.name);
      await expect(shown(page, chat.lastMessagePreview)).toBeVisible();
      await expect(shown(page, QUEUED)).toBeVisible();
      await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(DRAFT);

      // The kept data is from before this device signed in.
      isOffline = false;
      await page.goto(`${server.url}/app/inbox`);
      await fillSignIn(page, LEAD);
      await expect(inboxRow(page, chat.customer.name)).toHaveAccessibleName(new RegExp(DRAFT));
      await page.waitForFunction(() => !Object.keys(localStorage).join().includes('sendQueue/'));
      const { messages } = await readEverything(server.url);
      expect(messages.filter(({ text }) => text === QUEUED)).toHaveLength(1);
      expect(crashes).toEqual([]);
    } finally {
      await server.stop();
      await storage.remove();
    }
  });
}
