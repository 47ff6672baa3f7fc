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
const fixes = require('./notifeeFixes');

const PACKAGE = path.dirname(require.resolve('@notifee/react-native/package.json'));
const FIXED_SOURCES = 'notifee-sources';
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
    const libs = path.join(PACKAGE, 'android/libs');
    const relative = path.relative(mod.modRequest.platformProjectRoot, libs).replaceAll('\\', '/');
    const repository = `\nallprojects { repositories { maven { url "$rootDir/${relative}" } } }\n`;
    if (!mod.modResults.contents.includes(repository)) mod.modResults.contents += repository;
    return mod;
  });

async function copyFixedSources(folder) {
  await fs.cp(path.join(PACKAGE, 'android/src/main/java'), folder, { recursive: true });
  for (const { file, from, to } of fixes) {
    const copy = path.join(folder, 'io/invertase/notifee', file);
    const parts = (await fs.readFile(copy, 'utf8')).split(from);
    if (parts.length !== 2) throw new Error(`${file} has changed: review plugins/notifeeFixes.js`);
    await fs.writeFile(copy, parts.join(to));
  }
}

/** Gradle compiles a fixed copy of Notifee's Java, so that installing needs no script. */
const withFixedSources = (config) =>
  withProjectBuildGradle(config, async (mod) => {
    await copyFixedSources(path.join(mod.modRequest.platformProjectRoot, FIXED_SOURCES));
    const sources = `
def notifee = project(':notifee_react-native')
notifee.plugins.withId('com.android.library') {
  notifee.android.sourceSets.main.java.srcDirs = ["$rootDir/${FIXED_SOURCES}"]
}
`;
    if (!mod.modResults.contents.includes(sources)) mod.modResults.contents += sources;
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
    withFixedSources,
    [withSmallIcon, options],
  ]);
