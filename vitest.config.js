import { defineConfig } from 'vitest/config';
import { findPostgres } from './scripts/postgres.js';

const patient = { testTimeout: 90_000, hookTimeout: 90_000, expect: { poll: { timeout: 20_000 } } };
const server = { ...patient, include: ['server/test/**/*.test.js'] };

// The server's tests run once on each database.
export default defineConfig({
  test: {
    // The product's modules load as Node loads them, which is also faster.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    projects: [
      { extends: true, test: { ...patient, name: 'rules', include: ['rules/**/*.test.js'] } },
      { extends: true, test: { ...server, name: 'sqlite' } },
      findPostgres() && {
        extends: true,
        test: { ...server, name: 'postgres', globalSetup: 'server/test/support/postgresSetup.js' },
      },
    ].filter(Boolean),
  },
});
