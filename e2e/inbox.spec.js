import { expect, inboxRow, sendReply, shown, test } from './support.js';
import { button, choose, openChat, replyBox } from './teamwork.js';
import { readAll } from './timeline.js';

const WIDE = { viewport: { width: 1280, height: 800 } };
const title = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 });
const heightOf = async (locator) => (await locator.boundingBox()).height;

test('a wide screen shows list and chat side by side, with addresses, Back and reload', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram', { name: 'Lina' });
  const niran = await shop.chat('telegram', { name: 'Niran' });
  const mai = await phoneOf('mai', WIDE);
  await expect(shown(mai, 'Choose a conversation')).toBeVisible();

  await openChat(mai, 'Lina');
  await openChat(mai, 'Niran');
  await expect(mai).toHaveURL(new RegExp(niran.id));
  await mai.goBack();
  await expect(title(mai, 'Lina')).toBeVisible();
  await mai.reload();
  await expect(title(mai, 'Lina')).toBeVisible();
  await expect(inboxRow(mai, 'Niran')).toBeVisible();

  await mai.goto(`${shop.url}/app/conversations/${niran.id}`);
  await expect(title(mai, 'Niran')).toBeVisible();
  await expect(inboxRow(mai, 'Lina')).toBeVisible();

  await mai.setViewportSize({ width: 390, height: 844 });
  await expect(mai).toHaveURL(`${shop.url}/app/conversations/${niran.id}`);
  await button(mai, 'Back').click();
  await openChat(mai, 'Lina');
  await expect(mai).toHaveURL(`${shop.url}/app/conversations/${lina.id}`);
  await mai.goBack();
  await expect(inboxRow(mai, 'Lina')).toBeVisible();
});

test('Enter sends, but not with Shift or while an input method is composing', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram', { name: 'Lina' });
  const mai = await phoneOf('mai', WIDE);
  await openChat(mai, 'Lina');
  const box = replyBox(mai);

  await box.fill('Chào');
  await box.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await box.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await box.press('Shift+Enter');
  await box.pressSequentially('Lina');
  await box.press('Enter');

  await expect.poll(lina.replies).toEqual(['Chào\nLina']);
  await expect(box).toHaveValue('');
  await expect(box).toBeFocused();
});

test('each chat keeps its own draft, and a note never turns into a reply', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Lina' });
  const niran = await shop.chat('telegram', { name: 'Niran' });
  const mai = await phoneOf('mai', WIDE);
  const noteBox = mai.getByRole('textbox', { name: 'Note for the team' });
  await openChat(mai, 'Lina');
  await replyBox(mai).fill('Your address is 12 Le Loi');

  await openChat(mai, 'Niran');
  await expect(replyBox(mai)).toHaveValue('');
  await choose(mai, 'Note');
  await noteBox.fill('Pays late');
  await expect(inboxRow(mai, 'Lina')).toContainText('Draft');

  await mai.goto(`${shop.url}/app/conversations/${niran.id}`);
  await expect(noteBox).toHaveValue('Pays late');
  await choose(mai, 'Reply');
  await expect(replyBox(mai)).toHaveValue('');
  await openChat(mai, 'Lina');
  await expect(replyBox(mai)).toHaveValue('Your address is 12 Le Loi');
});

test('the box, Send and the last message stay in sight above a keyboard', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram', { name: 'Lina' });
  for (let n = 1; n <= 20; n += 1) await lina.write(`Line ${n}`);
  await readAll(shop, lina);
  const mai = await phoneOf('mai', { viewport: { width: 360, height: 740 } });
  await openChat(mai, 'Lina');
  const box = replyBox(mai);
  await expect(shown(mai, 'Line 20')).toBeInViewport();
  expect(await heightOf(box)).toBe(44);

  await box.fill('1\n2\n3\n4\n5');
  // A browser makes room for its keyboard by shrinking the page.
  for (const height of [440, 740, 440]) {
    await mai.setViewportSize({ width: 360, height });
    for (const part of [box, button(mai, 'Send'), shown(mai, 'Line 20')])
      await expect(part).toBeInViewport({ ratio: 1 });
  }
  expect(await heightOf(box)).toBe(140);

  await button(mai, 'Send').click();
  await expect.poll(() => heightOf(box)).toBe(44);
  await lina.write('Line 21');
  await expect(shown(mai, 'Line 21')).toBeInViewport({ ratio: 1 });
});

