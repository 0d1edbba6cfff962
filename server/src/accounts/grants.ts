import { createHash } from 'node:crypto';
import { MINUTE, shift } from '@job-scouting/contract/time';
import { and, eq, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { providerGrants, users, type signInCodes } from '../db/accounts';
import type { Context } from '../platform/context';
import { loggable } from '../platform/errors';
import { providerAnswer, type SignInProvider } from './provider';

const RETRY_AFTER = 10 * MINUTE;
const REVOCATIONS_A_RUN = 50;

function encryptionKey({ settings }: Context): Buffer {
  if (!settings.ENCRYPTION_KEY) throw new Error('ENCRYPTION_KEY is not set');
  return createHash('sha256').update(settings.ENCRYPTION_KEY).digest();
}

export function seal(context: Context, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(encryptionKey(context));
}

async function unseal(context: Context, sealed: string): Promise<string> {
  return Buffer.from((await compactDecrypt(sealed, encryptionKey(context))).plaintext).toString();
}

/** Keeps the token of the latest sign-in, which is the last to expire. */
export async function keepGrant(
  { db }: Context,
  userId: string,
  { authId, sealedToken }: typeof signInCodes.$inferSelect,
): Promise<void> {
  if (!sealedToken) return;
  await db
    .insert(providerGrants)
    .values({ userId, provider: authId.slice(0, authId.indexOf(':')), sealedToken })
    .onConflictDoUpdate({ target: providerGrants.userId, set: { sealedToken } });
}

/** Moving `retryAt` both hides a row from other processes and brings it back if this try fails or dies. */
function claimDue({ db, now }: Context, provider: string) {
  const due = db
    .select({ id: providerGrants.id })
    .from(providerGrants)
    .where(
      and(
        isNull(providerGrants.userId),
        eq(providerGrants.provider, provider),
        or(isNull(providerGrants.retryAt), lte(providerGrants.retryAt, now())),
      ),
    )
    .orderBy(sql`${providerGrants.retryAt} nulls first`)
    .limit(REVOCATIONS_A_RUN)
    .for('update', { skipLocked: true });
  return db
    .update(providerGrants)
    .set({ retryAt: shift(now(), RETRY_AFTER) })
    .where(inArray(providerGrants.id, due))
    .returning();
}

async function revokeGrant(
  context: Context,
  revoke: (refreshToken: string) => Promise<void>,
  { id, provider, sealedToken }: typeof providerGrants.$inferSelect,
): Promise<void> {
  try {
    await revoke(await unseal(context, sealedToken));
  } catch (error) {
    const answer = providerAnswer(error);
    // The token has expired, or the person has already unlinked us. Another try would change nothing.
    const isFinal = answer === 'invalid_grant';
    context.log.warn({ provider, answer, isFinal, error: loggable(error) }, 'revocation failed');
    if (!isFinal) return;
  }
  await context.db.delete(providerGrants).where(eq(providerGrants.id, id));
}

/** Tells providers of deleted accounts. A grant outlives the purge, naming nobody, until its provider has heard. */
export async function revokeGrants(context: Context, providers: SignInProvider[]): Promise<void> {
  const { db } = context;
  const leaving = db.select({ id: users.id }).from(users).where(isNotNull(users.deletionRequestedAt));
  await db.update(providerGrants).set({ userId: null }).where(inArray(providerGrants.userId, leaving));
  for (const { id, revoke } of providers) {
    if (!revoke) continue;
    await Promise.all((await claimDue(context, id)).map((grant) => revokeGrant(context, revoke, grant)));
  }
}
