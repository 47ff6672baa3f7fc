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

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const inDialog = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('the header shows where replies go, and a new holder of a number can be merged', async ({
  shop,
  phoneOf,
}) => {
  const phone = '+84901234567';
  const lina = await shop.chat('whatsapp', { name: 'Lina Tran', phone });
  lina.chat.waId = undefined;
  await shop.chat('whatsapp', { name: 'Bao', phone });
  const mai = await openChat(await phoneOf('mai'), 'Bao');
  await expect(mai.getByText(/^Lina Tran has this number too/)).toBeVisible();

  await button(mai, 'Merge').click();
  await inDialog(mai, 'Merge').click();
  const header = mai.getByRole('link', { name: /Lina Tran/ });
  await expect(header).toBeVisible();
  await shop.mai.patch(`/customers/${lina.customerId}`, {
    name: 'Lina Tran Thi',
    phone: '+84907654321',
  });

  await expect(header).toContainText('Lina Tran Thi');
  await expect(header).toContainText(phone);
});

test('a mistyped shortcut is questioned before it goes', async ({ shop, phoneOf }) => {
  await shop.somchai.post('/saved-replies', { shortcut: 'thanks', text: 'Thank you!' });
  const lina = await shop.chat('telegram');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');

  await sendReply(mai, '/thankz');
  await inDialog(mai, 'Keep editing').click();
  await expect(mai.getByRole('textbox', { name: 'Message' })).toHaveValue('/thankz');
  await sendReply(mai, '/start');
  await inDialog(mai, 'Send as typed').click();

  await expect.poll(lina.replies).toEqual(['/start']);
});

test("a colleague's reply that has only just appeared holds one's own", async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram');
  await shop.mai.patch(`/conversations/${lina.id}`, { assigneeId: shop.mai.id });
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  const now = Date.now();
  await mai.clock.setFixedTime(now);
  await shop.dara.reply(lina.id, 'From Dara');
  await expect(shown(mai, 'From Dara')).toBeVisible();

  await sendReply(mai, 'From Mai');
  await expect(shown(mai, 'Dara replied first, so yours has not been sent.')).toBeVisible();
  await button(mai, 'Discard').click();
  await mai.clock.setFixedTime(now + 2500);
  await sendReply(mai, 'One more thing');

  await expect.poll(lina.replies).toEqual(['From Dara', 'One more thing']);
});

test('a lead retries what an outage failed, and sets away the agent whose chats they move', async ({
  shop,
  phoneOf,
}) => {
  const chats = [];
  for (const name of ['Lina', 'Bao', 'Niran']) {
    const chat = await shop.chat('telegram', { name });
    chat.next('send', { answer: 'crash' });
    await shop.mai.settled((await shop.mai.reply(chat.id, 'It ships today')).body);
    chats.push(chat);
  }
  const lead = await phoneOf('somchai');
  await expect(shown(lead, 'Telegram cannot be reached')).toBeVisible();
  await expect(inboxRow(lead, 'Lina')).toHaveAccessibleName(/Not sent.*Waiting/);

  await button(lead, 'Retry all').click();
  await expect(lead.getByText(/^3 may have been delivered already/)).toBeVisible();
  await inDialog(lead, 'Send again').click();
  await Promise.all(chats.map((chat) => chat.untilReply('It ships today')));
  await expect(button(lead, 'Retry all')).toHaveCount(0);
  await expect(shown(lead, 'Telegram cannot be reached')).toHaveCount(0);

  await openTab(lead, 'Settings');
  await button(lead, 'Reassign conversations').click();
  await button(lead, /Mai/).last().click();
  await lead.getByRole('radio', { name: /Dara/ }).click();
  await expect(lead.getByRole('switch', { name: /^Set Mai to Away/ })).toBeChecked();
  await inDialog(lead, 'Reassign').click();
  await button(lead, 'Who is away').click();
  await expect(lead.getByRole('dialog').getByRole('switch', { name: /Mai/ })).toBeChecked();
});

test('offline, a chat that could not be fetched ahead says that earlier messages are not here', async ({
  shop,
  page,
}) => {
  const lina = await shop.chat('telegram');
  await page.route(/\/messages\?/, (route) => route.fulfill({ status: 503 }));
  await page.goto(shop.url);
  await fillSignIn(page, shop.credentials('mai'));
  await expect(inboxRow(page, 'Lina Tran')).toBeVisible();
  await lina.write('Any oolong?');
  await expect(inboxRow(page, 'Lina Tran')).toContainText('Any oolong?');
  await page.unrouteAll();
  await page.context().setOffline(true);

  await openChat(page, 'Lina Tran');

  await expect(page.getByText(/^Earlier messages are not on this device/)).toBeVisible();
});
