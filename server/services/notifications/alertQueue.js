import { isHandover, isStillNews, reasonToNotify } from '../../../rules/notifications.js';
import { alertText } from './alertTexts.js';

/** How long an agent's devices have to acknowledge a notification. */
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

/** The events that some link has not dealt with and whose grace is over. */
async function overdueEvents({ alerts, now }, links, limit) {
  if (links.length === 0) return [];
  const events = await alerts.eventsAfter(Math.min(...links.map(({ cursor }) => cursor)), limit);
  const firstInGrace = events.findIndex(({ createdAt }) => createdAt > now - GRACE_MS);
  return firstInGrace < 0 ? events : events.slice(0, firstInGrace);
}

/** An agent's own Telegram is left in peace while they are away, disabled or signed in nowhere. */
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
    const text = alertText(link.language, name, conversation.channel);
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

const dueTasks = ({ reminders, now }) => reminders.dueForAlert(now - GRACE_MS);

async function queueOverdue(tx, settings) {
  const { alertLinks } = tx;
  const links = await alertLinks.list();
  const onDuty = await linksOnDuty(tx, links);
  const agentIds = links.map(({ agentId }) => agentId);

  const events = await overdueEvents(tx, links, PAGE);
  for (const event of events)
    if (event.type === 'message.new') await alertOfMessage(tx, settings, onDuty, event);
  if (events.length > 0) await alertLinks.advance(agentIds, 'cursor', events.at(-1).cursor);

  const tasks = await dueTasks(tx);
  for (const task of tasks) await alertOfTask(tx, settings, onDuty, task);
  if (tasks.length > 0) await alertLinks.advance(agentIds, 'remindedUntil', tx.now - GRACE_MS);
  return events.length === PAGE;
}

/**
 * Follows each event log 15 seconds behind, queueing an alert for what no device has acknowledged.
 * The marks move in the same transaction, so any process may do it. Tells whether more is waiting.
 */
export async function queueAlerts({ store, settings }) {
  let hasMore = false;
  for (const orgId of await store.installation().alerts.organizationIds()) {
    const scope = store.read(orgId);
    const events = await overdueEvents(scope, await scope.alertLinks.list(), 1);
    if (events.length === 0 && (await dueTasks(scope)).length === 0) continue;
    if (await store.transaction(orgId, (tx) => queueOverdue(tx, settings))) hasMore = true;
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
