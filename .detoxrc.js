const { SERVER_PORT } = require('./apps/mobile/e2e/server-port');

function createBuildCommand(platform, nativeBuildCommand) {
  return [
    `export EXPO_PUBLIC_SERVER_URL=http://127.0.0.1:${SERVER_PORT}`,
    'cd apps/mobile',
    `npx expo prebuild --platform ${platform}`,
    `cd ${platform}`,
    nativeBuildCommand,
  ].join(' && ');
}

/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'apps/mobile/e2e/jest.config.js' },
    jest: { setupTimeout: 300_000 },
  },
  // The scenarios use Jest's `expect`, which Detox's global would replace.
  behavior: { init: { exposeGlobals: false } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: 'apps/mobile/ios/build/Build/Products/Release-iphonesimulator/NestedLists.app',
      build: createBuildCommand(
        'ios',
        'xcodebuild -workspace NestedLists.xcworkspace -scheme NestedLists -configuration Release -sdk iphonesimulator -derivedDataPath build',
      ),
    },
    android: {
      type: 'android.apk',
      binaryPath: 'apps/mobile/android/app/build/outputs/apk/release/app-release.apk',
      build: createBuildCommand(
        'android',
        './gradlew :app:assembleRelease :app:assembleAndroidTest -Pdetox=true',
      ),
      reversePorts: [SERVER_PORT],
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: process.env.IOS_DEVICE ?? 'iPhone 17' } },
    emulator: {
      type: 'android.emulator',
      device: { avdName: process.env.ANDROID_AVD ?? 'Pixel_9' },
    },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};
