import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
const sealedOf = (bytes) => ({ bytes, combined: async (encoding) => bytes.toString(encoding) });

/** expo-crypto's native AES-GCM, on Node's. */
export const aes = {
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: (bytes) => sealedOf(Buffer.from(bytes)) },
  async aesEncryptAsync(plain, key) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
    return sealedOf(Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
  },
  async aesDecryptAsync({ bytes }, key) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_LENGTH));
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    return Uint8Array.from([...decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), ...decipher.final()]);
  },
};
