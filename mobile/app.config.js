const PAGE = '#020406';

const MICROPHONE = 'Record voice notes to send to your customers.';

const APP_ID = process.env.APP_ID ?? 'app.teaminbox';

// Asked for, not assumed: it takes a paid Apple account and two files on the server's domain.
function linkedHost() {
  if (!process.env.APP_LINKS) return undefined;
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!server?.startsWith('https://'))
    throw new Error('APP_LINKS needs an https:// address in EXPO_PUBLIC_SERVER_URL');
  return new URL(server).hostname;
}
const host = linkedHost();

// The stores take only a number that is higher than the last, which the minutes since 2026 are.
function nextBuildNumber() {
  const given = process.env.BUILD_NUMBER;
  if (!given) return Math.floor((Date.now() - Date.UTC(2026, 0)) / 60_000);
  if (!/^[1-9]\d{0,8}$/.test(given)) throw new Error('BUILD_NUMBER is a whole number from 1 up');
  return Number(given);
}
const buildNumber = nextBuildNumber();

module.exports = {
  name: 'Team Inbox',
  slug: 'team-inbox',
  scheme: 'teaminbox',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    associatedDomains: host && [`applinks:${host}`],
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE,
    },
    // The template and Notifee ask for these, and the app uses neither.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_FULL_SCREEN_INTENT',
    ],
    intentFilters: host && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
      },
    ],
  },
  web: { output: 'single', favicon: './assets/mark.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'vi'] }],
    'expo-background-task',
    // Plugins change a file in reverse order, and this one must see the scenes' changes.
    './plugins/withBackgroundLaunch',
    // An app built with the iOS 27 SDK stops at launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withReleaseKey',
    ['./plugins/withNotifee', { icon: './assets/status-icon.png' }],
    // Voice notes are played and recorded only in the open app.
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos to send to your customers.',
        photosPermission: 'Choose photos to send to your customers.',
        // With `false` here, this plugin would take the permission out again.
        microphonePermission: MICROPHONE,
      },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: PAGE }],
  ],
};
