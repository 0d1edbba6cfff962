import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { secureStorage } from './secureStorage';

const secretOf = (key: string) => `${key}.secret`;

async function readSecret(key: string) {
  const hex = await secureStorage.getItem(secretOf(key));
  return hex ? AESEncryptionKey.import(hex, 'hex') : null;
}

async function createSecret(key: string) {
  const secret = await AESEncryptionKey.generate();
  await secureStorage.setItem(secretOf(key), await secret.encoded('hex'));
  return secret;
}

/** For private text too long for the keychain: it is encrypted, and only its secret lies there. */
export const sealedStorage = {
  async getItem(key: string): Promise<string | null> {
    const [base64, secret] = await Promise.all([AsyncStorage.getItem(key), readSecret(key)]);
    if (!base64 || !secret) return null;
    // Android's `fromCombined` takes bytes only, whatever its type says.
    const sealed = AESSealedData.fromCombined(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)));
    return new TextDecoder().decode(await aesDecryptAsync(sealed, secret));
  },
  async setItem(key: string, value: string): Promise<void> {
    const secret = (await readSecret(key)) ?? (await createSecret(key));
    const sealed = await aesEncryptAsync(new TextEncoder().encode(value), secret);
    await AsyncStorage.setItem(key, await sealed.combined('base64'));
  },
  async removeItem(key: string): Promise<void> {
    await Promise.all([secureStorage.removeItem(secretOf(key)), AsyncStorage.removeItem(key)]);
  },
};
