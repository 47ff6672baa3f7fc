import { Worker } from 'node:worker_threads';

// 16 MB. With SQLite's own 4 MB, the pages that every message changes are folded four times as often.
export const LOG_PAGES = 4000;

/**
 * A commit that folds the log back stops the server for some 40 ms, so a thread does it first.
 * Should that fall behind or fail, commits still do. Returns the function that stops it.
 */
export function checkpointAside(database, log) {
  database.pragma(`wal_autocheckpoint = ${2 * LOG_PAGES}`);
  const thread = new Worker(new URL('./sqliteCheckpointThread.js', import.meta.url), {
    workerData: { file: database.name, pages: LOG_PAGES },
    execArgv: [],
  });
  thread.on('error', (err) => log.warn({ err }, 'the checkpoint thread stopped'));
  const ended = new Promise((resolve) => thread.once('exit', resolve));

  return () => {
    thread.postMessage('stop');
    return ended;
  };
}
