import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureStorage } from './secureStorage';

const { keychain, setItemAsync } = jest.requireMock('expo-secure-store');

test('a secret lies only in the keychain, and does not outlive a reinstall', async () => {
  await secureStorage.setItem('session', 'secret');
  expect(await secureStorage.getItem('session')).toBe('secret');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'secret',
  );

  await AsyncStorage.clear();
  expect(await secureStorage.getItem('session')).toBeNull();
  expect(keychain.size).toBe(0);
});

test('a secret stays readable while the phone is locked, for the background task', async () => {
  await secureStorage.setItem('session', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'after the first unlock',
  });
});
