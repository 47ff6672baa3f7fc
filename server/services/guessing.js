import { Refusal } from '../core/errors.js';

const MINUTE = 60_000;
const FREE_MISSES = 10;
const WAIT_MS = 15 * MINUTE;
export const MISSES_KEPT_MS = 24 * 60 * MINUTE;

export function tooManyAttempts(waitMs) {
  const details = { minutes: Math.ceil(waitMs / MINUTE), retryAfter: Math.ceil(waitMs / 1000) };
  return new Refusal(429, 'too_many_attempts', details);
}

// Keyed, because people type passwords into the wrong field.
const accountOf = ({ vault }, orgCode, email) => vault.sign(JSON.stringify([orgCode, email]));

/**
 * Where misses are counted. Strangers share one tally per account; a device that the agent has
 * used, or a sign-in of theirs, is a `source` with a tally of its own, which no stranger can fill.
 */
export const tallyOf = (context, orgCode, email, source = 'strangers') => ({
  account: accountOf(context, orgCode, email),
  source,
});

async function standingOf({ signInMisses, now }, tally) {
  const misses = await signInMisses.get(tally);
  const count = misses?.lastAt > now - MISSES_KEPT_MS ? misses.count : 0;
  return { count, waitMs: count < FREE_MISSES ? 0 : misses.lastAt + WAIT_MS - now };
}

async function missesSoFar(scope, tally) {
  const { count, waitMs } = await standingOf(scope, tally);
  if (waitMs > 0) throw tooManyAttempts(waitMs);
  return count;
}

/**
 * Runs one guess. `judge` resolves to nothing for a right one, to `{miss}` with the refusal for a
 * wrong one, or to `{halt}` with a refusal that neither counts nor clears. The tally is read again
 * under the lock, so guesses sent at once, to any process, get no extra verdicts.
 */
export async function judgeGuess({ store }, { tally, agent, origin }, judge) {
  await missesSoFar(store.installation(), tally);
  const { miss, halt } = (await judge()) ?? {};

  await store.changeInstallation(async (change) => {
    const count = await missesSoFar(change, tally);
    if (!miss) return !halt && change.signInMisses.clear(tally);

    await change.signInMisses.set(tally, count + 1);
    const action = count + 1 < FREE_MISSES ? 'sign_in.failed' : 'sign_in.locked';
    const details = { reason: miss.code, ...origin };
    if (agent) await change.auditOf(agent.orgId).addAbout(agent, action, details);
  });
  if (miss || halt) throw miss ?? halt;
}

/** Whether the account is closed, for now, to devices that it has not been used on. */
export async function isLocked(context, orgCode, email) {
  const tally = tallyOf(context, orgCode, email);
  return (await standingOf(context.store.installation(), tally)).waitMs > 0;
}

export const forgetMisses = (context, orgCode, email) =>
  context.store.changeInstallation(({ signInMisses }) =>
    signInMisses.clearAccount(accountOf(context, orgCode, email)),
  );
