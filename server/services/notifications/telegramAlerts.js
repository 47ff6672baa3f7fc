import { RetryableError, PlatformRejection } from '../../channels/outcomes.js';
import { sendAlert } from '../../channels/telegram/alerts.js';
import { isOnDuty } from './alertQueue.js';
import { unlink } from './telegramLinks.js';
import { callAccount } from '../channelAccounts/platformCalls.js';

const AT_ONCE = 16;
const RETRY_MS = 5000;
const GIVE_UP_MS = 3_600_000;
const REMEMBERED_MS = 30 * 86_400_000;
const BLOCKED_BY_USER = 403;

async function isStillWanted(tx, { agentId, chatId }) {
  if (agentId === null) return true;
  const link = await tx.alertLinks.of(agentId);
  return link?.chatId === chatId && isOnDuty(tx, await tx.agents.get(agentId));
}

/** An alert is claimed before the call and put back only if Telegram certainly did not take it. */
async function send(context, alert) {
  const inTransaction = (work) => context.store.transaction(alert.orgId, work);
  const account = await inTransaction(
    async (tx) =>
      (await tx.alerts.claim(alert.id)) &&
      (await isStillWanted(tx, alert)) &&
      tx.channelAccounts.get(alert.accountId),
  );
  if (!account) return;

  try {
    await callAccount(context, account, (client) => sendAlert(client, alert.chatId, alert.text));
  } catch (error) {
    if (error instanceof RetryableError && context.clock() < alert.createdAt + GIVE_UP_MS) {
      await inTransaction(({ alerts }) => alerts.putBack(alert, error.retryAfterMs ?? RETRY_MS));
    } else if (
      error instanceof PlatformRejection &&
      error.code === BLOCKED_BY_USER &&
      alert.agentId
    ) {
      await inTransaction((tx) => unlink(tx, alert.agentId));
    } else {
      context.log.warn({ err: error, agentId: alert.agentId }, 'a Telegram alert was not sent');
    }
  }
}

/** Sends the alerts that are due, and tells whether more are waiting. */
export async function sendDueAlerts(context) {
  const due = await context.store.installation().alerts.due(AT_ONCE);
  await Promise.all(due.map((alert) => send(context, alert)));
  return due.length === AT_ONCE;
}

export const forgetOldAlerts = ({ store }) =>
  store.installationTransaction(({ alerts }) => alerts.forgetOlderThan(REMEMBERED_MS));
