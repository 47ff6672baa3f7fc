// `npm test`: installs what is missing, then runs every check. With CI set, leaving one out fails.
import { installIfMissing, run } from './tasks.js';

installIfMissing();
const { findBrowser } = await import('./browser.js');
const { findPostgres } = await import('./postgres.js');

function step(title, command, options) {
  console.log(`\n== ${title}`);
  run(command, options);
}

if (!findPostgres() && process.env.CI) {
  console.error('PostgreSQL was not found, and CI leaves nothing out.');
  process.exit(1);
}
if (!findBrowser()) step('Installing a browser', 'npx playwright install chromium');

step('ESLint and Prettier', 'npm run --silent lint');
step('Web build', 'npm run --silent build');
step('Server tests', 'npx vitest run');
step('App tests', 'npx jest', { folder: 'mobile' });
// Hermes's compiler ships for x64 Linux only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
step('iOS and Android bundles', `npx expo export -p ios -p android --output-dir dist ${bytecode}`, {
  folder: 'mobile',
});
step('Browser tests', 'npx playwright test');

console.log(
  findPostgres()
    ? '\nAll checks passed.'
    : '\nPassed, but left out the PostgreSQL runs: it is not installed.',
);
