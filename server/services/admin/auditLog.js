import { auditFilters } from '../../../rules/admin.js';
import { startOfDay } from '../../../rules/timeZones.js';
import { found, invalid, parse } from '../../core/errors.js';
import { viewPage } from '../../repositories/paging.js';
import { requireAdministrator } from '../shared/actors.js';
import { actionsInsteadOf } from './auditActions.js';

/** A page of the audit log, newest first. `since` and `until` are days in the organization's zone. */
export async function readAuditLog({ store }, actor, input) {
  requireAdministrator(actor);
  const { since, until, ...rest } = parse(auditFilters, input);
  const { agents, audit, organization } = store.read(actor.orgId);
  if (rest.agentId) found(await agents.get(rest.agentId));
  const { timezone } = await organization.get();
  const page = await audit.page({
    ...rest,
    since: since && startOfDay(since, timezone),
    before: until && startOfDay(until, timezone, 1),
  });
  // An empty page for a mistyped name would say that nothing had happened.
  const meant = page.items.length === 0 && rest.action && actionsInsteadOf(rest.action);
  if (meant)
    throw invalid('audit_action_unknown', {
      field: 'action',
      action: rest.action,
      known: meant.join(', '),
    });
  return viewPage(page, audit.view);
}
