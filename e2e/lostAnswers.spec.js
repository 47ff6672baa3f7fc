import { addAgent } from '../server/services/admin/agentAccounts.js';
import { updateOrganization } from '../server/services/admin/organizations.js';
import { codeFor } from '../server/test/support/twoStep.js';
import { expect, fillSignIn, openTab, shown, test } from './support.js';

const NEW_PASSWORD = 'lantern river mango';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** The server gets the next call to `path`, and the app never hears what it said. */
const loseAnswer = (page, path) =>
  page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

async function typeNewPassword(page, submit) {
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByLabel('Repeat it').fill(NEW_PASSWORD);
  await loseAnswer(page, '/me/password');
  await button(page, submit).click();
}

async function getNewCodes(page) {
  await expect(page.getByText(/^You have not saved your recovery codes/)).toBeVisible();
  await page.getByRole('button', { name: /^Get new recovery codes/ }).click();
  await page.getByLabel('Confirm your password').fill(NEW_PASSWORD);
  await button(page, 'Continue').click();
  await expect(page.getByText(/^(\w{4}-){3}\w{4}/)).toBeVisible();
}

test('a new agent gets in, and gets recovery codes, though every answer is lost', async ({
  page,
  shop,
}) => {
  const email = 'an@lotus.example';
  const { temporaryPassword: password } = await shop.administer(addAgent, { email, name: 'An' });
  await shop.administer(updateOrganization, { requireTwoStep: 'on' });
  await page.goto(shop.url);
  await fillSignIn(page, { orgCode: 'lotus', email, password });

  await typeNewPassword(page, 'Continue');
  await button(page, 'Set up').click();
  const key = await page.getByText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  await page.getByLabel('6-digit code').fill(codeFor(shop, key));
  await loseAnswer(page, '/me/two-step');
  await button(page, 'Turn on').click();
  await getNewCodes(page);

  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(shop.url);
  await getNewCodes(page);
  await button(page, 'I have saved them').click();
  await expect(shown(page, 'Two-step sign-in is on')).toBeVisible();
  await expect(page.getByText(/^You have not saved/)).toHaveCount(0);
});

test('an app that restarts on the required recovery codes moves on, and offers new ones', async ({
  page,
  shop,
}) => {
  await shop.administer(updateOrganization, { requireTwoStep: 'on' });
  await page.goto(shop.url);
  await fillSignIn(page, shop.credentials('mai'));
  await button(page, 'Set up').click();
  const key = await page.getByText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  await page.getByLabel('6-digit code').fill(codeFor(shop, key));
  await button(page, 'Turn on').click();
  await expect(button(page, 'I have saved them')).toBeVisible();

  await page.reload();

  await expect(page.getByText(/^You have not saved your recovery codes/)).toBeVisible();
});

test('a change of password whose answer is lost is found to have worked', async ({
  phoneOf,
  shop,
}) => {
  const mai = await phoneOf('mai');
  await openTab(mai, 'Settings');
  await button(mai, 'Change password').click();
  await mai.getByLabel('Current password').fill(shop.credentials('mai').password);

  await typeNewPassword(mai, 'Save');

  await expect(shown(mai, 'Password changed')).toBeVisible();
});
