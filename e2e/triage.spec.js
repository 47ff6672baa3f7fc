import { patchChat, put } from '../server/test/support/teamwork.js';
import { ALLOWED, notificationsOf, tapNotification } from './notifications.js';
import { expect, inboxRow, openTab, shown, test } from './support.js';
import { button, openChat } from './teamwork.js';
import { escapeSheet } from './moments.js';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const filter = (page, name) => page.getByRole('checkbox', { name, exact: true });
const statusOf = (agent, chat) => async () => (await agent.conversation(chat.id)).status;

async function chatsOf(shop, ...names) {
  const chats = [];
  for (const name of names) chats.push(await shop.chat('telegram', { name }));
  return chats;
}

async function swipe(page, row, by) {
  const { x, y, width, height } = await row.boundingBox();
  const finger = await page.context().newCDPSession(page);
  const touch = (type, ...shifts) =>
    finger.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: shifts.map((shift) => ({ x: x + width / 2 + shift, y: y + height / 2 })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 8; step++) await touch('touchMove', (by * step) / 8);
  await touch('touchEnd');
}

test('three taps answer, close and open the longest wait, and Undo leads back', async ({
  shop,
  phoneOf,
}) => {
  const [daras, lina, niran, answered] = await chatsOf(shop, 'Sokha', 'Lina', 'Niran', 'Hong');
  await patchChat(shop.dara, daras, { assigneeId: shop.dara.id });
  await shop.dara.reply(answered.id, 'Yes we do');
  await shop.somchai.post('/saved-replies', { shortcut: 'hours', text: 'We open at 8.' });
  const page = await phoneOf('mai');
  await expect(inboxRow(page, 'Hong')).toContainText('Dara:Yes we do');

  await filter(page, 'Waiting 3').click();
  await expect(inboxRow(page, 'Hong')).toBeHidden();
  await openChat(page, 'Lina');
  await button(page, 'Saved replies').click();
  await page.getByRole('button', { name: /^\/hours/ }).click();
  await button(page, 'Send and close').click();
  await expect(heading(page, 'Niran')).toBeVisible();
  await expect.poll(lina.replies).toEqual(['We open at 8.']);
  expect(await statusOf(shop.mai, lina)()).toBe('closed');

  await button(page, 'Undo').click();
  await expect(heading(page, 'Lina')).toBeVisible();
  await expect.poll(statusOf(shop.mai, lina)).toBe('open');
  await button(page, 'Close conversation').click();
  await expect(heading(page, 'Niran')).toBeVisible();
  expect(await statusOf(shop.mai, niran)()).toBe('open');
});

