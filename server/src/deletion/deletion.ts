import { and, eq, isNull } from 'drizzle-orm';
import { afterDeparture } from '../colleagues/membership';
import { users } from '../db/accounts';
import { favorites } from '../db/favorites';
import { scouts } from '../db/scouts';
import { lockOwnProfile } from '../disclosure/seekers';
import { freeFutureSeats } from '../events/booking';
import { removeFavorites } from '../favorites/favorites';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { withdrawProfile } from '../profiles/updating';
import { endThreads } from '../scouts/endings';
import { lockScouts } from '../scouts/state';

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
  // Before the favorites, as a company's going locks them.
  await lockScouts(tx, eq(scouts.seekerId, userId));
  await removeFavorites(tx, eq(favorites.seekerId, userId));
  await withdrawProfile(tx, profile);
  await endThreads(tx, eq(scouts.seekerId, userId));
  await freeFutureSeats(tx, userId);
}
