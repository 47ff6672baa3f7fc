import { ALLOWED, notificationsOf, sendToBackground, tapNotification } from './notifications.js';
import { expect, inboxRow, openTab, shown, test } from './support.js';

async function linaOf(shop) {
  const lina = await shop.chat('whatsapp');
  await shop.mai.reply(lina.id, 'Hello Lina');
  return lina;
}

test('two tabs show one notification, and none for a chat that either has on screen', async ({
  shop,
  phoneOf,
}) => {
  const lina = await linaOf(shop);
  const first = await phoneOf('mai', ALLOWED);
  const second = await first.context().newPage();
  await second.goto(shop.url);
  await expect(inboxRow(second, 'Lina Tran')).toBeVisible();
  const posted = [];
  await first.context().exposeFunction('notePosted', (body) => posted.push(body));
  for (const page of [first, second]) {
    await page.evaluate(() => {
      const { prototype } = ServiceWorkerRegistration;
      const { showNotification } = prototype;
      prototype.showNotification = function (title, options) {
        window.notePosted(options.body);
        return showNotification.call(this, title, options);
      };
    });
  }

  await lina.write('Any oolong?');
  await expect.poll(notificationsOf(first)).toEqual(['Lina Tran · WhatsApp: Any oolong?']);
  await inboxRow(second, 'Lina Tran').click();
  await expect.poll(notificationsOf(first)).toEqual([]);
  await lina.write('Or jasmine?');
  await expect(inboxRow(first, 'Lina Tran')).toContainText('Or jasmine?');
  await shop.chat('telegram', { name: 'Niran' }, 'Sawasdee');

  await expect.poll(notificationsOf(first)).toEqual(['Niran · Telegram: Sawasdee']);
  expect(posted).toEqual(['Any oolong?', 'Sawasdee']);
});

test('a reminder shows at its time, and a tap opens the customer', async ({ shop, phoneOf }) => {
  const { customerId } = await linaOf(shop);
  const dueAt = new Date(shop.now() + 600_000).toISOString();
  await shop.somchai.post('/tasks', {
    customerId,
    title: 'Call back',
    dueAt,
    assigneeId: shop.mai.id,
  });
  const mai = await phoneOf('mai', ALLOWED);
  await mai.clock.install();
  await mai.reload();

  await expect(async () => {
    await mai.clock.fastForward(60_000);
    expect(await notificationsOf(mai)()).toEqual(['Call back: Follow up with Lina Tran']);
  }).toPass({ intervals: [500] });
  await tapNotification(mai);
  await expect(mai).toHaveURL(new RegExp(`/customers/${customerId}$`));
});

const refusal = (page) =>
  page.getByRole('alert').filter({ hasText: 'Notifications are blocked in this browser' });

test('permission is asked on a tap, and a refusal is explained while the app still updates', async ({
  shop,
  phoneOf,
}) => {
  const mai = await phoneOf('mai');
  await mai.addInitScript(() => {
    let permission = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => permission });
    Notification.requestPermission = async () => (permission = 'denied');
  });
  await mai.reload();
  await mai.getByRole('button', { name: 'Allow' }).click();
  await expect(refusal(mai)).toBeVisible();
  await openTab(mai, 'Settings');
  await expect(mai.getByRole('switch', { name: /^Notify me/ })).toBeVisible();
  await expect(refusal(mai)).toBeVisible();

  await openTab(mai, 'Inbox');
  await shop.chat('telegram', { name: 'Niran' });
  await expect(inboxRow(mai, 'Niran')).toBeVisible();
  await refusal(mai).getByRole('button', { name: 'Close' }).click();
  await expect(refusal(mai)).toHaveCount(0);
});

/** A browser that has not been asked yet, and allows notifications when it is. */
async function unaskedPhone(phoneOf) {
  const page = await phoneOf('mai', ALLOWED);
  await page.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', {
      get: () => sessionStorage.answer ?? 'default',
    });
    Notification.requestPermission = async () => (sessionStorage.answer = 'granted');
  });
  await page.reload();
  return page;
}

const offer = (page) => page.getByRole('note').filter({ hasText: 'Get notified' });

test('the Inbox offers notifications until that is put away, and Settings still does', async ({
  phoneOf,
}) => {
  const mai = await unaskedPhone(phoneOf);
  await offer(mai).getByRole('button', { name: 'Not now' }).click();
  await expect(offer(mai)).toBeHidden();
  await openTab(mai, 'Settings');
  await expect(mai.getByRole('button', { name: 'Allow' })).toBeVisible();
});

