import formBody from '@fastify/formbody';
import { type ProviderCallback, type SignInFailure, type SignInStart } from '@job-scouting/contract/accounts';
import { APP_PATH, APP_SCHEME, OFFICE_PATH, SIGNED_IN_PATH } from '@job-scouting/contract/addresses';
import { MINUTE, shift } from '@job-scouting/contract/time';
import { and, eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { signInAttempts } from '../db/accounts';
import type { Context } from '../platform/context';
import { found, invalid, loggable } from '../platform/errors';
import { route, type Route } from '../platform/http/routes';
import { randomToken } from '../platform/access/secrets';
import { seal } from './grants';
import { providerAnswer, type SignInProvider } from './provider';
import { issueCode } from './sign-in';

const ATTEMPT_LIFETIME = 15 * MINUTE;
/** Google's word, LINE's in capitals, and Apple's and LinkedIn's. */
const CANCELLED = /^(access_denied|user_cancelled_\w+)$/i;

function allowedRedirects({ publicUrl }: Context): string[] {
  return [publicUrl + APP_PATH, publicUrl + OFFICE_PATH, `${APP_SCHEME}://`].map(
    (root) => root + SIGNED_IN_PATH,
  );
}

function backToApp(
  { redirectUri, appState }: { redirectUri: string; appState: string },
  result: { code: string } | { error: SignInFailure },
): string {
  return `${redirectUri}?${new URLSearchParams({ ...result, state: appState })}`;
}

const logFailure =
  (context: Context, { id }: SignInProvider) =>
  (error: unknown) =>
    context.log.warn(
      { provider: id, answer: providerAnswer(error), error: loggable(error) },
      'sign-in failed',
    );

async function startSignIn(context: Context, chosen: SignInProvider, start: SignInStart): Promise<string> {
  if (!allowedRedirects(context).includes(start.redirectUri))
    throw invalid({ redirectUri: 'This address is not one of this service' });
  const attempt = {
    state: randomToken(),
    nonce: randomToken(),
    providerVerifier: randomToken(),
    provider: chosen.id,
    appChallenge: start.challenge,
    appState: start.state,
    redirectUri: start.redirectUri,
    expiresAt: shift(context.now(), ATTEMPT_LIFETIME),
  };
  const page = await chosen.pageFor(attempt, start).catch(logFailure(context, chosen));
  if (!page) return backToApp(attempt, { error: 'failed' });
  await context.db.insert(signInAttempts).values(attempt);
  return page;
}

/**
 * No cookie ties the answer to a browser, and none is needed: the code that it yields is bound to the
 * verifier of whoever began the trip, and goes only to an address of ours.
 */
async function finishSignIn(
  context: Context,
  chosen: SignInProvider,
  answer: ProviderCallback,
  { request }: FastifyReply,
): Promise<string> {
  const [attempt] = await context.db
    .delete(signInAttempts)
    .where(and(eq(signInAttempts.state, answer.state), eq(signInAttempts.provider, chosen.id)))
    .returning();
  if (!attempt || attempt.expiresAt <= context.now()) {
    // A person who took too long, or pressed Back, gets the sign-in screen rather than JSON.
    const webApp = { redirectUri: context.publicUrl + APP_PATH + SIGNED_IN_PATH, appState: '' };
    if (attempt || request.headers.accept?.includes('text/html'))
      return backToApp(attempt ?? webApp, { error: 'failed' });
    throw invalid({ state: 'This sign-in has expired. Go back to the app and start again.' });
  }
  if (CANCELLED.test(answer.error ?? '')) return backToApp(attempt, { error: 'cancelled' });

  const person = await chosen
    .identify(attempt, new URLSearchParams(answer))
    .catch(logFailure(context, chosen));
  if (!person) return backToApp(attempt, { error: 'failed' });
  const code = await issueCode(context, {
    authId: `${chosen.id}:${person.subject}`,
    appChallenge: attempt.appChallenge,
    sealedToken: person.refreshToken && (await seal(context, person.refreshToken)),
  });
  return backToApp(attempt, { code });
}

function takingForms(register: Route): Route {
  return (app, context) =>
    app.register(async (scope) => {
      await scope.register(formBody);
      register(scope, context);
    });
}

/** The browser's trip from an app to a provider and back. */
export function oauthRoutes(providers: SignInProvider[]): Route[] {
  const chosenIn = (params: { provider: string }) =>
    found(providers.find(({ id }) => id === params.provider));
  return [
    route('GET /auth/providers', () => ({ items: providers, nextCursor: null })),
    route('GET /auth/:provider/start', ({ context, params, query }) =>
      startSignIn(context, chosenIn(params), query),
    ),
    route('GET /auth/:provider/callback', ({ context, params, query, response }) =>
      finishSignIn(context, chosenIn(params), query, response),
    ),
    takingForms(
      route('POST /auth/:provider/callback', ({ context, params, body, response }) =>
        finishSignIn(context, chosenIn(params), body, response),
      ),
    ),
  ];
}
