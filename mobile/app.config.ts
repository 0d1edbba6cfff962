import 'tsx/cjs';
import { APP_PATH, APP_SCHEME } from '@job-scouting/contract/addresses';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Job Scouting',
  slug: 'job-scouting',
  version: '0.1.0',
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_SCHEME },
  android: { package: APP_SCHEME, allowBackup: false },
  web: { output: 'single' },
  experiments: { baseUrl: APP_PATH.slice(0, -1) },
  plugins: [['expo-secure-store', { faceIDPermission: false }]],
};

export default config;
