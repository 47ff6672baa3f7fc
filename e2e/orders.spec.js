import { readSheet } from 'read-excel-file/node';
import { addWalkIn, listOf, postOrder } from '../server/test/support/records.js';
import { addCustomer, button, field, fillItem, openCustomer, row } from './records.js';
import { expect, openChat, openTab, shown, test } from './support.js';

const ADDRESS = '12 Lê Lợi, Huế';

test('a message with an address becomes a confirmed order in four taps, and only once', async ({
  shop,
  phoneOf,
}) => {
  await postOrder(shop.dara, (await addWalkIn(shop.dara)).id);
  const chat = await shop.chat(
    'telegram',
    { name: 'Hồng' },
    `Võ Thị Hồng\nSĐT 0912 345 678\n${ADDRESS}`,
  );
  const mai = await openChat(await phoneOf('mai'), 'Hồng');
  const actions = button(mai, 'More actions').first();

  await actions.click();
  await button(mai, 'Make an order').click();
  await expect(field(mai, 'Address')).toHaveValue(ADDRESS);
  await button(mai, 'Lotus tea · $150.50').click();
  await button(mai, 'Save and send confirmation').click();

  await expect(row(mai, 'Order #2')).toContainText('1 × Lotus tea');
  await expect
    .poll(async () => (await shop.mai.messages(chat.id)).at(-1))
    .toMatchObject({
      state: 'sent',
      // The shop is in Vietnam, though this agent's app is in English.
      text: `Cảm ơn Võ Thị Hồng! Đơn hàng #2 của bạn:\n1 × Lotus tea: 150,50\u00a0US$\nTổng cộng: 150,50\u00a0US$\nĐiện thoại: 0912 345 678\nGiao đến: ${ADDRESS}\nNếu có gì chưa đúng, bạn báo shop nhé.`,
    });

  await actions.click();
  await button(mai, 'Save 0912 345 678 to Hồng').click();
  await expect
    .poll(async () => (await shop.mai.conversation(chat.id)).customer.phoneE164)
    .toBe('+84912345678');

  const dara = await openChat(await phoneOf('dara'), 'Hồng');
  await button(dara, 'New order').click();
  await row(dara, 'Use the last address').click();
  await expect(field(dara, 'Address')).toHaveValue(ADDRESS);
  await fillItem(dara, 'Lotus tea', '1', '150.50');
  await button(dara, 'Save').click();
  await expect(shown(dara, /^Mai saved order #2 for this customer/)).toBeVisible();
  await button(dara, 'Cancel').click();

  await row(mai, 'Order #2').click();
  await button(mai, 'Copy to a new order').click();
  await field(mai, 'Quantity').fill('2');
  await mai.getByRole('switch', { name: 'Cancel order #2' }).click();
  await button(mai, 'Save').click();
  await expect(mai.getByRole('heading', { name: 'Order #3' })).toBeVisible();
  await expect
    .poll(() => listOf(shop.mai, `/orders?customerId=${chat.customerId}`))
    .toMatchObject([
      { number: 3, total: '301.00', source: 'chat', recipient: { address: ADDRESS } },
      { number: 2, status: 'cancelled' },
    ]);
});

test('the day’s sheet takes four taps, names what is incomplete, and marks what it holds', async ({
  shop,
  phoneOf,
}) => {
  const { id } = await addWalkIn(shop.mai);
  await postOrder(shop.mai, id, { recipient: { name: '<b>Tư</b>', address: ADDRESS } });
  await postOrder(shop.mai, id, { qty: 1 });
  await shop.mai.post(`/orders/${(await postOrder(shop.mai, id, { qty: 4 })).body.id}/cancel`);
  const lead = await phoneOf('somchai', { permissions: ['clipboard-read', 'clipboard-write'] });

  await openTab(lead, 'Orders');
  await expect(shown(lead, '2 orders, $451.50 · 1 cancelled, $602.00')).toBeVisible();
  await lead.getByRole('checkbox', { name: 'To dispatch' }).click();
  await button(lead, 'Export').click();
  await expect(lead.getByRole('alert')).toHaveText('1 order lacks a phone or an address');

  await row(lead, '#2 Lina Tran').click();
  await field(lead, 'Address').fill('Vinh');
  await button(lead, 'Save').click();
  await button(lead, 'Export').click();
  const [download] = await Promise.all([
    lead.waitForEvent('download'),
    button(lead, 'Excel file').click(),
  ]);
  expect(
    (await readSheet(await download.path())).slice(1).map((cells) => cells.slice(0, 4)),
  ).toEqual([
    [1, '<b>Tư</b>', '0901234567', ADDRESS],
    [2, 'Lina Tran', '0901234567', 'Vinh'],
  ]);
  await expect(shown(lead, 'No results')).toBeVisible();

  await lead.getByRole('checkbox', { name: 'Dispatched' }).click();
  await lead.getByRole('searchbox', { name: 'Search by number' }).fill('#1');
  await expect(shown(lead, '1 order, $301.00')).toBeVisible();
  await button(lead, 'Export').click();
  await button(lead, 'Print packing slips').click();
  await expect(lead.frameLocator('iframe').locator('article')).toContainText(
    '<b>Tư</b> · 0901 234 567',
  );

  await row(lead, 'Lina Tran').click();
  await button(lead, 'Copy recipient').click();
  await expect
    .poll(() => lead.evaluate(() => navigator.clipboard.readText()))
    .toBe(`<b>Tư</b>\n0901 234 567\n${ADDRESS}`);
});

test('an open editor follows a colleague’s change, and saves what it shows', async ({
  shop,
  phoneOf,
}) => {
  const { id: customerId } = await addWalkIn(shop.mai);
  const deal = { customerId, title: 'Gift boxes', amount: 90, stage: 'won' };
  const path = `/deals/${(await shop.mai.post('/deals', deal)).body.id}`;
  const stored = async () => (await shop.mai.get(path)).body;
  const mai = await phoneOf('mai');
  const stage = (name) => mai.getByRole('radio', { name });
  await openCustomer(mai, 'Lina Tran');

  await row(mai, 'Gift boxes').click();
  await field(mai, 'Amount').fill('95');
  await shop.dara.patch(path, { stage: 'lost', expectedClose: '2099-02-28' });
  await expect(stage('Lost')).toBeChecked();
  await expect(mai.getByLabel('Expected close date')).toHaveValue('2099-02-28');
  await stage('Won').click();
  await button(mai, 'Save').click();
  await expect.poll(stored).toMatchObject({ stage: 'won', amount: '95.00' });

  // The same when the newer record never reaches the editor.
  await expect(row(mai, 'Gift boxes')).toContainText('$95.00');
  await mai.route('**/deals**', (route) => route.request().method() === 'GET' || route.fallback());
  await shop.dara.patch(path, { stage: 'lost' });
  await row(mai, 'Gift boxes').click();
  await stage('Won').click();
  await button(mai, 'Save').click();
  await expect.poll(stored).toMatchObject({ stage: 'won' });
});

test('a number that is a digit short asks first, and a chosen record is merged and still found', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('messenger', { name: 'Mèo Béo' });
  const mai = await phoneOf('mai');
  await addCustomer(mai, 'Lina Tran', '090 765 432');
  await button(mai, 'Correct it').click();
  expect(await listOf(shop.mai, '/customers?q=lina')).toEqual([]);
  await button(mai, 'Save').click();
  await button(mai, 'Save anyway').click();

  await button(mai, 'Merge with another customer').click();
  await mai.getByRole('dialog').getByRole('button', { name: 'Mèo Béo' }).click();
  await button(mai, 'Merge').click();
  await expect(row(mai, 'Messenger')).toBeVisible();
  await button(mai, 'Back').click();

  await mai.getByRole('searchbox', { name: 'Search customers' }).fill('meo beo');
  await expect(row(mai, 'Lina Tran')).toBeVisible();
  await openTab(mai, 'Inbox');
  await mai.getByRole('searchbox').fill('meo beo');
  await expect(row(mai, 'Lina Tran')).toBeVisible();
});

test('open tasks come before any number of finished ones, and turn overdue on the open page', async ({
  shop,
  phoneOf,
}) => {
  const { id: customerId } = await addWalkIn(shop.mai);
  const addTask = (title, dueAt, done) =>
    shop.mai.post('/tasks', { customerId, title, dueAt, done });
  await Promise.all(
    Array.from({ length: 101 }, () => addTask('Old', '2020-01-01T00:00:00Z', true)),
  );
  await addTask('Call back', new Date(Date.now() + 600_000).toISOString());
  await shop.mai.post('/deals', { customerId, title: 'Gift boxes', amount: 90 });
  const mai = await phoneOf('mai');
  await mai.clock.install();
  await openCustomer(mai, 'Lina Tran');
  await expect(row(mai, 'Call back')).not.toContainText('Overdue');

  await mai.clock.setSystemTime(Date.now() + 660_000);
  await mai.clock.fastForward(15_000);
  await expect(row(mai, 'Call back')).toContainText('Overdue');

  await button(mai, 'Back').click();
  await mai.getByRole('radio', { name: 'Deals' }).click();
  await expect(row(mai, 'Gift boxes')).toContainText('Lina Tran');
  await mai.getByRole('radio', { name: 'Tasks' }).click();
  await mai.getByRole('radio', { name: 'Overdue' }).click();
  await row(mai, 'Call back').click();
  await mai.getByRole('switch', { name: 'Done' }).click();
  await button(mai, 'Save').click();
  await expect(shown(mai, 'Nothing is overdue')).toBeVisible();
});

test('a WhatsApp cart fills the items, and is confirmed in the lead’s own words', async ({
  shop,
  phoneOf,
}) => {
  const cart = [{ name: 'Blue kettle', qty: 2, unitPrice: 12.125, currency: 'USD' }];
  const chat = await shop.chat('whatsapp', { name: 'Hồng', phone: '+84912345678' }, { cart });
  const lead = await phoneOf('somchai');
  await openTab(lead, 'Settings');
  await button(lead, 'Order confirmation').click();
  await field(lead, 'Text').fill('{items}\nPay {total}\nTo: {address}');
  await button(lead, 'Save').click();

  await openTab(lead, 'Inbox');
  await openChat(lead, 'Hồng');
  await button(lead, 'More actions').click();
  await button(lead, 'Make an order').click();
  await expect(shown(lead, /^To: .+ · 0912 345 678 · No address$/)).toBeVisible();
  await button(lead, 'Save and send confirmation').click();
  await chat.untilReply('2 × Blue kettle: $24.25\nPay $24.25');
});

test('details that come in several messages add up, and are all said beside Save', async ({
  shop,
  phoneOf,
}) => {
  const lines = [ADDRESS, '0987654321', 'Trần Nam'];
  const chat = await shop.chat('whatsapp', { name: 'Mèo' }, lines[0]);
  for (const line of lines.slice(1)) await chat.write(line);
  const mai = await openChat(await phoneOf('mai'), 'Mèo');
  await expect(button(mai, 'More actions')).toHaveCount(3);

  for (const at of lines.keys()) {
    if (at > 0) await button(mai.getByRole('complementary'), 'Back').click();
    await button(mai, 'More actions').nth(at).click();
    await button(mai, 'Make an order').click();
    await expect(field(mai, 'Address')).toHaveValue(ADDRESS);
  }

  await expect(shown(mai, `To: Trần Nam · 0987 654 321 · ${ADDRESS}`)).toBeInViewport();
});
