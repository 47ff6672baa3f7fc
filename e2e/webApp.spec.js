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
const untilKept = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

/** Waits without asking the old worker for anything, since the new one waits for it to be idle. */
async function upgrade(server, page) {
  const before = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  server.upgrade();
  const isReplaced = (worker) => navigator.serviceWorker.controller !== worker;
  await page.waitForFunction(isReplaced, before, { polling: 100, timeout: 90_000 });
  await untilKept(page);
}

test('the app can be installed, and Settings shows how', async ({ shop, phoneOf }) => {
  const mai = await phoneOf('mai');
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

test('a tab chimes until that is turned off, and counts unread chats in its title', async ({
  shop,
  phoneOf,
}) => {
  const mai = await phoneOf('mai');
  await mai.evaluate(() => {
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
