import { DAY, shift } from '@job-scouting/contract/time';
import { and, gt, lte, not, type SQL } from 'drizzle-orm';
import { scouts } from '../db/scouts';
import type { Work } from '../platform/context';
import { inBatches, type Job } from '../platform/jobs';
import { applyMove } from './moves';
import { isAmong, tell } from './notices';
import { storedOpen } from './reading';

function claim(work: Work, which: SQL | undefined, size: number) {
  const { id, companyId, seekerId, conversationId } = scouts;
  return work.db
    .select({ id, companyId, seekerId, conversationId })
    .from(scouts)
    .where(and(storedOpen, which))
    .orderBy(scouts.expiresAt)
    .limit(size)
    .for('no key update', { skipLocked: true });
}

export const expireScouts: Job = (context) =>
  inBatches(context, async (work, size) => {
    const due = await claim(work, lte(scouts.expiresAt, work.now()), size);
    await applyMove(work, due, 'expire');
    return due.length;
  });

export const warnOfExpiry: Job = (context) =>
  inBatches(context, async (work, size) => {
    const now = work.now();
    const soon = and(
      not(scouts.expiryWarned),
      gt(scouts.expiresAt, now),
      lte(scouts.expiresAt, shift(now, 2 * DAY)),
    );
    const due = await claim(work, soon, size);
    await work.db.update(scouts).set({ expiryWarned: true }).where(isAmong(due));
    await tell(work, due, 'seeker', (name) => `The scout from ${name} expires within two days`);
    return due.length;
  });
