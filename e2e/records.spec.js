import { addWalkIn, boardOf, listOf, postOrder } from '../server/test/support/records.js';
import {
  addCustomer,
  button,
  expectOnBoard,
  field,
  fillItem,
  openCustomer,
  row,
} from './records.js';
import { expect, openTab, shown, test } from './support.js';
import { edit } from './moments.js';

/** The server gets the next `times` POSTs to `path`, but their answers never arrive. */
async function loseAnswers(page, path, times) {
  let left = times;
  await page.route(`**${path}`, async (route) => {
    if (route.request().method() !== 'POST' || left-- <= 0) return route.fallback();
    await route.fetch();
    await route.abort();
  });
}

async function editorFor(shop, phoneOf, action, options) {
  await addWalkIn(shop.mai);
  const mai = await phoneOf('mai', options);
  await openCustomer(mai, 'Lina Tran');
  await button(mai, action).click();
  return mai;
}

test('an order whose answer is lost, retried twice, is one order and +301', async ({
  shop,
  phoneOf,
}) => {
  const mai = await editorFor(shop, phoneOf, 'Record order');
  await loseAnswers(mai, '/orders', 2);
  await fillItem(mai, 'Lotus tea', '2', '150,50');

  await button(mai, 'Save').click();
  await button(mai, 'Retry').click();
  await button(mai, 'Retry').click();

  await expect(row(mai, 'Lotus tea')).toHaveCount(1);
  expect(await boardOf(shop.mai)).toEqual(['1 Mai 301']);
});

test('changes made after a save whose answer was lost are not dropped in silence', async ({
  shop,
  phoneOf,
}) => {
  const mai = await editorFor(shop, phoneOf, 'Record order');
  await loseAnswers(mai, '/orders', 1);
  await fillItem(mai, 'Lotus tea', '2', '150.50');
  await button(mai, 'Save').click();
  await expect(button(mai, 'Retry')).toBeVisible();

  await field(mai, 'Quantity').fill('3');
  await button(mai, 'Save').click();
  await expect(shown(mai, /^Your first attempt was saved/)).toBeVisible();
  await button(mai, 'See my changes').click();
  await expect(field(mai, 'Quantity')).toHaveValue('3');

  await button(mai, 'Save').click();
  await button(mai, 'Leave as saved').click();
  await expect(button(mai, 'Record order')).toBeVisible();
  expect(await listOf(shop.mai, '/orders')).toHaveLength(1);
});

test('the order editor outlasts a reload, names bad input, and keeps what is typed when it is left', async ({
  shop,
  phoneOf,
}) => {
  const mai = await editorFor(shop, phoneOf, 'Record order');
  await expect(mai).toHaveURL(/order$/);
  await mai.reload();
  await fillItem(mai, 'Lotus tea', '0', '1,500');
  await button(mai, 'Save').click();
  await expect(mai.getByRole('alert')).toHaveText([/whole number/, /Thousands or decimals/]);

  await expect(shown(mai, /^Without item 1/)).toBeVisible();

  await button(mai, 'Back').click();
  await openCustomer(mai, 'Lina Tran');
  await button(mai, 'Record order').click();
  await mai.reload();
  await expect(field(mai, 'Item name')).toHaveValue('Lotus tea');
  await fillItem(mai, 'Lotus tea', '1', '1500');
  await button(mai, 'Add item').click();
  await fillItem(mai, 'Cups', '100', '4.35');
  await expect(shown(mai, '$1,935.00')).toBeVisible();
  await button(mai, 'Save').dblclick();

  await expect(mai.getByRole('heading', { name: 'Lina Tran' })).toBeVisible();
  expect(await listOf(shop.mai, '/orders')).toMatchObject([{ total: '1935.00' }]);
});

test('the browser’s own Back asks about typed text too', async ({ shop, phoneOf }) => {
  const mai = await editorFor(shop, phoneOf, 'Add deal');
  await edit(field(mai, 'Title'), 'Gift boxes');
  await mai.evaluate(() => history.back());
  await button(mai, 'Discard').click();
  await expect(shown(mai, 'No deals yet')).toBeVisible();
});

test('a deal and a task are added and edited, on the device’s calendar', async ({
  shop,
  phoneOf,
}) => {
  const mai = await editorFor(shop, phoneOf, 'Add deal', { timezoneId: 'America/Chicago' });
  await field(mai, 'Title').fill('Gift boxes');
  await field(mai, 'Amount').fill('1.234,50');
  await mai.getByLabel('Expected close date').pressSequentially('02');
  await button(mai, 'Save').click();
  await expect(mai.getByRole('alert')).toHaveText('Choose a valid date');
  await mai.getByLabel('Expected close date').fill('2099-02-28');
  await button(mai, 'Save').click();
  await expect(row(mai, 'Gift boxes')).toContainText('$1,234.50 · Feb 28, 2099');

  await row(mai, 'Gift boxes').click();
  await expect(mai).toHaveURL(/dealId/);
  await mai.reload();
  await mai.getByRole('radio', { name: 'Won' }).click();
  const [deal] = await listOf(shop.dara, '/deals');
  await shop.dara.patch(`/deals/${deal.id}`, { title: 'Gift sets' });
  await button(mai, 'Save').click();
  await expect(row(mai, 'Gift sets')).toContainText('Won');

  await button(mai, 'Add task').click();
  await field(mai, 'Title').fill('Call back');
  await mai.getByLabel('Due', { exact: true }).fill('2099-01-15T15:00');
  await row(mai, 'Assignee').click();
  await mai.getByRole('radio', { name: 'Dara' }).click();
  await button(mai, 'Save').click();
  await row(mai, 'Call back').click();
  expect(await listOf(shop.mai, '/tasks')).toMatchObject([
    { assigneeId: shop.dara.id, remindAt: '2099-01-15T21:00:00.000Z' },
  ]);
  await mai.getByRole('switch', { name: 'Done' }).click();
  await button(mai, 'Save').click();
  await expect(row(mai, 'Call back')).toContainText('Done');
});

