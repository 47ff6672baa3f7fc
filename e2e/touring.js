import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { nameIn, tour } from './tour.js';
import { expect } from './support.js';

// Playwright compiles the app's files to CommonJS.
const require = createRequire(import.meta.url);
export const en = require('../mobile/src/i18n/en');
export const vi = require('../mobile/src/i18n/vi');

const source = new URL('../mobile/src/', import.meta.url);

/** The address of each screen, read as text since Node cannot load the screens themselves. */
export const paths = Object.fromEntries(
  readdirSync(source, { recursive: true })
    .filter((file) => /\b(routes|screens)\.js$/.test(file))
    .flatMap((file) => [
      ...readFileSync(new URL(file, source), 'utf8').matchAll(/name: '(\w+)',\s+path: '(.+?)'/g),
    ])
    .map(([, name, path]) => [name, path]),
);

export const addressOf = (shop, ids, screen) =>
  `${shop.url}/app/${paths[screen].replace(/:(\w+)/g, (_, id) => ids[id])}`;

/** Waits until nothing is loading or fading in. */
export async function settle(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[role=progressbar]:visible, [aria-busy=true]')).toHaveCount(0);
  await page.waitForFunction(() => globalThis.document.getAnimations().length === 0);
}

/** Takes a step with the keyboard alone. */
async function take(page, texts, step) {
  const name = nameIn(texts, step);
  if (step.role) await page.getByRole(step.role, { name, disabled: false }).last().press('Enter');
  else await page.locator('input, textarea').and(page.getByLabel(name)).last().fill(step.typed);
  await settle(page);
}

/** Calls `look(name)` on a screen and at each of its stops. */
export async function visit(page, { address, screen, texts }, look) {
  await page.goto(address);
  for (const [stop, steps] of [['screen', []], ...Object.entries(tour[screen])]) {
    // What opens in a pane has no address of its own.
    const paneBack = page.getByRole('complementary').getByLabel(texts.common.back, { exact: true });
    if (page.url() !== address || (await paneBack.count()) > 0) await page.goto(address);
    else await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await settle(page);
    for (const step of steps) await take(page, texts, step);
    await look(`${screen}, ${stop}`);
  }
}
