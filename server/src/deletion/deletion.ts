import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import { afterDeparture, dropOrphanedWorkEmail } from '../colleagues/membership';
import { sessions, users } from '../db/accounts';
import { favorites } from '../db/favorites';
import { scouts } from '../db/scouts';
import { lockOwnProfile } from '../disclosure/seekers';
import { freeFutureSeats } from '../events/booking';
import { removeFavorites } from '../favorites/favorites';
import { changed, rooms } from '../platform/announcements';
import { transact, type Work } from '../platform/context';
import { loggable } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { revokeSessions } from '../platform/sessions';
import { updateProfile } from '../profiles/profile';
import { endThreads } from '../scouts/moves';
import { eraseSeekerTraces } from './traces';

/** Two days inside the promised thirty, in case no server is running at that moment. */
const AUTOMATIC_PURGE = 28 * DAY;

export async function requestDeletion(work: Work, userId: string): Promise<void> {
  const [user] = await work.db
    .update(users)
    .set({ deletionRequestedAt: work.now() })
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .returning();
  work.announce(changed(rooms.user(userId), 'me'));
  if (user?.companyId) await afterDeparture(work, user.companyId, userId);
  if (user?.role !== 'seeker') return;
  await lockOwnProfile(work, userId);
  await updateProfile(work, userId, { visible: false, deletionRequested: true }, false);
  await removeFavorites(work, eq(favorites.seekerId, userId));
  await endThreads(work, eq(scouts.seekerId, userId));
  await freeFutureSeats(work, userId);
}

/** False when that account has no pending request. */
export async function purge(work: Work, userId: string): Promise<boolean> {
  const [user] = await work.db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.deletionRequestedAt)))
    .for('update');
  if (!user) return false;
  if (user.role === 'seeker') await eraseSeekerTraces(work, userId);
  if (user.companyId) await dropOrphanedWorkEmail(work, user.companyId);
  await revokeSessions(work, eq(sessions.userId, userId));
  await work.db.delete(users).where(eq(users.id, userId));
  return true;
}

export const purgeOverdue: Job = async (context) => {
  const due = await context.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, shift(context.now(), -AUTOMATIC_PURGE)));
  for (const { id } of due) {
    // One account that cannot be purged must not make the others overdue.
    await transact(context, (work) => purge(work, id)).catch((error: unknown) =>
      context.log.error({ userId: id, error: loggable(error) }, 'purge failed'),
    );
  }
};
