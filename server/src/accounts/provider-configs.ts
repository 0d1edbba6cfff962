import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SECOND } from '@job-scouting/contract/time';
import { SignJWT } from 'jose';
import * as openid from 'openid-client';
import * as z from 'zod';
import { StartupError } from '../platform/errors';
import { readSettingFile, settingGroup, type Settings } from '../platform/config/settings';
import { PROVIDER_TIMEOUT_SECONDS, type ProviderConfig } from './provider';

// Each asks for the least that its provider accepts, since nothing is copied into a profile.

function google(settings: Settings): ProviderConfig | undefined {
  const given = settingGroup(settings, 'GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET');
  return (
    given && {
      id: 'google',
      name: 'Google',
      issuer: 'https://accounts.google.com',
      clientId: given.GOOGLE_CLIENT_ID,
      authentication: openid.ClientSecretPost(given.GOOGLE_CLIENT_SECRET),
      // Always ask, so that nobody starts a job search with their employer's account by accident.
      parameters: { scope: 'openid profile', prompt: 'select_account' },
    }
  );
}

function appleKey(pem: string): KeyObject {
  const wrongKind = new StartupError('APPLE_KEY_FILE: must be the .p8 key file from Apple');
  try {
    const key = createPrivateKey(pem);
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    throw wrongKind;
  }
  throw wrongKind;
}

function apple(settings: Settings): ProviderConfig | undefined {
  const given = settingGroup(settings, 'APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE');
  if (!given) return undefined;
  const issuer = 'https://appleid.apple.com';
  const key = appleKey(readSettingFile(given, 'APPLE_KEY_FILE'));
  // Signed for each request, so there is no secret to renew.
  const signSecret = () =>
    new SignJWT({ iss: given.APPLE_TEAM_ID, sub: given.APPLE_CLIENT_ID, aud: issuer })
      .setProtectedHeader({ alg: 'ES256', kid: given.APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);
  return {
    id: 'apple',
    name: 'Apple',
    issuer,
    clientId: given.APPLE_CLIENT_ID,
    authentication: async (...request) => openid.ClientSecretPost(await signSecret())(...request),
    parameters: { response_mode: 'form_post' },
    lacks: ['pkce'],
    revoke: (configuration, refreshToken) =>
      openid.tokenRevocation(configuration, refreshToken, { token_type_hint: 'refresh_token' }),
  };
}

const channelToken = z.object({ access_token: z.string() });

function line(settings: Settings, send: typeof fetch): ProviderConfig | undefined {
  const given = settingGroup(settings, 'LINE_CLIENT_ID', 'LINE_CLIENT_SECRET');
  if (!given) return undefined;
  const credentials = { client_id: given.LINE_CLIENT_ID, client_secret: given.LINE_CLIENT_SECRET };

  async function post(path: string, request: RequestInit) {
    const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_SECONDS * SECOND);
    const response = await send(`https://api.line.me${path}`, { ...request, method: 'POST', signal });
    if (response.ok) return response;
    throw Object.assign(new Error('LINE refused'), { code: `HTTP_${response.status}` });
  }

  return {
    id: 'line',
    name: 'LINE',
    issuer: 'https://access.line.me',
    clientId: credentials.client_id,
    authentication: openid.ClientSecretPost(credentials.client_secret),
    parameters: { scope: 'openid' },
    // Its automatic login fails in a private tab, and would fail again.
    retryParameters: { disable_auto_login: 'true' },
    // Its discovery document lists only ES256.
    metadata: { id_token_signed_response_alg: 'HS256' },
    revoke: async (configuration, refreshToken) => {
      const user = await openid.refreshTokenGrant(configuration, refreshToken);
      const channel = await post('/oauth2/v3/token', {
        body: new URLSearchParams({ grant_type: 'client_credentials', ...credentials }),
      });
      await post('/user/v1/deauthorize', {
        headers: {
          authorization: `Bearer ${channelToken.parse(await channel.json()).access_token}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ userAccessToken: user.access_token }),
      });
    },
  };
}

function linkedIn(settings: Settings): ProviderConfig | undefined {
  const given = settingGroup(settings, 'LINKEDIN_CLIENT_ID', 'LINKEDIN_CLIENT_SECRET');
  return (
    given && {
      id: 'linkedin',
      name: 'LinkedIn',
      issuer: 'https://www.linkedin.com/oauth',
      clientId: given.LINKEDIN_CLIENT_ID,
      authentication: openid.ClientSecretPost(given.LINKEDIN_CLIENT_SECRET),
      parameters: { scope: 'openid profile' },
      lacks: ['pkce', 'nonce'],
    }
  );
}

/** The providers whose settings are given, in the order of their buttons. */
export function providerConfigsIn(settings: Settings, send: typeof fetch): ProviderConfig[] {
  return [google(settings), apple(settings), line(settings, send), linkedIn(settings)].filter(
    (providerConfig) => providerConfig !== undefined,
  );
}
