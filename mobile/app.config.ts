import 'tsx/cjs';
import { APP_PATH, APP_SCHEME } from '@job-scouting/contract/addresses';
import type { ExpoConfig } from 'expo/config';
import { releaseBackend } from './constants/backend';
import { PALETTES } from './constants/theme';
import { version } from './package.json';

// Xcode and Gradle bundle with this command. Failing there is kinder than an app that refuses to start.
if (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production') {
  releaseBackend(process.env.EXPO_PUBLIC_API_URL);
}

const appId = process.env.APP_ID || APP_SCHEME;
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
const navy = PALETTES.light.header;

const cameraPermission = 'The camera reads registration QR codes. No picture is kept.';
const photosPermission = 'Choose a photo for your profile, or a logo for your company.';

const androidPermissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Job Scouting',
  slug: 'job-scouting',
  version,
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // Cached lists show a job search, which has no place in a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: navy,
    },
    permissions: androidPermissions('POST_NOTIFICATIONS'),
    // Expo's template and the libraries ask for these, for features that the app does not use.
    blockedPermissions: androidPermissions(
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'USE_FULL_SCREEN_INTENT',
      'WRITE_EXTERNAL_STORAGE',
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: navy },
  experiments: { baseUrl: APP_PATH.slice(0, -1) },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: navy }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        // Notifee's core is a Maven repository inside its package. The path is from android/app.
        android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] },
        // Without the scene life cycle, an app built with the iOS 27 SDK crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
};

export default config;
