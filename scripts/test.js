// `npm test`: installs what is missing, then runs every check. With CI set, leaving one out fails.
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';
import { stripVTControlCharacters } from 'node:util';
import { downloadIfMissing, launch, markInstalled, run } from './tasks.js';

const isFresh = downloadIfMissing();
const { findBrowser } = await import('./browser.js');
const { findPostgres } = await import('./postgres.js');

if (!findPostgres() && process.env.CI) {
  console.error('PostgreSQL was not found, and CI leaves nothing out.');
  process.exit(1);
}
if (!findBrowser()) run('npx playwright install chromium');

const outcomes = [];

// How Vitest, Jest and Playwright head a failure. The next line mostly says what went wrong.
const FAILURE = /^ *(FAIL |● .+|\d+\) e2e|⎯+ Un(handled|caught) ).*\n+.*/gm;

/** A step `aside` takes only the processor time that the others leave, and prints at its end. */
async function step(title, command, { folder, aside } = {}) {
  const start = performance.now();
  const child = launch(command, { folder, stdio: ['ignore', 'pipe', 'pipe'] });
  if (aside) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  let output = '';
  function hear(text) {
    output += text;
    if (!aside) process.stdout.write(text);
  }
  hear(`\n== ${title}\n`);
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', hear);

  const [status] = await once(child, 'close');
  if (aside) process.stdout.write(output);
  const hasPassed = status === 0;
  const failures = hasPassed ? [] : new Set(stripVTControlCharacters(output).match(FAILURE));
  outcomes.push({ title, hasPassed, failures, seconds: (performance.now() - start) / 1000 });
  return hasPassed;
}

// Where no ready-made SQLite can be downloaded, compiling it keeps one core busy for minutes.
async function compile() {
  if (!isFresh) return true;
  const isCompiled = await step('SQLite', 'npm rebuild better-sqlite3 --loglevel=error');
  if (isCompiled) markInstalled();
  return isCompiled;
}

const building = step('Web build', 'npm run --silent build');

async function runTests() {
  if ((await Promise.all([compile(), building])).includes(false)) return;
  // These tests often wait for a server's timers, so there are more of them than cores.
  const workers = Math.ceil(availableParallelism() * 1.5);
  await step('Server tests', `npx vitest run --maxWorkers ${workers}`);
  await step('App tests', `npx jest --maxWorkers ${availableParallelism()}`, { folder: 'mobile' });
  await step('Browser tests', 'npx playwright test');
}

async function checkSources() {
  await building;
  // Hermes's compiler ships for x64 Linux only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  const exporting = `npx expo export -p ios -p android --output-dir dist ${bytecode}`;
  await Promise.all([
    step('ESLint, Prettier and Knip', 'npm run --silent lint', { aside: true }),
    step('iOS and Android bundles', exporting, { folder: 'mobile', aside: true }),
  ]);
}

await Promise.all([runTests(), checkSources()]);

console.log();
for (const { title, hasPassed, seconds } of outcomes)
  console.log(`${hasPassed ? 'Passed' : 'FAILED'}: ${title} (${Math.round(seconds)} s)`);
for (const failure of outcomes.flatMap(({ failures }) => [...failures])) console.log(failure);
if (!findPostgres()) console.log('The PostgreSQL runs were left out: it is not installed.');
if (outcomes.some(({ hasPassed }) => !hasPassed)) process.exitCode = 1;
else console.log('All checks passed.');
