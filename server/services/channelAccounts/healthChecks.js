import { channels } from '../../channels/index.js';
import { PlatformRejection } from '../../channels/outcomes.js';
import { describeAccount } from './accounts.js';
import { webhookUrlOf } from './platformCalls.js';
import {
  CHECK_AGAIN_MS,
  CHECK_EVERY_MS,
  explain,
  HEALTHY,
  problemOf,
  recordHealth,
  saveAccount,
} from './health.js';
import { historyWanted } from './historyRequests.js';
import { openStoredClient } from './client.js';

const AT_ONCE = 20;

/** Whether a check that passed shows the account's problem to be over. */
function isFixed({ kind, settings, problem }, { insist, isWebhookUnseen }) {
  if (problem === 'credentials') return true;
  // Only a send shows that sending works, unless the administrator says it is fixed.
  if (problem === 'restricted') return insist;
  // Likewise, only a poll shows that polling works.
  if (channels[kind].isPolled?.(settings)) return insist || problem === 'subscription';
  return !isWebhookUnseen;
}

/** Asks for what was missed while unsubscribed. An administrator who checks has seen any warning. */
async function afterPassing({ store }, { id, orgId }, insist) {
  await store.transaction(orgId, async (tx) => {
    const account = await tx.channelAccounts.get(id);
    if (account.removedAt) return;
    const warning = insist ? null : account.warning;
    await saveAccount(tx, account, { warning, ...historyWanted(account, tx.now) });
  });
}

/**
 * Checks the account's credentials, fixes its subscription and renews tokens that are half spent.
 * `failure` says why the platform gave no verdict, which leaves the account's health as it was.
 */
async function checkAccount(context, account, { insist, signal }) {
  const channel = channels[account.kind];
  const webhookUrl = webhookUrlOf(context, account);
  const isWebhookUnseen = !webhookUrl && channel.setsWebhook?.(account.settings);
  const client = openStoredClient(context, account, signal);
  let notes;
  try {
    notes = await client.run(async () => {
      if (account.renewAt && account.renewAt <= context.clock()) await client.renew();
      return channel.connect(client, { webhookUrl, insist });
    });
  } catch (error) {
    if (!(error instanceof PlatformRejection)) return { failure: explain(account.kind, error) };
    await recordHealth(context, client.latest(), problemOf(account.kind, error));
    return {};
  }

  if (account.problem && isFixed(account, { insist, isWebhookUnseen }))
    await recordHealth(context, client.latest(), HEALTHY);
  if (insist && account.warning) notes.push(`Cleared this warning: ${account.warning}`);
  await afterPassing(context, account, insist);
  if (isWebhookUnseen) notes.push('PUBLIC_URL is not set, so the webhook was not checked');
  return { notes };
}

/** The administrator's check, which also takes a webhook back from another program. */
export async function checkAccounts(context, orgId, only) {
  const { channelAccounts } = context.store.read(orgId);
  const accounts = only ? [only] : (await channelAccounts.list()).filter((one) => !one.removedAt);
  return Promise.all(
    accounts.map(async (account) => {
      const { notes = [], failure } = account.externalId
        ? await checkAccount(context, account, { insist: true })
        : {};
      const checked = describeAccount(await channelAccounts.get(account.id));
      const unanswered = failure && { problem: 'unreachable', problemDetail: failure };
      return { ...checked, ...unanswered, notes };
    }),
  );
}

// An account is written only under its organization's lock, or two commits could deadlock over two.
export async function makeChecksDue({ store }) {
  for (const { id } of await store.installation().organizations.list())
    await store.transaction(id, ({ channelAccounts }) => channelAccounts.makeAllDue());
}

async function checkIfFirst(context, account, signal) {
  const move = (from, afterMs) =>
    context.store.transaction(account.orgId, async ({ channelAccounts, now }) => {
      const checkAt = now + afterMs;
      return (await channelAccounts.claimCheck(from, checkAt)) && { ...from, checkAt };
    });

  const claimed = await move(account, CHECK_EVERY_MS);
  if (!claimed) return;
  const { failure } = await checkAccount(context, account, { insist: false, signal });
  if (!failure || signal.aborted) return;
  context.log.warn({ accountId: account.id, failure }, 'a channel account could not be checked');
  await move(claimed, CHECK_AGAIN_MS);
}

export async function checkDueAccounts(context, signal) {
  const due = await context.store.installation().channelAccounts.dueForCheck(AT_ONCE);
  await Promise.all(due.map((account) => checkIfFirst(context, account, signal)));
}
