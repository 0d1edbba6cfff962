import { Platform } from 'react-native';

const sameOrigin = Platform.OS === 'web' ? window.location.origin : 'http://127.0.0.1:4000';

/** The backend's address. The web build is served by the backend, so it needs no setting. */
export const SERVER_URL = new URL(process.env.EXPO_PUBLIC_API_URL || sameOrigin).origin;
