import { createPublicKey, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jwtVerify } from 'jose';

/** How a provider is documented to differ from plain OpenID Connect. */
interface Quirks {
  issuer: string;
  tokenEndpoint: string;
  scopes: string[];
  pkce: 'required' | 'absent' | 'refused';
  returnsNonce: boolean;
  cancelled: string;
}

export const QUIRKS = {
  google: {
    issuer: 'https://accounts.google.com',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
    scopes: ['openid', 'email', 'profile'],
    pkce: 'required',
    returnsNonce: true,
    cancelled: 'access_denied',
  },
  apple: {
    issuer: 'https://appleid.apple.com',
    tokenEndpoint: 'https://appleid.apple.com/auth/token',
    scopes: ['name', 'email'],
    pkce: 'absent',
    returnsNonce: true,
    cancelled: 'user_cancelled_authorize',
  },
  line: {
    issuer: 'https://access.line.me',
    tokenEndpoint: 'https://api.line.me/oauth2/v2.1/token',
    scopes: ['openid', 'profile', 'email'],
    pkce: 'required',
    returnsNonce: true,
    cancelled: 'ACCESS_DENIED',
  },
  linkedin: {
    issuer: 'https://www.linkedin.com/oauth',
    tokenEndpoint: 'https://www.linkedin.com/oauth/v2/accessToken',
    scopes: ['openid', 'profile', 'email'],
    pkce: 'refused',
    returnsNonce: false,
    cancelled: 'user_cancelled_login',
  },
} satisfies Record<string, Quirks>;
export type ProviderId = keyof typeof QUIRKS;

export const clientIdAt = (id: ProviderId) => `${id}-client`;
export const clientSecretAt = (id: ProviderId) => `${id}-secret-0123456789abcdef0123456789`;

const APPLE = { team: 'TEAM123456', keyId: 'KEY1234567', longestSecret: 15_777_000 };

export async function isAppleSecret(secret: string, key: KeyObject): Promise<boolean> {
  const signed = await jwtVerify(secret, createPublicKey(key), {
    algorithms: ['ES256'],
    issuer: APPLE.team,
    subject: clientIdAt('apple'),
    audience: QUIRKS.apple.issuer,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => undefined);
  return (
    signed?.protectedHeader.kid === APPLE.keyId &&
    Number(signed.payload.exp) <= Date.now() / 1000 + APPLE.longestSecret
  );
}

/** What registering with all four yields: settings, and Apple's key in a file. */
export function register() {
  const folder = mkdtempSync(join(tmpdir(), 'job-scouting-apple-'));
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
  const environment: Record<string, string> = {
    ENCRYPTION_KEY: 'a key for the tests, long enough to pass',
    APPLE_CLIENT_ID: clientIdAt('apple'),
    APPLE_TEAM_ID: APPLE.team,
    APPLE_KEY_ID: APPLE.keyId,
    APPLE_KEY_FILE: join(folder, 'AuthKey.p8'),
  };
  writeFileSync(join(folder, 'AuthKey.p8'), appleKey.export({ type: 'pkcs8', format: 'pem' }));
  for (const id of ['google', 'line', 'linkedin'] as const) {
    environment[`${id.toUpperCase()}_CLIENT_ID`] = clientIdAt(id);
    environment[`${id.toUpperCase()}_CLIENT_SECRET`] = clientSecretAt(id);
  }
  return { environment, appleKey, remove: () => rmSync(folder, { recursive: true }) };
}
