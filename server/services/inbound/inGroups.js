const TURN_MS = 20;
const MAX_PER_TURN = 200;

function nextSteps(queue) {
  const steps = [];
  for (const request of queue) {
    const { account, items, done } = request;
    for (const item of items.slice(done, done + MAX_PER_TURN - steps.length))
      steps.push({ request, account, item });
  }
  return steps;
}

const listsIn = (queue, steps) => queue.indexOf(steps.at(-1).request) + 1;

/** A list that is not finished goes to the back, so that a long one keeps nobody else waiting. */
function moveOn(queue, steps) {
  for (const { request } of steps) request.done += 1;
  for (const request of queue.splice(0, listsIn(queue, steps))) {
    if (request.done < request.items.length) queue.push(request);
    else request.resolve();
  }
}

/**
 * Gives `(context, account, items)`, which runs `storeItem(tx, account, item)` for each item in
 * order and resolves once all are on disk. An organization's lists that arrive together share short
 * transactions, and `prepare(tx, [{account, item}])` is told what each may hold. If an item fails,
 * only its own list does, and that list's earlier turns stay done.
 */
export function inGroups({ prepare, storeItem }) {
  const queuesByStore = new WeakMap();

  async function takeTurn(tx, steps) {
    const deadline = performance.now() + TURN_MS;
    prepare(tx, steps);
    for (const [at, { account, item }] of steps.entries()) {
      await storeItem(tx, account, item);
      if (performance.now() > deadline) return steps.slice(0, at + 1);
    }
    return steps;
  }

  async function drain(store, orgId, queue, onEmpty) {
    while (queue.length > 0) {
      let involved = queue.length;
      try {
        const stored = await store.transaction(orgId, (tx) => {
          const steps = nextSteps(queue);
          involved = listsIn(queue, steps);
          return takeTurn(tx, steps);
        });
        moveOn(queue, stored);
      } catch (error) {
        const suspects = queue.splice(0, involved);
        // Whose item it was shows when each list goes on by itself.
        if (suspects.length > 1) for (const request of suspects) drain(store, orgId, [request]);
        else suspects[0].reject(error);
      }
    }
    onEmpty?.();
  }

  return ({ store }, account, items) =>
    new Promise((resolve, reject) => {
      if (items.length === 0) return resolve();
      const { orgId } = account;
      const queues = queuesByStore.get(store) ?? queuesByStore.set(store, new Map()).get(store);
      const request = { account, items, done: 0, resolve, reject };
      if (queues.has(orgId)) return queues.get(orgId).push(request);
      queues.set(orgId, [request]);
      drain(store, orgId, queues.get(orgId), () => queues.delete(orgId));
    });
}
