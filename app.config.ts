import type { ExpoConfig } from 'expo/config';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import englishPermissions from './assets/permissions/en.json';

const APPLICATION_ID = 'app.databasesshworkbench';
const LANGUAGES = ['en', 'es', 'fr', 'de', 'ja', 'zh-Hans', 'ru'];

/** Data that the app reads on demand, so that it is not compiled into the bytecode. */
export const BUNDLED_JSON_PATHS = [
  './assets/licenses.json',
  ...readdirSync(join(__dirname, 'assets/translations')).map((fileName) => `./assets/translations/${fileName}`),
];

const config: ExpoConfig = {
  name: 'Workbench',
  slug: 'database-ssh-workbench',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/permissions/${language}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      ...englishPermissions.ios,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon/android-foreground.png',
      monochromeImage: './assets/icon/android-foreground.png',
      backgroundColor: '#3F4FDB',
    },
    // The project template and expo-screen-capture declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { isChinaMainlandBuild: process.env.STOREFRONT === 'china-mainland' },
  plugins: [
    ['expo-asset', { assets: BUNDLED_JSON_PATHS }],
    [
      'expo-build-properties',
      {
        android: {
          // Android 17 grants ACCESS_LOCAL_NETWORK to an app that targets 36 and does not declare it.
          // Declaring it, or targeting 37, blocks local servers until the app requests it at run time.
          targetSdkVersion: 36,
          // Android cannot limit cleartext HTTP to the local network, so the app checks each endpoint itself.
          usesCleartextTraffic: true,
        },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    'expo-local-authentication',
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/icon/splash.png',
        imageWidth: 112,
        backgroundColor: '#F3F4F8',
        dark: { image: './assets/icon/splash.png', backgroundColor: '#0B0D12' },
      },
    ],
    'llama.rn',
    '@kesha-antonov/react-native-background-downloader',
    './plugins/withBackgroundDownloadHandler',
    './plugins/withReleaseSourceMap',
  ],
};

export default config;
