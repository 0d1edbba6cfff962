import * as openid from 'openid-client';

export interface Attempt {
  state: string;
  nonce: string;
  providerVerifier: string;
}

export interface SignInProvider {
  id: string;
  name: string;
  pageFor: (attempt: Attempt, loginHint: string | undefined) => Promise<string>;
  /** Completes the exchange, and returns the provider's id for the person. */
  subjectOf: (attempt: Attempt, callbackQuery: string) => Promise<string>;
}

interface OpenIdSettings {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
  discovery?: openid.DiscoveryRequestOptions;
}

export function callbackUrl(publicUrl: string, providerId: string): string {
  return `${publicUrl}/auth/${providerId}/callback`;
}

export function openIdProvider(
  publicUrl: string,
  { id, name, issuer, clientId, clientSecret, discovery }: OpenIdSettings,
): SignInProvider {
  const redirectUri = callbackUrl(publicUrl, id);
  let known: openid.Configuration | undefined;
  // On first use, so a provider that is down does not stop the server from starting.
  const configuration = async () =>
    (known ??= await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, discovery));
  return {
    id,
    name,
    pageFor: async ({ state, nonce, providerVerifier }, loginHint) =>
      openid.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        // No name or e-mail is asked for, since nothing is copied into a profile.
        scope: 'openid',
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(providerVerifier),
        code_challenge_method: 'S256',
        ...(loginHint && { login_hint: loginHint }),
      }).href,
    subjectOf: async ({ state, nonce, providerVerifier }, callbackQuery) => {
      const tokens = await openid.authorizationCodeGrant(
        await configuration(),
        new URL(`${redirectUri}?${callbackQuery}`),
        {
          expectedState: state,
          expectedNonce: nonce,
          pkceCodeVerifier: providerVerifier,
        },
      );
      const subject = tokens.claims()?.sub;
      if (!subject) throw new Error('The provider sent no ID token');
      return subject;
    },
  };
}
