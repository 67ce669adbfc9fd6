const { version } = require('./package.json');
const iosPermissionTexts = require('./src/assets/iosPermissionTexts.json');

const APPLICATION_ID = 'app.textferry';
const BRAND_COLOR = '#1565D8';

/** From 37, Android withholds every SMS that contains a one-time code for three hours. */
const TARGET_SDK_VERSION = 36;

/** Added by Expo's template or by a library, for features that the app doesn't use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** The part of the Expo config that needs no environment variable. */
module.exports = {
  name: 'Textferry',
  slug: 'textferry',
  version,
  icon: './src/assets/icon.png',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(iosPermissionTexts).map(([tag, ios]) => [tag, { ios }]),
  ),
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './src/assets/adaptive-foreground.png',
      // The foreground is a single colour, so it is also the themed icon.
      monochromeImage: './src/assets/adaptive-foreground.png',
    },
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './src/assets/favicon.png',
  },
  plugins: [
    // A plugin's changes are applied after those of the plugins below it.
    './plugins/withoutPushEntitlement',
    ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
    'expo-background-task',
    [
      'expo-build-properties',
      { android: { targetSdkVersion: TARGET_SDK_VERSION } },
    ],
    [
      'expo-camera',
      {
        cameraPermission: iosPermissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-contacts', { contactsPermission: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: iosPermissionTexts.en.NSFaceIDUsageDescription },
    ],
    // With `supportsRTL` set, iOS would override the direction of the in-app language.
    'expo-localization',
    [
      'expo-notifications',
      { icon: './src/assets/notification-icon.png', color: BRAND_COLOR },
    ],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#1B1B1F' },
      },
    ],
  ],
};
