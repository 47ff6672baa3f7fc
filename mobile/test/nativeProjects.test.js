import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const mobile = path.join(__dirname, '..');
const NEEDED = ['app.config.js', 'package.json', 'index.js', 'assets', 'plugins', 'modules'];

const KEY_PASSWORD = 'jasmine-kettle';

const roots = [];
afterAll(() => roots.forEach((root) => fs.rmSync(root, { recursive: true })));

/** Runs `expo prebuild` on a copy of the app, and returns a reader of what it wrote. */
function prebuild(env) {
  const root = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'team-inbox-prebuild-')));
  const copy = path.join(root, 'mobile');
  roots.push(root);
  for (const name of NEEDED)
    fs.cpSync(path.join(mobile, name), path.join(copy, name), { recursive: true });
  fs.symlinkSync(path.join(mobile, '../node_modules'), path.join(root, 'node_modules'), 'junction');

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    stdio: 'pipe',
  });
  return { copy, read: (file) => fs.readFileSync(path.join(copy, file), 'utf8') };
}

let usual;
const usualProjects = () => (usual ??= prebuild({ ANDROID_KEYSTORE_PASSWORD: KEY_PASSWORD }));

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ENTITLEMENTS = 'ios/TeamInbox/TeamInbox.entitlements';
const allOf = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

test('the native projects declare the lasting service, and only the permissions in use', () => {
  const { copy, read } = usualProjects();
  const manifest = read(MANIFEST);

  expect(manifest).toMatch(
    /<service android:name="app.notifee.core.ForegroundService"[^>]*foregroundServiceType="remoteMessaging" tools:replace="android:foregroundServiceType"/,
  );
  expect(
    allOf(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g),
  ).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_REMOTE_MESSAGING',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="teaminbox"');
  expect(manifest).not.toMatch(/usesCleartextTraffic="true"|autoVerify/);

  const [libs] = allOf(read('android/build.gradle'), /url "\$rootDir\/(.*notifee.*)"/g);
  expect(fs.readdirSync(path.join(copy, 'android', libs, 'app/notifee'))).toContain('core');
  expect(fs.readdirSync(path.join(copy, 'android/app/src/main/res/drawable-xxxhdpi'))).toContain(
    'notification_icon.png',
  );

  const plist = read('ios/TeamInbox/Info.plist');
  expect(allOf(plist, /<key>NS(\w+)UsageDescription/g)).toEqual([
    'Camera',
    'Microphone',
    'PhotoLibrary',
  ]);
  expect(plist).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  expect(plist).toContain('<string>processing</string>');
  expect(plist).not.toMatch(/<string>(audio|remote-notification)<\/string>/);
  expect(read(ENTITLEMENTS)).not.toMatch(/aps-environment|applinks/);
});

test('the iOS app has a scene, and starts without one in the background', () => {
  const { read } = usualProjects();
  const delegate = read('ios/TeamInbox/AppDelegate.swift');

  expect(read('ios/TeamInbox/Info.plist')).toContain('<string>EXExpoAppSceneDelegate</string>');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(allOf(delegate, /startReactNative\([^)]*in: (\w+)/g)).toEqual(['nil']);
});

test("Android compiles Notifee's fixed sources and the standby timers", () => {
  const { copy, read } = usualProjects();
  const fixed = (name) => read(`android/notifee-sources/io/invertase/notifee/${name}.java`);
  const linked = (...command) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [require.resolve('expo/bin/autolinking'), ...command, '--platform', 'android', '--json'],
        { cwd: copy },
      ),
    );

  expect(read('android/build.gradle')).toContain('srcDirs = ["$rootDir/notifee-sources"]');
  expect(fixed('HeadlessTask')).toMatch(/assertOnUiThread\(\);\s+forgetEndedContext\(context\)/);
  expect(fixed('NotifeeEventSubscriber')).not.toContain('foregroundServiceEvent::setCompletion');
  expect(JSON.stringify(linked('resolve'))).toContain('app.teaminbox.timers.StandbyTimersModule');
});

test('a release has a rising build number, and takes no key but the one in the environment', () => {
  const { read } = usualProjects();
  const gradle = read('android/app/build.gradle');
  const [number] = allOf(gradle, /versionCode (\d+)/g);

  expect(Number(number)).toBeGreaterThan(1);
  expect(
    allOf(read('ios/TeamInbox/Info.plist'), /CFBundleVersion<\/key>\s*<string>(\d+)/g),
  ).toEqual([number]);
  expect(allOf(gradle, /(\w+) \{[^{}]*signingConfig signingConfigs\.debug/g)).toEqual(['debug']);
  expect(gradle).toContain('buildTypes.release.signingConfig = signingConfigs.release');
  expect(gradle).toContain('throw new GradleException("A release needs your own key.');
  expect(gradle).not.toContain(KEY_PASSWORD);
});

test("with APP_LINKS, the server's /app/ addresses open the app", () => {
  const { read } = prebuild({
    APP_LINKS: '1',
    BUILD_NUMBER: '42',
    EXPO_PUBLIC_SERVER_URL: 'https://inbox.lotus.example',
  });

  expect(read(MANIFEST)).toContain('android:host="inbox.lotus.example" android:pathPrefix="/app/"');
  expect(read('android/app/build.gradle')).toContain('versionCode 42');
  expect(read(ENTITLEMENTS)).toContain('applinks:inbox.lotus.example');
});
