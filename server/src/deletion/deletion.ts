import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { afterDeparture } from '../colleagues/membership';
import { sessions, users } from '../db/accounts';
import { favorites } from '../db/favorites';
import { identities } from '../db/identity';
import { profiles } from '../db/profiles';
import { reports } from '../db/reports';
import { messages, scouts } from '../db/scouts';
import { lockOwnProfile } from '../disclosure/seekers';
import { freeFutureSeats } from '../events/booking';
import { removeFavorites } from '../favorites/favorites';
import { changed, rooms } from '../platform/announcements';
import { transact, type Work } from '../platform/context';
import { only } from '../platform/errors';
import { replaceImage } from '../platform/images';
import type { Job } from '../platform/jobs';
import { revokeSessions } from '../platform/sessions';
import { updateProfile } from '../profiles/profile';
import { endThreads } from '../scouts/moves';
import { strikerFor } from './strike';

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

async function eraseSeekerTraces(work: Work, userId: string): Promise<void> {
  const { db } = work;
  const profile = only(await db.select().from(profiles).where(eq(profiles.userId, userId)));
  const identity = only(await db.select().from(identities).where(eq(identities.userId, userId)));
  const inThreads = inArray(
    messages.conversationId,
    db.select({ id: scouts.conversationId }).from(scouts).where(eq(scouts.seekerId, userId)),
  );
  const written = await db.select().from(messages).where(inThreads);
  const strike = strikerFor(identity, [
    profile.intro,
    ...written.filter(({ from }) => from === 'seeker').map(({ text }) => text),
  ]);

  await db
    .update(messages)
    .set({ text: '', clientId: null })
    .where(and(inThreads, eq(messages.from, 'seeker')));
  for (const { id, text } of written.filter(
    (message) => message.from === 'company' && strike(message.text) !== message.text,
  )) {
    await db
      .update(messages)
      .set({ text: strike(text) })
      .where(eq(messages.id, id));
  }
  for (const { id, position, message } of await db.select().from(scouts).where(eq(scouts.seekerId, userId))) {
    await db
      .update(scouts)
      .set({ position: strike(position), message: strike(message) })
      .where(eq(scouts.id, id));
  }
  const aboutThem = or(
    eq(reports.seekerId, userId),
    inArray(reports.messageId, db.select({ id: messages.id }).from(messages).where(inThreads)),
  );
  for (const { id, reason } of await db.select().from(reports).where(aboutThem)) {
    await db
      .update(reports)
      .set({ reason: strike(reason) })
      .where(eq(reports.id, id));
  }
  await replaceImage(work, profile.photoId, null);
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
  await revokeSessions(work, eq(sessions.userId, userId));
  await work.db.delete(users).where(eq(users.id, userId));
  return true;
}

export const purgeOverdue: Job = async (context) => {
  const due = await context.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, shift(context.now(), -AUTOMATIC_PURGE)));
  for (const { id } of due) await transact(context, (work) => purge(work, id));
};
