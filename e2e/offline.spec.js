import sharp from 'sharp';
import { nextConnection } from './moments.js';
import { expect, inboxRow, sendReply, shown, test } from './support.js';

const banner = (page) => page.getByText(/^You are offline/).filter({ visible: true });
const box = (page) => page.getByRole('textbox', { name: 'Message' });

/** Our server cannot be reached, while the browser believes it is online and can load the page. */
async function cutOff(context) {
  let isCut = true;
  await context.route(
    ({ pathname, protocol }) => protocol !== 'blob:' && !pathname.startsWith('/app'),
    (route) => (isCut ? route.abort() : route.continue()),
  );
  await context.routeWebSocket('**/socket', (socket) =>
    isCut ? socket.close() : socket.connectToServer(),
  );
  return () => (isCut = false);
}

async function openChat(shop, phoneOf) {
  const lina = await shop.chat('telegram', { name: 'Lina' }, 'Any oolong?');
  const page = await phoneOf('mai');
  await inboxRow(page, 'Lina').click();
  await expect(box(page)).toBeVisible();
  await expect(shown(page, 'Any oolong?')).toBeVisible();
  return { lina, page };
}

test('a reply written offline shows as sending, and is sent once on reconnecting', async ({
  shop,
  phoneOf,
}) => {
  const { lina, page } = await openChat(shop, phoneOf);
  await page.context().setOffline(true);
  await expect(banner(page)).toHaveCount(1);

  await sendReply(page, 'Two boxes');
  await expect(shown(page, 'Sending')).toBeVisible();
  await page.context().setOffline(false);

  await expect(shown(page, 'Sent')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
  await expect(shown(page, 'Two boxes')).toHaveCount(1);
  expect(lina.replies()).toEqual(['Two boxes']);
});

test('a cold start without the server shows 30 chats and their history under one banner', async ({
  shop,
  phoneOf,
}) => {
  const page = await phoneOf('mai', { viewport: { width: 390, height: 3200 } });
  for (let n = 1; n <= 30; n += 1)
    await shop.customer('telegram', { name: `Guest ${n}` }).write(`Question ${n}`);
  const rows = page.getByRole('button', { name: /^Guest \d+,/ });
  await expect(rows).toHaveCount(30);

  await cutOff(page.context());
  await page.reload();
  await expect(banner(page)).toHaveCount(1);
  await expect(rows).toHaveCount(30);

  await inboxRow(page, 'Guest 7').click();
  await expect(box(page)).toBeVisible();
  await expect(shown(page, 'Question 7')).toBeVisible();
  await expect(banner(page)).toHaveCount(1);
});

test("two tabs keep each other's replies and drafts, and nothing is sent twice", async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Niran' });
  const { lina, page: first } = await openChat(shop, phoneOf);
  const reconnect = await cutOff(first.context());
  await first.reload();
  const second = await first.context().newPage();
  await second.goto(first.url());

  await sendReply(first, 'One');
  await expect(shown(second, 'Sending')).toHaveCount(1);
  await expect(box(second)).toHaveValue('');
  await sendReply(second, 'Two');
  await expect(shown(first, 'Sending')).toHaveCount(2);
  await expect(box(first)).toHaveValue('');
  await box(first).fill('Draft for Lina');
  await second.getByRole('button', { name: 'Back' }).click();
  await inboxRow(second, 'Niran').click();
  await box(second).fill('Draft for Niran');
  await Promise.all([first.reload(), second.reload()]);
  await expect(box(first)).toHaveValue('Draft for Lina');
  await expect(box(second)).toHaveValue('Draft for Niran');

  reconnect();
  await expect(shown(first, 'Sending')).toHaveCount(0);
  await expect.poll(lina.replies).toEqual(['One', 'Two']);
});

test('a photo queued without the server outlasts a reload', async ({ shop, phoneOf }) => {
  const { lina, page } = await openChat(shop, phoneOf);
  const reconnect = await cutOff(page.context());
  await page.reload();
  const create = { width: 64, height: 48, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).png().toBuffer();
  await page.getByRole('button', { name: 'Attach' }).click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await choosing).setFiles({ name: 'tea.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(shown(page, 'Sending')).toBeVisible();

  await page.reload();
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 64);
  reconnect();
  await expect(shown(page, 'Sent')).toBeVisible();
  expect(lina.replies()).toHaveLength(1);
});

test('after a reset, the open screens load again by themselves', async ({ shop, phoneOf }) => {
  const { lina, page } = await openChat(shop, phoneOf);
  await page.context().setOffline(true);
  await expect(banner(page)).toHaveCount(1);
  await lina.write('And jasmine?');
  const { cursor } = (await shop.mai.get('/events/latest')).body;
  await shop.server.context.store.transaction(shop.organization.id, ({ events }) =>
    events.removeThrough(cursor),
  );

  await page.context().setOffline(false);
  await expect(shown(page, 'And jasmine?')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(inboxRow(page, 'Lina')).toContainText('And jasmine?');
});

test('a server error keeps the list and offers Retry', async ({ shop, phoneOf }) => {
  await shop.chat('telegram', { name: 'Lina' });
  const page = await phoneOf('mai');
  await expect(inboxRow(page, 'Lina')).toBeVisible();
  const isList = ({ pathname }) => pathname === '/conversations';
  await page.route(isList, (route) => route.fulfill({ status: 500 }));
  // Connecting tries a failed list again by itself.
  const connected = nextConnection(page);
  await page.reload();
  await connected;

  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(retry).toBeVisible();
  await expect(inboxRow(page, 'Lina')).toBeVisible();
  await page.unroute(isList);
  await retry.click();
  await expect(retry).toHaveCount(0);
});

test('replies are sent from a page without a secure context', async ({ shop, phoneOf }) => {
  const { lina, page } = await openChat(shop, phoneOf);
  await page.addInitScript(() => {
    delete Crypto.prototype.randomUUID;
    delete Crypto.prototype.subtle;
    delete Navigator.prototype.locks;
  });
  await page.reload();

  await sendReply(page, 'Two boxes');
  await expect.poll(lina.replies).toEqual(['Two boxes']);
});
