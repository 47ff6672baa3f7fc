import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
} from '@notifee/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { t } from 'i18next';
import { AppState, Platform } from 'react-native';
import { androidDefaults } from './forNotifee';

const [CATCH_UP, SERVICE] = ['catch-up', 'stay-connected'];
const SHORTEST_MINUTES = 15;
const isAndroid = Platform.OS === 'android';

let isServing = false;

// The service only keeps the process alive. Its task ends at once, since React Native polls its
// timers every frame while one runs; plugins/notifeeFixes.js lets the service outlast it.
notifee.registerForegroundService(async () => {});

async function startService() {
  const name = t('push.stay.title');
  await notifee.createChannel({
    id: SERVICE,
    name,
    importance: AndroidImportance.LOW,
    badge: false,
  });

  const android = {
    ...androidDefaults,
    channelId: SERVICE,
    ongoing: true,
    autoCancel: false,
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING],
  };
  await notifee.displayNotification({ id: SERVICE, title: t('push.stay.running'), android });
  isServing = true;
}

function stopService() {
  isServing = false;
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
    if (isOn && isAndroid && !isServing && AppState.currentState === 'active') await startService();
    if (!isOn && isServing) await stopService();
  },

  async obstacles() {
    const found = [];
    for (const [name, { isInTheWay, open }] of Object.entries(isAndroid ? obstacles : {}))
      if (await isInTheWay()) found.push({ name, open });
    return found;
  },
};
