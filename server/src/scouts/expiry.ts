import { DAY, shift } from '@job-scouting/contract/time';
import { and, gt, lte, not, type SQL } from 'drizzle-orm';
import { scouts } from '../db/scouts';
import type { Transaction } from '../platform/context';
import { inBatches, type Job } from '../platform/jobs';
import { applyMove } from './moves';
import { isAmong, notifyParty } from './notices';
import { markSeekerNoticesRead } from './read-notices';
import { storedOpen } from './state';

export const EXPIRY_WARNING_LEAD = 2 * DAY;

function claim(tx: Transaction, which: SQL | undefined, size: number) {
  const { id, companyId, seekerId, conversationId, opened } = scouts;
  return tx.db
    .select({ id, companyId, seekerId, conversationId, opened })
    .from(scouts)
    .where(and(storedOpen, which))
    .orderBy(scouts.expiresAt)
    .limit(size)
    .for('no key update', { skipLocked: true });
}

export const expireScouts: Job = (context) =>
  inBatches(context, async (tx, size) => {
    const due = await claim(tx, lte(scouts.expiresAt, tx.now()), size);
    await applyMove(tx, due, 'expire');
    return due.length;
  });

export const warnOfExpiry: Job = (context) =>
  inBatches(context, async (tx, size) => {
    const now = tx.now();
    const soon = and(
      not(scouts.expiryWarned),
      gt(scouts.expiresAt, now),
      lte(scouts.expiresAt, shift(now, EXPIRY_WARNING_LEAD)),
    );
    const due = await claim(tx, soon, size);
    await tx.db.update(scouts).set({ expiryWarned: true }).where(isAmong(due));
    await markSeekerNoticesRead(tx, due, 'scout');
    await notifyParty(tx, due, 'seeker', 'scoutExpiring');
    return due.length;
  });
