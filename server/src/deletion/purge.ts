import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, isNotNull, like, lte } from 'drizzle-orm';
import { dropOrphanedWorkEmail } from '../colleagues/membership';
import { sessions, signInCodes, users } from '../db/accounts';
import { profiles } from '../db/profiles';
import { rateWindows } from '../db/shared-state';
import { revokeSessions } from '../platform/access/sessions';
import { transact, type Context, type Transaction } from '../platform/context';
import { loggable } from '../platform/errors';
import { replaceImage } from '../platform/images/store';
import type { Job } from '../platform/jobs';
import { logAction } from '../platform/operator-log';
import { anonymizeRecruiter, anonymizeReporter, anonymizeSeeker } from './anonymize';

/** Two days inside the promised thirty, in case no server is running at that moment. */
const AUTOMATIC_PURGE = 28 * DAY;

const pendingAccount = ({ db }: Context, userId: string) =>
  db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.deletionRequestedAt)));

async function eraseAccount(
  tx: Transaction,
  userId: string,
  operatorId: string | undefined,
): Promise<boolean> {
  const [user] = await pendingAccount(tx, userId).for('update');
  if (!user) return false;
  const [profile] = await tx.db.select().from(profiles).where(eq(profiles.userId, userId));
  if (profile) await replaceImage(tx, profile.photoId, null);
  if (user.companyId) await dropOrphanedWorkEmail(tx, user.companyId);
  await revokeSessions(tx, eq(sessions.userId, userId));
  await tx.db.delete(signInCodes).where(eq(signInCodes.authId, user.authId));
  await tx.db.delete(rateWindows).where(like(rateWindows.key, `%:${userId}`));
  await tx.db.delete(users).where(eq(users.id, userId));
  if (operatorId) await logAction(tx, 'purgeAccount', { operatorId, label: `Account ${userId.slice(0, 8)}` });
  return true;
}

/**
 * False when that account has no pending request. A pending account can write nothing, so the work needs no
 * long transaction. The account goes last, and a purge that is cut short is simply run again.
 */
export async function purge(context: Context, userId: string, operatorId?: string): Promise<boolean> {
  const [user] = await pendingAccount(context, userId);
  if (!user) return false;
  if (user.role === 'seeker') await anonymizeSeeker(context, userId);
  if (user.role === 'recruiter') await anonymizeRecruiter(context, userId);
  await anonymizeReporter(context, userId);
  return transact(context, (tx) => eraseAccount(tx, userId, operatorId));
}

export const purgeOverdue: Job = async (context) => {
  const due = await context.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, shift(context.now(), -AUTOMATIC_PURGE)));
  for (const { id } of due) {
    // One account that cannot be purged must not make the others overdue.
    await purge(context, id).catch((error: unknown) =>
      context.log.error({ userId: id, error: loggable(error) }, 'purge failed'),
    );
  }
};
