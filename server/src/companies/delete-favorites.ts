import type { SQL } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { markFavoriteNoticesRead } from '../inbox/favorite-notices';
import type { Transaction } from '../platform/context';
import { changed, rooms } from '../platform/realtime/announcements';

/** Tells the seekers and no company, and returns whether there was any. */
export async function deleteFavorites(tx: Transaction, which: SQL | undefined): Promise<boolean> {
  await markFavoriteNoticesRead(tx, which);
  const removed = await tx.db.delete(favorites).where(which).returning({ seekerId: favorites.seekerId });
  const seekerRooms = new Set(removed.map(({ seekerId }) => rooms.user(seekerId)));
  tx.announce(changed([...seekerRooms], 'favorites'));
  return removed.length > 0;
}
