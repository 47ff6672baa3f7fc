// 16 MB. With SQLite's own 4 MB, the pages that every message changes are folded four times as often.
export const LOG_PAGES = 4000;
const EARLY_PAGES = 3000;
const IDLE_MS = 60_000;

async function startThread() {
  const { Piscina } = await import('piscina');
  const filename = new URL('./checkpointThread.js', import.meta.url).href;
  return new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS });
}

/**
 * SQLite folds a full log into the file inside whichever commit fills it, which holds up the server
 * for the time of ten messages or more. So another thread does that a little earlier. Whatever it
 * leaves, or fails at, SQLite still does.
 */
export function checkpointsApart(database, log) {
  const status = database.prepare('pragma wal_checkpoint(noop)');
  let thread = null;
  let running = null;

  async function foldIfDue() {
    const { log: pages, checkpointed } = status.get();
    if (pages - checkpointed < EARLY_PAGES || pages >= LOG_PAGES) return;
    thread ??= startThread();
    await (await thread).run(database.name);
  }

  return {
    /** Never throws, since the commit stands. */
    afterCommit() {
      running ??= foldIfDue()
        .catch((err) => log.debug({ err }, 'the log was left for a commit to fold'))
        .finally(() => (running = null));
    },

    finished: () => running,

    async stop() {
      await running;
      await (await thread)?.destroy();
    },
  };
}
