import { picture, samples } from '../simulator/samples.js';
import { expect, openChat, shown, test } from './support.js';
import { button, choose } from './teamwork.js';
import { lengthen } from './timeline.js';
import { escapeSheet } from './moments.js';

test('older pages come with a sign, and move nothing', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('whatsapp');
  await lengthen(shop, lina, 160);
  const mai = await phoneOf('mai');
  const held = [];
  await mai.route(/before=/, (route) => held.push(route));
  await openChat(mai, 'Lina Tran');
  await expect(shown(mai, 'Line 160')).toBeInViewport();
  await mai.mouse.move(200, 400);

  for (const first of [121, 81, 41]) {
    await expect(async () => {
      await mai.mouse.wheel(0, -3000);
      const sign = mai.getByRole('progressbar', { name: 'Loading more messages' });
      await expect(sign).toBeInViewport({ ratio: 0.9, timeout: 1000 });
    }).toPass();
    const line = shown(mai, `Line ${first}`);
    await line.click({ trial: true });
    const before = await line.boundingBox();
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await held.shift().continue();
    await expect(shown(mai, `Line ${first - 1}`)).toBeAttached();
    await lina.write('And another');
    await expect(shown(mai, 'And another')).toHaveCount((161 - first) / 40);
    expect(Math.abs((await line.boundingBox()).y - before.y)).toBeLessThan(1);
  }
});

test('a chat opens at its first unread message, and is read as far as it is scrolled', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp');
  await lengthen(shop, lina, 30);
  for (let n = 1; n <= 70; n += 1) await lina.write(`New ${n}`);
  const unread = async () => (await shop.mai.get(`/conversations/${lina.id}`)).body.unreadCount;
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');

  await expect(shown(mai, 'New messages')).toBeInViewport();
  await expect(shown(mai, 'New 1')).toBeInViewport();
  await expect.poll(unread).toBeLessThan(70);
  expect(await unread()).toBeGreaterThan(40);

  await button(mai, 'Go to the newest').click();
  await expect(shown(mai, 'New 70')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});

test('a quote of an old message opens the chat there, without what came since', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram', undefined, 'My address is 12 Le Loi');
  const first = lina.latest();
  await lengthen(shop, lina, 300);
  await lina.write({ text: 'As I said', quoteId: first.id });
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');

  await mai.getByRole('button', { name: /Replying to Lina Tran/ }).click();
  await expect(shown(mai, 'Line 2')).toBeInViewport();
  await expect(shown(mai, 'Line 150')).toHaveCount(0);
  await mai.mouse.move(200, 400);
  await expect(async () => {
    await mai.mouse.wheel(0, 600);
    await expect(shown(mai, 'Line 60')).toBeAttached({ timeout: 500 });
  }).toPass();

  await button(mai, 'Go to the newest').click();
  await expect(shown(mai, 'As I said')).toBeInViewport();
  await expect(button(mai, 'Go to the newest')).toBeHidden();
});

test('photos form a grid whose viewer swipes, and it and a voice note outlast more photos', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  const tiles = button(mai, 'Open photo');
  const viewer = mai.getByRole('dialog', { name: 'Photo' });
  const file = await picture();
  const sendPhotos = async (count) => {
    for (let n = 0; n < count; n += 1) await lina.write({ file });
  };
  await lina.write(await samples.voice());
  await sendPhotos(2);
  await expect(tiles).toHaveCount(2);
  expect((await tiles.first().boundingBox()).y).toBe((await tiles.last().boundingBox()).y);

  await mai.getByRole('button', { name: 'Play: Voice message' }).click();
  await tiles.first().click();
  await sendPhotos(12);
  await expect(viewer).toContainText('1 of 14');
  await mai.mouse.move(300, 400);
  await mai.mouse.down();
  await mai.mouse.move(100, 400, { steps: 4 });
  await mai.mouse.up();
  await expect(viewer).toContainText('2 of 14');
  await mai.keyboard.press('ArrowRight');
  await expect(viewer).toContainText('3 of 14');
  await escapeSheet(mai);
  // Only a recording that has played to its end shows its length beside 0:00.
  await expect(mai.getByRole('button', { name: /Voice message/ })).toContainText('0:00 / 0:03');
});

test('a chat that is scrolled by a few pixels is still at its end', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('whatsapp');
  await lengthen(shop, lina, 12);
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  const last = shown(mai, 'Line 12');
  const { y } = await last.boundingBox();
  await mai.mouse.move(200, 400);
  await mai.mouse.wheel(0, -8);
  await expect.poll(async () => (await last.boundingBox()).y).toBeGreaterThan(y);

  await lina.write('Thank you');
  await expect(shown(mai, 'Thank you')).toBeInViewport({ ratio: 1 });
  await expect(button(mai, 'Go to the newest')).toBeHidden();
  await button(mai, 'Status: Open').click();
  await choose(mai, 'Closed');
  await expect
    .poll(async () => (await shop.mai.get(`/conversations/${lina.id}`)).body.status)
    .toBe('closed');
});
