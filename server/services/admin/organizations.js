import { setTimeout as sleep } from 'node:timers/promises';
import { isSupportedCountry } from 'libphonenumber-js/min';
import * as z from 'zod';
import { orgCode } from '../../../rules/signIn.js';
import { parse, SetupError } from '../../core/errors.js';
import { removeFile } from '../../core/mediaFolder.js';
import { endSignInsOf } from '../auth/sessions.js';

// Long enough for every running server to have read the event log.
const NOTICE_MS = 1000;
// SQLite has one writer, and a server that waits for it looks again every tenth of a second.
const REMOVED_AT_ONCE = 300;
const PAUSE_MS = 100;

function knownZone(name, context) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // The resolved name fixes case, but may also be an older alias such as Asia/Saigon.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    context.addIssue(`"${name}" is not a time zone such as Asia/Ho_Chi_Minh`);
    return z.NEVER;
  }
}

const upperCase = z.string().trim().toUpperCase();

const organizationFields = z.object({
  code: orgCode.regex(/^\S+$/, 'a code has no spaces'),
  name: z.string().trim().min(1, 'give a name').max(200),
  country: upperCase.refine(isSupportedCountry, 'give a two-letter country code such as VN'),
  timezone: z.string().trim().transform(knownZone),
  currency: upperCase.refine(
    (code) => Intl.supportedValuesOf('currency').includes(code),
    'give a three-letter currency code such as USD',
  ),
});

export async function addOrganization({ store }, input) {
  const fields = parse(organizationFields, input);
  const added = await store.installationTransaction(async ({ organizations }) => {
    if (await organizations.byCode(fields.code)) {
      throw new SetupError(`An organization with the code "${fields.code}" already exists`);
    }
    return organizations.add(fields);
  });
  return store.read(added.id).organization.view(added);
}

export async function organizationByCode({ store }, code) {
  const organization = await store.installation().organizations.byCode(parse(orgCode, code));
  if (!organization) throw new SetupError(`No organization has the code "${code}"`);
  return organization;
}

export async function listOrganizations({ store }) {
  const rows = await store.installation().organizations.list();
  return { items: rows.map((row) => store.read(row.id).organization.view(row)), nextCursor: null };
}

const organizationChanges = organizationFields
  .omit({ code: true })
  .extend({ requireTwoStep: z.stringbool('give on or off') })
  .partial();

/** Requiring two-step signs out whoever lacks it; they set it up as they sign in again. */
export function updateOrganization({ store }, { id }, input) {
  const given = parse(organizationChanges, input);
  if (Object.keys(given).length === 0) throw new SetupError('Name something to change; see --help');
  const columns = Object.entries(given).map(([name, value]) => [
    name,
    typeof value === 'boolean' ? Number(value) : value,
  ]);

  return store.transaction(id, async (tx) => {
    const { organization, agents, audit, events } = tx;
    const changed = organization.view(await organization.update(Object.fromEntries(columns)));
    for (const agent of given.requireTwoStep ? await agents.list() : []) {
      if (!agent.twoStepOn) await endSignInsOf(tx, agent.id);
    }
    await audit.add('organization.changed', null, given);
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
