import { randomToken, sha256 } from '../platform/access/secrets';

/** The fields that the set-up code reads. Tests read the rest untyped. */
export type Reply = Record<'id' | 'token' | 'publicCode' | 'companyId', string>;

export function clientFor(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, text, body: (isJson ? JSON.parse(text) : undefined) as Reply };
  }
  const succeed = (method: string) => async (path: string, body?: unknown) => {
    const reply = await call(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path} answered ${reply.status} ${reply.text}`);
    return reply.body;
  };
  return {
    token,
    call,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    delete: succeed('DELETE'),
  };
}

export type Client = ReturnType<typeof clientFor>;

/** Follows the redirects through the demo provider as a browser would, up to the app's own address. */
export async function fetchSignInCode(url: string, loginHint: string, startAt = url) {
  const verifier = randomToken();
  const redirectUri = `${url}/app/signed-in`;
  const cookies = new Map<string, string>();
  let next = `${startAt}/auth/demo/start?${new URLSearchParams({ challenge: sha256(verifier), redirectUri, state: 'test', loginHint })}`;
  while (!next.startsWith(redirectUri)) {
    const response = await fetch(next, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
    });
    const text = await response.text();
    for (const [pair = ''] of response.headers.getSetCookie().map((line) => line.split(';')))
      cookies.set(pair.replace(/=.*/, ''), pair);
    const location = response.headers.get('location');
    if (!location) throw new Error(`Sign-in stopped at ${next}: ${response.status} ${text}`);
    next = new URL(location, next).href;
  }
  return { code: new URL(next).searchParams.get('code'), verifier };
}
