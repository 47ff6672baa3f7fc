import { LARGEST_FILE } from '../../../rules/channels.js';
import { download, NotThere } from '../../channels/download.js';
import { channels } from '../../channels/index.js';
import { AccountRejection, PlatformRejection } from '../../channels/outcomes.js';
import { BITMAPS, saveFile, TooLarge } from '../../core/mediaFolder.js';
import { fromJson, toJson } from '../../repositories/rows.js';
import { callAccount } from '../channelAccounts/platformCalls.js';
import { nameCustomer } from '../customers/names.js';
import { saveMessage } from '../conversations/timeline.js';

// Short, and renewed while the work goes on, so that a crash delays a file by seconds.
const LEASE_MS = 10_000;
// About a day in all, which leaves an administrator time to fix a token.
const BACK_OFF_SECONDS = [1, 3, 10, 30, 120, 600, 1800, 3600, 10_800, 21_600, 43_200];
const TRIES_WHEN_NOT_THERE = 3;
// A try is counted before it starts, so a file that kills the process is met ever more warily.
const CRASHES_WITH_PREVIEW = 2;
const MAX_CRASHES = 4;

class KeptCrashing extends Error {}

async function copyFile(context, { account, conversation, details, crashes }, signal) {
  const { settings } = context;
  const wanted = { ...details, address: JSON.parse(conversation.address) };
  const locate = (client) => channels[account.kind].locate(client, wanted);
  const place = await callAccount(context, account, locate, { signal });
  const { stream, mimeType, size } = await download(place, {
    settings: account.settings,
    timeoutMs: settings.platformTimeoutMs,
    signal,
  });
  if (size > LARGEST_FILE) {
    stream.on('error', () => {}).destroy();
    throw new TooLarge('the file is too large');
  }
  return saveFile(settings, details.id, stream, details.mimeType ?? mimeType, {
    hasPreview: crashes < CRASHES_WITH_PREVIEW,
  });
}

/** `facts` is null when the file was given up. */
async function recordFile(tx, { details: { id, type, name, messageId } }, facts) {
  const message = await tx.messages.get(messageId);
  const attachments = fromJson(message?.attachments ?? null) ?? [];
  const attachment = attachments.find((existing) => existing.id === id);

  // What claims to be a picture and is something else, or too large to open, is never shown.
  const isShowable = BITMAPS.includes(facts?.mimeType)
    ? facts.width
    : /^image\/(?!svg)/.test(facts?.mimeType);
  const isMisnamed = ['photo', 'sticker'].includes(type) && !isShowable;
  const file = facts && { width: null, height: null, ...facts, type: isMisnamed ? 'file' : type };
  if (file && !(await tx.media.get(id))) {
    // Its message may have been deleted or erased during the copy.
    await tx.media.add({ ...file, id, name, discardAt: attachment ? null : tx.now });
  }
  if (attachment?.state !== 'copying') return;
  Object.assign(attachment, file, { state: file ? 'ready' : 'failed' });
  await saveMessage(tx, message, { attachments: toJson(attachments) });
}

function fetchName(context, { account, conversation }, signal) {
  const ask = (client) => channels[account.kind].nameOf(client, JSON.parse(conversation.address));
  return callAccount(context, account, ask, { signal });
}

async function recordName(tx, { conversationId, details }, name) {
  const { customerId } = await tx.conversations.get(conversationId);
  await nameCustomer(tx, customerId, name, details.replacing);
}

const kinds = { file: [copyFile, recordFile], name: [fetchName, recordName] };

function waitAfter(error, tries) {
  const isFinal =
    error instanceof TooLarge ||
    error instanceof KeptCrashing ||
    (error instanceof PlatformRejection && !(error instanceof AccountRejection)) ||
    (error instanceof NotThere && tries >= TRIES_WHEN_NOT_THERE);
  return isFinal || tries > BACK_OFF_SECONDS.length ? null : BACK_OFF_SECONDS[tries - 1] * 1000;
}

const take = ({ store }, due) =>
  store.transaction(due.orgId, async ({ lookups, conversations, channelAccounts }) => {
    const lookup = await lookups.take(due, LEASE_MS);
    return (
      lookup && {
        ...lookup,
        crashes: lookup.unfinished - 1,
        conversation: await conversations.get(lookup.conversationId),
        account: await channelAccounts.get(lookup.accountId),
      }
    );
  });

/** Fetches one file or name for a message that is already stored. `signal` puts it off for later. */
export async function lookUp(context, due, signal) {
  const { store, log } = context;
  const lookup = await take(context, due);
  if (!lookup) return;
  const [fetchIt, recordIt] = kinds[lookup.kind];
  const renew = () =>
    store.transaction(due.orgId, ({ lookups }) => lookups.renew(due.id, LEASE_MS));
  const renewal = setInterval(
    () => renew().catch((err) => log.error({ err }, 'a lookup lost its lease')),
    LEASE_MS / 3,
  );

  const fetching =
    lookup.crashes < MAX_CRASHES
      ? fetchIt(context, lookup, signal)
      : Promise.reject(
          new KeptCrashing(`the server died in each of its last ${MAX_CRASHES} tries`),
        );
  const { found = null, error } = await fetching.then(
    (value) => ({ found: value }),
    (fault) => ({ error: fault }),
  );
  clearInterval(renewal);
  if (error) {
    const waitMs = signal.aborted ? 0 : waitAfter(error, lookup.tries);
    if (waitMs !== null)
      return store.transaction(due.orgId, ({ lookups }) => lookups.postpone(due.id, waitMs));
    log.warn({ reason: error.message, accountId: due.accountId }, `gave up on a ${lookup.kind}`);
  }
  await store.transaction(due.orgId, async (tx) => {
    await tx.lookups.remove(due.id);
    await recordIt(tx, lookup, found);
  });
}

export const dueLookups = ({ store }, busyAccountIds, limit) =>
  store.installation().lookups.due(busyAccountIds, limit);
