import { TZDate } from '@date-fns/tz';
import * as z from 'zod';
import { parse } from '../../core/errors.js';
import { viewPage } from '../../repositories/paging.js';
import { agentByEmail } from '../agents/agents.js';

const filters = z.object({
  agent: z.string().optional(),
  action: z.string().trim().toLowerCase().optional(),
  since: z.iso.date('give a day such as 2027-01-31').optional(),
  limit: z.coerce.number('give a number from 1 to 10000').int().min(1).max(10_000).default(50),
  cursor: z.string().optional(),
});

function startOfDay(day, timezone) {
  const [year, month, date] = day.split('-').map(Number);
  return new TZDate(year, month - 1, date, timezone).getTime();
}

/** A page of an organization's audit log, newest first. `since` is a day in its time zone. */
export async function readAuditLog({ store }, organization, input) {
  const { agent, since, ...rest } = parse(filters, input);
  const scope = store.read(organization.id);
  const page = await scope.audit.page({
    ...rest,
    agentId: agent && (await agentByEmail(scope, agent)).id,
    since: since && startOfDay(since, organization.timezone),
  });
  return viewPage(page, scope.audit.view);
}
