import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves to the first truthy result of `look`, which is asked less often as the wait grows. */
export async function until(look, timeoutMs = 60_000) {
  const start = performance.now();
  for (let waited = 0; waited < timeoutMs; waited = performance.now() - start) {
    const seen = await look();
    if (seen) return seen;
    await sleep(Math.min(10 + waited / 5, 100));
  }
  throw new Error(`Gave up waiting for ${look}`);
}
