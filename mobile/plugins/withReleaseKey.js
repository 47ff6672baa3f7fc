// The template signs a release with the debug key that every Expo project shares, so anybody could
// sign an update for it. Gradle reads the shop's key when it runs, and no secret is written down.
const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING = `
def releaseKeySettings = ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS']
def missingKeySettings = releaseKeySettings.findAll { !System.getenv(it) }

android {
    signingConfigs {
        release {
            if (missingKeySettings.isEmpty()) {
                storeFile file(System.getenv('ANDROID_KEYSTORE'))
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}

gradle.taskGraph.whenReady { graph ->
    def isRelease = ['packageRelease', 'bundleRelease'].any { graph.hasTask("\${project.path}:\${it}".toString()) }
    if (isRelease && !missingKeySettings.isEmpty()) {
        throw new GradleException("A release needs your own key. Set \${missingKeySettings.join(', ')}; see docs/phone-apps.md")
    }
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { modResults: gradle } = mod;
    if (gradle.contents.includes(SIGNING)) return mod;
    const debugKeyInRelease = /(\n\s+release \{)[^}]*?signingConfig signingConfigs\.debug/;
    gradle.contents = gradle.contents.replace(debugKeyInRelease, '$1') + SIGNING;
    return mod;
  });
