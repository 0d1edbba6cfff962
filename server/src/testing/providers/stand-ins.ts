import { generateKeyPairSync } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { SignJWT } from 'jose';
import { randomToken, sha256 } from '../../platform/access/secrets';
import { clientIdAt, clientSecretAt, isAppleSecret, QUIRKS, register, type ProviderId } from './quirks';

type Fields = Record<string, string | undefined>;

/** What every provider says about everyone, none of which the server should keep. */
const PERSON = { name: 'Imogen Quarrie', email: 'quarrie@example.com', email_verified: 'true' };

const pathOf = (url: string) => url.replace('https:/', '');

class Refusal extends Error {}

function demand(condition: unknown, error: string): asserts condition {
  if (!condition) throw new Refusal(error);
}

/**
 * Google, Apple, LINE and LinkedIn as their documents describe them, on one loopback port. Their sign-in pages
 * take `person`, or `cancel`, and answer with the address and the fields that a browser would be sent on with.
 */
export async function startStandIns(publicUrl: string) {
  const { environment, appleKey, remove } = register();
  const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
  const codes = new Map<string, Fields>();
  /** Whose each token is, as `provider:person`. */
  const [accessTokens, refreshTokens] = [new Map<string, string>(), new Map<string, string>()];
  const channelToken = randomToken();
  const state = {
    /** Addresses that answer 503. */
    down: undefined as RegExp | undefined,
    /** Claims to put in ID tokens in place of the right ones. */
    forged: {},
    revoked: [] as string[],
    refreshTokens,
  };

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.addHook('onRequest', async ({ url }, reply) => state.down?.test(url) && reply.code(503).send());
  app.setErrorHandler((error, _request, reply) =>
    error instanceof Refusal ? reply.code(400).send({ error: error.message }) : reply.code(500).send(error),
  );

  async function authenticate(id: ProviderId, { client_id, client_secret = '' }: Fields) {
    const knowsSecret =
      id === 'apple' ? await isAppleSecret(client_secret, appleKey) : client_secret === clientSecretAt(id);
    demand(client_id === clientIdAt(id) && knowsSecret, 'invalid_client');
  }

  function issue(tokens: Map<string, string>, owner: string) {
    const token = randomToken();
    tokens.set(token, owner);
    return token;
  }

  function authorize(id: ProviderId, query: Fields) {
    const { issuer, scopes, pkce, cancelled } = QUIRKS[id];
    const asked = query.scope?.split(' ') ?? [];
    demand(query.client_id === clientIdAt(id) && query.response_type === 'code', 'invalid_request');
    demand(query.redirect_uri === `${publicUrl}/auth/${id}/callback`, 'invalid_redirect_uri');
    demand(id !== 'apple' || publicUrl.startsWith('https:'), 'invalid_redirect_uri');
    demand(
      asked.every((scope) => scopes.includes(scope)),
      'invalid_scope',
    );
    demand(id === 'apple' || asked.includes('openid'), 'invalid_scope');
    demand((query.code_challenge_method === 'S256') === (pkce === 'required'), 'invalid_request');
    const code = randomToken();
    codes.set(`${id}:${code}`, query);
    return {
      method: query.response_mode === 'form_post' ? 'POST' : 'GET',
      url: query.redirect_uri,
      fields: {
        state: query.state,
        ...(query.cancel ? { error: cancelled } : { code }),
        ...(id === 'google' && { iss: issuer, scope: query.scope }),
        ...(id === 'apple' && { user: JSON.stringify(PERSON) }),
      },
    };
  }

  async function exchange(id: ProviderId, body: Fields) {
    const { issuer, pkce, returnsNonce } = QUIRKS[id];
    await authenticate(id, body);
    const bearer = (owner: string) => ({ token_type: 'Bearer', access_token: issue(accessTokens, owner) });
    if (body.grant_type === 'refresh_token') {
      const owner = refreshTokens.get(body.refresh_token ?? '');
      demand(owner, 'invalid_grant');
      return bearer(owner);
    }
    demand(!(pkce === 'refused' && body.code_verifier), 'invalid_client');
    const asked = codes.get(`${id}:${body.code}`);
    codes.delete(`${id}:${body.code}`);
    demand(asked && asked.redirect_uri === body.redirect_uri, 'invalid_grant');
    demand(pkce !== 'required' || sha256(body.code_verifier ?? '') === asked.code_challenge, 'invalid_grant');
    const now = Math.floor(Date.now() / 1000);
    const claims = { iss: issuer, aud: clientIdAt(id), sub: asked.person, iat: now, exp: now + 600 };
    const idToken = new SignJWT({
      ...PERSON,
      ...claims,
      nonce: returnsNonce ? asked.nonce : undefined,
      ...state.forged,
    });
    return {
      ...bearer(`${id}:${asked.person}`),
      refresh_token: issue(refreshTokens, `${id}:${asked.person}`),
      id_token: await (id === 'line'
        ? idToken.setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(clientSecretAt(id)))
        : idToken.setProtectedHeader({ alg: 'RS256' }).sign(signingKey)),
    };
  }

  for (const id of Object.keys(QUIRKS) as ProviderId[]) {
    const { issuer, tokenEndpoint } = QUIRKS[id];
    app.get(pathOf(`${issuer}/.well-known/openid-configuration`), () => ({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: tokenEndpoint,
      id_token_signing_alg_values_supported: [id === 'line' ? 'ES256' : 'RS256'],
      authorization_response_iss_parameter_supported: id === 'google',
      ...(id === 'apple' && { revocation_endpoint: `${issuer}/auth/revoke` }),
    }));
    app.get<{ Querystring: Fields }>(pathOf(`${issuer}/authorize`), ({ query }) => authorize(id, query));
    app.post<{ Body: Fields }>(pathOf(tokenEndpoint), ({ body }) => exchange(id, body));
  }

  app.post<{ Body: Fields }>('/appleid.apple.com/auth/revoke', async ({ body }, reply) => {
    await authenticate('apple', body);
    const owner = refreshTokens.get(body.token ?? '');
    if (owner) state.revoked.push(owner);
    return reply.send();
  });
  app.post<{ Body: Fields }>('/api.line.me/oauth2/v3/token', async ({ body }) => {
    await authenticate('line', body);
    demand(body.grant_type === 'client_credentials', 'unsupported_grant_type');
    return { token_type: 'Bearer', access_token: channelToken };
  });
  app.post<{ Body: Fields }>('/api.line.me/user/v1/deauthorize', ({ headers, body }, reply) => {
    const owner = accessTokens.get(body.userAccessToken ?? '');
    demand(headers.authorization === `Bearer ${channelToken}`, 'invalid_token');
    demand(owner && headers['content-type'] === 'application/json', 'invalid_request');
    state.revoked.push(owner);
    return reply.code(204).send();
  });

  const localUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  /** Whatever host an address names, the request goes to the loopback port. */
  const send: typeof fetch = (url, request) => {
    const { host, pathname, search } = new URL(String(url));
    return fetch(`${localUrl}/${host}${pathname}${search}`, request);
  };
  return Object.assign(state, { environment, send, close: () => app.close().then(remove) });
}
