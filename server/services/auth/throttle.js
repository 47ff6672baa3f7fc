import { ApiError } from '../../core/errors.js';

const MINUTE = 60_000;
const FREE_FAILURES = 10;
const WAIT_MS = 15 * MINUTE;
export const FAILURES_KEPT_MS = 24 * 60 * MINUTE;

export function tooManyAttempts(waitMs) {
  const details = { minutes: Math.ceil(waitMs / MINUTE), retryAfter: Math.ceil(waitMs / 1000) };
  return new ApiError(429, 'too_many_attempts', details);
}

// Keyed, because people type passwords into the wrong field.
const accountOf = ({ vault }, orgCode, email) => vault.sign(JSON.stringify([orgCode, email]));

/**
 * Where failed attempts are counted. Strangers share one counter per account; a device that the agent has
 * used, or a sign-in of theirs, is a `source` with a counter of its own, which no stranger can fill.
 */
export const counterOf = (context, orgCode, email, source = 'strangers') => ({
  account: accountOf(context, orgCode, email),
  source,
});

async function stateOf({ signInMisses, now }, counter) {
  const failures = await signInMisses.get(counter);
  const count = failures?.lastAt > now - FAILURES_KEPT_MS ? failures.count : 0;
  return { count, waitMs: count < FREE_FAILURES ? 0 : failures.lastAt + WAIT_MS - now };
}

async function failuresSoFar(scope, counter) {
  const { count, waitMs } = await stateOf(scope, counter);
  if (waitMs > 0) throw tooManyAttempts(waitMs);
  return count;
}

/**
 * Runs one attempt. `judge` resolves to nothing for a right one, to `{failure}` with the refusal for a
 * wrong one, or to `{halt}` with a refusal that neither counts nor clears. The counter is read again
 * under the lock, so attempts sent at once, to any process, get no extra verdicts.
 */
export async function throttled({ store }, { counter, agent, origin }, judge) {
  await failuresSoFar(store.installation(), counter);
  const { failure, halt } = (await judge()) ?? {};

  await store.installationTransaction(async (tx) => {
    const count = await failuresSoFar(tx, counter);
    if (!failure) return !halt && tx.signInMisses.clear(counter);

    await tx.signInMisses.set(counter, count + 1);
    const action = count + 1 < FREE_FAILURES ? 'sign_in.failed' : 'sign_in.locked';
    const details = { reason: failure.code, ...origin };
    if (agent) await tx.auditOf(agent.orgId).addAbout(agent, action, details);
  });
  if (failure || halt) throw failure ?? halt;
}

/** Whether the account is closed, for now, to strangers or to one of the agent's own devices. */
export function isLocked(context, orgCode, email) {
  const { signInMisses, now } = context.store.installation();
  return signInMisses.anyReached(accountOf(context, orgCode, email), FREE_FAILURES, now - WAIT_MS);
}

export const clearFailedAttempts = (context, orgCode, email) =>
  context.store.installationTransaction(({ signInMisses }) =>
    signInMisses.clearAccount(accountOf(context, orgCode, email)),
  );
