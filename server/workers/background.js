import { setTimeout as sleep } from 'node:timers/promises';
import { repeat } from './repeat.js';

const BUSY_FOR_MS = 5000;
const REST_PER_WORK = 4;

/**
 * As `drain`, for work that nobody waits for, such as indexing a history after an upgrade. While
 * anything is happening in any organization, it takes at most a fifth of the time.
 */
export function drainInBackground(context, schedule, batch) {
  let busyUntil = 0;
  context.signals.subscribe('events', () => (busyUntil = performance.now() + BUSY_FOR_MS));

  return repeat(context, schedule, async (signal) => {
    for (let start = performance.now(); await batch(context); start = performance.now()) {
      const end = performance.now();
      // Even with nothing happening, a command in another process must get SQLite's lock.
      const restMs = (end - start) * (end < busyUntil ? REST_PER_WORK : 0.25);
      await sleep(restMs, undefined, { signal }).catch(() => {});
      if (signal.aborted) return;
    }
  });
}
