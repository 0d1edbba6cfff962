import type { SignInFailure, SignInInput } from '@job-scouting/contract/accounts';
import { APP_PATH, APP_SCHEME, SIGNED_IN_PATH } from '@job-scouting/contract/addresses';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { SERVER_URL } from '@/constants/server';
import { secureStorage } from './secureStorage';

const PENDING = 'pendingSignIn';

interface Pending {
  providerId: string;
  verifier: string;
  state: string;
  qrCode?: string;
}

const REDIRECT_URI =
  Platform.OS === 'web' ? `${SERVER_URL}${APP_PATH}${SIGNED_IN_PATH}` : `${APP_SCHEME}://${SIGNED_IN_PATH}`;

async function challengeOf(verifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

async function readPending() {
  return JSON.parse((await secureStorage.getItem(PENDING)) ?? 'null') as Pending | null;
}

const keepPending = (pending: Pending) => secureStorage.setItem(PENDING, JSON.stringify(pending));

/** Leaves for the provider's page. The app may be closed meanwhile, so what the return needs is stored. */
export async function startSignIn(providerId: string, qrCode?: string, lastTryFailed = false): Promise<void> {
  const neverCameBack = (await readPending())?.providerId === providerId;
  const pending: Pending = { providerId, verifier: randomUUID() + randomUUID(), state: randomUUID(), qrCode };
  await keepPending(pending);
  const query = new URLSearchParams({
    challenge: await challengeOf(pending.verifier),
    redirectUri: REDIRECT_URI,
    state: pending.state,
    ...((lastTryFailed || neverCameBack) && { retry: 'true' }),
  });
  // On the web this stays in the same tab.
  await Linking.openURL(`${SERVER_URL}/auth/${encodeURIComponent(providerId)}/start?${query}`);
}

/** The code that went with a sign-in which never came back. */
export async function unfinishedQrCode(): Promise<string | undefined> {
  return (await readPending())?.qrCode;
}

export async function forgetQrCode(qrCode: string): Promise<void> {
  const pending = await readPending();
  if (pending?.qrCode === qrCode) await keepPending({ ...pending, qrCode: undefined });
}

export interface SignInReply {
  code?: string;
  state?: string;
  error?: string;
}

/** Matches what came back with the sign-in that this device began. Anything else is a failure. */
export async function takeSignIn({
  code,
  state,
  error,
}: SignInReply): Promise<SignInInput | { failure: SignInFailure; qrCode?: string }> {
  const pending = await readPending();
  if (!pending || pending.state !== state) return { failure: 'failed', qrCode: pending?.qrCode };
  await secureStorage.removeItem(PENDING);
  const { verifier, qrCode } = pending;
  // A phone may cut the first request as the app resumes. With a `clientId` it is sent again.
  return code
    ? { code, verifier, qrCode, clientId: randomUUID() }
    : { failure: error === 'cancelled' ? error : 'failed', qrCode };
}
