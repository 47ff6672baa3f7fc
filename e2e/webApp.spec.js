import fs from 'node:fs';
import sharp from 'sharp';
import { withReleases } from './releases.js';
import {
  expect,
  fillSignIn,
  inboxRow,
  openChat,
  openTab,
  sendReply,
  shown,
  test,
} from './support.js';

test.use({ serviceWorkers: 'allow' });

const box = (page) => page.getByRole('textbox', { name: 'Message' });
const releaseOf = (page) => page.locator('meta[name="release"]');
const keptReleases = (page) => () => page.evaluate(() => caches.keys());
// Installing copies the whole app.
const INSTALLING = { timeout: 120_000 };
const untilKept = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), INSTALLING)
    .toBe('activated');

/**
 * A new worker waits until the old one is idle. Any request restarts that wait, and a worker with a
 * debugger on it may never idle, so the old one is stopped here as the browser would in time.
 */
async function upgrade(server, page) {
  const browser = await page.context().newCDPSession(page);
  const old = new Promise((resolve) =>
    browser.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
      const active = versions.find(({ status }) => status === 'activated');
      if (active) resolve({ versionId: active.versionId });
    }),
  );
  await browser.send('ServiceWorker.enable');
  await old;
  const before = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  server.upgrade();

  async function isReplaced() {
    if (await page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
      await browser.send('ServiceWorker.stopWorker', await old);
    return page.evaluate((worker) => navigator.serviceWorker.controller !== worker, before);
  }
  await expect.poll(isReplaced, INSTALLING).toBe(true);
  await browser.detach();
  await untilKept(page);
}

test('the app can be installed, and Settings shows how', async ({ shop, phoneOf }) => {
  const mai = await phoneOf('mai', { permissions: [] });
  const browser = await mai.context().newCDPSession(mai);
  const { url, errors, data } = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data);

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/app/', scope: '/app/' });
  for (const { src, sizes } of manifest.icons) {
    const icon = await (await fetch(new URL(src, url))).arrayBuffer();
    const { width, height } = await sharp(icon).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await openTab(mai, 'Settings');
  await mai.getByRole('button', { name: /^Put it on your phone/ }).click();
  await expect(mai.getByRole('img', { name: 'QR code of the address' })).toBeVisible();
  await expect(shown(mai, `${shop.url}/app/`)).toBeVisible();
});

test('check 9 holds across a reload with no network, and only the app itself is kept', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram', { name: 'Lina' }, 'Any oolong?');
  const mai = await openChat(await phoneOf('mai'), 'Lina');
  await mai.addInitScript(() => (navigator.storage.persist = async () => (window.wasAsked = true)));
  await untilKept(mai);
  await mai.context().setOffline(true);
  await shop.stopServer();
  await sendReply(mai, 'Two boxes');
  await expect(shown(mai, 'Sending')).toBeVisible();

  await mai.reload();
  await expect(shown(mai, 'Any oolong?')).toBeVisible();
  await expect(shown(mai, 'Sending')).toBeVisible();
  await shop.restart();
  await mai.context().setOffline(false);
  await expect(shown(mai, 'Sent')).toBeVisible();
  await expect(shown(mai, 'Two boxes')).toHaveCount(1);
  expect(lina.replies()).toEqual(['Two boxes']);
  expect(await mai.evaluate(() => window.wasAsked)).toBe(true);

  const kept = await mai.evaluate(async () => {
    const all = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(all)).flat().map(({ url }) => new URL(url).pathname);
  });
  const scripts = fs
    .readdirSync(new URL('../web/_expo/static/js/web', import.meta.url))
    .filter((name) => name.endsWith('.js'))
    .map((name) => `/app/_expo/static/js/web/${name}`);
  expect(kept).toEqual(expect.arrayContaining(scripts));
  expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);
});

test('an open page outlives two releases with its own files, and updates with nothing lost', async ({
  shop,
  page,
}) => {
  test.slow();
  const lina = await shop.chat('telegram', { name: 'Lina' });
  const server = await withReleases(shop);
  try {
    await page.goto(server.url);
    await fillSignIn(page, shop.credentials('mai'));
    await untilKept(page);
    const script = await page.locator('script[src]').last().getAttribute('src');
    const update = page.getByRole('button', { name: 'Update' });
    await openChat(page, 'Lina');

    await upgrade(server, page);
    await upgrade(server, page);
    expect((await fetch(server.url + script)).status).toBe(404);
    const load = async (path) => (await fetch(path, { cache: 'no-store' })).status;
    expect(await page.evaluate(load, script)).toBe(200);

    await page.context().setOffline(true);
    await expect(page.getByText(/^You are offline/).filter({ visible: true })).toBeVisible();
    await sendReply(page, 'Two boxes');
    await expect(shown(page, 'Sending')).toBeVisible();
    await box(page).fill('And a teapot');
    await page.getByRole('button', { name: 'Back' }).click();
    await update.click();
    await expect(releaseOf(page)).toHaveAttribute('content', '3');
    await page.context().setOffline(false);
    await openChat(page, 'Lina');
    await expect(box(page)).toHaveValue('And a teapot');
    await expect.poll(lina.replies).toEqual(['Two boxes']);

    await upgrade(server, page);
    await expect.poll(keptReleases(page)).toEqual(['release:3', 'release:4']);
  } finally {
    server.close();
  }
});

