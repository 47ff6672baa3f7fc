import { expect, openChat, sendReply, shown, test } from './support.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const box = (page, name = 'Message') => page.getByRole('textbox', { name });

/** Opens a chat once the spare is there, and checks that the chat has taken over its box. */
async function openInSpare(page, name) {
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  const spare = await page.locator('textarea').elementHandle();
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
  await spare.waitForElementState('visible');
}

const dropFile = (page, name) =>
  box(page).evaluate((element, fileName) => {
    const dataTransfer = new globalThis.DataTransfer();
    dataTransfer.items.add(new File(['Menu'], fileName, { type: 'text/plain' }));
    element.dispatchEvent(new globalThis.DragEvent('drop', { bubbles: true, dataTransfer }));
  }, name);

test('a chat that opens in the spare screen has all that is its own, and nothing of another', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram', { name: 'Lina' });
  const niran = await shop.chat('telegram', { name: 'Niran' }, 'Is it open?');
  const mai = await phoneOf('mai');

  await openInSpare(mai, 'Lina');
  await button(mai, 'More actions').click();
  await button(mai, 'Quote in reply').click();
  await expect(box(mai)).toBeFocused();
  await box(mai).fill('For Lina');
  await dropFile(mai, 'menu.txt');
  await expect(button(mai, 'Remove menu.txt')).toBeVisible();
  await mai.getByRole('radio', { name: 'Note' }).click();
  await box(mai, 'Note for the team').fill('About Lina');
  await mai.goBack();

  await openInSpare(mai, 'Niran');
  await expect(shown(mai, 'Is it open?')).toBeVisible();
  await expect(box(mai)).toHaveValue('');
  await expect(button(mai, 'Remove quote')).toHaveCount(0);
  await expect(button(mai, 'Remove menu.txt')).toHaveCount(0);
  await sendReply(mai, 'Until six');
  await niran.untilReply('Until six');
  await button(mai, 'Back').click();

  await openInSpare(mai, 'Lina');
  await expect(box(mai, 'Note for the team')).toHaveValue('About Lina');
  await expect(box(mai, 'Note for the team')).not.toBeFocused();
  await mai.getByRole('radio', { name: 'Reply' }).click();
  await expect(box(mai)).toHaveValue('For Lina');
  await expect(button(mai, 'Remove quote')).toBeVisible();
  await expect(button(mai, 'Remove menu.txt')).toBeVisible();
  expect(lina.replies()).toEqual([]);
});

test("the browser's Forward returns to a chat, and the next one opens as its own", async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Lina' });
  await shop.chat('telegram', { name: 'Niran' });
  const mai = await phoneOf('mai');
  await openInSpare(mai, 'Lina');
  await box(mai).fill('For Lina');

  await mai.goBack();
  await expect(mai.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(mai.locator('textarea')).toHaveValue('');
  await mai.goForward();
  await expect(box(mai)).toHaveValue('For Lina');

  await mai.goBack();
  await openChat(mai, 'Niran');
  await expect(box(mai)).toHaveValue('');
  await expect(mai.getByRole('heading', { name: 'Niran' })).toBeVisible();
});
