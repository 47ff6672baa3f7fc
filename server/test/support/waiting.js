import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves to the first truthy result of `look`. */
export async function until(look, timeoutMs = 20_000) {
  for (
    const deadline = performance.now() + timeoutMs;
    performance.now() < deadline;
    await sleep(10)
  ) {
    const seen = await look();
    if (seen) return seen;
  }
  throw new Error(`Gave up waiting for ${look}`);
}
