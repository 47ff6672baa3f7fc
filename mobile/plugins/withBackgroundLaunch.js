// With scenes, Expo starts React Native only when one connects. iOS launches the app without one
// for a catch-up or a Reply typed into a notification, and then no JavaScript would run.
const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// Not at once: a scene that is on its way brings the link that opened the app.
const START_WITHOUT_SCENE = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty && self.window == nil {
        self.reactNativeFactory?.startReactNative(withModuleName: "main", in: nil, launchOptions: nil)
      }
    }

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { modResults: delegate } = mod;
    if (!delegate.contents.includes(END_OF_LAUNCH))
      throw new Error('AppDelegate.swift has changed: review plugins/withBackgroundLaunch.js');
    if (!delegate.contents.includes(START_WITHOUT_SCENE))
      delegate.contents = delegate.contents.replace(
        END_OF_LAUNCH,
        START_WITHOUT_SCENE + END_OF_LAUNCH,
      );
    return mod;
  });
