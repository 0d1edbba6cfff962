import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { inboxMessages } from '../db/inbox';
import { markNoticesRead } from '../inbox/mark-read';
import type { Transaction } from '../platform/context';
import { changed, rooms } from '../platform/realtime/announcements';

/** Followed by the company's id, so that its new favorite notice replaces its earlier one. */
export const FAVORITE_SUBJECT = 'favorite:';

/** `which` chooses among the favorites. */
export async function markFavoriteNoticesRead(tx: Transaction, which: SQL | undefined): Promise<void> {
  const notices = sql`select ${favorites.seekerId}, ${FAVORITE_SUBJECT}::text || ${favorites.companyId} from ${favorites} where ${which}`;
  await markNoticesRead(tx, sql`(${inboxMessages.userId}, ${inboxMessages.subject}) in (${notices})`);
}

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
