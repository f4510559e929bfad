import { readdirSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { firebaseFiles } from './firebase-files';
import { version } from './package.json';

const appId = process.env.DERMOMAP_APP_ID ?? 'org.dermomap.app';
const cameraPermission = 'Dermomap uses the camera to photograph the scalp for the clinical record.';
const faceIDPermission = 'Dermomap uses Face ID to unlock the app.';

const catalogues = readdirSync(`${__dirname}/../../packages/core/src/locales`);
const languages = ['en', ...catalogues.flatMap((file) => file.match(/.+(?=\.json$)/) ?? [])];

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

const config: ExpoConfig = {
  name: 'Dermomap',
  slug: 'dermomap',
  scheme: 'dermomap',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true, googleServicesFile: firebaseFiles?.ios },
  android: {
    package: appId,
    // A backup would hold the encrypted records without the key that opens them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#75644D',
    },
    // Libraries ask for these for features that the app does not use.
    blockedPermissions: [
      ...['RECORD_AUDIO', 'ACTIVITY_RECOGNITION', 'READ_MEDIA_IMAGES'].map(
        (name) => `android.permission.${name}`,
      ),
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    googleServicesFile: firebaseFiles?.android,
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/mark.png' },
  experiments: { baseUrl: '/app' },
  extra: { crashReports: Boolean(firebaseFiles) },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F7F3EC',
        dark: { backgroundColor: '#1A1714' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Dermomap adds the scalp photos that you choose to the clinical record.',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // iOS reports only the languages that the build says it has.
    ['expo-localization', { supportedLocales: { ios: languages } }],
    ['expo-sensors', { motionPermission: 'Dermomap uses motion to show when the camera is level.' }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#75644D' }],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};

// Reminders are scheduled on the phone, but expo-notifications asks for push whatever it is used for.
export default withEntitlementsPlist(config, (ios) => {
  delete ios.modResults['aps-environment'];
  return ios;
});
