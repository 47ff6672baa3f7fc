import { expect, inboxRow, sendReply, shown, test } from './support.js';
import { button, choose, openChat } from './teamwork.js';
import { readAll } from './timeline.js';

const writeBurst = (chat) =>
  Promise.all(Array.from({ length: 20 }, (_, n) => chat.write(`Item ${n}\nsize M\nblue`)));

test('a chat follows a burst, as it opens and later', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('whatsapp', { name: 'Lina' });
  await readAll(shop, lina);
  const mai = await phoneOf('mai');
  await openChat(mai, 'Lina');

  for (const last of ['That is all', 'And these']) {
    await writeBurst(lina);
    await lina.write(last);
    await expect(shown(mai, last)).toBeInViewport({ ratio: 1 });
  }
});

test('what arrives while a chat is scrolled up is unread, blocks a Close and holds a reply', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp', { name: 'Lina' });
  await shop.mai.reply(lina.id, 'Hello Lina');
  await writeBurst(lina);
  await readAll(shop, lina);
  const mai = await phoneOf('mai');
  const unread = async () => (await shop.mai.get(`/conversations/${lina.id}`)).body.unreadCount;
  const toNewest = button(mai, 'Go to the newest');
  await openChat(mai, 'Lina');
  await expect.poll(unread).toBe(0);
  await mai.mouse.move(200, 400);
  await expect(async () => {
    await mai.mouse.wheel(0, -400);
    await expect(toNewest).toBeVisible({ timeout: 500 });
  }).toPass();

  await lina.write('Cancel my order');
  await expect(toNewest.locator('..')).toHaveText('1');
  await button(mai, 'Status: Open').click();
  await choose(mai, 'Closed');
  await expect(mai.getByText('The customer has written again')).toBeVisible();
  expect(await unread()).toBe(1);

  await shop.somchai.reply(lina.id, 'It is cancelled');
  await expect(toNewest.locator('..')).toHaveText('2');
  await sendReply(mai, 'It ships today');
  await expect(button(mai, 'Send anyway')).toBeInViewport();
  await expect(toNewest).toBeHidden();
  await expect.poll(lina.replies).toEqual(['Hello Lina', 'It is cancelled']);
});

test('rows that change places keep the order that the Tab key follows', async ({
  shop,
  phoneOf,
}) => {
  const guests = [];
  for (let n = 0; n < 5; n += 1) guests.push(await shop.chat('whatsapp', { name: `Guest ${n}` }));
  const mai = await phoneOf('mai');
  await inboxRow(mai, 'Guest 3').focus();

  for (const n of [1, 0, 2]) await guests[n].write('Me again');

  await expect(mai.getByRole('button', { name: /^Guest/ })).toContainText(
    [2, 0, 1, 4, 3].map((n) => `Guest ${n}`),
  );
  await expect(inboxRow(mai, 'Guest 3')).toBeFocused();
});
