import { addWalkIn, postOrder } from '../server/test/support/records.js';
import { expect, openTab, test } from './support.js';
import { button, openChat, replyBox } from './teamwork.js';
import { edit, escapeSheet, untilDrawn } from './moments.js';

const LAPTOP = { viewport: { width: 1280, height: 800 } };
const details = (page) => page.getByRole('complementary', { name: 'Details' });
const chatWith = (page, name) => page.getByRole('link', { name: `Customer page of ${name}` });
const said = (page, text) => page.getByText(text, { exact: true }).last();

test('a laptop edits the customer beside the chat, and asks before dropping what was typed', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Niran' });
  await shop.chat('telegram', { name: 'Lina' }, 'Two boxes please');
  const page = await phoneOf('mai', LAPTOP);
  const pane = details(page);
  const name = pane.getByRole('textbox', { name: 'Name', exact: true });
  await openChat(page, 'Lina');

  await button(pane, 'Edit customer').click();
  await name.fill('Lina Tran');
  await button(pane, 'Save').click();
  await expect(chatWith(page, 'Lina Tran')).toBeVisible();
  await button(page, 'New order').click();
  await expect(pane.getByRole('heading', { name: 'New order' })).toBeVisible();
  await expect(replyBox(page)).toBeVisible();
  await button(pane, 'Back').click();

  await button(pane, 'Edit customer').click();
  await edit(name, 'Lina T');
  await page.getByRole('button', { name: /^Niran,/ }).click();
  await button(page, 'Keep editing').click();
  await button(pane, 'Save').click();
  await expect(page.getByRole('button', { name: /^Lina T,/ })).toBeVisible();
  await expect(pane.getByRole('heading', { name: 'Niran' })).toBeVisible();
});

test('a typed form outlasts a resize, and in a sheet asks before another chat opens', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Niran' });
  await shop.chat('telegram', { name: 'Lina' });
  const page = await phoneOf('mai', LAPTOP);
  const name = page.getByRole('textbox', { name: 'Name', exact: true });
  const niran = page.getByRole('button', { name: /^Niran,/ });
  await openChat(page, 'Lina');
  await button(page, 'Edit customer').click();
  await edit(name, 'Lina T');
  await page.setViewportSize({ width: 1000, height: 800 });
  await button(page, 'Save').click();
  await expect(chatWith(page, 'Lina T')).toBeVisible();
  await expect(details(page)).toBeHidden();

  await chatWith(page, 'Lina T').click();
  await button(page, 'Edit customer').click();
  await edit(name, 'Lina Tran');
  await niran.click();
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('Lina Tran');
  await niran.click();
  await button(page, 'Discard').click();
  await expect(chatWith(page, 'Niran')).toBeVisible();

  for (const width of [390, 1280]) {
    await chatWith(page, 'Niran').click();
    await button(page, 'Edit customer').click();
    await edit(name, `Niran ${width}`);
    await page.setViewportSize({ width, height: 800 });
    await untilDrawn(page);
    await button(page, 'Save').click();
    await expect(chatWith(page, `Niran ${width}`)).toBeVisible();
    await expect(page).toHaveURL(width === 390 ? /conversations\// : /conversationId=/);
  }
});

test('on a phone the order form leaves the chat readable', async ({ shop, phoneOf }) => {
  await shop.chat('telegram', { name: 'Lina' }, '12 Hang Bac, Hanoi');
  const page = await phoneOf('mai');
  await openChat(page, 'Lina');
  await button(page, 'New order').click();
  const note = details(page).getByLabel('Delivery note');
  await note.fill('Leave at gate');
  await expect(said(page, '12 Hang Bac, Hanoi').filter({ visible: true })).toBeInViewport();

  await button(page, 'Show the whole conversation').click();
  await expect(replyBox(page)).toBeVisible();
  await button(page, 'Show the details again').click();
  await expect(note).toHaveValue('Leave at gate');
});

test('in an older phone browser, Back still steps out of the sheet before the chat', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Lina' });
  const page = await phoneOf('mai');
  await page.addInitScript(() => (globalThis.navigation = undefined));
  await page.reload();
  await openChat(page, 'Lina');
  const address = page.url();
  async function goBackInChat() {
    await page.goBack();
    await expect(page).toHaveURL(address);
  }
  await chatWith(page, 'Lina').click();
  await button(page, 'Edit customer').click();
  await edit(page.getByRole('textbox', { name: 'Name', exact: true }), 'Lina T');

  await goBackInChat();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'Edit customer')).toBeVisible();
  await goBackInChat();
  await expect(replyBox(page)).toBeVisible();
  await page.goBack();
  await expect(chatWith(page, 'Lina')).toBeHidden();

  await openChat(page, 'Lina');
  await button(page, 'New order').click();
  await expect(details(page)).toBeVisible();
  await button(page, 'Back').first().click();
  await expect(chatWith(page, 'Lina')).toBeHidden();
});

