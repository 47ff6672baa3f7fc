import { TZDate } from '@date-fns/tz';
import { auditFilters } from '../../../rules/admin.js';
import { found, parse } from '../../core/errors.js';
import { viewPage } from '../../repositories/paging.js';
import { requireAdministrator } from '../shared/actors.js';

function startOfDay(day, timezone, daysLater = 0) {
  const [year, month, date] = day.split('-').map(Number);
  return new TZDate(year, month - 1, date + daysLater, timezone).getTime();
}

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
  return viewPage(page, audit.view);
}