test('a tab chimes until that is turned off, and counts unread chats in its title and icon', async ({
  shop,
  phoneOf,
}) => {
  const mai = await phoneOf('mai');
  await mai.evaluate(() => {
    navigator.setAppBadge = async (count) => (window.badge = count);
    window.notes = 0;
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (at) {
      window.notes += 1;
      start.call(this, at);
    };
  });
  const notes = () => mai.evaluate(() => window.notes);
  await openTab(mai, 'Settings');
  await shop.chat('telegram', { name: 'Lina' });
  await expect(mai).toHaveTitle('(1) Team Inbox');
  await expect.poll(notes).toBe(2);

  await mai.getByRole('switch', { name: /^Sound/ }).click();
  await shop.chat('whatsapp', { name: 'Niran' });
  await expect(mai).toHaveTitle('(2) Team Inbox');
  expect(await notes()).toBe(2);
  expect(await mai.evaluate(() => window.badge)).toBe(2);
  await openTab(mai, 'Inbox');
  await inboxRow(mai, 'Lina').click();
  await expect(mai).toHaveTitle('(1) Team Inbox');
});

test("the composer and sheets stay above a keyboard that covers the page, as Safari's does", async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Lina' });
  const mai = await openChat(await phoneOf('mai'), 'Lina');
  const leaveVisible = (height, offsetTop) =>
    mai.evaluate(
      (values) => {
        for (const [name, value] of Object.entries(values))
          Object.defineProperty(visualViewport, name, { value, configurable: true });
        visualViewport.dispatchEvent(new Event('resize'));
      },
      { height, offsetTop },
    );
  const bottomOf = (control) => async () => {
    const { y, height } = await control.boundingBox();
    return y + height;
  };

  await leaveVisible(500, 60);
  await expect.poll(bottomOf(box(mai))).toBeLessThanOrEqual(560);
  expect((await mai.getByRole('button', { name: 'Back' }).boundingBox()).y).toBeGreaterThanOrEqual(
    60,
  );
  await mai.getByRole('button', { name: 'Attach' }).click();
  const choice = mai.getByRole('button', { name: /^Take a photo/ });
  await expect.poll(bottomOf(choice)).toBeLessThanOrEqual(560);

  await leaveVisible(844, 0);
  await expect.poll(bottomOf(choice)).toBeGreaterThan(560);
});

test('controls clear the notch and the home bar, once', async ({ shop, phoneOf }) => {
  await shop.chat('telegram', { name: 'Lina' });
  const page = await phoneOf('somchai');
  const browser = await page.context().newCDPSession(page);
  const setInsets = (insets) => browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const edgeOf = (control, edge) => () =>
    control.evaluate((element, name) => element.getBoundingClientRect()[name], edge);
  const expectAboveHomeBar = (control) =>
    expect.poll(edgeOf(control, 'bottom')).toBeLessThanOrEqual(844 - 34);
  const button = (name) => page.getByRole('button', { name });

  await setInsets({ top: 59, bottom: 34 });
  await expectAboveHomeBar(page.getByRole('tab', { name: 'Inbox' }));
  await openChat(page, 'Lina');
  await expect.poll(edgeOf(button('Back'), 'top')).toBeGreaterThanOrEqual(59);
  await expectAboveHomeBar(box(page));
  await page.getByRole('link', { name: /^Customer page/ }).click();
  await button('Add task').click();
  await button(/^Assignee/).click();
  await expectAboveHomeBar(page.getByRole('dialog').getByRole('radio').last());

  await page.goto(`${shop.url}/app/reports`);
  await expect(button(/^Telegram/).last()).toBeAttached();
  const lastRow = page.getByRole('button').last();
  await expect(async () => {
    await lastRow.evaluate((row) => row.scrollIntoView());
    expect(await edgeOf(lastRow, 'bottom')()).toBeLessThanOrEqual(844 - 34);
  }).toPass({ timeout: 20_000 });

  await page.goto(shop.url);
  await page.setViewportSize({ width: 932, height: 430 });
  await setInsets({ left: 59, right: 59, bottom: 21 });
  await expect.poll(edgeOf(page.getByRole('tab', { name: 'Inbox' }), 'left')).toBe(59);
  const railEnd = await edgeOf(page.getByRole('tablist'), 'right')();
  await expect.poll(edgeOf(inboxRow(page, 'Lina'), 'left')).toBe(railEnd);
});
