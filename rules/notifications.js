import { mayManageInbox } from './permissions.js';

/** What an agent can be told of. Each has its own switch in Settings. */
export const notificationKinds = ['mine', 'unassigned', 'assigned', 'mention', 'reminder'];

export const defaultNotificationSettings = {
  ...Object.fromEntries(notificationKinds.map((kind) => [kind, true])),
  hideText: false,
};

/** How long after its time a reminder is still worth showing on a device that missed it. */
export const REMINDER_LATE_MS = 86_400_000;

// Late chats have no switch of their own: leads ask for them by setting a time to answer.
export const wantsToHear = (agent, kind) =>
  agent.pushEnabled && (kind === 'late' || agent.notifications[kind]);

function kindOf(agent, { task, message, conversation }) {
  if (task) return task.assigneeId === agent.id && task.remindAt ? 'reminder' : null;
  if (message.sentBy === agent.id || message.imported) return null;
  if (message.kind === 'note') return message.mentions?.includes(agent.id) ? 'mention' : null;
  if (conversation.spam) return null;
  if (message.kind === 'activity') {
    const { type, assigneeId, reason, count } = message.content;
    if (type === 'late') return count > 0 && mayManageInbox(agent) ? 'late' : null;
    // A chat that goes round the team comes with the customer's message, which does the telling.
    return type === 'assigned' && assigneeId === agent.id && reason !== 'turn' ? 'assigned' : null;
  }
  if (message.direction !== 'in') return null;
  if (conversation.assigneeId === agent.id) return 'mine';
  return conversation.assigneeId === null && !agent.away ? 'unassigned' : null;
}

/**
 * Who is notified: the kind of notification that `agent` gets for a `{message, conversation}` or a
 * `{task}`, or null for none.
 */
export function reasonToNotify(agent, subject) {
  const kind = kindOf(agent, subject);
  return kind && wantsToHear(agent, kind) ? kind : null;
}

/** Whether a notification for the message at `seq` still needs the agent, as the chat now stands. */
export function isStillNews(agent, { kind, seq }, conversation) {
  const isMine = conversation.assigneeId === agent.id;
  const isRead = seq <= conversation.readSeq;
  if (!wantsToHear(agent, kind)) return false;
  if (kind === 'late') return conversation.late;
  // Only the assignee's reading is recorded, and a colleague's does not answer a mention.
  if (kind === 'mention') return !(isMine && isRead);
  if (isRead || conversation.spam) return false;
  if (kind === 'assigned') return isMine;
  return conversation.waitingSince !== null && (isMine || conversation.assigneeId === null);
}

/** A lead has moved all of a colleague's chats at once, which is told as one piece of news. */
export const isHandover = (message) => message.content?.reason === 'all';
