import { statusFilters } from '../../../rules/conversations.js';
import {
  isHandover,
  isStillNews,
  reasonToNotify,
  wantsToHear,
} from '../../../rules/notifications.js';
import { alertText, waitingText } from './alertTexts.js';

/** How long an agent's connected devices have to acknowledge a notification. */
const GRACE_MS = 15_000;
const PAGE = 200;

const reminderSubject = (agentId, task) => `${agentId}:task:${task.id}:${task.dueAt}`;

/** A chat alerts once for each wait and each owner; a mention always does. */
function describeAlert(kind, message, { id, waitingSince, waitSeq, assigneeId }) {
  if (isHandover(message)) {
    const day = message.createdAt.slice(0, 10);
    return {
      name: 'handover',
      subject: `handover:${message.content.fromId}:${day}`,
      path: 'inbox',
    };
  }
  const isAboutWait = kind !== 'mention' && waitingSince !== null;
  const occasion = isAboutWait ? `${waitSeq}:${assigneeId}` : message.seq;
  return { name: kind, subject: `chat:${id}:${occasion}`, path: `conversations/${id}` };
}

const withLink = ({ publicUrl }, text, path) =>
  publicUrl ? `${text}\n${publicUrl}/app/${path}` : text;

/** Each link with `dueUntil`: what happened by then is past its grace. With no device there is none. */
async function linksWithGrace({ alertLinks, connections, now }) {
  const connectedIds = await connections.agentIds();
  return (await alertLinks.list()).map((link) => ({
    ...link,
    dueUntil: connectedIds.includes(link.agentId) ? now - GRACE_MS : now,
  }));
}

/** The links that share a grace, since they move through the log together. */
const byGrace = (links) =>
  [...new Set(links.map(({ dueUntil }) => dueUntil))].map((dueUntil) => ({
    dueUntil,
    links: links.filter((link) => link.dueUntil === dueUntil),
  }));

/** The events that some link has not dealt with and whose grace is over. */
async function overdueEvents({ alerts, now }, { links, dueUntil }, limit) {
  const events = await alerts.eventsAfter(Math.min(...links.map(({ cursor }) => cursor)), limit);
  // A clock that was far ahead delays no alert, and one a little ahead none that has no grace.
  const isInGrace = ({ createdAt }) => createdAt > dueUntil && createdAt < now + GRACE_MS;
  const firstInGrace = dueUntil < now ? events.findIndex(isInGrace) : -1;
  return firstInGrace < 0 ? events : events.slice(0, firstInGrace);
}

const dueTasks = ({ reminders }, { links, dueUntil }) =>
  reminders.dueForAlert(
    links.map(({ agentId }) => agentId),
    dueUntil,
  );

/** How many chats wait that this agent is told of: their own, and those that nobody has. */
async function waitingFor({ inboxCounts }, agent) {
  const counts = await inboxCounts.byAssignee({ shelves: statusFilters.active });
  const of = (id) => Number(counts.find(({ assigneeId }) => assigneeId === id)?.waiting ?? 0);
  return of(agent.id) + (wantsToHear(agent, 'unassigned') ? of(null) : 0);
}

/** An agent's own phone is left in peace while they are away, disabled or signed in nowhere. */
export const isOnDuty = async ({ alerts }, agent) =>
  !agent.away && agent.disabledAt === null && (await alerts.isSignedIn(agent.id));

async function linksOnDuty(tx, links) {
  const onDuty = [];
  for (const link of links) {
    const agent = await tx.agents.get(link.agentId);
    if (await isOnDuty(tx, agent)) onDuty.push({ link, agent: tx.agents.view(agent) });
  }
  return onDuty;
}

async function alertOfMessage(tx, settings, onDuty, { cursor, data }) {
  const unaware = onDuty.filter(({ link }) => link.cursor < cursor);
  const message = JSON.parse(data);
  const row = unaware.length > 0 && (await tx.conversations.get(message.conversationId));
  if (!row) return;

  const conversation = tx.conversations.view(row);
  for (const { link, agent } of unaware) {
    const kind = reasonToNotify(agent, { message, conversation });
    if (!kind || !isStillNews(agent, { kind, seq: message.seq }, conversation)) continue;
    const { name, subject, path } = describeAlert(kind, message, row);
    const waiting = waitingText(link.language, await waitingFor(tx, agent));
    const text = [alertText(link.language, name, conversation.channel), ...waiting].join('\n');
    await tx.alerts.add(link, `${agent.id}:${subject}`, withLink(settings, text, path));
  }
}

async function alertOfTask(tx, settings, onDuty, task) {
  for (const { link, agent } of onDuty) {
    if (!reasonToNotify(agent, { task })) continue;
    const lines = [alertText(link.language, 'reminder')];
    if (!agent.notifications.hideText) lines.push(task.title);
    const text = withLink(settings, lines.join('\n'), `customers/${task.customerId}`);
    await tx.alerts.add(link, reminderSubject(agent.id, task), text);
  }
}

async function queueOverdue(tx, settings, group) {
  const { alertLinks } = tx;
  const onDuty = await linksOnDuty(tx, group.links);
  const agentIds = group.links.map(({ agentId }) => agentId);

  const events = await overdueEvents(tx, group, PAGE);
  for (const event of events)
    if (event.type === 'message.new') await alertOfMessage(tx, settings, onDuty, event);
  if (events.length > 0) await alertLinks.advance(agentIds, 'cursor', events.at(-1).cursor);

  const tasks = await dueTasks(tx, group);
  for (const task of tasks) await alertOfTask(tx, settings, onDuty, task);
  if (tasks.length > 0) await alertLinks.advance(agentIds, 'remindedUntil', group.dueUntil);
  return events.length === PAGE;
}

async function hasOverdue(scope) {
  for (const group of byGrace(await linksWithGrace(scope))) {
    if ((await overdueEvents(scope, group, 1)).length > 0) return true;
    if ((await dueTasks(scope, group)).length > 0) return true;
  }
  return false;
}

/**
 * Follows each event log, queueing an alert for what no device has acknowledged in its grace. The
 * marks move in the same transaction, so any process may do it. Tells whether more is waiting.
 */
export async function queueAlerts({ store, settings }) {
  let hasMore = false;
  for (const orgId of await store.installation().alerts.organizationIds()) {
    if (!(await hasOverdue(store.read(orgId)))) continue;
    await store.transaction(orgId, async (tx) => {
      for (const group of byGrace(await linksWithGrace(tx)))
        if (await queueOverdue(tx, settings, group)) hasMore = true;
    });
  }
  return hasMore;
}

/** A device has shown its agent everything up to `cursor`, or the reminder of a task. */
export function acknowledge({ store }, agent, { cursor, task }) {
  return store.transaction(agent.orgId, async ({ alertLinks, alerts, organization }) => {
    const link = await alertLinks.of(agent.id);
    if (!link) return;
    if (task) await alerts.add(link, reminderSubject(agent.id, task), null);
    if (!cursor) return;
    const latest = (await organization.get()).cursor;
    await alertLinks.advance([agent.id], 'cursor', Math.min(cursor, latest));
  });
}
