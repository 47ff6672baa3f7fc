// The web app comes in three files: the Inbox, the other screens and Vietnamese. None of these
// pages has a service worker, as on plain HTTP.
import { withReleases } from './releases.js';
import { expect, fillSignIn, inboxRow, openChat, openTab, shown, test } from './support.js';

const box = (page) => page.getByRole('textbox', { name: 'Message' });
const notLoaded = (page) => shown(page, 'This screen has not loaded');

/** Refuses every script but the one that the page names. Returns how to let them through again. */
async function refuseLaterFiles(page) {
  // One that is being loaded is in the head.
  const first = await page.locator('body > script[src]').getAttribute('src');
  const isLater = ({ pathname }) => pathname.includes('/_expo/') && pathname !== first;
  await page.route(isLater, (route) => route.abort());
  return () => page.unroute(isLater);
}

test('the Inbox needs only the first file, and a chat whose code failed to load opens by itself', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Lina' });
  const mai = await openChat(await phoneOf('mai'), 'Lina');
  await box(mai).fill('Two boxes');
  await mai.getByRole('button', { name: 'Back' }).click();
  await expect(inboxRow(mai, 'Lina')).toContainText('Draft');

  const allow = await refuseLaterFiles(mai);
  await mai.reload();
  await inboxRow(mai, 'Lina').click();
  await expect(notLoaded(mai)).toBeVisible();
  await mai.getByRole('button', { name: 'Back' }).click();
  await inboxRow(mai, 'Lina').click();
  await expect(notLoaded(mai)).toBeVisible();

  await allow();
  await expect(box(mai)).toHaveValue('Two boxes');
});

test('the rest is fetched unasked, so every tab and the other language open offline', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Lina' });
  const mai = await phoneOf('mai');
  await mai.reload();
  await mai.waitForFunction(
    () => performance.getEntriesByType('resource').filter((e) => /_expo/.test(e.name)).length === 3,
  );
  await refuseLaterFiles(mai);
  await mai.context().setOffline(true);

  for (const name of ['Contacts', 'Orders', 'Board', 'Settings']) {
    await openTab(mai, name);
    await expect(mai.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await mai.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await expect(mai.getByRole('tab', { name: 'Hộp thư' })).toBeVisible();
});

test('the app does not wait for its fonts', async ({ shop, page }) => {
  await shop.chat('telegram', { name: 'Lina' });
  await page.route('**/*.woff2', () => {});
  await page.goto(shop.url, { waitUntil: 'commit' });
  await fillSignIn(page, shop.credentials('mai'));
  await expect(inboxRow(page, 'Lina')).toBeVisible();
});

test('English stands in until Vietnamese has loaded', async ({ phoneOf }) => {
  const mai = await phoneOf('mai');
  await openTab(mai, 'Settings');
  await mai.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await mai.waitForFunction(() => localStorage.getItem('persist:language').includes('vi'));

  const allow = await refuseLaterFiles(mai);
  await mai.reload();
  await expect(mai.getByRole('tab', { name: 'Inbox' })).toBeVisible();
  await allow();
  await expect(mai.getByRole('tab', { name: 'Hộp thư' })).toBeVisible();
});

test('a page whose code went with the last release offers Update in its place', async ({
  shop,
  page,
}) => {
  await shop.chat('telegram', { name: 'Lina' });
  const server = await withReleases(shop);
  try {
    await page.goto(server.url);
    await fillSignIn(page, shop.credentials('mai'));
    await expect(inboxRow(page, 'Lina')).toBeVisible();
    const allow = await refuseLaterFiles(page);
    await page.reload();
    await inboxRow(page, 'Lina').click();
    await expect(notLoaded(page)).toBeVisible();

    server.upgrade();
    await page.getByRole('button', { name: 'Update' }).waitFor();
    await allow();
    await page.getByRole('button', { name: 'Update' }).click();
    await expect(box(page)).toBeVisible();
  } finally {
    server.close();
  }
});
