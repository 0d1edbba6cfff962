import { sql, type SQLWrapper } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { scouts } from '../db/scouts';
import { passes } from '../db/search';
import { hasViewed, isInterested } from '../disclosure/interest';

/** What has passed between a company and a seeker, to show on a card or to leave it out by. */
export function marksOf(companyId: SQLWrapper, seekerId: SQLWrapper, now: SQLWrapper) {
  const hasRowIn = (table: typeof favorites | typeof scouts | typeof passes) =>
    sql<boolean>`exists (${sql`select from ${table} where ${table.companyId} = ${companyId} and ${table.seekerId} = ${seekerId}`})`;
  return {
    favorited: hasRowIn(favorites),
    scouted: hasRowIn(scouts),
    passed: hasRowIn(passes),
    seen: hasViewed(companyId, seekerId, now),
    interested: isInterested(companyId, seekerId),
  };
}
