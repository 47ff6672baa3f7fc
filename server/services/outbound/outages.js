import { isInOutage } from '../../repositories/organization/channelAccounts.js';
import { RetryableError, PlatformRejection } from '../../channels/outcomes.js';
import { saveAccount } from '../channelAccounts/health.js';
import { failMessage } from './failures.js';
import { failed } from './messageParts.js';

const BACK_OFF_MS = [1000, 4000, 16_000, 60_000];
const KEEP_TRYING_MS = 3_600_000;

/** The platform certainly did not take a reply. It waits up to an hour, and its chat's others behind it. */
export async function tryLater(tx, ended, { retryAfterMs }) {
  const { tries, queuedAt, conversationId } = ended;
  const afterMs = retryAfterMs ?? BACK_OFF_MS[tries - 1] ?? BACK_OFF_MS.at(-1);
  if (tx.now + afterMs <= queuedAt + KEEP_TRYING_MS)
    return tx.deliveries.resume(ended, { tries, afterMs });

  const failure = { ...failed('platform_unreachable'), outageAt: tx.now };
  for (const { messageId } of [ended, ...(await tx.deliveries.cancelAll(conversationId))])
    await failMessage(tx, await tx.messages.get(messageId), failure);
}

/** Counts an account's sends in a row that got no yes or no; a few of them raise its banner. */
export async function countSend(tx, { id, failedSends }, error) {
  const isAnswered = !error || error instanceof PlatformRejection;
  // Being told when to come back is the platform at work.
  if (error instanceof RetryableError && error.retryAfterMs) return;
  if (isAnswered && failedSends === 0) return;

  const account = await tx.channelAccounts.get(id);
  await saveAccount(tx, account, { failedSends: isAnswered ? 0 : account.failedSends + 1 });
  if (isAnswered && isInOutage(account)) await tx.deliveries.hurry(id);
}