test('older messages load without a jump, and sending returns to the newest', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp', { name: 'Lina' }, 'Line 1');
  for (let n = 2; n <= 90; n += 1) await lina.write(`Line ${n}`);
  await readAll(shop, lina);
  const mai = await phoneOf('mai');
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await mai.route(/before=51/, (route) => gate.then(() => route.continue()));
  const scrollUpTo = (text) =>
    expect(async () => {
      await mai.mouse.wheel(0, -2000);
      await expect(shown(mai, text)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50] });
  await openChat(mai, 'Lina');
  await shown(mai, 'Line 90').hover();

  await scrollUpTo('Line 51');
  letThrough();
  await expect(shown(mai, 'Line 50')).toBeAttached();
  await expect(shown(mai, 'Line 55')).toBeInViewport();
  await scrollUpTo('Line 1');

  await sendReply(mai, 'Back to now');
  await expect(shown(mai, 'Back to now')).toBeInViewport();
});

test('the list pages to its end, and a new message brings an old chat to the top', async ({
  shop,
  phoneOf,
}) => {
  const oldest = await shop.chat('whatsapp', { name: 'Oldest' });
  for (let n = 1; n <= 70; n += 1)
    await shop.customer('whatsapp', { name: `Guest ${n}` }).write('Hi');
  const mai = await phoneOf('mai');
  await expect(mai.getByRole('radio', { name: 'All 71' })).toBeVisible();
  await inboxRow(mai, 'Guest 70').hover();

  await expect(async () => {
    await mai.mouse.wheel(0, 3000);
    await expect(inboxRow(mai, 'Oldest')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  // Only the rows that are near stay in the page.
  await expect(inboxRow(mai, 'Guest 40')).toHaveCount(0);

  await choose(mai, 'Unassigned');
  await expect(inboxRow(mai, 'Guest 70')).toBeInViewport();
  await oldest.write('Me again');
  await expect(inboxRow(mai, 'Oldest')).toBeInViewport({ ratio: 1 });

  // The keys go on scrolling after the focused row has left the page.
  await inboxRow(mai, 'Oldest').focus();
  await expect(async () => {
    await mai.keyboard.press('PageDown');
    await expect(inboxRow(mai, 'Guest 2')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
});

test('search finds closed chats and any script, the same offline', async ({ shop, phoneOf }) => {
  const hong = await shop.chat('whatsapp', { name: 'Đặng Thị Hồng', phone: '+84901234567' });
  for (const name of ['สมชาย ใจดี', 'សុខា']) await shop.chat('telegram', { name });
  await shop.mai.patch(`/conversations/${hong.id}`, { status: 'closed' });
  const mai = await phoneOf('mai');
  const rows = mai.getByRole('button', { name: /, (WhatsApp|Telegram),/ });
  await expect(rows).toHaveCount(2);

  async function searchForEach() {
    const found = {
      'dang hong': [/Hồng/],
      '0901 234': [/Hồng/],
      ชาย: [/สมชาย/],
      សុខា: [/សុខា/],
      '%': [],
    };
    for (const [typed, names] of Object.entries(found)) {
      await mai.getByRole('searchbox').fill(typed);
      await expect(rows).toHaveText(names);
    }
    await expect(shown(mai, 'No results')).toBeVisible();
  }

  await searchForEach();
  await shop.stopServer();
  await expect(mai.getByText('You are offline')).toBeVisible();
  await searchForEach();
});
