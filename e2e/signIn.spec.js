import sharp from 'sharp';
import * as access from '../server/services/admin/agentAccounts.js';
import { addAgent } from '../server/services/admin/agentAccounts.js';
import { updateOrganization } from '../server/services/admin/organizations.js';
import { codeFor, turnOnTwoStep } from '../server/test/support/twoStep.js';
import { expect, fillSignIn, openTab, shown, test } from './support.js';

const NEW_PASSWORD = 'lantern river mango';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const inboxTab = (page) => page.getByRole('tab', { name: 'Inbox' });

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await button(page, name).click();
}

async function typeNewPassword(page, password, submit) {
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat it').fill(password);
  await button(page, submit).click();
}

/** Does what an agent does with an authenticator app, and returns the recovery codes shown. */
async function confirmAuthenticator(page, shop) {
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const key = await page.getByText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  await page.getByLabel('6-digit code').fill(codeFor(shop, key));
  await button(page, 'Turn on').click();
  const codes = await page.getByText(/^(\w{4}-){3}\w{4}/).innerText();
  await button(page, 'I have saved them').click();
  return codes.split('\n');
}

test('Sign-in is a form that a password manager can fill and submit', async ({ page, shop }) => {
  const { orgCode, email, password } = shop.credentials('mai');
  await page.goto(shop.url);
  await page.getByLabel('Organization code').fill(orgCode);
  await page.locator('form input[autocomplete=username]').fill(email);
  await page.locator('form input[type=password][autocomplete=current-password]').fill(password);
  await page.locator('form').evaluate((form) => form.requestSubmit());

  await expect(inboxTab(page)).toBeVisible();
});

test('a temporary password leads to its replacement, then to required two-step, then in', async ({
  page,
  shop,
}) => {
  const email = 'an@lotus.example';
  const added = await shop.administer(addAgent, { email, name: 'An' });
  await shop.administer(updateOrganization, { requireTwoStep: 'on' });
  await page.goto(shop.url);
  await fillSignIn(page, { orgCode: 'lotus', email, password: added.temporaryPassword });

  await expect(shown(page, 'Choose your password')).toBeVisible();
  await page.goto(`${shop.url}/app/contacts`);
  await typeNewPassword(page, 'qwertyuiop', 'Continue');
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await expect(inboxTab(page)).toHaveCount(0);
  await typeNewPassword(page, NEW_PASSWORD, 'Continue');

  await button(page, 'Set up').click();
  expect(await confirmAuthenticator(page, shop)).toHaveLength(10);
  await expect(shown(page, 'No customers yet — add your first')).toBeVisible();
});

test('two-step is set up in Settings, and a recovery code signs in', async ({
  phoneOf,
  page,
  shop,
}) => {
  const mai = await phoneOf('mai');
  await openSetting(mai, 'Two-step sign-in');
  await button(mai, 'Set up').click();
  await mai.getByLabel('Confirm your password').fill(shop.credentials('mai').password);
  await button(mai, 'Continue').click();
  const [recoveryCode] = await confirmAuthenticator(mai, shop);
  await expect(shown(mai, 'Two-step sign-in is on')).toBeVisible();

  await page.goto(shop.url);
  await fillSignIn(page, shop.credentials('mai'));
  await button(page, 'Use a recovery code').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Enter one of your recovery codes');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await button(page, 'Continue').click();
  await expect(inboxTab(page)).toBeVisible();
});

test('a wrong code is said under the field, and the right one signs in', async ({ page, shop }) => {
  const { key } = await turnOnTwoStep(shop, shop.mai);
  await page.goto(shop.url);
  await fillSignIn(page, shop.credentials('mai'));
  await page.getByLabel('6-digit code').fill('12345');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or was already used');

  await page.getByLabel('6-digit code').fill(codeFor(shop, key));
  await page.keyboard.press('Enter');
  await expect(inboxTab(page)).toBeVisible();
});

test('changing the password signs out the other devices', async ({ phoneOf, shop }) => {
  const [here, there] = [await phoneOf('mai'), await phoneOf('mai')];
  await openSetting(here, 'Change password');
  await here.getByLabel('Current password').fill('not my password');
  await typeNewPassword(here, NEW_PASSWORD, 'Save');
  await expect(here.getByRole('alert')).toHaveText('That is not your current password');
  await here.getByLabel('Current password').fill(shop.credentials('mai').password);
  await button(here, 'Save').click();

  await expect(shown(here, 'Password changed')).toBeVisible();
  await fillSignIn(there, { ...shop.credentials('mai'), password: NEW_PASSWORD });
  await expect(inboxTab(there)).toBeVisible();
});

test('a device is signed out from the list of devices', async ({ phoneOf, shop }) => {
  await shop.administer(access.signOutEverywhere, { id: shop.mai.id });
  const here = await phoneOf('mai');
  const there = await phoneOf('mai', { userAgent: 'Mozilla/5.0 (Android 15) Firefox/140.0' });
  await openSetting(here, 'Devices');
  await button(here, 'Sign out Firefox · Android').click();
  await button(here.getByRole('dialog'), 'Sign out').click();

  await expect(button(there, 'Sign in')).toBeVisible();
  await expect(shown(here, 'You are not signed in anywhere else.')).toBeVisible();
});

test('a new name and photo reach the team', async ({ phoneOf, shop }) => {
  const { id } = await shop.chat('telegram', { name: 'Niran' });
  await shop.mai.reply(id, 'Hello');
  const [mai, dara] = [await phoneOf('mai'), await phoneOf('dara')];
  const create = { width: 900, height: 600, channels: 4, background: '#0000' };
  const buffer = await sharp({ create }).png().toBuffer();

  await openSetting(mai, 'Name and photo');
  const choosing = mai.waitForEvent('filechooser');
  await button(mai, 'Choose photo').click();
  await (await choosing).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(button(mai, 'Remove photo')).toBeVisible();
  await mai.getByRole('textbox', { name: 'Name' }).fill('Mai Nguyễn');
  await button(mai, 'Save').click();

  await expect(shown(mai, 'Mai Nguyễn')).toBeVisible();
  await expect(dara.locator('img[src*="/photos/"]').first()).toHaveJSProperty('naturalWidth', 320);
  const photo = await fetch(new URL((await shop.mai.get('/me')).body.avatarUrl, shop.url));
  // What was transparent is white.
  expect((await sharp(await photo.arrayBuffer()).stats()).channels[0].min).toBe(255);
});
