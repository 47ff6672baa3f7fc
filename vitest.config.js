import { defineConfig } from 'vitest/config';
import { findPostgres } from './scripts/postgres.js';

// These only end a test that hangs, so they are far above what a busy machine needs.
const patient = {
  testTimeout: 240_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 60_000 } },
};
// These are about files, platforms' formats and settings, with queries that others run on both.
const ONCE = [
  'inbound/{pictureLimits,telegramText}',
  'installation/{scheduledBackups,standIn}',
  'outbound/{length,pictures,platformCalls,voiceNotes}',
].map((files) => `server/test/${files}.test.js`);

const on = (name) => ({
  ...patient,
  name,
  include: ['server/test/**/*.test.js'],
  setupFiles: ['server/test/support/contract.js'],
  exclude: name === 'sqlite' ? ['server/test/postgres/**'] : ['server/test/sqlite/**', ...ONCE],
});

// The server's tests run once on each database, but for those in a folder named after one.
export default defineConfig({
  test: {
    // The product's modules load as Node loads them, which is also faster.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    // Loading the server takes longer than most files' tests, so a process goes on to the next file.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    projects: [
      { extends: true, test: { ...patient, name: 'rules', include: ['rules/**/*.test.js'] } },
      { extends: true, test: on('sqlite') },
      findPostgres() && {
        extends: true,
        test: { ...on('postgres'), globalSetup: 'server/test/support/postgresSetup.js' },
      },
    ].filter(Boolean),
  },
});
