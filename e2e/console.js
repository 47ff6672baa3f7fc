import { PASSWORD } from '../server/test/support/shop.js';
import { codeFor } from '../server/test/support/twoStep.js';
import { expect, fillSignIn } from './support.js';

export const press = (within, name) => within.getByRole('button', { name, exact: true }).click();

export const topDialog = (page) => page.getByRole('dialog').last();

/** Signs in at the console as the administrator that `addAdministrator` gave. */
export async function openConsole(page, shop, { key }) {
  await page.goto(`${shop.url}/console/`);
  await fillSignIn(page, shop.credentials('linh'));
  await page.getByLabel('6-digit code').fill(codeFor(shop, key));
  await press(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Team' })).toBeVisible();
}

export async function givePasswordAgain(page) {
  await page.getByLabel('Confirm your password').fill(PASSWORD);
  await press(page, 'Continue');
}
