// Stands where a process's id does for a socket, since any process may answer a poll.
const POLLING = 'polling';
const HOLD_MS = 60_000;

/** Counts an agent whose network lets no socket through as connected, for as long as they poll. */
export async function notePoll({ store, clock, log }, { id, orgId }) {
  const until = await store.read(orgId).connections.heldUntil(POLLING, id);
  if (until - clock() > HOLD_MS / 2) return;
  await store
    .transaction(orgId, ({ connections }) => connections.hold(POLLING, id, HOLD_MS))
    .catch((err) => log.warn({ err }, 'could not record who is polling'));
}
