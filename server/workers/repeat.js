/**
 * Runs `job` now, every `everyMs` and on `wake()`, never twice at once. A wake during a run means
 * one more run, and a failure is logged and left for the next.
 */
export function repeat({ log }, { name, everyMs }, job) {
  let running = null;
  let isWanted = false;
  let isStopped = false;

  async function run() {
    while (isWanted && !isStopped) {
      isWanted = false;
      await job().catch((err) => log.error({ err }, `${name} failed`));
    }
    running = null;
  }

  function wake() {
    if (isStopped) return;
    isWanted = true;
    running ??= run();
  }

  const timer = setInterval(wake, everyMs);
  wake();

  return {
    wake,
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
