import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { nameIn } from './tour.js';
import { expect } from './support.js';
import { untilDrawn } from './moments.js';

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

const addressOf = (shop, ids, screen) =>
  `${shop.url}/app/${paths[screen].replace(/:(\w+)/g, (_, id) => ids[id])}`;

/** Waits until nothing is loading or left to draw. */
export async function settle(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[role=progressbar]:visible, [aria-busy=true]')).toHaveCount(0);
  await untilDrawn(page);
}

/** Takes a step with the keyboard alone. */
async function take(page, texts, step) {
  const name = nameIn(texts, step);
  if (step.role) await page.getByRole(step.role, { name, disabled: false }).last().press('Enter');
  else
    await page
      .locator('input:visible, textarea:visible')
      .and(page.getByLabel(name))
      .last()
      .fill(step.typed);
  await settle(page);
}

/** Calls `look(place)` at each of the `stops`. */
export async function visit(page, { shop, ids, stops, texts }, look) {
  // What opens in a pane has no address of its own.
  const paneBack = page.getByRole('complementary').getByLabel(texts.common.back, { exact: true });
  let opened = null;
  for (const { screen, steps, place } of stops) {
    const isThere = opened?.screen === screen && opened.url === page.url();
    if (isThere && (await paneBack.count()) === 0) await page.keyboard.press('Escape');
    else await page.goto(addressOf(shop, ids, screen));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await settle(page);
    // A wide screen shows a chat under another address than the one asked for.
    opened = { screen, url: page.url() };
    for (const step of steps) await take(page, texts, step);
    await look(place);
  }
}