test('a reminder that the browser could not show at its time comes once it can', async ({
  shop,
  phoneOf,
}) => {
  const { customerId } = await linaOf(shop);
  const mai = await unaskedPhone(phoneOf);
  await mai.clock.install();
  await mai.reload();
  await expect(inboxRow(mai, 'Lina Tran')).toBeVisible();
  const dueAt = new Date(shop.now() + 600_000).toISOString();
  const fetched = mai.waitForResponse(
    async (response) =>
      response.url().endsWith('/me/reminders') && (await response.json()).items.length > 0,
  );
  await shop.somchai.post('/tasks', {
    customerId,
    title: 'Call back',
    dueAt,
    assigneeId: shop.mai.id,
  });
  await fetched;
  await mai.clock.fastForward(660_000);

  await offer(mai).getByRole('button', { name: 'Allow' }).click();
  await expect.poll(notificationsOf(mai)).toEqual(['Call back: Follow up with Lina Tran']);
  await expect(offer(mai)).toBeHidden();
});

test('a tab in the background does not hold back a Telegram alert, and unlinking stops them', async ({
  shop,
  phoneOf,
}) => {
  const lina = await linaOf(shop);
  const mai = await phoneOf('mai', ALLOWED);
  await openTab(mai, 'Settings');
  await mai.getByRole('button', { name: /^Telegram alerts/ }).click();
  const telegram = shop.customer('telegram', { name: 'Mai N' });
  await telegram.write(await mai.getByText(/^ALERTS-/).textContent());
  await mai.getByRole('button', { name: 'Done' }).click();
  await expect(shown(mai, 'Linked to Mai N')).toBeVisible();

  const acknowledged = mai.waitForResponse('**/me/notifications/seen');
  await shop.chat('messenger');
  await acknowledged;
  await sendToBackground(mai);
  await lina.write('Hello?');
  await expect.poll(notificationsOf(mai)).toHaveLength(2);
  shop.passTime(15_000);
  await telegram.untilReply('A customer is waiting for you on WhatsApp.\nChats waiting: 2.');
  expect(telegram.replies()).toHaveLength(2);

  await mai.getByRole('button', { name: /^Telegram alerts/ }).click();
  await mai.getByRole('button', { name: 'Unlink' }).click();
  await expect(mai.getByText(/^Be told on your own Telegram/)).toBeVisible();
});

test('Settings leads to the missing step, tests it, and alerts follow the language', async ({
  shop,
  phoneOf,
}) => {
  const somchai = await phoneOf('somchai');
  const verdict = somchai.getByRole('status').filter({ hasText: /^You will/ });
  await openTab(somchai, 'Settings');
  await expect(verdict).toContainText('You will not be reached.');
  await somchai.getByRole('button', { name: 'Link WhatsApp' }).click();
  const whatsapp = shop.customer('whatsapp', { name: 'Somchai S' });
  await whatsapp.write(await somchai.getByText(/^ALERTS-/).textContent());
  await somchai.getByRole('button', { name: 'Done' }).click();
  await expect(verdict).toContainText('You will be reached on WhatsApp');

  const team = somchai.getByRole('button', { name: /^Who can be reached/ });
  await expect(team).toContainText(/Not reached: .*Mai/);
  await expect(team).not.toContainText('Somchai');

  const told = somchai.waitForResponse(
    (answer) => answer.request().postData() === '{"language":"vi"}',
  );
  await somchai.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await told;
  await somchai.getByRole('button', { name: 'Gửi thử cho tôi' }).click();
  await whatsapp.untilReply('Đây là tin thử. Cảnh báo từ Team Inbox của bạn sẽ đến đây.');
});

test('a switch whose save is lost says so, though the next one is saved', async ({ phoneOf }) => {
  const mai = await phoneOf('mai');
  await openTab(mai, 'Settings');
  await mai.route('**/me/notifications', (route) => route.abort(), { times: 1 });
  const [mentions, reminders] = ['Mentions', 'Task reminders'].map((name) =>
    mai.getByRole('switch', { name }),
  );
  const notSaved = mai.getByRole('alert').filter({ hasText: 'Not saved.' });
  await mentions.click();
  await reminders.click();

  await expect(reminders).not.toBeChecked();
  await expect(notSaved).toBeVisible();
  await expect(mentions).toBeChecked();
  await mentions.click();
  await expect(notSaved).toHaveCount(0);
});
