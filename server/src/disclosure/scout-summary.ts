import { LIMITS } from '@job-scouting/contract/limits';
import { closeReason, statusAt } from '@job-scouting/contract/scout-states';
import type { ScoutSummary } from '@job-scouting/contract/scouts';
import { DAY, shift, type Instant } from '@job-scouting/contract/time';
import { and, desc, eq, sql } from 'drizzle-orm';
import { scouts, type ScoutRow } from '../db/scouts';
import type { Db } from '../platform/database/queries';
import type { Value } from './gate';
import { interestedAt } from './interest';

/**
 * For the pair's latest scout: when the seeker gave the earlier of their last two declines. It is null once they
 * have said "interested" since that scout and its answer, and so until the next is sent.
 */
const waitStart = sql`select declined.responded_at from ${scouts} as declined
  where declined.seeker_id = ${scouts.seekerId} and declined.company_id = ${scouts.companyId} and declined.status = 'declined'
    and (${interestedAt(scouts.companyId, scouts.seekerId)} > coalesce(${scouts.respondedAt}, ${scouts.createdAt})) is not true
  order by declined.responded_at desc offset 1 limit 1`;

/** The pair's latest scout, for a lateral join. */
export function latestScout(db: Db, companyId: Value, seekerId: Value) {
  const table = db
    .select({
      id: scouts.id,
      status: scouts.status,
      position: scouts.position,
      expiresAt: scouts.expiresAt,
      ending: scouts.ending,
      waitStart: sql`(${waitStart})`.mapWith(scouts.respondedAt).as('wait_start'),
    })
    .from(scouts)
    .where(and(eq(scouts.companyId, companyId), eq(scouts.seekerId, seekerId)))
    .orderBy(desc(scouts.createdAt))
    .limit(1)
    .as('latest_scout');
  const { id, status, position, expiresAt, ending } = table;
  return { table, columns: { id, status, position, expiresAt, ending, waitStart: table.waitStart } };
}

type LatestScout = Pick<ScoutRow, 'id' | 'status' | 'position' | 'expiresAt' | 'ending'> & {
  waitStart: Instant | null;
};

export function presentScoutSummary(scout: LatestScout | null, now: Instant): ScoutSummary | null {
  if (!scout) return null;
  const { id, position, expiresAt } = scout;
  const status = statusAt(scout, now);
  const waitEnd = scout.waitStart && shift(scout.waitStart, LIMITS.scoutWaitDays * DAY);
  const waitUntil = waitEnd && waitEnd > now ? waitEnd : null;
  return { id, status, position, expiresAt, closeReason: closeReason(status, scout.ending), waitUntil };
}
