import type { InboxMessage, PushTokenInput } from '@job-scouting/contract/inbox';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Transport } from '../realtime/transport';
import { backgroundCheck } from './backgroundCheck';

/** How notices reach this device. A push vendor would be another implementation. */
export interface PushGateway {
  register(userId: string): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(handler: (message: InboxMessage) => void): () => void;
  /** For a sign-out. Closing the app leaves the device registered. */
  unregister(): Promise<void>;
}

const DEVICE_KEY = 'pushToken';

async function deviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(DEVICE_KEY)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(DEVICE_KEY, token);
  return token;
}

/** With no vendor, notices come over the socket while the app runs, and a background task asks for the rest. */
export function createLocalPushGateway(
  transport: Transport,
  recordToken: (input: PushTokenInput) => Promise<unknown>,
): PushGateway {
  let registered: string | undefined;
  return {
    async register(userId) {
      registered = userId;
      const token = await deviceToken();
      await Promise.all([backgroundCheck.start(), recordToken({ token, platform: Platform.OS })]);
    },
    onReceive: (handler) =>
      transport.on('inbox:new', (message) => message.userId === registered && handler(message)),
    // The server forgets the token with the session.
    async unregister() {
      registered = undefined;
      await backgroundCheck.stop();
    },
  };
}
