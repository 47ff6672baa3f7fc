import { postOrder } from '../server/test/support/records.js';
import { expect, openChat, shown, test } from './support.js';

const roomOf = (node) => ({
  isCutOff: node.scrollWidth > node.clientWidth,
  hasRoomForMarks: node.clientHeight >= 1.45 * parseFloat(getComputedStyle(node).fontSize),
});

// A page zoomed to 130% lays out as a narrower one.
for (const [size, width] of Object.entries({ normal: 390, large: 300 })) {
  test(`Khmer, Thai and Vietnamese are not cut off at ${size} size`, async ({ shop, phoneOf }) => {
    await shop.chat('telegram', { name: 'ស្រីពៅ' }, 'น้ำผึ้ง');
    const mai = await phoneOf('mai', { viewport: { width, height: 640 } });
    await mai.getByRole('tab', { name: 'Settings' }).click();
    await mai.getByRole('radio', { name: 'Tiếng Việt' }).click();
    await mai.getByRole('tab', { name: 'Hộp thư' }).click();

    for (const text of ['ស្រីពៅ', 'น้ำผึ้ง', 'Đang mở']) {
      expect(await shown(mai, text).evaluate(roomOf), text).toEqual({
        isCutOff: false,
        hasRoomForMarks: true,
      });
    }
  });
}

/** The texts that run out of a box around them, other than one that scrolls sideways. */
const overflowing = (page) =>
  page.locator('div[dir=auto], h1, h2').evaluateAll((texts) => {
    function runsOut(text, box) {
      if (!box || getComputedStyle(box).overflowX === 'auto') return false;
      const [inner, outer] = [text, box].map((node) => node.getBoundingClientRect());
      const isOutside = inner.right > outer.right + 2 || inner.left < outer.left - 2;
      return (outer.width > 0 && isOutside) || runsOut(text, box.parentElement);
    }
    return texts.filter((text) => runsOut(text, text.parentElement)).map((text) => text.innerText);
  });

test('a very long word and a 12-digit total stay in their places with large text', async ({
  shop,
  phoneOf,
}) => {
  const name = 'Wolfeschlegelsteinhausenbergerdorffwelchevoralternwaren';
  await shop.mai.patch('/me', { displayName: name });
  const chat = await shop.chat('telegram', { name }, 'សួស្តី');
  await chat.write('Hello');
  chat.block();
  await shop.mai.reply(chat.id, 'Still there?');
  const order = { conversationId: chat.id, qty: 1, unitPrice: '999999999999' };
  const { id } = (await postOrder(shop.mai, chat.customerId, order)).body;
  const mai = await openChat(await phoneOf('mai', { viewport: { width: 300, height: 900 } }), name);
  const sizeOf = (text) =>
    shown(mai, text).evaluate((node) => parseFloat(getComputedStyle(node).fontSize));

  await expect(mai.getByText(/^The customer has blocked the shop.*by the user/)).toBeVisible();
  expect(await overflowing(mai)).toEqual([]);
  const box = mai.getByRole('textbox', { name: 'Message' });
  expect(await box.evaluate((node) => node.scrollHeight - node.clientHeight)).toBe(0);
  expect(await sizeOf('សួស្តី')).toBeGreaterThan(await sizeOf('Hello'));
  for (const path of [`orders/${id}`, `customers/${chat.customerId}`, 'board', 'settings']) {
    await mai.goto(`${shop.url}/app/${path}`);
    await expect(mai.getByText(name).filter({ visible: true }).first()).toBeVisible();
    expect(await overflowing(mai), path).toEqual([]);
  }
});
