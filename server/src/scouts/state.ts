import {
  closeReason,
  isOpen,
  OPEN_STATUSES,
  statusAt,
  type ScoutStatus,
} from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import type { Instant } from '@job-scouting/contract/time';
import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isOneOf } from '../db/columns';
import { messages, scouts, type ScoutRow } from '../db/scouts';
import type { Transaction } from '../platform/context';

export function lockScouts(tx: Transaction, which: SQL | undefined) {
  return tx.db.select().from(scouts).where(which).orderBy(scouts.id).for('no key update');
}

export const storedOpen = isOneOf(scouts.status, OPEN_STATUSES);

export const isLastMessage = and(
  eq(messages.conversationId, scouts.conversationId),
  eq(messages.seq, scouts.lastSeq),
);

/** `statusAt` for a query. */
export function currentStatus(now: SQLWrapper | Instant) {
  return sql<ScoutStatus>`case when ${storedOpen} and ${scouts.expiresAt} <= ${now} then 'expired' else ${scouts.status} end`;
}

/** For a query: `closeReasonAt` is null. */
export function hasOpenThread(now: SQLWrapper | Instant): SQL<boolean> {
  return sql`(${isNull(scouts.ending)} and ${isOneOf(currentStatus(now), [...OPEN_STATUSES, 'accepted'])})`;
}

type State = Pick<ScoutRow, 'status' | 'expiresAt' | 'ending'>;

export function isOpenAt(scout: State, now: Instant): boolean {
  return isOpen(statusAt(scout, now));
}

export function closeReasonAt(scout: State, now: Instant) {
  return closeReason(statusAt(scout, now), scout.ending);
}

/** What closed the thread, on which side, and when. */
export function closingOf(
  scout: State & Pick<ScoutRow, 'respondedAt' | 'withdrawnAt' | 'closedAt' | 'closedBy'>,
  now: Instant,
): Pick<Scout, 'closeReason' | 'closedBy' | 'closedAt'> {
  const reason = closeReasonAt(scout, now);
  if (reason === 'declined') return { closeReason: reason, closedBy: 'seeker', closedAt: scout.respondedAt };
  if (reason === 'withdrawn')
    return { closeReason: reason, closedBy: 'company', closedAt: scout.withdrawnAt };
  if (reason === 'expired') return { closeReason: reason, closedBy: null, closedAt: scout.expiresAt };
  return { closeReason: reason, closedBy: scout.closedBy, closedAt: scout.closedAt };
}
