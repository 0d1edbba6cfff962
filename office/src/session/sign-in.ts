import { OFFICE_PATH, SIGNED_IN_PATH } from '@job-scouting/contract/addresses';
import { accountApi } from '../api/account';
import { problemText } from '../api/base';
import type { Dispatch } from '../store';
import { signedIn } from './session';

const ATTEMPT_KEY = 'office.sign-in';
const RETURN_PATH = OFFICE_PATH + SIGNED_IN_PATH;

interface Attempt {
  verifier: string;
  state: string;
  /** The page that was asked for, to come back to. */
  hash: string;
}

function base64url(bytes: Uint8Array) {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

const randomText = () => base64url(crypto.getRandomValues(new Uint8Array(32)));

export async function startSignIn(providerId: string) {
  const attempt: Attempt = { verifier: randomText(), state: randomText(), hash: location.hash };
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(attempt.verifier));
  const query = new URLSearchParams({
    challenge: base64url(new Uint8Array(digest)),
    redirectUri: location.origin + RETURN_PATH,
    state: attempt.state,
  });
  location.assign(`/auth/${providerId}/start?${query}`);
}

/** Trades the code for a token when the page is a provider's return. Resolves to what went wrong, if anything. */
export async function finishSignIn(dispatch: Dispatch): Promise<string | undefined> {
  if (location.pathname !== RETURN_PATH) return undefined;
  const returned = new URLSearchParams(location.search);
  const attempt: Attempt | null = JSON.parse(sessionStorage.getItem(ATTEMPT_KEY) ?? 'null');
  sessionStorage.removeItem(ATTEMPT_KEY);
  history.replaceState(null, '', OFFICE_PATH + (attempt?.hash ?? ''));

  if (attempt?.state !== returned.get('state'))
    return 'That sign-in was not started in this tab. Sign in again.';
  if (returned.get('error') === 'cancelled') return 'The sign-in was cancelled.';
  const code = returned.get('code');
  if (!code) return 'The provider could not sign you in. Try again.';

  const result = await dispatch(accountApi.endpoints.signIn.initiate({ code, verifier: attempt.verifier }));
  if (result.error) return problemText(result.error);
  dispatch(signedIn(result.data.token));
  return undefined;
}
