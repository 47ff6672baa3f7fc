import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const ELSEWHERE = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** CHROME_PATH, else the machine's Chrome or Chromium, else Playwright's own copy if installed. */
export const findBrowser = () =>
  [
    process.env.CHROME_PATH,
    ...ON_PATH.map((name) => which.sync(name, { nothrow: true })),
    ...ELSEWHERE,
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));

/** Chromium without windows and toolbars, which opens a page for a fifth of the work. */
export const findHeadlessShell = () =>
  process.env.CHROME_PATH ? null : which.sync('chromium-headless-shell', { nothrow: true });
