import { setTimeout as sleep } from 'node:timers/promises';
import { removeFile } from '../../core/mediaFolder.js';
import { endSignInsOf } from '../auth/sessions.js';
import { removeAccount } from '../channelAccounts/accounts.js';

// Long enough for every running server to have read the event log.
const NOTICE_MS = 1000;
// SQLite has one writer, and a server that waits for it looks again every tenth of a second.
const REMOVED_AT_ONCE = 300;
const PAUSE_MS = 100;

/** Repeats `step`, which tells how much it removed, leaving room for other organizations' writes. */
async function inSteps(step) {
  while ((await step()) === REMOVED_AT_ONCE) await sleep(PAUSE_MS);
}

// Files go before their rows, so that a removal which is cut short can be run again.
async function removeSomeFiles({ store, settings }, orgId) {
  const ids = await store.read(orgId).removal.fileIds(REMOVED_AT_ONCE);
  for (const id of ids) await removeFile(settings, id);
  if (ids.length > 0) await store.transaction(orgId, ({ removal }) => removal.ofFiles(ids));
  return ids.length;
}

/** Tells each platform to stop, and gives a note for each that could not be told. */
async function disconnectAccounts(context, orgId) {
  const notes = [];
  for (const account of await context.store.read(orgId).channelAccounts.list()) {
    if (account.removedAt) continue;
    notes.push(...(await removeAccount(context, account, { check: true })).notes);
  }
  return notes;
}

/** Deletes an organization with all it holds, after its connected devices are told to wipe. */
export async function removeOrganization(context, row) {
  const { store } = context;
  const removing = (step) => store.transaction(row.id, ({ removal }) => step(removal));
  await store.transaction(row.id, async (tx) => {
    for (const agent of await tx.agents.list()) {
      await tx.agents.update(agent, { disabledAt: tx.now });
      await endSignInsOf(tx, agent.id);
    }
  });
  const [notes] = await Promise.all([disconnectAccounts(context, row.id), sleep(NOTICE_MS)]);

  await inSteps(() => removing((removal) => removal.ofEvents(REMOVED_AT_ONCE)));
  await inSteps(() => removing((removal) => removal.ofMessages(REMOVED_AT_ONCE)));
  await inSteps(() => removing((removal) => removal.ofCustomers(REMOVED_AT_ONCE)));
  await inSteps(() => removeSomeFiles(context, row.id));
  await removing((removal) => removal.ofTheRest());
  await store.scrub();
  return { ...store.read(row.id).organization.view(row), notes };
}
