// Reads a platform's own list of messages, a page at a time: the first time for the chats that the
// shop already has, and after every check of the account for whatever no webhook brought.
import { channels } from '../../channels/index.js';
import { PlatformRejection } from '../../channels/outcomes.js';
import { fromJson, toJson } from '../../repositories/rows.js';
import { explain, saveAccount } from '../channelAccounts/health.js';
import { callAccount } from '../channelAccounts/platformCalls.js';
import { storeListedChat } from './listedChats.js';

const FIRST_READING_MS = 90 * 24 * 3_600_000;
// For the platform's clock, and for a list that lags behind its messages.
const OVERLAP_MS = 10 * 60_000;
// Meta allows a Page two such calls a second, which names need too.
const BETWEEN_PAGES_MS = 1000;
const BACK_OFF_MS = [5000, 30_000, 120_000, 600_000];
// A page that outlasts this may be read twice, which adds nothing.
const LEASE_MS = 60_000;

export const dueHistories = ({ store }, busyAccountIds, limit) =>
  store.installation().histories.due(busyAccountIds, limit);

const take = ({ store }, { id, orgId }) =>
  store.transaction(orgId, async ({ channelAccounts, now }) => {
    const { historyDueAt, historyRun } = await channelAccounts.get(id);
    if (historyDueAt === null || historyDueAt > now) return null;
    return channelAccounts.update(id, {
      historyDueAt: now + LEASE_MS,
      historyRun: historyRun ?? toJson({ startedAt: now, chats: 0, tries: 0 }),
    });
  });

const again = (run, at) => ({ historyRun: toJson(run), historyDueAt: at });

function afterPage({ historyWantedAt }, run, { chats, next }, now) {
  const done = { ...run, cursor: next, chats: run.chats + chats.length, tries: 0 };
  if (next) return again(done, now + BETWEEN_PAGES_MS);
  return {
    historyUntil: run.startedAt,
    historyRun: null,
    historyFailure: null,
    // A subscription that was restored meanwhile may have left a gap behind this reading.
    historyDueAt: historyWantedAt > run.startedAt ? now + BETWEEN_PAGES_MS : null,
  };
}

/** One that is given up starts anew at the account's next check. */
function afterFailure({ kind }, run, error, now) {
  const waitMs = BACK_OFF_MS[run.tries];
  if (waitMs && !(error instanceof PlatformRejection))
    return again({ ...run, tries: run.tries + 1 }, now + waitMs);
  return { historyRun: null, historyDueAt: null, historyFailure: explain(kind, error) };
}

async function storePage(context, account, cursor, signal) {
  const since = account.historyUntil
    ? account.historyUntil - OVERLAP_MS
    : account.connectedAt - FIRST_READING_MS;
  const read = (client) => channels[account.kind].history(client, { cursor, since });
  const page = await callAccount(context, account, read, { signal });
  // A transaction for each chat, so that live messages get their turn.
  for (const items of page.chats) await storeListedChat(context, account, items);
  return page;
}

export async function readHistoryPage(context, due, signal) {
  const account = await take(context, due);
  if (!account) return;
  const run = fromJson(account.historyRun);
  const { page, error } = await storePage(context, account, run.cursor, signal).then(
    (stored) => ({ page: stored }),
    (fault) => ({ error: fault }),
  );
  if (error && !signal.aborted)
    context.log.warn({ accountId: due.id, reason: error.message }, 'past messages were not read');

  await context.store.transaction(account.orgId, async (tx) => {
    const latest = await tx.channelAccounts.get(account.id);
    // The account was removed, or another process has read on.
    if (latest.historyRun !== account.historyRun) return;
    if (page) return saveAccount(tx, latest, afterPage(latest, run, page, tx.now));
    const later = signal.aborted ? again(run, tx.now) : afterFailure(latest, run, error, tx.now);
    return saveAccount(tx, latest, later);
  });
}
