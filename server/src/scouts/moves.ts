import {
  closeReason,
  outcomeOf,
  SCOUT_MOVES,
  statusAt,
  type PartyMove,
  type ScoutMove,
} from '@job-scouting/contract/scout-states';
import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, gt, inArray, lte, not, type SQL } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { scouts, type ScoutRow } from '../db/scouts';
import { lockOwnProfile, reveal } from '../disclosure/seekers';
import type { Actor } from '../platform/actors';
import type { Work } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { inBatches, type Job } from '../platform/jobs';
import { announceScout, settleNotices, tell, tellOfMove } from './notices';
import { closeReasonAt, isOpenAt, isPartyTo, readScout, storedOpen } from './reading';

export function lockScouts(work: Work, which: SQL | undefined) {
  return work.db.select().from(scouts).where(which).orderBy(scouts.id).for('no key update');
}

export async function applyMove(work: Work, scout: ScoutRow, move: ScoutMove): Promise<void> {
  const status = SCOUT_MOVES[move].to;
  const respondedAt = move === 'accept' || move === 'decline' ? work.now() : null;
  await work.db.update(scouts).set({ status, respondedAt }).where(eq(scouts.id, scout.id));
  announceScout(work, scout, closeReason(status, false));
  await tellOfMove(work, scout, move);
}

export async function moveScout(work: Work, actor: Actor, id: string, move: PartyMove) {
  const mine = and(eq(scouts.id, id), isPartyTo(actor));
  const { companyId } = found((await work.db.select().from(scouts).where(mine))[0]);
  const company = move === 'accept' ? only(await lockCompany(work.db, companyId)) : undefined;
  if (company) await lockOwnProfile(work, actor.userId);

  const scout = only(await lockScouts(work, mine));
  const outcome = outcomeOf(move, statusAt(scout, work.now()));
  if (outcome === 'refused') throw refusal('SCOUT_FINAL');
  if (outcome === 'moves') {
    if (company && !company.verified) throw refusal('COMPANY_UNVERIFIED');
    if (company) await reveal(work, actor.userId, companyId);
    await applyMove(work, scout, move);
    if (move !== 'withdraw') await settleNotices(work, scout, 'seeker', 'scout');
  }
  return readScout(work, actor, id);
}

/** For a block or a deletion, which look the same to the company. */
export async function endThreads(work: Work, which: SQL | undefined): Promise<void> {
  const now = work.now();
  for (const scout of await lockScouts(work, which)) {
    const wasOpen = closeReasonAt(scout, now) === null;
    const declined = isOpenAt(scout, now) && { status: 'declined' as const, respondedAt: now };
    if (wasOpen)
      await work.db
        .update(scouts)
        .set({ closedAt: now, ...declined })
        .where(eq(scouts.id, scout.id));
    announceScout(work, scout, wasOpen ? 'ended' : null);
  }
}

export async function withdrawOpenScouts(work: Work, companyId: string): Promise<void> {
  const open = and(eq(scouts.companyId, companyId), storedOpen, gt(scouts.expiresAt, work.now()));
  for (const scout of await lockScouts(work, open)) await applyMove(work, scout, 'withdraw');
}

function claim(work: Work, which: SQL | undefined, size: number) {
  return work.db
    .select()
    .from(scouts)
    .where(and(storedOpen, which))
    .limit(size)
    .for('no key update', { skipLocked: true });
}

export const expireScouts: Job = (context) =>
  inBatches(context, async (work, size) => {
    const due = await claim(work, lte(scouts.expiresAt, work.now()), size);
    for (const scout of due) await applyMove(work, scout, 'expire');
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
    await work.db
      .update(scouts)
      .set({ expiryWarned: true })
      .where(
        inArray(
          scouts.id,
          due.map(({ id }) => id),
        ),
      );
    for (const scout of due)
      await tell(work, scout, 'seeker', (name) => `The scout from ${name} expires within two days`);
    return due.length;
  });
