import { errorText } from '../../rules/errors/index.js';
import { channels } from '../channels/index.js';
import { NotTaken, Refused } from '../channels/outcomes.js';
import { conflict, found } from '../core/errors.js';
import { lineFor } from './connecting.js';
import { changeMessage } from './timeline.js';

const BACK_OFF_MS = [1000, 4000, 16_000, 60_000];
// Time to record the outcome after the platform's own timeout has passed.
const LEASE_MARGIN_MS = 5000;

const failed = (failureCode, failureReason) => ({ state: 'failed', failureCode, failureReason });
const UNKNOWN = failed('outcome_unknown', errorText('outcome_unknown'));

const settle = ({ store }, delivery, outcome) =>
  store.change(delivery.orgId, async (change) => {
    if (!(await change.deliveries.remove(delivery.id))) return;
    await changeMessage(change, await change.messages.get(delivery.messageId), outcome);
  });

/** Takes the lease before the call, so that a crash in mid-call is never mistaken for no call. */
const begin = ({ store, settings }, due) =>
  store.change(due.orgId, async ({ deliveries, messages, conversations, channelAccounts }) => {
    const delivery = await deliveries.lease(due, settings.platformTimeoutMs + LEASE_MARGIN_MS);
    return (
      delivery && {
        delivery,
        message: await messages.get(delivery.messageId),
        conversation: await conversations.get(delivery.conversationId),
        account: await channelAccounts.get(delivery.accountId),
      }
    );
  });

function afterError(context, { delivery }, error) {
  if (error instanceof Refused) return settle(context, delivery, failed('refused', error.message));
  if (!(error instanceof NotTaken)) {
    context.log.warn({ err: error, messageId: delivery.messageId }, 'a send has no known outcome');
    return settle(context, delivery, UNKNOWN);
  }

  const waitMs = BACK_OFF_MS[delivery.tries - 1];
  if (waitMs === undefined) {
    const reason = errorText('platform_unreachable');
    return settle(context, delivery, failed('platform_unreachable', reason));
  }
  return context.store.change(delivery.orgId, ({ deliveries }) =>
    deliveries.postpone(delivery.id, error.retryAfterMs ?? waitMs),
  );
}

/** Makes one call to the platform. It is tried again only if it certainly did not take the message. */
export async function deliver(context, due) {
  const job = await begin(context, due);
  if (!job) return;

  const { delivery, message, conversation, account } = job;
  const outgoing = {
    address: JSON.parse(conversation.address),
    text: message.text,
    reference: delivery.id,
  };
  await channels[account.kind].send(lineFor(context, account), outgoing).then(
    ({ externalId }) => settle(context, delivery, { state: 'sent', externalId }),
    (error) => afterError(context, job, error),
  );
}

export const dueDeliveries = ({ store }, busyAccountIds) =>
  store.installation().deliveries.due(busyAccountIds, 100);

export async function failAbandonedDeliveries(context) {
  const abandoned = await context.store.installation().deliveries.abandoned(500);
  await Promise.all(abandoned.map((delivery) => settle(context, delivery, UNKNOWN)));
}

/** Sends a failed message again, as the same message. A second tap while it goes changes nothing. */
export function retryMessage({ store }, agent, messageId) {
  return store.change(agent.orgId, async (change) => {
    const { messages, conversations, deliveries } = change;
    const message = found(await messages.get(messageId));
    if (message.state === 'sending') return messages.view(message);
    if (message.state !== 'failed') throw conflict('not_failed');

    await deliveries.add(await conversations.get(message.conversationId), message.id);
    const sending = { state: 'sending', failureCode: null, failureReason: null };
    return messages.view(await changeMessage(change, message, sending));
  });
}
