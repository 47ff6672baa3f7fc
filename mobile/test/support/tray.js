import notifee, { EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { testNotificationSettings } from '@notifee/react-native/jest-mock';
import { AppState } from 'react-native';
import '../../src/push/pushGateway';

const [[inForeground]] = notifee.onForegroundEvent.mock.calls;
const [[inBackground]] = notifee.onBackgroundEvent.mock.calls;

/** Moves the app to the front or the back, as the system does. */
export function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  for (const [at, [name, listener]] of [...calls.entries()])
    if (name === 'change' && results[at].value.remove.mock.calls.length === 0) listener(state);
}

/**
 * Gives Notifee's mock a memory, and its real validators, so that a test can look at the phone's
 * notifications and act on them. `posted` is every one that was ever displayed.
 */
export function watchTray() {
  const [displayed, triggers, posted] = [new Map(), new Map(), []];
  const tray = { posted, badge: 0, isServiceRunning: false };
  const emit = (type, detail) =>
    (AppState.currentState === 'active' ? inForeground : inBackground)({ type, detail });

  function display(notification) {
    displayed.set(notification.id, notification);
    posted.push(notification);
    return emit(EventType.DELIVERED, { notification });
  }

  const behaviours = {
    displayNotification(notification) {
      validateNotification(notification);
      if (notification.android.asForegroundService) tray.isServiceRunning = true;
      else display(notification);
    },
    createTriggerNotification(notification, trigger) {
      validateNotification(notification);
      triggers.set(notification.id, { notification, trigger: validateTrigger(trigger) });
    },
    stopForegroundService: () => (tray.isServiceRunning = false),
    getDisplayedNotifications: () =>
      [...displayed.values()].map((notification) => ({ notification })),
    getTriggerNotificationIds: () => [...triggers.keys()],
    cancelDisplayedNotification: (id) => displayed.delete(id),
    cancelTriggerNotifications: (ids) => ids.forEach((id) => triggers.delete(id)),
    cancelAllNotifications: () => [displayed, triggers].forEach((existing) => existing.clear()),
    setBadgeCount: (count) => (tray.badge = count),
    getInitialNotification: () => null,
    getNotificationSettings: () => testNotificationSettings,
  };
  for (const [name, behave] of Object.entries(behaviours))
    notifee[name].mockImplementation(async (...values) => behave(...values));
  global.afterThisTest(() => (AppState.currentState = 'active'));

  return Object.assign(tray, {
    shown: () => [...displayed.values()],
    texts: () => tray.shown().map(({ title, body }) => `${title}: ${body}`),
    scheduled: () => [...triggers.values()],

    tap(notification) {
      displayed.delete(notification.id);
      return emit(EventType.PRESS, { notification, pressAction: { id: 'default' } });
    },
    reply: (notification, input) =>
      emit(EventType.ACTION_PRESS, { notification, input, pressAction: { id: 'reply' } }),
    fire({ notification }) {
      triggers.delete(notification.id);
      return display(notification);
    },
  });
}
