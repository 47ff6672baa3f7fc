import { channelLimits } from '../../../rules/channels.js';
import { RetryableError, PlatformRejection } from '../../channels/outcomes.js';

export const HEALTHY = { problem: null, problemDetail: null };
export const CHECK_EVERY_MS = 3_600_000;
export const CHECK_AGAIN_MS = 300_000;

const ADVICE = {
  credentials: 'The token is wrong, expired or revoked',
  restricted: 'The account may not send at present',
  conflict: 'Another program takes this account\'s messages; stop it, then run "channel check"',
};

/** A failed call in one line for the administrator: what to do, then the platform's own words. */
export function explain(kind, error) {
  const { label } = channelLimits[kind];
  if (error instanceof RetryableError) return `${label} could not be reached: ${error.message}`;
  if (!(error instanceof PlatformRejection))
    return `${label} gave no clear answer: ${error.message}`;
  const advice = error.advice ?? ADVICE[error.problem] ?? 'The call was refused';
  return `${advice} (${label}: ${error.message})`;
}

export const problemOf = (kind, refusal) => ({
  problem: refusal.problem ?? 'subscription',
  problemDetail: explain(kind, refusal),
});

/** Saves changes to an account, and tells the team if they can see a difference. */
export async function saveAccount({ channelAccounts, events }, account, changes) {
  const changed = await channelAccounts.update(account.id, changes);
  const [before, after] = [account, changed].map(channelAccounts.view);
  if (JSON.stringify(before) !== JSON.stringify(after)) events.add('channel.updated', after);
  return changed;
}

/** Records what a call showed, unless the account's settings have changed since it began. */
export const recordHealth = ({ store, log }, account, health) =>
  store.transaction(account.orgId, async (tx) => {
    const existing = await tx.channelAccounts.get(account.id);
    if (existing.sealedSettings !== account.sealedSettings) return;
    const soon = health.problem && { checkAt: Math.min(existing.checkAt, tx.now + CHECK_AGAIN_MS) };
    await saveAccount(tx, existing, { ...health, ...soon });
    if (health.problem && health.problem !== existing.problem)
      log.warn({ accountId: existing.id, ...health }, 'a channel account needs attention');
  });

export async function listChannels({ store }, orgId) {
  const { channelAccounts } = store.read(orgId);
  return { items: (await channelAccounts.list()).map(channelAccounts.view), nextCursor: null };
}