test('several chats close at once but for a refused one, and a row swipes', async ({
  shop,
  phoneOf,
}) => {
  const [lina, niran, sokha] = await chatsOf(shop, 'Lina', 'Niran', 'Sokha');
  const page = await phoneOf('mai', { hasTouch: true });
  await expect(inboxRow(page, 'Lina')).toBeVisible();
  await button(page, 'Select conversations').click();
  for (const name of [/^Lina/, /^Niran/]) await page.getByRole('checkbox', { name }).click();
  await niran.write('One more thing');
  await button(page, 'Close').click();

  const report = page.getByRole('dialog', { name: '1 closed, 1 left unchanged' });
  await expect(report).toContainText(/Niran.*The customer has written again/);
  await button(page, 'Done').click();
  await expect(report).toBeHidden();
  expect(await statusOf(shop.mai, lina)()).toBe('closed');

  await swipe(page, inboxRow(page, 'Sokha'), -160);
  await expect(inboxRow(page, 'Sokha')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(inboxRow(page, 'Sokha')).toBeVisible();
  await swipe(page, inboxRow(page, 'Sokha'), 160);
  await page.getByRole('button', { name: /^For an hour/ }).click();
  await expect.poll(statusOf(shop.mai, sokha)).toBe('pending');
});

test("several chats are labelled, assigned and snoozed, but a colleague's is not taken", async ({
  shop,
  phoneOf,
}) => {
  const chats = await chatsOf(shop, 'Lina', 'Niran', 'Sokha');
  await patchChat(shop.dara, chats[2], { assigneeId: shop.dara.id });
  const { body: label } = await shop.somchai.post('/labels', { name: 'VIP', tone: 'green' });
  const page = await phoneOf('mai');
  const each = (field) => () =>
    Promise.all(chats.map(async ({ id }) => (await shop.mai.conversation(id))[field]));
  async function withAll(action, role, name) {
    await button(page, 'Select conversations').click();
    await button(page, 'Select all shown').click();
    await button(page, action).click();
    await page.getByRole('dialog').getByRole(role, { name }).click();
  }
  await expect(inboxRow(page, 'Lina')).toBeVisible();

  await withAll('Label', 'checkbox', 'VIP');
  await expect.poll(each('labelIds')).toEqual(chats.map(() => [label.id]));
  await withAll('Assign', 'radio', /^Mai/);
  await expect(page.getByRole('dialog', { name: '2 assigned, 1 left unchanged' })).toContainText(
    'Sokha',
  );
  await button(page, 'Done').click();
  expect(await each('assigneeId')()).toEqual([shop.mai.id, shop.mai.id, shop.dara.id]);

  await withAll('Snooze', 'button', /^For an hour/);
  await expect.poll(each('status')).toEqual(['pending', 'pending', 'pending']);
  await button(page, 'Undo').click();
  await expect.poll(each('status')).toEqual(['open', 'open', 'open']);
});

test('a lead is notified once of late chats, and a tap opens the longest wait', async ({
  shop,
  phoneOf,
}) => {
  await chatsOf(shop, 'Lina', 'Niran');
  await put(shop.somchai, '/inbox-settings', { answerWithinMinutes: 5 });
  const page = await phoneOf('somchai', ALLOWED);
  await expect(inboxRow(page, 'Lina')).toBeVisible();
  shop.passTime(6 * 60_000);

  await expect(filter(page, 'Late 2')).toBeVisible();
  await expect
    .poll(notificationsOf(page))
    .toEqual([expect.stringMatching(/^Lina.*Waiting longer than the time to answer/)]);
  await tapNotification(page);
  await expect(heading(page, 'Lina')).toBeVisible();
});

test('a mention shows under For you on every device until it is opened', async ({
  shop,
  phoneOf,
}) => {
  const [lina] = await chatsOf(shop, 'Lina', 'Niran');
  await patchChat(shop.dara, lina, { assigneeId: shop.dara.id });
  const [phone, laptop] = [await phoneOf('mai'), await phoneOf('mai')];
  await shop.dara.reply(lina.id, '@Mai is it in stock?', { kind: 'note', mentions: [shop.mai.id] });
  await filter(laptop, 'Mentions 1').click();
  await expect(inboxRow(laptop, 'Niran')).toBeHidden();
  await expect(inboxRow(laptop, 'Lina')).toBeVisible();

  await button(phone, 'For you, 1 new').click();
  await phone.getByRole('button', { name: /^Dara mentioned you.*in stock/ }).click();
  await expect(heading(phone, 'Lina')).toBeVisible();
  await expect(button(laptop, 'For you')).toBeVisible();
  await expect(shown(laptop, 'No new mentions')).toBeVisible();

  await phone.getByRole('button', { name: /^Assign/ }).click();
  await expect(phone.getByRole('radio', { name: /Dara.*Offline · 1 waiting/ })).toBeVisible();
});

test('filters say what they show', async ({ shop, phoneOf }) => {
  const [lina, closed] = await chatsOf(shop, 'Lina', 'Lina Old', 'Niran');
  await patchChat(shop.somchai, lina, { assigneeId: shop.dara.id });
  await patchChat(shop.somchai, closed, { spam: true });
  const page = await phoneOf('somchai');

  await page.getByRole('radio', { name: 'Mine 0' }).click();
  await expect(shown(page, 'Nothing is assigned to you')).toBeVisible();
  await button(page, 'Filter and sort').click();
  await page.getByRole('radio', { name: 'Dara' }).click();
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'All 1' }).click();

  await page.getByRole('searchbox').fill('lina');
  await openChat(page, 'Lina Old');
  await expect(page.getByText('If they answer, nobody will be told')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Show: Any status').click();
  await page.getByRole('radio', { name: /^Active/ }).click();
  await expect(inboxRow(page, 'Lina Old')).toBeHidden();
  await expect(inboxRow(page, 'Lina')).toBeVisible();
});

