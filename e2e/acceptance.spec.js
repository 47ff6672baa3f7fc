import { addWalkIn, listOf, postOrder } from '../server/test/support/records.js';
import { ALLOWED, notificationsOf, sendToBackground, tapNotification } from './notifications.js';
import {
  addCustomer,
  button,
  expectOnBoard,
  field,
  fillItem,
  openCustomer,
  row,
} from './records.js';
import {
  expect,
  fillSignIn,
  inboxRow,
  openChat,
  openTab,
  sendReply,
  shown,
  test,
} from './support.js';

const SENT = /^(Sent|Delivered|Read)$/;

test('1. a wrong password gets an inline error, and there is no sign-up', async ({
  shop,
  page,
}) => {
  await page.goto(shop.url);
  await fillSignIn(page, { ...shop.credentials('mai'), password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('Wrong organization code, e-mail or password');
  await expect(shown(page, 'Ask your administrator for access')).toBeVisible();
  await expect(page.getByText(/sign.?up|register|create.*account/i)).toHaveCount(0);
});

test('2. in a new organization each tab shows its empty text', async ({ phoneOf }) => {
  const mai = await phoneOf('mai');

  for (const [tab, text] of [
    ['Inbox', 'No conversations yet'],
    ['Contacts', 'No customers yet — add your first'],
    ['Orders', 'No orders yet'],
    ['Board', 'No points yet this month'],
  ]) {
    await openTab(mai, tab);
    await expect(shown(mai, text)).toBeVisible();
  }
  await mai.getByRole('radio', { name: 'All time' }).click();
  await expect(shown(mai, 'No points yet')).toBeVisible();
});

test('3. adding a customer opens their page, with the phone in E.164', async ({ phoneOf }) => {
  const mai = await phoneOf('mai');
  await addCustomer(mai, 'Lina Tran', '090 123 4567');

  await expect(mai.getByRole('heading', { name: 'Lina Tran' })).toBeVisible();
  await expect(shown(mai, '+84901234567')).toBeVisible();
  await expect(shown(mai, 'Walk-in')).toBeVisible();
});

test('4. adding a known number opens the existing page with a toast', async ({ shop, phoneOf }) => {
  await addWalkIn(shop.mai);
  const mai = await phoneOf('mai');
  await addCustomer(mai, 'L. Tran', '+84901234567');

  await expect(shown(mai, 'Customer already exists')).toBeVisible();
  await expect(mai.getByRole('heading', { name: 'Lina Tran' })).toBeVisible();
  await button(mai, 'Back').click();
  await expect(shown(mai, '1 customer')).toBeVisible();
  expect(await listOf(shop.mai, '/customers')).toHaveLength(1);
});

test('5. an order of 2 × 150.50 is 301.00, Outside, and +301 on the Board', async ({
  shop,
  phoneOf,
}) => {
  await addWalkIn(shop.mai);
  const mai = await phoneOf('mai');
  await openCustomer(mai, 'Lina Tran');
  await button(mai, 'Record order').click();
  await fillItem(mai, 'Lotus tea', '2', '150.50');
  await field(mai, 'Delivery note').fill('Leave at gate');
  await expect(shown(mai, '$301.00')).toBeVisible();
  await button(mai, 'Save').click();

  await row(mai, 'Lotus tea').click();
  await expect(mai.getByRole('heading', { name: 'Order #1', exact: true })).toBeVisible();
  // The total, and that of its one line.
  await expect(shown(mai, '$301.00')).toHaveCount(2);
  for (const text of ['Outside', 'Leave at gate', 'Created by Mai'])
    await expect(shown(mai, text)).toBeVisible();
  await button(mai, 'Back').click();
  await button(mai, 'Back').click();
  await expectOnBoard(mai, 'Mai', '+301');
});

test('6. the creator cancels an order, and the Board returns to its earlier value', async ({
  shop,
  phoneOf,
}) => {
  const lina = await addWalkIn(shop.mai);
  await postOrder(shop.mai, lina.id, { qty: 1, unitPrice: 40 });
  const [mai, dara] = [await phoneOf('mai'), await phoneOf('dara')];
  await expectOnBoard(dara, 'Mai', '+40');
  await postOrder(shop.mai, lina.id);
  await expectOnBoard(dara, 'Mai', '+341');

  await openTab(mai, 'Orders');
  await row(mai, 'Lina Tran, .301').click();
  await button(mai, 'Cancel order').click();
  await button(mai.getByRole('dialog'), 'Cancel order').click();

  await expect(shown(mai, 'Cancelled')).toBeVisible();
  await expect(button(mai, 'Cancel order')).toHaveCount(0);
  await expectOnBoard(dara, 'Mai', '+40');
});

test('7. another agent’s order shows Cancel to a lead only', async ({ shop, phoneOf }) => {
  await postOrder(shop.mai, (await addWalkIn(shop.mai)).id);

  for (const [name, buttons] of [
    ['dara', 0],
    ['somchai', 1],
  ]) {
    const page = await phoneOf(name);
    await openTab(page, 'Orders');
    await row(page, 'Lina Tran').click();
    await expect(shown(page, 'Created by Mai')).toBeVisible();
    await expect(button(page, 'Cancel order')).toHaveCount(buttons);
  }
});

test('8. a reply in an unassigned Telegram chat is sent and assigns the replier', async ({
  shop,
  phoneOf,
}) => {
  const niran = await shop.chat('telegram', { name: 'Niran' });
  const mai = await phoneOf('mai');
  await inboxRow(mai, 'Niran').click();
  await sendReply(mai, 'Two boxes left');

  await expect(shown(mai, SENT)).toBeVisible();
  expect(niran.replies()).toEqual(['Two boxes left']);
  await button(mai, 'Back').click();
  await expect(inboxRow(mai, 'Niran')).toHaveAccessibleName(/Assigned to Mai/);
});

test('9. a message written offline shows as sending, then is sent once', async ({
  shop,
  phoneOf,
}) => {
  const niran = await shop.chat('telegram', { name: 'Niran' });
  const mai = await phoneOf('mai');
  // The browser's offline switch leaves an open socket alive, so the test cuts that itself.
  const sockets = [];
  let isOffline = false;
  await mai.routeWebSocket(/\/socket$/, (socket) => {
    if (isOffline) socket.close();
    else sockets.push(socket, socket.connectToServer());
  });
  await mai.reload();
  await openChat(mai, 'Niran');
  await expect.poll(() => sockets.length).toBeGreaterThan(0);

  isOffline = true;
  await mai.context().setOffline(true);
  await Promise.all(sockets.map((socket) => socket.close()));
  await expect(shown(mai, /offline/i)).toBeVisible();
  await sendReply(mai, 'Two boxes left');
  await expect(shown(mai, /^Sending/)).toBeVisible();
  expect(niran.replies()).toEqual([]);

  isOffline = false;
  await mai.context().setOffline(false);
  await expect(shown(mai, SENT)).toBeVisible();
  await expect(shown(mai, 'Two boxes left')).toHaveCount(1);
  expect(niran.replies()).toEqual(['Two boxes left']);
  const stored = await shop.mai.messages(niran.id);
  expect(stored.filter(({ text }) => text === 'Two boxes left')).toHaveLength(1);
});

test('10. in the background, a WhatsApp message in my chat is pushed, and a tap opens it', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp');
  await shop.mai.reply(lina.id, 'Hello Lina');
  const mai = await phoneOf('mai', ALLOWED);
  await expect(inboxRow(mai, 'Lina Tran')).toBeVisible();
  await sendToBackground(mai);

  await lina.write('Còn size M không?');
  await expect.poll(notificationsOf(mai)).toEqual(['Lina Tran · WhatsApp: Còn size M không?']);
  await tapNotification(mai);

  await expect(mai).toHaveURL(new RegExp(`/conversations/${lina.id}$`));
  await expect(shown(mai, 'Còn size M không?')).toBeVisible();
  expect(await notificationsOf(mai)()).toEqual([]);
});

test('11. an order made in a conversation is Chat and linked to it', async ({ shop, phoneOf }) => {
  const niran = await shop.chat('telegram', { name: 'Niran' }, 'Two boxes, please');
  const mai = await phoneOf('mai');
  await inboxRow(mai, 'Niran').click();
  await button(mai, 'New order').click();
  await fillItem(mai, 'Oolong', '2', '12');
  await button(mai, 'Save').click();
  await expect(field(mai, 'Message')).toBeVisible();
  await button(mai, 'Back').click();

  await openTab(mai, 'Orders');
  await row(mai, 'Niran, .24').click();
  await expect(shown(mai, 'Chat')).toBeVisible();
  await button(mai, 'Open conversation').click();
  await expect(shown(mai, 'Two boxes, please')).toBeVisible();
  expect(await listOf(shop.mai, '/orders')).toMatchObject([{ conversationId: niran.id }]);
});
