import { AndroidCategory, AndroidStyle, AndroidVisibility } from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { colors } from '../theme/tokens';

export const REPLY = 'reply';

/** What all of the app's notifications share on Android. The config plugin supplies the icon. */
export const androidDefaults = {
  smallIcon: 'notification_icon',
  color: colors.accent,
  pressAction: { id: 'default' },
};

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

// Notifee reads Android's texts as HTML, where "<3" would swallow the rest of a message.
const plain = (text) =>
  Platform.OS === 'android' ? text?.replace(/[&<>\n]/g, (mark) => ENTITIES[mark]) : text;

export function toNotifee({ id, title, subtitle, body, lines = [body], isQuiet = false, data }) {
  const replyAction = {
    title: t('push.reply'),
    pressAction: { id: REPLY },
    input: { placeholder: t('push.replyHint'), allowGeneratedReplies: false },
  };

  return {
    id,
    title: plain(title),
    subtitle: plain(subtitle),
    body: plain(body),
    data: { json: JSON.stringify(data) },
    android: {
      ...androidDefaults,
      channelId: data.task ? 'reminders' : 'chats',
      category: data.task ? AndroidCategory.REMINDER : AndroidCategory.MESSAGE,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      onlyAlertOnce: isQuiet,
      style: { type: AndroidStyle.BIGTEXT, text: plain(lines.join('\n')) },
      actions: data.replyTo ? [replyAction] : [],
    },
    ios: { ...(!isQuiet && { sound: 'default' }), ...(data.replyTo && { categoryId: REPLY }) },
  };
}

/** Gives null for a notification that is not one of `toNotifee`'s, such as "Stay connected". */
export const fromNotifee = (notification) =>
  notification?.data?.json
    ? { id: notification.id, data: JSON.parse(notification.data.json) }
    : null;
