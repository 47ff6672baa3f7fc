import { addWalkIn, postOrder } from '../server/test/support/records.js';
import { button, fillItem } from './records.js';
import { expect, inboxRow, openChat, openTab, test } from './support.js';

const sized = (width, height) => ({ viewport: { width, height } });

// Playwright hides the scrollbars that a laptop shows.
test.use({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, ignoreDefaultArgs: ['--hide-scrollbars'] }),
    { scope: 'worker' },
  ],
});

async function addGuests(shop, count) {
  for (let n = 0; n < count; n += 1) await shop.chat('whatsapp', { name: `Guest ${n}` });
}

test('a list keeps its place when the window is widened and narrowed', async ({
  shop,
  phoneOf,
}) => {
  await addGuests(shop, 20);
  const mai = await phoneOf('mai', sized(800, 700));
  const far = inboxRow(mai, 'Guest 4');
  await inboxRow(mai, 'Guest 19').hover();
  await expect(async () => {
    await mai.mouse.wheel(0, 200);
    await expect(far).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [50] });

  for (const width of [1000, 1300, 800]) {
    await mai.setViewportSize({ width, height: 700 });
    await expect(mai.getByText('Choose a conversation')).toBeVisible({ visible: width > 900 });
    await expect(far).toBeInViewport();
  }
});

test('a window 340 points high shows every control and two whole chats, or one if it is narrow', async ({
  shop,
  phoneOf,
}) => {
  await addGuests(shop, 3);
  const mai = await phoneOf('mai', sized(640, 340));
  const second = await inboxRow(mai, 'Guest 1').boundingBox();

  expect(second.y + second.height).toBeLessThan((await mai.getByRole('tablist').boundingBox()).y);
  for (const control of [
    mai.getByRole('searchbox'),
    mai.getByRole('radio', { name: /^All/ }),
    mai.getByRole('checkbox', { name: /^Not sent/ }),
    mai.getByRole('tab', { name: 'Settings' }),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });

  await mai.setViewportSize({ width: 390, height: 340 });
  const bottomOf = (locator) => locator.evaluate((node) => node.getBoundingClientRect().bottom);
  await expect(mai.getByRole('tab', { name: 'Settings' })).toHaveText('');
  expect(await bottomOf(inboxRow(mai, 'Guest 2'))).toBeLessThan(
    (await mai.getByRole('tablist').boundingBox()).y,
  );
});

test('a table’s headings stand over their columns, with a scrollbar and without', async ({
  shop,
  phoneOf,
}) => {
  const { id } = await addWalkIn(shop.mai);
  for (let qty = 1; qty <= 8; qty += 1) await postOrder(shop.mai, id, { qty });
  const mai = await phoneOf('mai', sized(1280, 900));
  await openTab(mai, 'Orders');
  const rightOf = (text) =>
    mai.getByText(text, { exact: true }).evaluate((cell) => cell.getBoundingClientRect().right);

  for (const height of [900, 500]) {
    await mai.setViewportSize({ width: 1280, height });
    expect(await rightOf('$1,204.00')).toBe(await rightOf('Total'));
  }
});

test('the marked row of a table is the order that shows beside it', async ({ shop, phoneOf }) => {
  await postOrder(shop.mai, (await addWalkIn(shop.mai)).id);
  const mai = await phoneOf('mai', sized(1280, 800));
  const marked = mai
    .getByRole('button', { name: /, Active, / })
    .and(mai.locator('[aria-current=true]'));
  await openTab(mai, 'Orders');
  await mai.getByRole('button', { name: /, #1, / }).click();
  await expect(marked).toHaveAccessibleName(/, #1, /);

  await button(mai, 'Copy to a new order').click();
  await mai.getByRole('textbox', { name: 'Quantity' }).fill('7');
  await button(mai, 'Save').click();
  await expect(mai.getByRole('heading', { name: 'Order #2' })).toBeVisible();
  await expect(marked).toHaveAccessibleName(/, #2, /);

  await button(mai, 'Back').click();
  await expect(marked).toHaveAccessibleName(/, #1, /);
});

test('an order can be taken in a window 340 points high', async ({ shop, phoneOf }) => {
  await addGuests(shop, 1);
  const mai = await openChat(await phoneOf('mai', sized(640, 340)), 'Guest 0');

  await button(mai, 'New order').click();
  await expect(mai.getByRole('complementary').getByRole('textbox').first()).toBeInViewport({
    ratio: 1,
  });
  await fillItem(mai, 'Lotus tea', '2', '5');
  await button(mai, 'Save').click();

  await expect.poll(async () => (await shop.mai.get('/orders')).body.items).toHaveLength(1);
});
