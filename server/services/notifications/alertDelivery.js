import { alertCarriers } from '../../channels/alerts.js';
import { RetryableError, PlatformRejection } from '../../channels/outcomes.js';
import { fromJson } from '../../repositories/rows.js';
import { callAccount } from '../channelAccounts/platformCalls.js';
import { unlink } from './alertLinks.js';
import { isOnDuty } from './alertQueue.js';
import { routeOf } from './alertRoute.js';

const AT_ONCE = 16;
const RETRY_MS = 5000;
const GIVE_UP_MS = 3_600_000;
const REMEMBERED_MS = 30 * 86_400_000;
const REFERENCE = 'alert:';

/** The alert that a platform's receipt is about, if it is about one. */
export const alertIdIn = (reference) =>
  reference?.startsWith(REFERENCE) ? reference.slice(REFERENCE.length) : null;

async function isStillWanted(tx, { accountId, agentId, chatId, subject }, link) {
  if (link?.accountId !== accountId || link.chatId !== chatId) return false;
  return subject.startsWith('test:') || isOnDuty(tx, await tx.agents.get(agentId));
}

/** Takes an alert for this caller alone. Gives its account and template, or null if it is not to go. */
async function claim(tx, alert) {
  if (!(await tx.alerts.claim(alert.id))) return null;
  const account = await tx.channelAccounts.get(alert.accountId);
  // An answer to a message that has just come needs no template.
  if (alert.agentId === null) return { account };

  const link = await tx.alertLinks.of(alert.agentId);
  if (!(await isStillWanted(tx, alert, link))) return null;
  const { obstacle, template, day } = await routeOf(tx, account, link);
  if (obstacle) return null;
  if (template) await tx.alerts.bill(alert.id, day);
  if (link.failure !== null) await tx.alertLinks.update(alert.agentId, { failure: null });
  return { account, template };
}

async function noteRejection(tx, alert, isBlocked, reason) {
  await tx.alerts.bill(alert.id, null);
  // The agent may have linked another chat while the call was on its way.
  if (!alert.agentId || (await tx.alertLinks.of(alert.agentId))?.chatId !== alert.chatId) return;
  if (isBlocked) await unlink(tx, alert.agentId);
  else await tx.alertLinks.update(alert.agentId, { failure: reason });
}

/** An alert is claimed before the call and put back only if the platform certainly did not take it. */
async function send(context, alert) {
  const inTransaction = (work) => context.store.transaction(alert.orgId, work);
  const claimed = await inTransaction((tx) => claim(tx, alert));
  if (!claimed) return;

  const { account, template } = claimed;
  const { sendAlert, isBlockedBy } = alertCarriers[account.kind];
  const { id, chatId, address, text } = alert;
  const outgoing = {
    chatId,
    address: fromJson(address),
    text,
    template,
    reference: REFERENCE + id,
  };
  try {
    await callAccount(context, account, (client) => sendAlert(client, outgoing));
  } catch (error) {
    if (error instanceof RetryableError && context.clock() < alert.createdAt + GIVE_UP_MS)
      return inTransaction(({ alerts }) => alerts.putBack(alert, error.retryAfterMs ?? RETRY_MS));
    if (error instanceof PlatformRejection)
      await inTransaction((tx) => noteRejection(tx, alert, isBlockedBy(error), error.message));
    context.log.warn({ err: error, agentId: alert.agentId }, 'an alert was not sent');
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
