import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { t } from 'i18next';
import { AppState, Linking, Platform } from 'react-native';
import { fromNotifee, REPLY, toNotifee } from './forNotifee';
import { createHandlers } from './handlers';

const isAndroid = Platform.OS === 'android';
// Notifee refuses a trigger that has passed by the time it is checked.
const SOONEST_MS = 500;
const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'unasked',
  [AuthorizationStatus.DENIED]: 'denied',
};

const { tell, onReceive, onOpen, onReply } = createHandlers();
let deviceId = null;
let lastOpened = null;

async function handleEvent({ type, detail }) {
  const notification = fromNotifee(detail.notification);
  if (!notification) return;

  if (type === EventType.DELIVERED) await tell('receive', notification);
  if (type === EventType.ACTION_PRESS && detail.input)
    await tell('reply', notification, detail.input);
  // Android reports the tap that started the app twice: as an event and as the initial notification.
  if (type === EventType.PRESS && notification.data.stamp !== lastOpened) {
    lastOpened = notification.data.stamp;
    await tell('open', notification);
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

async function permission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return PERMISSIONS[authorizationStatus] ?? 'granted';
}

async function alarmType() {
  const { android } = await notifee.getNotificationSettings();
  // Without leave for exact alarms, an exact one would never be set at all.
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

/** PushGateway on a phone. docs/app.md describes each method. */
export const pushGateway = {
  onReceive,
  onReply,

  onOpen(handler) {
    if (isAndroid) {
      notifee
        .getInitialNotification()
        .then(
          (detail) =>
            detail?.pressAction?.id === 'default' && handleEvent({ type: EventType.PRESS, detail }),
        );
    }
    return onOpen(handler);
  },

  async register(id) {
    deviceId = id;
    const loud = { importance: AndroidImportance.HIGH, sound: 'default' };
    await notifee.createChannels(
      ['chats', 'reminders'].map((name) => ({
        ...loud,
        id: name,
        name: t(`push.channels.${name}`),
      })),
    );
    const input = { buttonText: t('push.send'), placeholderText: t('push.replyHint') };
    await notifee.setNotificationCategories([
      {
        id: REPLY,
        actions: [{ id: REPLY, title: t('push.reply'), authenticationRequired: true, input }],
      },
    ]);
  },

  async unregister() {
    deviceId = null;
    await notifee.cancelAllNotifications();
    await notifee.setBadgeCount(0);
  },

  async show(notification) {
    if (deviceId) await notifee.displayNotification(toNotifee(notification));
  },

  async schedule(notifications) {
    const isWanted = (id) => notifications.some((notification) => notification.id === id);
    const stale = (await notifee.getTriggerNotificationIds()).filter((id) => !isWanted(id));
    if (stale.length > 0) await notifee.cancelTriggerNotifications(stale);

    const alarmManager = { type: await alarmType() };
    const kept = [];
    for (const notification of notifications) {
      if (!deviceId || notification.at < Date.now() + SOONEST_MS) continue;
      const trigger = { type: TriggerType.TIMESTAMP, timestamp: notification.at, alarmManager };
      await notifee.createTriggerNotification(toNotifee(notification), trigger);
      kept.push(notification);
    }
    return kept;
  },

  async shown() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.map(({ notification }) => fromNotifee(notification)).filter(Boolean);
  },

  clear: (id) => notifee.cancelDisplayedNotification(id),
  setBadge: (count) => notifee.setBadgeCount(count),
  // The phone's own settings have the sound.
  setMuted: null,
  // A phone runs one copy of the app, so there is no other to tell.
  setOnScreen: () => {},

  isAttended: async () =>
    AppState.currentState === 'active' ||
    ((await permission()) === 'granted' && !(await notifee.isChannelBlocked('chats'))),

  permission,
  askPermission: () => notifee.requestPermission(),
  openSettings: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),
};
