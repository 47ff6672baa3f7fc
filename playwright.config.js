import { defineConfig } from '@playwright/test';
import { findBrowser, findHeadlessShell } from './scripts/browser.js';

const filesOf = (folder) => `${import.meta.dirname}/${folder}/**`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  // Node runs these as they are.
  build: { external: ['server', 'simulator', 'rules', 'scripts'].map(filesOf) },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Each browser would copy the whole app. Tests of notifications and of installing allow it.
    serviceWorkers: 'block',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findHeadlessShell() ?? findBrowser() },
  },
});
