import { APP_SCHEME, SIGNED_IN_PATH } from '@job-scouting/contract/addresses';
import { randomToken, sha256 } from '../../platform/access/secrets';
import { readSettings } from '../../platform/config/settings';
import { setUpProduction } from '../../production';
import { clientFor } from '../client';
import { startTestServer } from '../server';
import type { ProviderId } from './quirks';
import { startStandIns } from './stand-ins';

export const PUBLIC_URL = 'https://jobs.example';
export const PHONE_RETURN = `${APP_SCHEME}://${SIGNED_IN_PATH}`;

interface Answer {
  method: 'GET' | 'POST';
  url: string;
  fields: Record<string, string>;
}

/** The production server with all four providers, and the steps that a browser takes between them. */
export async function startWithProviders() {
  const providers = await startStandIns(PUBLIC_URL);
  const environment = { ...providers.environment, PUBLIC_URL };
  // Only to pass the check: the server gets the test database, and is called without a proxy.
  const deployment = { DATABASE_URL: 'postgres://127.0.0.1/unused', TRUSTED_PROXIES: '127.0.0.1' };
  const setUp = setUpProduction(readSettings({ ...environment, ...deployment }), providers.send);
  const server = await startTestServer({ environment, setUp });

  async function visit(path: string, request?: RequestInit) {
    const response = await fetch(server.url + path, { ...request, redirect: 'manual' });
    const location = response.headers.get('location') ?? '';
    const result = Object.fromEntries(new URLSearchParams(location.split('?')[1]));
    return { status: response.status, text: await response.text(), location, result };
  }

  async function start(id: ProviderId, redirectUri = PHONE_RETURN, more: Record<string, string> = {}) {
    const verifier = randomToken();
    const query = new URLSearchParams({
      challenge: sha256(verifier),
      redirectUri,
      state: 'app-state',
      ...more,
    });
    return { verifier, ...(await visit(`/auth/${id}/start?${query}`)) };
  }

  /** As far as the provider's answer, which has not reached the server yet. */
  async function approach(id: ProviderId, choice: { person: string } | { cancel: 'yes' }) {
    const { verifier, location } = await start(id);
    const page = await providers.send(`${location}&${new URLSearchParams(choice)}`);
    if (!page.ok) throw new Error(`${id} refused the sign-in page: ${await page.text()}`);
    return { verifier, ...((await page.json()) as Answer) };
  }

  function deliver({ method, url, fields }: Answer, headers?: Record<string, string>) {
    const [path, form] = [new URL(url).pathname, new URLSearchParams(fields)];
    return method === 'GET'
      ? visit(`${path}?${form}`, { headers })
      : visit(path, { method, headers, body: form });
  }

  async function signIn(id: ProviderId, person: string) {
    const answer = await approach(id, { person });
    const { code } = (await deliver(answer)).result;
    const { token } = await server.stranger.post('/auth/social', { code, verifier: answer.verifier });
    return clientFor(server.url, token);
  }

  const close = () => server.close().then(providers.close);
  return { ...server, providers, start, approach, deliver, signIn, close };
}
