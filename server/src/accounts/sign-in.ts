import type { SignedIn, SignInInput } from '@job-scouting/contract/accounts';
import { MINUTE, shift } from '@job-scouting/contract/time';
import { eq, lte } from 'drizzle-orm';
import { sessions, signInAttempts, signInCodes, users } from '../db/accounts';
import { transact, type Context, type Transaction } from '../platform/context';
import { invalid, only } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { randomToken, sha256 } from '../platform/access/secrets';
import { openSession, revokeSessions } from '../platform/access/sessions';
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

async function enterAccount(
  tx: Transaction,
  granted: typeof signInCodes.$inferSelect,
  qrCode: string | undefined,
): Promise<SignedIn> {
  const qr = qrCode ? await findValidCode(tx, qrCode) : undefined;
  const { authId } = granted;
  const { id } = only(
    await tx.db
      .insert(users)
      .values({ authId, qrCode: qr?.code, createdAt: tx.now() })
      .onConflictDoUpdate({ target: users.authId, set: { authId } })
      .returning(),
  );
  await keepGrant(tx, id, granted);
  if (qr) await deliverLink(tx, id, qr);
  return {
    token: await openSession(tx, id),
    user: await readUser(tx, id),
    qrRefused: Boolean(qrCode && !qr),
  };
}

/**
 * A code opens one session. A phone can lose the reply as the app resumes, so the same `clientId` may ask again,
 * and gets a session in place of the one that it never heard of.
 */
async function redeem(tx: Transaction, { code, verifier, qrCode, clientId }: SignInInput) {
  const thisCode = eq(signInCodes.codeHash, sha256(code));
  const [granted] = await tx.db.select().from(signInCodes).where(thisCode).for('update');
  if (!granted) return undefined;
  const isValid =
    granted.expiresAt > tx.now() &&
    granted.appChallenge === sha256(verifier) &&
    (granted.clientId ?? clientId) === clientId;
  const signedIn = isValid ? await enterAccount(tx, granted, qrCode) : undefined;
  if (signedIn && granted.tokenHash) await revokeSessions(tx, eq(sessions.tokenHash, granted.tokenHash));
  await (signedIn && clientId
    ? tx.db
        .update(signInCodes)
        .set({ clientId, tokenHash: sha256(signedIn.token) })
        .where(thisCode)
    : tx.db.delete(signInCodes).where(thisCode));
  return signedIn;
}

export async function tradeCode(context: Context, input: SignInInput): Promise<SignedIn> {
  // Refused only after the commit, so a wrong verifier also uses the code up.
  const signedIn = await transact(context, (tx) => redeem(tx, input));
  if (!signedIn) throw invalid({ code: 'This sign-in has expired or was already used. Sign in again.' });
  return signedIn;
}

export const clearSignIns: Job = async ({ db, now }) => {
  await db.delete(signInAttempts).where(lte(signInAttempts.expiresAt, now()));
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now()));
};
