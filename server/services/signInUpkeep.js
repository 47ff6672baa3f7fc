import { MISSES_KEPT_MS } from './guessing.js';
import { endSignIn } from './signingIn.js';

const KEPT_MS = 86_400_000;

/** An expired sign-in is refused anyway; ending it is what closes a socket that only listens. */
export async function endLapsedSignIns({ store }) {
  for (const { id, orgId } of await store.installation().tokens.lapsedSignIns()) {
    await store.change(orgId, (change) => endSignIn(change, id));
  }
}

export const dropSpentRows = ({ store }) =>
  store.changeInstallation(async ({ tokens, signInMisses, now }) => {
    await tokens.dropBefore(now - KEPT_MS);
    await signInMisses.dropBefore(now - MISSES_KEPT_MS);
  });
