import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import { afterDeparture, dropOrphanedWorkEmail } from '../colleagues/membership';
import { sessions, users } from '../db/accounts';
import { favorites } from '../db/favorites';
import { scouts } from '../db/scouts';
import { lockOwnProfile } from '../disclosure/seekers';
import { freeFutureSeats } from '../events/booking';
import { removeFavorites } from '../favorites/favorites';
import { changed, rooms } from '../platform/realtime/announcements';
import { transact, type Transaction } from '../platform/context';
import { loggable } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { revokeSessions } from '../platform/access/sessions';
import { withdrawProfile } from '../profiles/updating';
import { endThreads } from '../scouts/moves';
import { anonymizeSeeker } from './anonymize';

/** Two days inside the promised thirty, in case no server is running at that moment. */
const AUTOMATIC_PURGE = 28 * DAY;

export async function requestDeletion(tx: Transaction, userId: string): Promise<void> {
  const [user] = await tx.db
    .update(users)
    .set({ deletionRequestedAt: tx.now() })
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .returning();
  tx.announce(changed(rooms.user(userId), 'me'));
  if (user?.companyId) await afterDeparture(tx, user.companyId, userId);
  if (user?.role !== 'seeker') return;
  const profile = await lockOwnProfile(tx, userId);
  await removeFavorites(tx, eq(favorites.seekerId, userId));
  await withdrawProfile(tx, profile);
  await endThreads(tx, eq(scouts.seekerId, userId));
  await freeFutureSeats(tx, userId);
}

/** False when that account has no pending request. */
export async function purge(tx: Transaction, userId: string): Promise<boolean> {
  const [user] = await tx.db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.deletionRequestedAt)))
    .for('update');
  if (!user) return false;
  if (user.role === 'seeker') await anonymizeSeeker(tx, userId);
  if (user.companyId) await dropOrphanedWorkEmail(tx, user.companyId);
  await revokeSessions(tx, eq(sessions.userId, userId));
  await tx.db.delete(users).where(eq(users.id, userId));
  return true;
}

export const purgeOverdue: Job = async (context) => {
  const due = await context.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, shift(context.now(), -AUTOMATIC_PURGE)));
  for (const { id } of due) {
    // One account that cannot be purged must not make the others overdue.
    await transact(context, (tx) => purge(tx, id)).catch((error: unknown) =>
      context.log.error({ userId: id, error: loggable(error) }, 'purge failed'),
    );
  }
};
