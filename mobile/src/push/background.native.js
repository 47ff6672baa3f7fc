import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
} from '@notifee/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { t } from 'i18next';
import { AppState, Platform } from 'react-native';
import { androidLook } from './forNotifee';

const [CATCH_UP, SERVICE] = ['catch-up', 'stay-connected'];
const SHORTEST_MINUTES = 15;
const isAndroid = Platform.OS === 'android';

let service = null;

// The service does no work of its own: while this promise is pending, the socket and timers run.
notifee.registerForegroundService(async () => service?.ended);

async function startService() {
  const started = {};
  started.ended = new Promise((resolve) => (started.end = resolve));
  const name = t('push.stay.title');
  await notifee.createChannel({
    id: SERVICE,
    name,
    importance: AndroidImportance.LOW,
    badge: false,
  });

  service = started;
  const android = {
    ...androidLook,
    channelId: SERVICE,
    ongoing: true,
    autoCancel: false,
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING],
  };
  await notifee
    .displayNotification({ id: SERVICE, title: t('push.stay.running'), android })
    .catch((error) => {
      service = null;
      throw error;
    });
}

function stopService() {
  service.end();
  service = null;
  return notifee.stopForegroundService();
}

/** Android's settings that can hold a notification back, each with whether it does. */
const obstacles = {
  battery: {
    isInTheWay: () => notifee.isBatteryOptimizationEnabled(),
    open: () => notifee.openBatteryOptimizationSettings(),
  },
  maker: {
    isInTheWay: async () => (await notifee.getPowerManagerInfo())?.activity,
    open: () => notifee.openPowerManagerSettings(),
  },
  alarms: {
    isInTheWay: async () =>
      (await notifee.getNotificationSettings()).android.alarm !==
      AndroidNotificationSetting.ENABLED,
    open: () => notifee.openAlarmPermissionSettings(),
  },
};

export const background = {
  canStayConnected: isAndroid,

  /** Must be called as the bundle loads, since the system may start it just for this. */
  onCatchUp: (catchUp) =>
    TaskManager.defineTask(CATCH_UP, async () =>
      (await catchUp())
        ? BackgroundTask.BackgroundTaskResult.Success
        : BackgroundTask.BackgroundTaskResult.Failed,
    ),

  setCatchingUp: (isOn) =>
    isOn
      ? BackgroundTask.registerTaskAsync(CATCH_UP, { minimumInterval: SHORTEST_MINUTES })
      : BackgroundTask.unregisterTaskAsync(CATCH_UP),

  async setStayingConnected(isOn) {
    // Android lets only an app that is in front start the service.
    if (isOn && isAndroid && !service && AppState.currentState === 'active') await startService();
    if (!isOn && service) await stopService();
  },

  async obstacles() {
    const found = [];
    for (const [name, { isInTheWay, open }] of Object.entries(isAndroid ? obstacles : {}))
      if (await isInTheWay()) found.push({ name, open });
    return found;
  },
};
