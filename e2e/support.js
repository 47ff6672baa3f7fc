import { test as base, expect } from '@playwright/test';
import { findBrowser } from '../scripts/browser.js';
import { startShop } from '../server/test/support/shop.js';
import { nextConnection, untilLoaded } from './moments.js';

export { expect };

export async function fillSignIn(page, { orgCode, email, password }) {
  await page.getByLabel('Organization code').fill(orgCode);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const inboxRow = (page, customerName) =>
  page.getByRole('button', { name: new RegExp(`^${customerName},`) });

export async function openChat(page, customerName) {
  await inboxRow(page, customerName).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await untilLoaded(page);
  return page;
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Text on the screen in front; the screens under it stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function sendReply(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export const test = base.extend({
  /** A real server of the test's own, with the simulator and the team of `startShop`. */
  // eslint-disable-next-line no-empty-pattern
  shop: async ({}, use) => {
    const shop = await startShop();
    await use(shop);
    await shop.close();
  },

  /** Starts the whole Chrome when first called. The headless shell has no notifications to allow. */
  wholeBrowser: [
    async ({ playwright }, use) => {
      const options = {
        executablePath: findBrowser(),
        args: ['--use-fake-device-for-media-stream'],
      };
      let launched;
      await use(() => (launched ??= playwright.chromium.launch(options)));
      await (await launched)?.close();
    },
    { scope: 'worker' },
  ],

  /**
   * Opens a browser of its own, signed in as `mai`, `dara` or `somchai` and connected: a whole one
   * if the options name `permissions`. A crash fails the test.
   */
  phoneOf: async ({ browser, wholeBrowser, shop }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (name, options) => {
      const context = await (options?.permissions ? await wholeBrowser() : browser).newContext(
        options,
      );
      contexts.push(context);
      context.on('weberror', (event) => crashes.push(event.error().stack));
      const page = await context.newPage();
      const connected = nextConnection(page);
      await page.goto(shop.url);
      await fillSignIn(page, shop.credentials(name));
      await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
      await connected;
      return page;
    });
    for (const page of contexts.flatMap((context) => context.pages()))
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
