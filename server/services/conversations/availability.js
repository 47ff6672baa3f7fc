import { statusFilters } from '../../../rules/conversations.js';
import { openingTimes } from '../../../rules/openingHours.js';
import { inboxSettingsOf } from '../../repositories/organization/inboxSettings.js';

/** A phone with alerts linked is at work only within opening hours; at night its owner is asleep. */
function presenceOf({ away, isConnected, hasAlerts, isSignedIn }, isOpen) {
  if (away) return 'away';
  if (isConnected) return 'on';
  return hasAlerts && isSignedIn && isOpen ? 'alerts' : 'off';
}

/** The team in order of turn, with each agent's `presence` and whether round-robin deals to them. */
export async function teamNow({ organization, rota, now }) {
  const row = await organization.settings();
  const settings = inboxSettingsOf(row);
  const isOpen = openingTimes(settings, row.timezone).isOpenAt(now);
  return (await rota.team()).map((agent) => {
    const presence = presenceOf(agent, isOpen);
    const isIn = settings.roundRobin && !settings.roundRobinExcludedIds.includes(agent.id);
    return { ...agent, presence, isDealtTo: isIn && ['on', 'alerts'].includes(presence) };
  });
}

export async function withWaitingCounts({ inboxCounts }, team) {
  const rows = await inboxCounts.byAssignee({ shelves: statusFilters.active });
  const waitingFor = (id) => rows.find(({ assigneeId }) => assigneeId === id)?.waiting ?? 0;
  return team.map((agent) => ({ ...agent, waiting: waitingFor(agent.id) }));
}

/** With round-robin on, takes the turn of the available agent who has gone longest without. */
export async function takeTurn(tx) {
  if (!(await tx.organization.settings()).roundRobin) return null;
  const team = await teamNow(tx);
  const next = team.find(({ isDealtTo }) => isDealtTo);
  if (next) await tx.rota.noteTurn(next.id, team.at(-1).lastTurn + 1);
  return next?.id ?? null;
}

export async function listAvailability({ store }, agent) {
  const scope = store.read(agent.orgId);
  const team = await withWaitingCounts(scope, await teamNow(scope));
  const items = team.map(({ id, presence, waiting }) => ({ agentId: id, presence, waiting }));
  return { items, nextCursor: null };
}
