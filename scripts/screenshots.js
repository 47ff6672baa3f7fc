// `npm run screenshots`: takes the README's pictures from a demo in a temporary folder.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { button, field, row } from '../e2e/records.js';
import { fillSignIn, inboxRow, openChat, shown } from '../e2e/support.js';
import { serveProcess } from '../server/test/support/command.js';
import { emptyStorage } from '../server/test/support/storage.js';
import { until } from '../server/test/support/waiting.js';
import { findBrowser } from './browser.js';

const FOLDER = fileURLToPath(new URL('../docs/images/', import.meta.url));
const PHONE = { width: 390, height: 844 };
const WIDE = { width: 1440, height: 860 };
const GAP = 24;
const TOAST_MS = 5000;

/** The page once it has loaded, with round corners. */
async function capture(page) {
  await page.mouse.move(0, 0);
  await page.waitForFunction(() => {
    const { document } = globalThis;
    const isLoading = [...document.images].some((image) => !image.complete);
    return !isLoading && !document.querySelector('[role=progressbar]');
  });
  // Lists place their rows, and pictures fade in, over the next frames.
  await page.waitForTimeout(1500);
  const { width, height } = page.viewportSize();
  const corners = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="24"/></svg>`;
  return sharp(await page.screenshot())
    .composite([{ input: Buffer.from(corners), blend: 'dest-in' }])
    .toBuffer();
}

function save(name, { width, height }, shots) {
  const across = shots.length * (width + GAP) - GAP;
  return sharp({ create: { width: across, height, channels: 4, background: 'transparent' } })
    .composite(shots.map((input, at) => ({ input, left: at * (width + GAP), top: 0 })))
    .webp({ quality: 85 })
    .toFile(`${FOLDER}${name}.webp`);
}

async function photograph(browser, demo) {
  const signIn = () => /(\S+@demo\.example) +agent +(\S+)/.exec(demo.output.stdout);
  const [, email, password] = await until(signIn, 60_000);
  const page = await browser.newPage({ viewport: PHONE, permissions: ['notifications'] });
  await page.goto(demo.url);
  await fillSignIn(page, { orgCode: 'demo', email, password });

  await inboxRow(page, 'Mai Pham').waitFor();
  const phones = [await capture(page)];
  await openChat(page, 'Mai Pham');
  await button(page, 'More actions').last().click();
  await button(page, 'Make an order').waitFor();
  phones.push(await capture(page));
  await button(page, 'Make an order').click();
  await field(page, 'Address').waitFor();
  await row(page, 'Blue kettle').click();
  phones.push(await capture(page));
  await button(page, 'Save and send confirmation').click();
  await shown(page, /^(Sent|Delivered|Read)$/).waitFor();
  await page.waitForTimeout(TOAST_MS);
  phones.push(await capture(page));
  await button(page, 'Back').click();
  await save('phones', PHONE, phones);

  await page.setViewportSize(WIDE);
  await openChat(page, 'Marcus Webb');
  await inboxRow(page, 'Mai Pham').scrollIntoViewIfNeeded();
  await save('wide', WIDE, [await capture(page)]);
}

await import('./build-web.js');
await mkdir(FOLDER, { recursive: true });
const browser = await chromium.launch({ executablePath: findBrowser() });
const storage = await emptyStorage();
let demo;
try {
  demo = await serveProcess(storage, { args: ['--demo'] });
  await photograph(browser, demo);
} finally {
  await Promise.all([browser.close(), demo?.stop()]);
  await storage.remove();
}
