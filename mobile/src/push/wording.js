import { t } from 'i18next';
import { channelLimits } from '../../../rules/channels.js';

export const SUMMARY = 'summary';

export const chatNotificationId = (conversationId) => `chat:${conversationId}`;

const toChat = (conversationId) => ({ screen: 'Conversation', params: { conversationId } });

/** The system keeps `data`, so after a restart we still know what a notification is waiting for. */
function dataFor(notices, target) {
  const about = notices.map(({ conversationId, kind, seq }) => ({ conversationId, kind, seq }));
  const { conversationId, seq } = about.at(-1);
  return { stamp: `${target.screen}:${conversationId}:${seq}`, target, about };
}

function lineOf({ kind, text }, hideText) {
  if (kind === 'assigned' || kind === 'late') return t(`push.${kind}`);
  if (kind === 'mention') return hideText ? t('push.mentioned') : t('push.mentionedIn', { text });
  return hideText ? t('push.newMessage') : text;
}

export function chatNotification(me, conversation, notices) {
  const { id, customer, channel, unreadCount } = conversation;
  const { hideText } = me.notifications;
  const latest = notices.at(-1);
  const worded = hideText ? [latest] : notices.filter(({ text }) => text !== undefined);
  const lines = worded.map((notice) => lineOf(notice, hideText));
  // Under a colleague's note, a reply meant for them would go to the customer.
  const canReply = !hideText && ['mine', 'unassigned'].includes(latest.kind);

  return {
    id: chatNotificationId(id),
    title: unreadCount > 1 ? `${customer.name} (${unreadCount})` : customer.name,
    subtitle: channelLimits[channel].label,
    body: lines.at(-1),
    lines,
    data: {
      ...dataFor(notices, toChat(id)),
      replyTo: canReply ? { agentId: me.id, conversationId: id, seenSeq: latest.seq } : null,
    },
  };
}

export const summaryNotification = (notices, names, isQuiet) => ({
  id: SUMMARY,
  title: t('push.summary', { count: new Set(notices.map((one) => one.conversationId)).size }),
  body: names.join(', ') || t('common.appName'),
  isQuiet,
  data: dataFor(notices, { screen: 'Tabs', params: { screen: 'Inbox' } }),
});

export function reminderNotification(me, { id, title, customer, remindAt }) {
  const stamp = `task:${id}:${remindAt}`;
  return {
    id: stamp,
    at: Date.parse(remindAt),
    title: me.notifications.hideText ? t('push.taskDue') : title,
    body: t('push.followUp', { name: customer.name }),
    data: {
      stamp,
      target: { screen: 'Customer', params: { customerId: customer.id } },
      task: { id, dueAt: remindAt },
    },
  };
}

export const unsentNotification = (clientId, conversationId, body) => ({
  id: `unsent:${clientId}`,
  title: t('push.unsent'),
  body,
  data: { stamp: `unsent:${clientId}:${body}`, target: toChat(conversationId) },
});

export const testNotification = () => ({
  id: 'test',
  title: t('common.appName'),
  body: t('alerts.testBody'),
  data: { stamp: `test:${Date.now()}`, target: { screen: 'Tabs', params: { screen: 'Settings' } } },
});
