import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, inboxRow, openChat, sendReply, shown, test } from './support.js';
import { escapeSheet } from './moments.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function pick(page, source, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await choosing).setFiles(file);
}

const pdf = { name: 'Menu.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4 menu') };

test('a large photo is shown first, then goes scaled down with its caption', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  const create = { width: 3200, height: 2400, channels: 3, background: '#2f6fb5' };
  const buffer = await sharp({ create }).jpeg().toBuffer();

  await button(mai, 'Attach').click();
  await pick(mai, 'Choose a photo', { name: 'kettle.jpeg', mimeType: 'image/jpeg', buffer });
  await expect(mai.getByRole('img', { name: 'kettle.jpg' })).toBeVisible();
  await mai.getByRole('textbox', { name: 'Message' }).fill('The blue one');
  await button(mai, 'Send').click();

  await lina.untilReply('The blue one');
  expect(lina.received()).toMatchObject([{ file: { type: 'photo' } }]);
  const [photo] = (await shop.mai.get(`/conversations/${lina.id}/messages`)).body.items.flatMap(
    ({ attachments }) => attachments,
  );
  expect(photo.width * photo.height).toBeLessThanOrEqual(4_000_000);
  await expect(button(mai, 'Open photo')).toBeVisible();
});

test("a file in a colleague's chat asks first, and is kept if the answer is no", async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp');
  await shop.dara.post(`/conversations/${lina.id}/messages`, { clientId: 'k1', text: 'Hi' });
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');

  await button(mai, 'Attach').click();
  await pick(mai, /^Choose a file/, pdf);
  await button(mai, 'Send').click();
  await button(mai, 'Cancel').click();
  await button(mai, 'Send').click();
  await button(mai, 'Send reply').click();

  await expect
    .poll(() => lina.received().map(({ file }) => file?.name))
    .toEqual([undefined, 'Menu.pdf']);
  await expect(button(mai, /Menu\.pdf.*Open file/)).toBeVisible();
});

test('each channel offers only what it takes, and says why a file cannot go', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('whatsapp', { name: 'Lina', phone: '+84901234567' });
  await shop.chat('tiktok', { name: 'Bopha' });
  const mai = await openChat(await phoneOf('mai'), 'Lina');
  const sheet = mai.getByRole('dialog');
  // On disk, since bytes reach the page as text, which for so many takes seconds.
  const largeVideo = join(shop.storage.folder, 'a.mp4');
  writeFileSync(largeVideo, Buffer.alloc(16_000_001));
  const refusals = [
    [{ ...pdf, name: 'all.zip', mimeType: 'application/zip' }, 'WhatsApp does not take this kind'],
    [{ ...pdf, buffer: Buffer.alloc(0) }, 'That file is empty'],
    [largeVideo, 'limit is 16 MB'],
    [{ ...pdf, name: 'a.heic', mimeType: 'image/heic' }, 'That photo could not be read'],
  ];

  await button(mai, 'Attach').click();
  for (const [file, reason] of refusals) {
    await pick(mai, /^Choose a file/, file);
    await expect(sheet.getByRole('alert')).toContainText(reason);
  }
  await expect(button(sheet, 'Ask for phone number')).toHaveCount(0);
  await escapeSheet(mai);
  await button(mai, 'Back').click();

  await openChat(mai, 'Bopha');
  await button(mai, 'Attach').click();
  await expect(sheet.getByRole('button')).toHaveText(['', 'Take a photo', 'Choose a photo']);
});

test('a message is quoted by keyboard or long press, and only the next reply carries it', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram', undefined, 'Is the kettle in stock?');
  const asked = lina.latest();
  const mai = await openChat(await phoneOf('mai', { hasTouch: true }), 'Lina Tran');

  await button(mai, 'More actions').press('Enter');
  await button(mai, 'Quote in reply').press('Enter');
  await expect(mai.getByRole('textbox', { name: 'Message' })).toBeFocused();
  await button(mai, 'Remove quote').click();
  await expect(shown(mai, 'Replying to Lina Tran')).toHaveCount(0);

  const { x, y } = await shown(mai, 'Is the kettle in stock?').boundingBox();
  const screen = await mai.context().newCDPSession(mai);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 20, y: y + 10 });
  await expect(button(mai, 'Quote in reply')).toBeVisible();
  await touch('touchEnd');
  await button(mai, 'Quote in reply').click();
  await sendReply(mai, 'Yes');
  await sendReply(mai, 'Anything else?');

  await lina.untilReply('Anything else?');
  expect(lina.received().map(({ quoteId }) => quoteId && String(quoteId))).toEqual([
    String(asked.id),
    undefined,
  ]);
  await expect(button(mai, /Replying to Lina Tran.*Is the kettle in stock/)).toBeVisible();
});

