import { and, eq, not, type SQL } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { markFavoriteNoticesRead } from '../inbox/favorite-notices';
import type { Transaction } from '../platform/context';
import { changed, rooms } from '../platform/realtime/announcements';

/** Clears the "New" marks of a seeker's favorites, and marks their notices read. */
export async function markSeen(tx: Transaction, seekerId: string, which: SQL | undefined): Promise<void> {
  const own = and(eq(favorites.seekerId, seekerId), which);
  await markFavoriteNoticesRead(tx, own);
  const marked = await tx.db
    .update(favorites)
    .set({ seen: true })
    .where(and(own, not(favorites.seen)))
    .returning({ seen: favorites.seen });
  if (marked.length > 0) tx.announce(changed(rooms.user(seekerId), 'favorites'));
}
