import { statusFilters } from '../../../rules/conversations.js';
import { mayReadReports } from '../../../rules/permissions.js';
import { dayNumber, dayText } from '../../../rules/days.js';
import { MAX_REPORT_DAYS } from '../../../rules/reports.js';
import { dayAt } from '../../../rules/timeZones.js';
import { forbidden, found, invalid } from '../../core/errors.js';
import { loadApart, readApart } from '../installation/longReads.js';

const COMPUTE = new URL('./compute.js', import.meta.url);

export const prepareReports = (context) => loadApart(context, COMPUTE);

function scopeFor({ store }, agent) {
  if (!mayReadReports(agent)) throw forbidden('leads_only');
  return store.read(agent.orgId);
}

export async function getReport(context, lead, { from, to, agentId, channel }) {
  const scope = scopeFor(context, lead);
  const { timezone } = await scope.organization.get();
  const last = to ? dayNumber(to) : dayAt(scope.now, timezone);
  const first = from ? dayNumber(from) : last;
  if (first > last) throw invalid('period_backwards', { field: 'from' });
  if (last - first >= MAX_REPORT_DAYS) throw invalid('period_too_long', { days: MAX_REPORT_DAYS });
  if (agentId) found(await scope.agents.get(agentId));

  const team = await scope.agents.list();
  const settings = await scope.inboxSettings.get();
  const report = await readApart(context, lead.orgId, COMPUTE, {
    first,
    last,
    timezone,
    settings,
    agentIds: team.map(({ id }) => id),
    only: { agentId, channel },
  });

  const agents = report.agents
    .map((line, at) => ({ ...line, displayName: team[at].displayName }))
    // Whoever has left is listed only for a period in which they worked.
    .filter((line, at) => team[at].disabledAt === null || line.replies + line.orders > 0);
  const { answerWithinMinutes } = settings;
  return { from: dayText(first), to: dayText(last), answerWithinMinutes, ...report, agents };
}

/** Who waits at this moment, from the Inbox's own counts, so that each figure matches its list. */
export async function getPresentLoad(context, lead) {
  const { agents, conversations, inboxCounts } = scopeFor(context, lead);
  const shelves = statusFilters.active;
  const counts = await inboxCounts.byAssignee({ shelves });
  const sum = (name) => counts.reduce((total, row) => total + row[name], 0);
  const { items } = await conversations.page({
    shelves,
    needs: 'waiting',
    sort: 'waiting',
    limit: 1,
  });

  const loadOf = (agentId) => {
    const { total = 0, waiting = 0 } = counts.find((row) => row.assigneeId === agentId) ?? {};
    return { agentId, chats: total, waiting };
  };
  const atWork = (await agents.list()).filter(({ disabledAt }) => disabledAt === null);
  return {
    waiting: sum('waiting'),
    notSent: sum('notSent'),
    longestWaitingSince: items[0] ? conversations.view(items[0]).waitingSince : null,
    agents: [...atWork.map(({ id }) => loadOf(id)), loadOf(null)],
  };
}