test('a lead sets opening hours as they would say them', async ({ shop, phoneOf }) => {
  await put(shop.somchai, '/inbox-settings', { roundRobin: true });
  const page = await phoneOf('somchai');
  await openTab(page, 'Settings');
  await button(page, 'Who takes turns').click();
  await page.getByRole('switch', { name: 'Somchai' }).click();
  await expect(page.getByRole('switch', { name: 'Somchai' })).not.toBeChecked();
  await escapeSheet(page);

  await page.getByRole('button', { name: /^Opening hours/ }).click();
  await page.getByRole('radio', { name: '15 min' }).click();
  await page.getByRole('switch', { name: /^Away reply/ }).click();
  await page.getByRole('switch', { name: /^Weekly hours/ }).click();
  await page.getByLabel('Opens, Monday').fill('6 pm');
  await page.getByLabel('Closes, Monday').fill('late');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a time such as 08:30')).toBeVisible();
  await page.getByLabel('Closes, Monday').fill('2h30');
  await button(page, 'Use these hours every day').click();
  await page.getByRole('switch', { name: 'Sunday' }).click();
  await page.getByLabel('Closed all day on').fill('2040-02-06');
  await button(page, 'Add holiday').click();
  await button(page, 'Add holiday').click();
  await button(page, 'Save').click();

  await expect(shown(page, 'Opening hours saved')).toBeVisible();
  expect((await shop.mai.get('/inbox-settings')).body).toMatchObject({
    roundRobinExcludedIds: [shop.somchai.id],
    openingHours: { mon: [['18:00', '02:30']], sat: [['18:00', '02:30']], sun: [] },
    holidays: ['2040-02-06', '2040-02-07'],
    awayReply: expect.stringContaining('We are closed'),
    answerWithinMinutes: 15,
  });
});

test('a new message beats a draft, Sunday has a next week, and a toast spares a form', async ({
  shop,
  phoneOf,
}) => {
  const [lina] = await chatsOf(shop, 'Lina');
  const page = await phoneOf('mai');
  await openChat(page, 'Lina');
  await page.getByRole('textbox', { name: 'Message' }).fill('Let me check');
  await button(page, 'Back').click();
  await lina.write('Cancel my order');
  await expect(inboxRow(page, 'Lina')).toContainText('Cancel my orderDraft');

  await openTab(page, 'Contacts');
  await button(page, 'Add customer').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hong');
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('090 123 4567');
  await page.getByRole('radio', { name: 'Walk-in' }).click();
  await button(page, 'Save').click();
  await button(page, 'Record order').click();
  await page.getByLabel('Item name').fill('Tea');
  await page.getByLabel(/^Unit price/).fill('5');
  await button(page, 'Save').click();
  const toast = await page.getByRole('alert').filter({ hasText: 'saved' }).boundingBox();
  const content = await heading(page, 'Hong').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(Math.min(content.y, 72));

  await page.goto(`${shop.url}/app/conversations/${lina.id}`);
  await page.clock.setFixedTime('2026-03-01T12:00');
  await button(page, 'Conversation options').click();
  await button(page, 'Snooze').click();
  await expect(page.getByRole('button', { name: /^Until tomorrow.*Mar 2,/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Until next week.*Mar 9,/ })).toBeVisible();
});
