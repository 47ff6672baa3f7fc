import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const MAX_BYTES = 48 * 1024 * 1024;
const PATIENCE_MS = 2000;
const LOOK_AGAIN_MS = 25;
const READS_AT_ONCE = 4;

/**
 * Bounds the memory of all catch-ups together. A follower holds one page until it has left. While
 * there is no room for another, whoever has held theirs longest is dropped, to return later.
 */
export function createReplayBudget() {
  const inTurn = pLimit(READS_AT_ONCE);
  const holders = new Map();
  let heldBytes = 0;

  function release(follower) {
    heldBytes -= holders.get(follower)?.bytes ?? 0;
    holders.delete(follower);
  }

  async function makeRoom() {
    while (heldBytes > MAX_BYTES) {
      const [[slowest, { since }]] = holders;
      if (performance.now() - since < PATIENCE_MS) {
        await sleep(LOOK_AGAIN_MS);
      } else {
        slowest.drop();
        release(slowest);
      }
    }
  }

  /** Calls `sendPage` when there is room, and resolves to its result once the page has left. */
  return async function replay(follower, sendPage) {
    const result = await inTurn(async () => {
      await makeRoom();
      const sent = await sendPage();
      const bytes = follower.unsentBytes();
      holders.set(follower, { bytes, since: performance.now() });
      heldBytes += bytes;
      return sent;
    });
    await follower.drained();
    release(follower);
    return result;
  };
}
