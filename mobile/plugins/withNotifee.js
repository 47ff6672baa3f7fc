// Notifee ships no config plugin. This one does what its Android side needs from the app.
const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withProjectBuildGradle,
} = require('expo/config-plugins');

const SERVICE = 'app.notifee.core.ForegroundService';
const PERMISSIONS = [
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_REMOTE_MESSAGING',
];

/** Notifee declares its service as `shortService`, which Android 14 ends after three minutes. */
const withLastingService = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    const attributes = {
      'android:name': SERVICE,
      'android:exported': 'false',
      'android:foregroundServiceType': 'remoteMessaging',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [...others, { $: attributes }];
    return mod;
  });

/** `app.notifee:core` is in the npm package and on no server, and a workspace moves the package. */
const withCoreLibrary = (config) =>
  withProjectBuildGradle(config, (mod) => {
    const libs = path.join(
      require.resolve('@notifee/react-native/package.json'),
      '../android/libs',
    );
    const relative = path.relative(mod.modRequest.platformProjectRoot, libs).replaceAll('\\', '/');
    const repository = `\nallprojects { repositories { maven { url "$rootDir/${relative}" } } }\n`;
    if (!mod.modResults.contents.includes(repository)) mod.modResults.contents += repository;
    return mod;
  });

/** The status bar draws only an icon's outline, so the launcher icon would be a plain disc. */
const withSmallIcon = (config, { icon }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await fs.cp(
        path.join(projectRoot, icon),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return mod;
    },
  ]);

module.exports = (config, options) =>
  withPlugins(config, [
    [
      AndroidConfig.Permissions.withPermissions,
      PERMISSIONS.map((name) => `android.permission.${name}`),
    ],
    withLastingService,
    withCoreLibrary,
    [withSmallIcon, options],
  ]);
