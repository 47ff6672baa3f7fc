import { addWalkIn, boardOf, postOrder } from '../server/test/support/records.js';
import { button, expectOnBoard, field, fillItem, openCustomer, row } from './records.js';
import { expect, openTab, shown, test } from './support.js';

/** Reloads the app with only its own files within reach. */
async function restartOffline(page) {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.reload();
}

const isStored = (page, text) =>
  page.waitForFunction((wanted) => Object.values(localStorage).join().includes(wanted), text);

test('in a VND shop, 150.000 and 150,000 are one price, and big points leave room for the name', async ({
  shop,
  phoneOf,
}) => {
  Object.assign(shop, await shop.addShop('dong', { currency: 'VND' }));
  const { id } = await addWalkIn(shop.mai);
  const mai = await phoneOf('mai', { viewport: { width: 360, height: 640 } });
  await openCustomer(mai, 'Lina Tran');
  for (const [name, price] of [
    ['Tea', '150.000'],
    ['Cups', '150,000'],
  ]) {
    await button(mai, 'Record order').click();
    await fillItem(mai, name, '2', price);
    await button(mai, 'Save').click();
    // The same total again, so the app asks.
    if (name === 'Cups') await button(mai, 'Save another').click();
    await expect(row(mai, name)).toContainText('₫300,000');
  }
  expect(await boardOf(shop.mai)).toEqual(['1 Mai 600000']);

  await postOrder(shop.mai, id, { unitPrice: 6_000_000_000 });
  await button(mai, 'Back').click();
  await expectOnBoard(mai, 'Mai', '+12,000,600,000');
  const { width, height } = await shown(mai, 'Mai').boundingBox();
  expect(width).toBeGreaterThan(height);
});

test('an agent who may not merge is told to ask a lead, until the number is corrected', async ({
  shop,
  phoneOf,
}) => {
  await addWalkIn(shop.mai);
  await addWalkIn(shop.mai, { name: 'Niran', phone: '0905550101' });
  const mai = await phoneOf('mai');
  await openCustomer(mai, 'Niran');
  await button(mai, 'Edit customer').click();

  for (const typed of ['0901234567', '+84901234567']) {
    await field(mai, 'Phone').fill(typed);
    await button(mai, 'Save').click();
    await expect(mai.getByRole('alert')).toHaveText(/^Lina Tran already has .* ask a lead/);
    await field(mai, 'Phone').fill('0905550102');
    await expect(mai.getByRole('alert')).toHaveCount(0);
  }
  await button(mai, 'Save').click();
  await expect(button(mai, 'Call +84905550102')).toBeVisible();
});

test('after an offline restart, loaded records are readable and an unloaded list says why not', async ({
  shop,
  phoneOf,
}) => {
  const { id } = await addWalkIn(shop.mai);
  await postOrder(shop.mai, id, { deliveryNote: 'Leave at gate' });
  await shop.mai.post('/deals', { customerId: id, title: 'Gift boxes', amount: 90 });
  const mai = await phoneOf('mai');
  await openCustomer(mai, 'Lina Tran');
  await expect(row(mai, 'Gift boxes')).toBeVisible();
  await button(mai, 'Back').click();
  await openTab(mai, 'Orders');
  await expect(row(mai, 'Lina Tran')).toContainText('$301.00');
  await expectOnBoard(mai, 'Mai', '+301');
  for (const text of ['Gift boxes', 'Leave at gate', '"rank":1']) await isStored(mai, text);
  await restartOffline(mai);

  await expectOnBoard(mai, 'Mai', '+301');
  await mai.getByRole('radio', { name: 'All time' }).click();
  await expect(shown(mai, /^Could not reach the server/)).toBeVisible();
  await openTab(mai, 'Orders');
  await row(mai, 'Lina Tran').click();
  await expect(shown(mai, 'Leave at gate')).toBeVisible();
  await expect(button(mai, 'Cancel order')).toBeDisabled();
  await button(mai, 'Back').click();
  await openCustomer(mai, 'Lina Tran');
  await row(mai, 'Gift boxes').click();
  await expect(button(mai, 'Save')).toBeDisabled();
});

test('offline, the sum of all orders holds one that came while a filter was on', async ({
  shop,
  phoneOf,
}) => {
  const { id } = await addWalkIn(shop.mai);
  await postOrder(shop.mai, id);
  const mai = await phoneOf('mai');
  await openTab(mai, 'Orders');
  await expect(shown(mai, '1 order, $301.00')).toBeVisible();
  await shown(mai, 'Dispatched').click();

  await postOrder(shop.dara, id);
  await isStored(mai, '602.00');
  await shop.stopServer();
  await shown(mai, 'Dispatched').click();
  await expect(shown(mai, '2 orders, $602.00')).toBeVisible();
});

test('saving for a customer whom a colleague has just deleted says so', async ({
  shop,
  phoneOf,
}) => {
  const { id } = await addWalkIn(shop.mai);
  const mai = await phoneOf('mai');
  await openCustomer(mai, 'Lina Tran');
  await button(mai, 'Add task').click();
  await field(mai, 'Title').fill('Call back');
  await shop.dara.delete(`/customers/${id}`);
  await button(mai, 'Save').click();

  await expect(shown(mai, /^This customer has been deleted/)).toBeVisible();
  await expect(field(mai, 'Title')).toHaveValue('Call back');
});

test('a number that a search did not find is filled in for Add customer', async ({ phoneOf }) => {
  const mai = await phoneOf('mai');
  await openTab(mai, 'Contacts');
  await mai.getByRole('searchbox').fill('090 123 4567');
  await button(mai, 'Add customer').click();

  await expect(field(mai, 'Phone')).toHaveValue('090 123 4567');
});
