import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });

// The preset's screen is as large as a tablet's.
const phone = { ...Dimensions.get('screen'), width: 390, height: 844 };
Dimensions.set({ window: phone, screen: phone });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('Image', props), {
    clearMemoryCache: jest.fn(),
  }),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
require('react-native-gesture-handler/jestSetup');
// Gesture Handler works without it. The chat's tests bring a fuller stand-in.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...require('./aes').aes,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});
jest.mock('expo-task-manager', () => require('./backgroundTask').taskManager);
jest.mock('expo-background-task', () => require('./backgroundTask').backgroundTask);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after the first unlock',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('@/utils/realtime/socketTransport', () => ({ createSocketTransport: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  require('./backgroundTask').registered.clear();
  require('expo-secure-store').keychain.clear();
  await require('@react-native-async-storage/async-storage').clear();
});

// Navigation, lists and animations set state from timers of their own, which no test can wrap in act().
const printError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) printError(message, ...rest);
};

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
