const IDLE_MS = 15 * 60_000;

let threads;

async function startThreads() {
  const { Piscina } = await import('piscina');
  const filename = new URL('./readingThread.js', import.meta.url).href;
  return new Piscina({ filename, minThreads: 1, maxThreads: 2, idleTimeout: IDLE_MS });
}

const runOnThread = async (...task) => (await (threads ??= startThreads())).run(...task);

/** Loads `job` on the thread, which takes many times as long as a week's report does. */
export async function loadApart({ settings }, job) {
  if (!settings.isStandIn) await runOnThread(job.href, { name: 'load' });
}

/**
 * Runs the default export of the module at `job` as `({db, orgId}, input)`, on another thread and
 * a read-only connection, so that no webhook waits for it.
 */
export async function readApart({ settings, store }, orgId, job, input) {
  const { databaseUrl, dataDir, isStandIn } = settings;
  // A database in memory has no second connection.
  if (isStandIn) return (await import(job)).default(store.read(orgId), input);
  return runOnThread({ settings: { databaseUrl, dataDir }, orgId, job: job.href, input });
}
