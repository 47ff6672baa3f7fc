import AxeBuilder from '@axe-core/playwright';
import { tour } from './tour.js';
import { addAgent } from '../server/services/admin/agentAccounts.js';
import { updateOrganization } from '../server/services/admin/organizations.js';
import { addAdministrator } from '../server/test/support/admin.js';
import { seedShop } from '../server/test/support/seed.js';
import { turnOnTwoStep } from '../server/test/support/twoStep.js';
import { openConsole } from './console.js';
import { button } from './records.js';
import { expect, fillSignIn, inboxRow, openTab, test } from './support.js';
import { legs } from './tourLegs.js';
import { paths, settle, visit, en, vi } from './touring.js';
import { escapeSheet } from './moments.js';

const CONTROLS =
  'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox]';

/** Controls under 44 points or out of the Tab key's reach. A link in a sentence has its line's size. */
const awkwardControls = (page) =>
  page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        const isInSentence = globalThis.getComputedStyle(control).display === 'inline';
        const isSmall = !isInSentence && Math.round(Math.min(width, height)) < 44;
        return isSmall || (control.tabIndex < 0 && control.ariaDisabled !== 'true');
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );

async function expectAccessible(page, place) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft([...findings, ...(await awkwardControls(page))], place).toEqual([]);
}

/** Collects every origin that a page asks for or is stopped from asking for. */
function watchOrigins(page) {
  const origins = new Set();
  const note = (address) => origins.add(new URL(address.replace(/^ws/, 'http')).origin);
  page.on('request', (request) => request.url().startsWith('data:') || note(request.url()));
  page.on('websocket', (socket) => note(socket.url()));
  page.on('console', (line) => /Content Security/.test(line.text()) && origins.add(line.text()));
  return origins;
}

test('the tour has every screen of the navigator', () => {
  expect(Object.keys(tour).sort()).toEqual(Object.keys(paths).sort());
});

const SETTINGS = [
  { on: 'a small phone, in Vietnamese', width: 360, height: 640, texts: vi },
  { on: 'a wide screen, in English', width: 1280, height: 800, texts: en },
];

for (const { on, texts, ...viewport } of SETTINGS) {
  for (const { title, stops } of legs) {
    test(`the tour ${title} is accessible on ${on}`, async ({ shop, phoneOf }) => {
      const ids = await seedShop(shop);
      const page = await phoneOf('somchai', { viewport });
      const origins = watchOrigins(page);
      if (texts === vi) {
        await openTab(page, 'Settings');
        await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
      }

      await visit(page, { shop, ids, stops, texts }, (place) => expectAccessible(page, place));
      expect([...origins]).toEqual([shop.url]);
    });
  }
}

test('each step of signing in is accessible', async ({ page, shop }) => {
  const origins = watchOrigins(page);
  async function check(landmark, place) {
    await expect(landmark).toBeVisible();
    await settle(page);
    await expectAccessible(page, place);
  }
  await turnOnTwoStep(shop, shop.mai);
  await shop.administer(updateOrganization, { requireTwoStep: 'on' });
  const email = 'an@lotus.example';
  const added = await shop.administer(addAgent, { email, name: 'An' });

  await page.goto(shop.url);
  await button(page, 'Sign in').click();
  await check(page.getByRole('alert').first(), 'empty fields');
  const steps = [
    [shop.credentials('mai'), page.getByLabel('6-digit code')],
    [shop.credentials('dara'), button(page, 'Set up')],
    [{ orgCode: 'lotus', email, password: added.temporaryPassword }, page.getByLabel('Repeat it')],
  ];
  for (const [credentials, landmark] of steps) {
    await fillSignIn(page, credentials);
    await check(landmark, credentials.email);
    await button(page, 'Back to Sign-in').click();
  }
  expect([...origins]).toEqual([shop.url]);
});

test('a chat is opened, answered and left with the keyboard alone', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('telegram');
  const page = await phoneOf('mai');
  async function tabTo(control) {
    await expect(control).toBeVisible();
    const isFocused = () => control.evaluate((element) => element.matches(':focus'));
    for (let tabs = 0; tabs < 50 && !(await isFocused()); tabs++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  }
  async function use(control, key) {
    await tabTo(control);
    await page.keyboard.press(key);
  }

  await use(page.getByRole('radio', { name: /^Unassigned/ }), 'Space');
  await expect(page.getByRole('radio', { name: /^Unassigned/ })).toBeChecked();
  await use(inboxRow(page, 'Lina Tran'), 'Enter');
  await tabTo(page.getByRole('textbox', { name: 'Message' }));
  await page.keyboard.type('Hello\n');
  await lina.untilReply('Hello');

  await use(button(page, 'Conversation options'), 'Space');
  await tabTo(page.getByRole('dialog').getByRole('button', { name: 'Snooze' }));
  await page.keyboard.press('Escape');
  await expect(button(page, 'Conversation options')).toBeFocused();

  await use(page.getByRole('link', { name: /^Customer page/ }), 'Enter');
  await expect(button(page, 'Edit customer')).toBeVisible();
});

test('a sheet takes the focus and Escape while it is still fading in', async ({ phoneOf }) => {
  const page = await phoneOf('mai', { reducedMotion: 'no-preference' });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });

  await button(page, 'Filter and sort').click();

  await expect(button(page.getByRole('dialog'), 'Close')).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '0');
  await escapeSheet(page);
});

test('the Tab key stays out of the tabs behind the open one', async ({ phoneOf }) => {
  const page = await phoneOf('mai');
  for (const tab of ['Settings', 'Contacts', 'Board']) await openTab(page, tab);
  await expect(page.getByText('No points yet this month')).toBeVisible();

  for (let tabs = 0; tabs < 12; tabs++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await expectAccessible(page, 'Board, over three tabs');
});

test('offline, a screen with nothing to show says why', async ({ phoneOf }) => {
  const page = await phoneOf('mai');
  await openTab(page, 'Settings');
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'You are offline' })).toBeVisible();

  await button(page, 'Devices').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Could not reach' })).toBeVisible();
  await expectAccessible(page, 'Devices, offline');
});

test("the administrator's console, with its sheets, is accessible on a small phone", async ({
  page,
  shop,
}) => {
  const sheets = {
    Team: ['Add an agent', 'mai@lotus'],
    Channels: ['Connect Messenger', 'Telegram Business', 'Alert template'],
    Customers: [],
    'Audit log': [],
    Organization: [],
  };
  await page.setViewportSize({ width: 360, height: 640 });
  await openConsole(page, shop, await addAdministrator(shop));

  for (const [section, openers] of Object.entries(sheets)) {
    await openTab(page, section);
    await settle(page);
    await expectAccessible(page, section);
    for (const name of openers) {
      await page.getByRole('button', { name }).click();
      await settle(page);
      await expectAccessible(page, name);
      await escapeSheet(page);
    }
  }
});
