import { Platform } from 'react-native';
import { releaseBackend } from './backend';

function serverAddress(): string {
  const setting = process.env.EXPO_PUBLIC_API_URL;
  if (__DEV__) return setting || 'http://127.0.0.1:4000';
  // The backend itself serves the web build, so a setting meant for the phones does not apply.
  return Platform.OS === 'web' ? window.location.origin : releaseBackend(setting);
}

export const SERVER_URL = new URL(serverAddress()).origin;
