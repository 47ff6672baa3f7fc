import { setTimeout as sleep } from 'node:timers/promises';
import { repeat } from './repeat.js';

const BUSY_FOR_MS = 5000;
const REST_PER_WORK = 4;

/**
 * As `drain`, for work that nobody waits for, such as indexing a history after an upgrade. While
 * anything is happening in any organization, it takes at most a fifth of the time. A batch with
 * several steps calls the `rest` that it is handed between them.
 */
export function drainInBackground(context, schedule, batch) {
  let busyUntil = 0;
  context.signals.subscribe('events', () => (busyUntil = performance.now() + BUSY_FOR_MS));

  return repeat(context, schedule, async (signal) => {
    let start = performance.now();
    async function rest() {
      const end = performance.now();
      // Even with nothing happening, a command in another process must get SQLite's lock.
      const restMs = (end - start) * (end < busyUntil ? REST_PER_WORK : 0.25);
      await sleep(restMs, undefined, { signal }).catch(() => {});
      start = performance.now();
    }

    while (!signal.aborted && (await batch(context, rest))) await rest();
  });
}
