import { setTimeout as sleep } from 'node:timers/promises';
import { AccountRejection, RetryableError, PlatformRejection } from '../../channels/outcomes.js';
import {
  failed,
  markSentLate,
  isOutcomeUnknown,
  markTaken,
  nextPart,
  partsOf,
} from './messageParts.js';
import { callPlatform, longestCallMs } from './sendToPlatform.js';
import { reopenAfterFailure, failMessage } from './failures.js';
import { applyEcho, applyReceipt } from './receipts.js';
import { countSend, tryLater } from './outages.js';

// Time to record the outcome after the platform's own timeout has passed.
const LEASE_MARGIN_MS = 5000;
const RECORD_AGAIN_MS = [100, 500, 2000, 5000, 15_000];

/** Takes the lease before the call, so that a crash in mid-call is never mistaken for no call. */
const begin = ({ store, settings }, due) =>
  store.transaction(
    due.orgId,
    async ({ deliveries, messages, conversations, channelAccounts, now }) => {
      const message = await messages.get(due.messageId);
      const conversation = await conversations.get(due.conversationId);
      const part = message ? nextPart(message, conversation.channel) : -1;
      if (part === -1) return null;

      const callMs = longestCallMs(settings, partsOf(message, conversation.channel)[part]);
      const delivery = await deliveries.lease(due, callMs + LEASE_MARGIN_MS);
      return (
        delivery && {
          delivery,
          message,
          conversation,
          part,
          startedAt: now,
          account: await channelAccounts.get(due.accountId),
          quoted: message.quoteId && (await messages.get(message.quoteId)),
        }
      );
    },
  );

async function applyHeld(tx, { held, conversationId }) {
  for (const item of held) {
    const apply = item.kind === 'echo' ? applyEcho : applyReceipt;
    await apply(tx, await tx.conversations.get(conversationId), item);
  }
}

/** What came during the call may already settle the outcome, so the team is told only after that. */
async function recordUnknownOutcome(tx, ended, sentAt) {
  const { messages, events, now: outageAt } = tx;
  await messages.update(
    { id: ended.messageId },
    { ...failed('outcome_unknown'), sentAt, outageAt },
  );
  await applyHeld(tx, ended);
  const message = await messages.get(ended.messageId);
  if (!isOutcomeUnknown(message)) return;
  events.add('message.state', messages.view(message));
  await reopenAfterFailure(tx, message);
}

/** What the account is to blame for, such as an expired token, a lead can retry all at once. */
const refusedBy = ({ now }, error) => ({
  ...failed(error.failureCode, error.message),
  ...(error instanceof AccountRejection && { outageAt: now }),
});

/** An answer that comes after the call was given up for lost still counts, unless Retry was faster. */
async function recordLate(tx, { conversation, part, message: called }, { taken, error }) {
  const message = await tx.messages.get(called.id);
  // Its customer may have been erased during the call.
  if (!message || !isOutcomeUnknown(message) || message.attempt !== called.attempt) return;
  if (taken) await markSentLate(tx, conversation, message, part, taken.externalId);
  else if (error instanceof PlatformRejection)
    await failMessage(tx, message, failed(error.failureCode, error.message));
}

async function record(tx, call, outcome) {
  const { taken, error } = outcome;
  await countSend(tx, call.account, error);
  const ended = await tx.deliveries.end(call.delivery);
  if (!ended) return recordLate(tx, call, outcome);

  const message = await tx.messages.get(ended.messageId);
  if (taken) {
    const { conversation, part, startedAt: sentAt } = call;
    const { state } = await markTaken(tx, conversation, message, part, { ...taken, sentAt });
    if (state === 'sending') await tx.deliveries.resume(ended, { tries: 0, afterMs: 0 });
  } else if (error instanceof PlatformRejection) {
    await failMessage(tx, message, refusedBy(tx, error));
  } else if (error instanceof RetryableError) {
    await tryLater(tx, ended, error);
  } else {
    return recordUnknownOutcome(tx, ended, call.startedAt);
  }
  await applyHeld(tx, ended);
}

/** Makes one call to the platform. It is tried again only if it certainly did not take the message. */
export async function deliver(context, due) {
  const call = await begin(context, due);
  if (!call) return;

  const outcome = await callPlatform(context, call).then(
    (taken) => ({ taken }),
    (error) => ({ error }),
  );
  const { error: err } = outcome;
  if (err && !(err instanceof PlatformRejection || err instanceof RetryableError))
    context.log.warn({ err, messageId: due.messageId }, 'a send has no known outcome');

  // What the platform answered cannot be asked for again, so one failed write must not lose it.
  const store = () => context.store.transaction(due.orgId, (tx) => record(tx, call, outcome));
  await RECORD_AGAIN_MS.reduce(
    (stored, waitMs) => stored.catch(() => sleep(waitMs).then(store)),
    store(),
  );
}

export const dueDeliveries = ({ store }, busyAccountIds, limit) =>
  store.installation().deliveries.due(busyAccountIds, limit);

export async function failAbandonedDeliveries({ store }) {
  const giveUp = (delivery) =>
    store.transaction(delivery.orgId, async (tx) => {
      const ended = await tx.deliveries.end(delivery);
      if (ended) await recordUnknownOutcome(tx, ended, ended.runAt);
    });
  await Promise.all((await store.installation().deliveries.abandoned(500)).map(giveUp));
}
