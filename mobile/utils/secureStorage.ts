import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** The background task reads the session while the phone is locked, which the default would not allow. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app, and ordinary storage does not. A secret with no marker beside it
// was left by an earlier install.
const markerOf = (key: string) => `has.${key}`;

export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    if (await AsyncStorage.getItem(markerOf(key))) return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },
  async setItem(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(markerOf(key), 'yes');
  },
  async removeItem(key: string): Promise<void> {
    await AsyncStorage.removeItem(markerOf(key));
    await SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
