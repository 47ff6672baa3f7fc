import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/browser.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Each browser would copy the whole app. Tests of notifications and of installing allow it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findBrowser() },
  },
});
