import { and, gt, inArray, ne, sql } from 'drizzle-orm';
import { interviews } from '../db/hiring';
import type { Transaction } from '../platform/context';
import { changed } from '../platform/realtime/announcements';
import { partyRooms, type Parties } from './notices';

/** A thread that closes takes with it the interviews that have not begun. */
export async function cancelInterviews(tx: Transaction, closed: Parties[]): Promise<void> {
  const scoutIds = closed.map(({ id }) => id);
  const latestStart = sql`coalesce(${interviews.startsAt}, ${interviews.currentUntil})`;
  const cancelled = await tx.db
    .update(interviews)
    .set({ status: 'cancelled', currentUntil: tx.now(), remindAt: null })
    .where(
      and(
        inArray(interviews.scoutId, scoutIds),
        ne(interviews.status, 'cancelled'),
        gt(latestStart, tx.now()),
      ),
    )
    .returning();
  const affected = closed.filter(({ id }) => cancelled.some(({ scoutId }) => scoutId === id));
  tx.announce(changed(affected.flatMap(partyRooms), 'interviews'));
}
