import type { SignInInput } from '@job-scouting/contract/accounts';
import { MINUTE, shift } from '@job-scouting/contract/time';
import { eq, lte } from 'drizzle-orm';
import { signInAttempts, signInCodes, users } from '../db/accounts';
import { transact, type Context } from '../platform/context';
import { invalid, only } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { randomToken, sha256 } from '../platform/access/secrets';
import { openSession } from '../platform/access/sessions';
import { deliverLink, findValidCode } from '../qr/codes';
import { keepGrant } from './grants';
import { readUser } from './user';

const CODE_LIFETIME = MINUTE;

type FinishedSignIn = Pick<typeof signInCodes.$inferInsert, 'authId' | 'appChallenge' | 'sealedToken'>;

/** What goes back to the app in an address, where a token would not be safe. */
export async function issueCode(context: Context, signIn: FinishedSignIn): Promise<string> {
  const code = randomToken();
  await context.db
    .insert(signInCodes)
    .values({ ...signIn, codeHash: sha256(code), expiresAt: shift(context.now(), CODE_LIFETIME) });
  return code;
}

export async function tradeCode(context: Context, { code, verifier, qrCode }: SignInInput) {
  // Outside the transaction, so a wrong verifier also uses the code up.
  const [granted] = await context.db
    .delete(signInCodes)
    .where(eq(signInCodes.codeHash, sha256(code)))
    .returning();
  if (!granted || granted.expiresAt <= context.now() || granted.appChallenge !== sha256(verifier)) {
    throw invalid({ code: 'This sign-in has expired or was already used. Sign in again.' });
  }
  return transact(context, async (tx) => {
    const qr = qrCode ? await findValidCode(tx, qrCode) : undefined;
    const { authId } = granted;
    const user = only(
      await tx.db
        .insert(users)
        .values({ authId, qrCode: qr?.code, createdAt: tx.now() })
        .onConflictDoUpdate({ target: users.authId, set: { authId } })
        .returning(),
    );
    await keepGrant(tx, user.id, granted);
    if (qr) await deliverLink(tx, user.id, qr);
    return {
      token: await openSession(tx, user.id),
      user: await readUser(tx, user.id),
      qrRefused: Boolean(qrCode && !qr),
    };
  });
}

export const clearSignIns: Job = async ({ db, now }) => {
  await db.delete(signInAttempts).where(lte(signInAttempts.expiresAt, now()));
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now()));
};
