import {
  provider,
  signedIn,
  signInInput,
  signInStart,
  type SignInFailure,
  type SignInInput,
} from '@job-scouting/contract/accounts';
import { APP_PATH, APP_SCHEME, OFFICE_PATH, SIGNED_IN_PATH } from '@job-scouting/contract/addresses';
import { pageOf, text } from '@job-scouting/contract/fields';
import { MINUTE, shift } from '@job-scouting/contract/time';
import { and, eq, gt, lte } from 'drizzle-orm';
import * as z from 'zod';
import { signInAttempts, signInCodes, users } from '../db/accounts';
import { transact, type Context } from '../platform/context';
import { found, invalid, loggable, only } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { route } from '../platform/routes';
import { randomToken, sha256 } from '../platform/secrets';
import { openSession } from '../platform/sessions';
import { deliverLink, findValidCode } from '../qr/codes';
import type { SignInProvider } from './provider';

const ATTEMPT_LIFETIME = 15 * MINUTE;
const CODE_LIFETIME = MINUTE;

const providerParams = z.object({ provider: z.string() });
const callbackQuery = z.object({
  state: text(200),
  code: z.string().optional(),
  iss: z.string().optional(),
  error: z.string().optional(),
});

function allowedRedirects({ publicUrl }: Context): string[] {
  return [publicUrl + APP_PATH, publicUrl + OFFICE_PATH, `${APP_SCHEME}://`].map(
    (root) => root + SIGNED_IN_PATH,
  );
}

async function tradeCode(context: Context, { code, verifier, qrCode }: SignInInput) {
  // Outside the transaction, so a wrong verifier also uses the code up.
  const [granted] = await context.db
    .delete(signInCodes)
    .where(eq(signInCodes.codeHash, sha256(code)))
    .returning();
  if (!granted || granted.expiresAt <= context.now() || granted.appChallenge !== sha256(verifier)) {
    throw invalid({ code: 'This sign-in has expired or was already used. Sign in again.' });
  }
  return transact(context, async (work) => {
    const qr = qrCode ? await findValidCode(work, qrCode) : undefined;
    const { authId } = granted;
    const user = only(
      await work.db
        .insert(users)
        .values({ authId, qrCode: qr?.code, createdAt: work.now() })
        .onConflictDoUpdate({ target: users.authId, set: { authId } })
        .returning(),
    );
    if (qr) await deliverLink(work, user.id, qr);
    return { token: await openSession(work, user.id), user, qrRefused: Boolean(qrCode && !qr) };
  });
}

export function signInRoutes(providers: SignInProvider[]) {
  const providerNamed = (id: string) => found(providers.find((known) => known.id === id));
  return [
    route(
      'GET /auth/providers',
      { summary: 'The ways to sign in', access: 'public', reply: pageOf(provider) },
      () => ({ items: providers, nextCursor: null }),
    ),
    route(
      'GET /auth/:provider/start',
      {
        summary: "Go to a provider's sign-in page",
        access: 'public',
        params: providerParams,
        query: signInStart,
        reply: 'redirect',
      },
      async ({ context, params, query }) => {
        const chosen = providerNamed(params.provider);
        if (!allowedRedirects(context).includes(query.redirectUri))
          throw invalid({ redirectUri: 'This address is not one of this service' });
        const attempt = { state: randomToken(), nonce: randomToken(), providerVerifier: randomToken() };
        await context.db.insert(signInAttempts).values({
          ...attempt,
          provider: chosen.id,
          appChallenge: query.challenge,
          appState: query.state,
          redirectUri: query.redirectUri,
          expiresAt: shift(context.now(), ATTEMPT_LIFETIME),
        });
        return chosen.pageFor(attempt, query.loginHint);
      },
    ),
    route(
      'GET /auth/:provider/callback',
      {
        summary: 'Where a provider sends the browser back',
        access: 'public',
        params: providerParams,
        query: callbackQuery,
        reply: 'redirect',
      },
      async ({ context, params, query }) => {
        const chosen = providerNamed(params.provider);
        const [attempt] = await context.db
          .delete(signInAttempts)
          .where(
            and(
              eq(signInAttempts.state, query.state),
              eq(signInAttempts.provider, chosen.id),
              gt(signInAttempts.expiresAt, context.now()),
            ),
          )
          .returning();
        if (!attempt)
          throw invalid({ state: 'This sign-in has expired. Go back to the app and start again.' });
        const backToApp = (result: { code: string } | { error: SignInFailure }) =>
          `${attempt.redirectUri}?${new URLSearchParams({ ...result, state: attempt.appState })}`;
        if (query.error)
          return backToApp({ error: query.error === 'access_denied' ? 'cancelled' : 'failed' });

        const subject = await chosen
          .subjectOf(attempt, new URLSearchParams(query).toString())
          .catch((error: unknown) =>
            context.log.warn({ error: loggable(error), provider: chosen.id }, 'sign-in failed'),
          );
        if (!subject) return backToApp({ error: 'failed' });
        const code = randomToken();
        await context.db.insert(signInCodes).values({
          codeHash: sha256(code),
          authId: `${chosen.id}:${subject}`,
          appChallenge: attempt.appChallenge,
          expiresAt: shift(context.now(), CODE_LIFETIME),
        });
        return backToApp({ code });
      },
    ),
    route(
      'POST /auth/social',
      { summary: 'Trade a sign-in code for a token', access: 'public', body: signInInput, reply: signedIn },
      ({ context, body }) => tradeCode(context, body),
    ),
  ];
}

export const clearSignIns: Job = async ({ db, now }) => {
  await db.delete(signInAttempts).where(lte(signInAttempts.expiresAt, now()));
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now()));
};
