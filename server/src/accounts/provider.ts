import type { SignInStart } from '@job-scouting/contract/accounts';
import * as openid from 'openid-client';

export const PROVIDER_TIMEOUT_SECONDS = 10;

export interface Attempt {
  state: string;
  nonce: string;
  providerVerifier: string;
}

export interface SignInProvider {
  id: string;
  name: string;
  pageFor: (attempt: Attempt, start: Pick<SignInStart, 'loginHint' | 'retry'>) => Promise<string>;
  /** Completes the exchange. Of all that the provider says about the person, only its id for them is kept. */
  identify: (
    attempt: Attempt,
    answer: URLSearchParams,
  ) => Promise<{ subject: string; refreshToken?: string }>;
  /** Only where the provider demands it of a deleted account. */
  revoke?: (refreshToken: string) => Promise<void>;
}

/** How one provider speaks OpenID Connect. */
export interface ProviderConfig {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  authentication: openid.ClientAuth;
  /** For its sign-in page. */
  parameters: Record<string, string>;
  /** Added to them after a try that failed. */
  retryParameters?: Record<string, string>;
  /** The checks that it cannot take part in. */
  lacks?: ('pkce' | 'nonce')[];
  metadata?: Partial<openid.ClientMetadata>;
  execute?: openid.DiscoveryRequestOptions['execute'];
  revoke?: (configuration: openid.Configuration, refreshToken: string) => Promise<void>;
}

export function callbackUrl(publicUrl: string, providerId: string): string {
  return `${publicUrl}/auth/${providerId}/callback`;
}

export function openIdProvider(
  publicUrl: string,
  providerConfig: ProviderConfig,
  send: openid.CustomFetch,
): SignInProvider {
  const { id, name, issuer, clientId, authentication, parameters, lacks, metadata, execute, revoke } =
    providerConfig;
  const redirectUri = callbackUrl(publicUrl, id);
  const [hasPkce, hasNonce] = [!lacks?.includes('pkce'), !lacks?.includes('nonce')];
  let known: openid.Configuration | undefined;
  // On first use, so a provider that is down does not stop the server from starting.
  const configuration = async () =>
    (known ??= await openid.discovery(new URL(issuer), clientId, metadata, authentication, {
      execute,
      timeout: PROVIDER_TIMEOUT_SECONDS,
      [openid.customFetch]: send,
    }));
  return {
    id,
    name,
    pageFor: async ({ state, nonce, providerVerifier }, { loginHint, retry }) =>
      openid.buildAuthorizationUrl(await configuration(), {
        ...parameters,
        ...(retry && providerConfig.retryParameters),
        redirect_uri: redirectUri,
        state,
        ...(hasNonce && { nonce }),
        ...(hasPkce && {
          code_challenge: await openid.calculatePKCECodeChallenge(providerVerifier),
          code_challenge_method: 'S256',
        }),
        ...(loginHint && { login_hint: loginHint }),
      }).href,
    identify: async ({ state, nonce, providerVerifier }, answer) => {
      const tokens = await openid.authorizationCodeGrant(
        await configuration(),
        new URL(`${redirectUri}?${answer}`),
        {
          expectedState: state,
          ...(hasNonce && { expectedNonce: nonce }),
          ...(hasPkce && { pkceCodeVerifier: providerVerifier }),
        },
      );
      const subject = tokens.claims()?.sub;
      if (!subject) throw new Error('The provider sent no ID token');
      return { subject, refreshToken: revoke && tokens.refresh_token };
    },
    revoke: revoke && (async (refreshToken) => revoke(await configuration(), refreshToken)),
  };
}

/** What a provider's error says, such as `invalid_client`, without the text that may quote a token. */
export function providerAnswer(error: unknown): string | undefined {
  const isAnswer =
    error instanceof openid.ResponseBodyError || error instanceof openid.AuthorizationResponseError;
  return isAnswer ? /^\w{1,40}$/.exec(error.error)?.[0] : undefined;
}