test('a quote leads back to its message', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('telegram', undefined, 'My address is 12 Le Loi');
  const first = lina.latest();
  for (let line = 1; line <= 30; line++) await lina.write(`Line ${line}`);
  await lina.write({ text: 'As I said', quoteId: first.id });
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');

  await button(mai, /Replying to Lina Tran/).click();
  await expect(shown(mai, 'Line 1')).toBeInViewport();
  await expect(button(mai, 'Go to the newest')).toBeVisible();
});

test('a customer without a number is asked for it', async ({ shop, phoneOf }) => {
  const niran = await shop.chat('telegram', { name: 'Niran' });
  const mai = await openChat(await phoneOf('mai'), 'Niran');

  await button(mai, 'Attach').click();
  await button(mai, 'Ask for phone number').click();
  await button(mai, 'Send request').click();

  await expect.poll(niran.received).toMatchObject([{ asksPhone: true }]);
  await niran.sharePhone('+84901110022');
  await expect(mai.getByRole('link', { name: /84901110022/ })).toBeVisible();
  await button(mai, 'Attach').click();
  await expect(button(mai, 'Choose a photo')).toBeVisible();
  await expect(button(mai, 'Ask for phone number')).toHaveCount(0);
});

test("the counter follows the channel's limit", async ({ shop, phoneOf }) => {
  await shop.chat('messenger');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  const box = mai.getByRole('textbox', { name: 'Message' });

  await box.fill('a'.repeat(1999));
  await expect(shown(mai, '1,999 / 1,999')).toBeVisible();
  await expect(button(mai, 'Send')).toBeEnabled();
  await box.fill('a'.repeat(2000));
  await expect(shown(mai, '2,000 / 1,999')).toBeVisible();
  await expect(button(mai, 'Send')).toBeDisabled();
});

test('a message that is still waiting for the network can be discarded', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  await expect(shown(mai, 'Hello')).toBeVisible();
  await shop.stopServer();
  await sendReply(mai, 'Wrong price');
  await expect(shown(mai, 'Sending')).toBeVisible();

  await button(mai, 'More actions').last().click();
  await button(mai, 'Discard').click();
  await shop.restart();
  await sendReply(mai, 'Right price');

  await expect.poll(lina.replies).toEqual(['Right price']);
});

test("WhatsApp's window counts down, then offers templates without blocking a reply", async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp');
  const [{ replyWindowEndsAt }] = await shop.mai.inbox();
  const mai = await phoneOf('mai');
  const turnClocks = (minutesLeft) =>
    mai.clock.setFixedTime(Date.parse(replyWindowEndsAt) - minutesLeft * MINUTE);

  await expect(inboxRow(mai, 'Lina Tran')).not.toContainText('left');
  await turnClocks(30);
  await mai.reload();
  await expect(inboxRow(mai, 'Lina Tran')).toContainText('30 min left');
  await openChat(mai, 'Lina Tran');
  await expect(shown(mai, '30 min left')).toBeVisible();

  shop.passTime(DAY + MINUTE);
  await turnClocks(-1);
  await mai.clock.fastForward(15_000);
  await expect(shown(mai, /^The reply window has closed/)).toBeVisible();
  await sendReply(mai, 'Still there?');
  await expect(mai.getByRole('alert').filter({ hasText: /24 hours/ })).toBeVisible();

  await button(mai, 'Templates').click();
  await button(mai, /^Order ready · en/).click();
  await mai.getByLabel('Field 1').fill(' Lina ');
  await expect(shown(mai, 'Hello Lina, your order [Field 2] is ready for pickup.')).toBeVisible();
  await button(mai, 'Send template').click();
  await expect(shown(mai, 'Fill in every field of the template')).toBeVisible();
  await mai.getByLabel('Field 2').fill('$& 17');
  await button(mai, 'Send template').click();

  await lina.untilReply('Hello Lina, your order $& 17 is ready for pickup.');
  await expect(shown(mai, 'Template · order_ready')).toBeVisible();
});
