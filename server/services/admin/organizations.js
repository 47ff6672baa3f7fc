import { setTimeout as sleep } from 'node:timers/promises';
import { newOrganization, organizationChanges } from '../../../rules/admin.js';
import { orgCode } from '../../../rules/signIn.js';
import { ApiError, conflict, invalid, parse } from '../../core/errors.js';
import { removeFile } from '../../core/mediaFolder.js';
import { endSignInsOf } from '../auth/sessions.js';
import { administratorTransaction, requireRecentPassword } from '../shared/actors.js';

// Long enough for every running server to have read the event log.
const NOTICE_MS = 1000;
// SQLite has one writer, and a server that waits for it looks again every tenth of a second.
const REMOVED_AT_ONCE = 300;
const PAUSE_MS = 100;

export async function addOrganization({ store }, input) {
  const fields = parse(newOrganization, input);
  const added = await store.installationTransaction(async ({ organizations }) => {
    if (await organizations.byCode(fields.code)) {
      throw conflict('organization_exists', { orgCode: fields.code });
    }
    return organizations.add(fields);
  });
  return store.read(added.id).organization.view(added);
}

export async function organizationByCode({ store }, code) {
  const organization = await store.installation().organizations.byCode(parse(orgCode, code));
  if (!organization) throw new ApiError(404, 'organization_unknown', { orgCode: code });
  return organization;
}

export async function listOrganizations({ store }) {
  const rows = await store.installation().organizations.list();
  return { items: rows.map((row) => store.read(row.id).organization.view(row)), nextCursor: null };
}

/** Requiring two-step signs out whoever lacks it; they set it up as they sign in again. */
export async function updateOrganization(context, actor, input) {
  requireRecentPassword(context, actor);
  const given = parse(organizationChanges, input);
  if (Object.keys(given).length === 0) throw invalid('nothing_to_change');
  const columns = Object.entries(given).map(([name, value]) => [
    name,
    typeof value === 'boolean' ? Number(value) : value,
  ]);

  return administratorTransaction(context, actor, async (tx) => {
    const { organization, agents, audit, events } = tx;
    const changed = organization.view(await organization.update(Object.fromEntries(columns)));
    for (const agent of given.requireTwoStep ? await agents.list() : []) {
      if (!agent.twoStepOn) await endSignInsOf(tx, agent.id);
    }
    await audit.add('organization.changed', actor.id, given);
    events.add('organization.updated', changed);
    return changed;
  });
}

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

/** Deletes an organization with all it holds, after its connected devices are told to wipe. */
export async function removeOrganization(context, row) {
  const { store } = context;
  await store.transaction(row.id, async (tx) => {
    for (const agent of await tx.agents.list()) {
      await tx.agents.update(agent, { disabledAt: tx.now });
      await endSignInsOf(tx, agent.id);
    }
  });
  await sleep(NOTICE_MS);
  await inSteps(() =>
    store.transaction(row.id, ({ removal }) => removal.ofCustomers(REMOVED_AT_ONCE)),
  );
  await inSteps(() => removeSomeFiles(context, row.id));
  await store.transaction(row.id, ({ removal }) => removal.ofTheRest());
  return store.read(row.id).organization.view(row);
}
