const TURN_MS = 20;

/**
 * Runs `work(tx, item)` for each item in order, in as many short transactions as it takes, so that
 * a long list keeps nobody else waiting. If one fails, those before it stay done.
 */
export async function inTurns({ store }, orgId, items, work) {
  for (let done = 0; done < items.length;) {
    done = await store.transaction(orgId, async (tx) => {
      const deadline = performance.now() + TURN_MS;
      let at = done;
      do await work(tx, items[at++]);
      while (at < items.length && performance.now() < deadline);
      return at;
    });
  }
}