test('giving a chat’s customer a known number offers to merge', async ({ shop, phoneOf }) => {
  await addWalkIn(shop.mai);
  await shop.chat('telegram', { name: 'lt' });
  const mai = await phoneOf('mai');
  await openCustomer(mai, 'lt');
  await button(mai, 'Edit customer').click();
  await field(mai, 'Phone').fill('0901234567');
  await button(mai, 'Save').click();
  await expect(mai.getByRole('dialog')).toContainText('Lina Tran already has this number');
  await button(mai, 'Merge').click();

  await expect(mai.getByRole('heading', { name: 'Lina Tran', exact: true })).toBeVisible();
  await expect(row(mai, 'Telegram')).toBeVisible();
  await expect(shown(mai, 'A customer who has conversations cannot be deleted')).toBeVisible();
});

test('a bad number is named beside its field, and a new customer can be deleted', async ({
  phoneOf,
}) => {
  const mai = await phoneOf('mai');
  await addCustomer(mai, 'Lina Tran', '123');
  await expect(mai.getByRole('alert')).toHaveText('Enter a valid phone number');
  await field(mai, 'Phone').fill('0084 90 123 4567');
  await button(mai, 'Save').click();

  await button(mai, 'Delete customer').click();
  await button(mai, 'Delete').click();
  await expect(shown(mai, 'No customers yet — add your first')).toBeVisible();
});

test('with the server away, lists can be searched, filtered and opened, and Save is disabled', async ({
  shop,
  phoneOf,
}) => {
  await addWalkIn(shop.mai, { name: 'Niran', phone: '0905550101' });
  await postOrder(shop.mai, (await addWalkIn(shop.mai, { name: 'Đặng Thị Hồng' })).id);
  const mai = await phoneOf('mai');
  await openTab(mai, 'Contacts');
  await expect(row(mai, 'Niran')).toBeVisible();
  await openTab(mai, 'Orders');
  await expect(row(mai, 'Đặng')).toBeVisible();
  await shop.stopServer();

  await mai.getByRole('checkbox', { name: 'Chat' }).click();
  await expect(shown(mai, 'No results')).toBeVisible();
  await openTab(mai, 'Contacts');
  await mai.getByRole('searchbox', { name: 'Search customers' }).fill('dang hong');
  await expect(row(mai, 'Niran')).toHaveCount(0);
  await row(mai, 'Đặng').click();
  await button(mai, 'Record order').click();
  await expect(button(mai, 'Save')).toBeDisabled();
  await expect(shown(mai, 'This needs a connection.')).toBeVisible();

  await shop.restart();
  await expect(button(mai, 'Save')).toBeEnabled();
});

test('a walk-in is written to first on WhatsApp, with a template', async ({ shop, phoneOf }) => {
  await addWalkIn(shop.mai);
  const mai = await phoneOf('mai');
  await openCustomer(mai, 'Lina Tran');
  await row(mai, 'Start a WhatsApp chat').click();
  await row(mai, 'Follow up').click();
  await field(mai, 'Customer name').fill('Lina');
  await button(mai, 'Send template').click();

  await expect(shown(mai, /^(Sent|Delivered|Read)$/)).toBeVisible();
  await expect(shown(mai, /^Hi Lina, we are sorry we missed you/)).toBeVisible();
  await button(mai, 'Back').click();
  await expect(row(mai, 'WhatsApp')).toBeVisible();
  await expect(row(mai, 'Start a WhatsApp chat')).toHaveCount(0);
});

test('a phone set to London sees the shop’s month', async ({ shop, phoneOf }) => {
  const { id } = await addWalkIn(shop.mai);
  for (const [time, unitPrice] of [
    ['2099-01-31T16:00:00Z', 150.5],
    ['2099-01-31T17:00:00Z', 10],
  ]) {
    shop.passTime(Date.parse(time) - shop.now());
    await postOrder(await shop.signIn('mai'), id, { unitPrice });
  }
  const dara = await phoneOf('dara', { timezoneId: 'Europe/London' });

  await expectOnBoard(dara, 'Mai', '+20');
  await dara.getByRole('radio', { name: 'All time' }).click();
  await expectOnBoard(dara, 'Mai', '+321');
});
