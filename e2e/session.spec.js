import { disableAgent } from '../server/services/admin/agentAccounts.js';
import { expect, fillSignIn, inboxRow, openTab, sendReply, shown, test } from './support.js';

const DAY = 86_400_000;

const messageBox = (page) => page.getByRole('textbox', { name: 'Message' });
const signInButton = (page) => page.getByRole('button', { name: 'Sign in' });
const stored = (page) =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
const devicesOf = async (agent) => (await agent.get('/me/devices')).body.items;

async function askToSignOut(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
}

const confirmSignOut = (page) =>
  page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

/** Mai with a draft for Niran, whose sign-in then runs out. */
async function expireWithDraft({ phoneOf, shop }) {
  await shop.chat('telegram', { name: 'Niran' });
  const page = await phoneOf('mai');
  await inboxRow(page, 'Niran').click();
  await messageBox(page).fill('Your address is 12 Le Loi');
  shop.passTime(31 * DAY);
  await expect(page.getByRole('alert')).toContainText('Your sign-in has ended');
  // The address follows a moment later; a reload before that would ask for the chat again.
  await expect(page).not.toHaveURL(/conversations/);
  return page;
}

test('an expired sign-in returns to Sign-in and keeps the draft', async ({ phoneOf, shop }) => {
  const page = await expireWithDraft({ phoneOf, shop });
  await page.reload();
  await expect(page.getByLabel('Organization code')).toHaveValue('lotus');
  await fillSignIn(page, shop.credentials('mai'));

  await inboxRow(page, 'Niran').click();
  await expect(messageBox(page)).toHaveValue('Your address is 12 Le Loi');
});

test('a colleague who signs in does not see the draft, and its writer gets it back', async ({
  phoneOf,
  shop,
}) => {
  const page = await expireWithDraft({ phoneOf, shop });
  await fillSignIn(page, shop.credentials('dara'));

  await inboxRow(page, 'Niran').click();
  await expect(messageBox(page)).toHaveValue('');
  await page.goBack();
  await askToSignOut(page);
  await confirmSignOut(page);

  await fillSignIn(page, shop.credentials('mai'));
  await inboxRow(page, 'Niran').click();
  await expect(messageBox(page)).toHaveValue('Your address is 12 Le Loi');
});

test('the draft is wiped when its writer turns out to be disabled', async ({ phoneOf, shop }) => {
  const page = await expireWithDraft({ phoneOf, shop });
  await shop.administer(disableAgent, { id: shop.mai.id });
  await fillSignIn(page, shop.credentials('mai'));

  await expect(page.getByRole('alert')).toHaveText('Your access was removed');
  await expect.poll(() => stored(page)).not.toContain('Le Loi');
});

test('a disabled agent is told, wiped, and loses their four open chats', async ({
  phoneOf,
  shop,
}) => {
  for (const name of ['Niran', 'Sokha', 'Bopha', 'Lina']) {
    await shop.dara.reply((await shop.chat('telegram', { name })).id, 'On it');
  }
  const page = await phoneOf('dara');
  await inboxRow(page, 'Niran').click();
  await messageBox(page).fill('Half a thought');
  await expect.poll(() => stored(page)).toContain('Half a thought');
  await shop.administer(disableAgent, { id: shop.dara.id });

  await expect(page.getByRole('alert')).toHaveText('Your access was removed');
  await expect.poll(() => stored(page)).not.toMatch(/Niran|Half a thought|On it/);
  expect(await shop.mai.inbox('view=unassigned')).toHaveLength(4);
  await fillSignIn(page, shop.credentials('dara'));
  await expect(page.getByRole('alert')).toHaveText('Your access was removed');
});

test('a refresh whose answer is lost signs nobody out', async ({ phoneOf, shop }) => {
  await shop.chat('telegram', { name: 'Niran' });
  const page = await phoneOf('mai');
  let lost = null;
  await page.route(
    '**/auth/refresh',
    async (route) => {
      const headers = await route.request().allHeaders();
      lost = await shop.anyone.post('/auth/refresh', { cookie: true }, { cookie: headers.cookie });
      await route.abort();
    },
    { times: 1 },
  );
  shop.passTime(901_000);
  await inboxRow(page, 'Niran').click();

  await expect.poll(() => lost?.status).toBe(200);
  await sendReply(page, 'Still here');
  await page.reload();
  await expect(shown(page, 'Sent')).toBeVisible();
});

test('no script can read the refresh token', async ({ page, shop }) => {
  await page.goto(shop.url);
  const answering = page.waitForResponse('**/auth/login');
  await fillSignIn(page, shop.credentials('mai'));
  const answer = await (await answering).json();
  await expect.poll(() => stored(page)).toContain(answer.agent.id);

  const cookie = (await page.context().cookies()).find(({ name }) => name.endsWith('refresh'));
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict', path: '/auth' });
  expect(JSON.stringify(answer) + (await stored(page))).not.toContain(cookie.value);
  expect(await stored(page)).not.toContain(answer.accessToken);
});

test('tabs sign out and in together', async ({ phoneOf, shop }) => {
  const first = await phoneOf('mai');
  const second = await first.context().newPage();
  await second.goto(shop.url);
  await expect(shown(second, 'No conversations yet')).toBeVisible();
  await askToSignOut(first);
  await confirmSignOut(first);
  await expect(signInButton(second)).toBeVisible();

  await fillSignIn(first, shop.credentials('dara'));
  await openTab(second, 'Settings');
  await expect(shown(second, 'dara@lotus.example')).toBeVisible();
});

test('signing out offline warns of the unsent message, clears the device and finishes later', async ({
  phoneOf,
  shop,
}) => {
  const niran = await shop.chat('telegram', { name: 'Niran' });
  const page = await phoneOf('mai');
  await inboxRow(page, 'Niran').click();
  await shop.stopServer();
  await sendReply(page, 'Never sent');
  await page.getByRole('button', { name: 'Back' }).click();
  await askToSignOut(page);
  await expect(page.getByRole('dialog')).toContainText('1 message has not been sent');
  await confirmSignOut(page);
  await expect(signInButton(page)).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Niran|Never sent/);

  await shop.restart();
  await expect.poll(() => devicesOf(shop.mai)).toHaveLength(1);
  await expect
    .poll(async () => (await page.context().cookies()).map(({ name }) => name))
    .toEqual(['team_inbox_device']);
  expect(await niran.replies()).toEqual([]);
});

for (const [state, arrive] of Object.entries({
  'signed out': ({ page }) => page,
  'on a sign-in that has expired': async ({ phoneOf, shop }) => {
    const page = await phoneOf('mai');
    await expect.poll(() => stored(page)).toContain(shop.mai.id);
    await page.goto('about:blank');
    shop.passTime(31 * DAY);
    return page;
  },
})) {
  test(`a link followed ${state} opens once after sign-in, over the Inbox`, async ({
    page: blank,
    phoneOf,
    shop,
  }) => {
    const { id } = await shop.chat('telegram', { name: 'Niran' }, 'Còn size M không?');
    const page = await arrive({ page: blank, phoneOf, shop });
    await page.goto(`${shop.url}/app/conversations/${id}`);
    await fillSignIn(page, shop.credentials('mai'));
    await expect(messageBox(page)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(inboxRow(page, 'Niran')).toBeVisible();

    await askToSignOut(page);
    await confirmSignOut(page);
    await fillSignIn(page, shop.credentials('mai'));
    await expect(inboxRow(page, 'Niran')).toBeVisible();
    await expect(page).toHaveURL(/\/app\/inbox$/);
  });
}
