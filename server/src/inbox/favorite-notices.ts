import { and, eq, sql, type SQL } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { inboxMessages } from '../db/inbox';
import { isForCompany, markNoticesRead } from './mark-read';
import type { Transaction } from '../platform/context';

/** Followed by the company's id, so that its new favorite notice replaces its earlier one. */
export const FAVORITE_SUBJECT = 'favorite:';

/** `which` chooses among the favorites. */
export async function markFavoriteNoticesRead(tx: Transaction, which: SQL | undefined): Promise<void> {
  const notices = sql`select ${favorites.seekerId}, ${FAVORITE_SUBJECT}::text || ${favorites.companyId} from ${favorites} where ${which}`;
  await markNoticesRead(tx, sql`(${inboxMessages.userId}, ${inboxMessages.subject}) in (${notices})`);
}

export const interestSubject = (publicCode: string) => `interested:${publicCode}`;

export function markInterestNoticesRead(
  tx: Transaction,
  companyId: string,
  publicCode: string,
): Promise<void> {
  return markNoticesRead(
    tx,
    and(isForCompany(companyId), eq(inboxMessages.subject, interestSubject(publicCode))),
  );
}