for (const width of [390, 1000]) {
  test(`after a reload at ${width} points, Back closes one sheet at a time`, async ({
    shop,
    phoneOf,
  }) => {
    await shop.chat('telegram', { name: 'Lina' });
    const page = await phoneOf('mai', { viewport: { width, height: 800 } });
    await openChat(page, 'Lina');
    await page.reload();
    await button(page, 'New order').click();
    await expect(page.getByLabel('Item name')).toBeVisible();
    await button(page, 'Conversation options').click();
    const address = page.url();

    for (const sheet of [page.getByRole('dialog'), details(page)]) {
      await expect(sheet).toBeVisible();
      await page.goBack();
      await expect(sheet).toBeHidden();
      await expect(page).toHaveURL(address);
    }
    await expect(replyBox(page)).toBeVisible();
  });
}

test('the keyboard works the Inbox', async ({ shop, phoneOf }) => {
  const niran = await shop.chat('telegram', { name: 'Niran' });
  const lina = await shop.chat('telegram', { name: 'Lina' });
  const page = await phoneOf('mai', LAPTOP);
  const { keyboard } = page;
  await expect(page.getByRole('button', { name: /^Lina,/ })).toBeVisible();

  for (const [key, name] of [
    ['j', 'Lina'],
    ['j', 'Niran'],
    ['k', 'Lina'],
  ]) {
    await keyboard.press(key);
    await expect(chatWith(page, name)).toBeVisible();
  }
  for (const [key, name] of [
    ['Shift+?', 'Keyboard shortcuts'],
    ['a', 'Assign'],
  ]) {
    await keyboard.press(key);
    await expect(page.getByRole('dialog', { name })).toBeVisible();
    await escapeSheet(page);
  }
  await keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await keyboard.press('Escape');
  await keyboard.press('n');
  await expect(page.getByRole('textbox', { name: 'Note for the team' })).toBeFocused();
  await keyboard.press('Escape');

  await keyboard.press('r');
  await expect(replyBox(page)).toBeFocused();
  await keyboard.type('take a jar');
  await keyboard.press('Control+Enter');
  await expect(chatWith(page, 'Niran')).toBeVisible();
  await expect.poll(lina.replies).toEqual(['take a jar']);
  await keyboard.press('e');
  await expect.poll(async () => (await shop.mai.conversation(niran.id)).status).toBe('closed');
});

test('Alt and an arrow work while typing, and with one-key shortcuts off', async ({
  shop,
  phoneOf,
}) => {
  const niran = await shop.chat('telegram', { name: 'Niran' });
  await shop.chat('telegram', { name: 'Lina' });
  const page = await phoneOf('mai', LAPTOP);
  const { keyboard } = page;
  await openChat(page, 'Lina');
  await replyBox(page).fill('One moment');
  await keyboard.press('Alt+ArrowDown');
  await expect(chatWith(page, 'Niran')).toBeVisible();

  await keyboard.press('Escape');
  await keyboard.press('Shift+?');
  await page.getByRole('dialog').getByRole('switch').click();
  await escapeSheet(page);
  await keyboard.press('e');
  await keyboard.press('Alt+ArrowUp');
  await expect(replyBox(page)).toHaveValue('One moment');
  expect((await shop.mai.conversation(niran.id)).status).toBe('open');
});

test('Contacts and Orders are tables with the detail beside them', async ({ shop, phoneOf }) => {
  const lina = await addWalkIn(shop.mai, { name: 'Lina Tran', phone: '090 123 4567' });
  await postOrder(shop.mai, lina.id);
  const page = await phoneOf('mai', LAPTOP);
  const pane = details(page).filter({ visible: true }).last();
  const row = page.getByRole('button', { name: /^Lina Tran,/ }).last();

  await openTab(page, 'Contacts');
  await row.click();
  await expect(pane.getByRole('heading', { name: 'Lina Tran' })).toBeVisible();
  await expect(row).toBeVisible();

  await openTab(page, 'Orders');
  await page.getByRole('button', { name: /^Lina Tran,.*Outside, Active/ }).click();
  await button(pane, 'Cancel order').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/orders$/);
  await button(pane, 'Cancel order').click();
  await button(page.getByRole('dialog'), 'Cancel order').click();
  await expect(page.getByRole('button', { name: /^Lina Tran,.*Cancelled/ })).toBeVisible();
});
