import { newOrganization, organizationChanges } from '../../../rules/admin.js';
import { orgCode } from '../../../rules/signIn.js';
import { ApiError, conflict, invalid, parse } from '../../core/errors.js';
import { endSignInsOf } from '../auth/sessions.js';
import { administratorTransaction, requireRecentPassword } from '../shared/actors.js';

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
