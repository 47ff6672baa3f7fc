import { setMaxListeners } from 'node:events';

/**
 * Runs `job(signal)` now, every `everyMs` and on `wake()`, never twice at once. A wake during a run
 * means one more run, and a failure is logged and left for the next. `stop` aborts the signal.
 */
export function repeat({ log }, { name, everyMs }, job) {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);
  let running = null;
  let isWanted = false;

  async function run() {
    while (isWanted && !signal.aborted) {
      isWanted = false;
      await job(signal).catch((err) => log.error({ err }, `${name} failed`));
    }
    running = null;
  }

  function wake() {
    if (signal.aborted) return;
    isWanted = true;
    running ??= run();
  }

  const timer = setInterval(wake, everyMs);
  wake();

  return {
    wake,
    async stop() {
      stopping.abort();
      clearInterval(timer);
      await running;
    },
  };
}

/** The same for work done in batches, which runs again at once while `batch` says that more is left. */
export function drain(context, schedule, batch) {
  const job = repeat(context, schedule, async () => {
    if (await batch(context)) job.wake();
  });
  return job;
}
