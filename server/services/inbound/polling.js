import { setTimeout as sleep } from 'node:timers/promises';
import { channels } from '../../channels/index.js';
import { AccountRejection, RetryableError } from '../../channels/outcomes.js';
import { callAccount } from '../channelAccounts/platformCalls.js';
import { explain, recordHealth } from '../channelAccounts/health.js';
import { receive } from './receive.js';
import { itemsIn } from './webhooks.js';

const LEASE = 'polling';
const BACK_OFF_MS = [500, 1000, 2000, 4000, 8000, 15_000];
// A stand-in for the Bot API may answer at once instead of waiting for news.
const AFTER_NOTHING_MS = 200;

export async function polledAccounts({ store }) {
  const { channelAccounts } = store.installation();
  const kinds = Object.keys(channels).filter((kind) => channels[kind].poll);
  const accounts = await Promise.all(kinds.map((kind) => channelAccounts.inUse(kind)));
  return accounts.flat().filter(({ kind, settings }) => channels[kind].isPolled(settings));
}

export const holdPolling = ({ store }, holder, forMs) =>
  store.installationTransaction(({ leases }) => leases.hold(LEASE, holder, forMs));

export const releasePolling = ({ store }, holder) =>
  store.installationTransaction(({ leases }) => leases.release(LEASE, holder));

/** Polls for one account until `signal` aborts. `latest()` gives the account as last read. */
export async function pollAccount(context, latest, signal) {
  const { id: accountId, kind } = latest();
  const channel = channels[kind];
  const pause = (ms) => sleep(ms, undefined, { signal }).catch(() => {});
  let isWayClear = false;
  let next;
  let failures = 0;
  let hasMetConflict = false;

  async function ask(client) {
    if (!isWayClear) await channel.makeWayForPolls(client);
    isWayClear = true;
    // A quick answer ends a problem sooner, but only a whole wait shows that no rival is polling.
    return channel.poll(client, { next, wait: failures === 0 || hasMetConflict }).catch((error) => {
      if (error.problem !== 'conflict' || hasMetConflict) throw error;
      // One conflict can be a process handing over, or a change of mode.
      hasMetConflict = true;
      throw new RetryableError(error.message);
    });
  }

  async function afterFailedCall(error) {
    const isLasting = !(error instanceof AccountRejection) && failures >= BACK_OFF_MS.length;
    if (isLasting && !signal.aborted && !latest().problem) {
      const problemDetail = explain(kind, error);
      await recordHealth(context, latest(), { problem: 'unreachable', problemDetail });
    }
    throw error;
  }

  while (!signal.aborted) {
    try {
      const batch = await callAccount(context, latest(), ask, { signal }).catch(afterFailedCall);
      const items = batch.updates.flatMap((update) => itemsIn(context, channel, () => update));
      if (items.length > 0) await receive(context, latest(), items);
      // Only now, because the platform forgets whatever the next poll passes over.
      next = batch.next;
      failures = 0;
      hasMetConflict = false;
      if (batch.updates.length === 0) await pause(AFTER_NOTHING_MS);
    } catch (err) {
      if (failures === 0 && !signal.aborted) context.log.warn({ err, accountId }, 'a poll failed');
      await pause(err.retryAfterMs ?? BACK_OFF_MS[failures] ?? BACK_OFF_MS.at(-1));
      failures += 1;
    }
  }
}
