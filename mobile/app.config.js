const PAGE = '#020406';

module.exports = {
  name: 'Team Inbox',
  slug: 'team-inbox',
  scheme: 'teaminbox',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  ios: { bundleIdentifier: 'app.teaminbox', supportsTablet: true },
  android: {
    package: 'app.teaminbox',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PAGE },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/mark.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-secure-store',
    'expo-localization',
    // Recordings are played in the open app, and never made.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos to send to your customers.',
        photosPermission: 'Choose photos to send to your customers.',
        microphonePermission: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: PAGE }],
  ],
};
