import { FAILURES_KEPT_MS } from './throttle.js';
import { endSignIn } from './sessions.js';

const KEPT_MS = 86_400_000;

/** An expired sign-in is refused anyway; ending it is what closes a socket that only listens. */
export async function endLapsedSignIns({ store }) {
  for (const { id, orgId } of await store.installation().tokens.lapsedSignIns()) {
    await store.transaction(orgId, (tx) => endSignIn(tx, id));
  }
}

export const dropSpentRows = ({ store }) =>
  store.installationTransaction(async ({ tokens, signInMisses, now }) => {
    await tokens.dropBefore(now - KEPT_MS);
    await signInMisses.dropBefore(now - FAILURES_KEPT_MS);
  });
