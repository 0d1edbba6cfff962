import {
  closeReason,
  outcomeOf,
  SCOUT_MOVES,
  statusAt,
  type PartyMove,
  type ScoutMove,
} from '@job-scouting/contract/scout-states';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { scouts } from '../db/scouts';
import { lockOwnProfile, reveal } from '../disclosure/seekers';
import type { Actor } from '../platform/actors';
import type { Work } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { announceScouts, isAmong, settleNotices, tellOfMove, type Parties } from './notices';
import { closeReasonAt, isOpenAt, isPartyTo, readScout, storedOpen } from './reading';

export function lockScouts(work: Work, which: SQL | undefined) {
  return work.db.select().from(scouts).where(which).orderBy(scouts.id).for('no key update');
}

export async function applyMove(work: Work, moved: Parties[], move: ScoutMove): Promise<void> {
  const status = SCOUT_MOVES[move].to;
  const respondedAt = move === 'accept' || move === 'decline' ? work.now() : null;
  await work.db.update(scouts).set({ status, respondedAt }).where(isAmong(moved));
  announceScouts(work, moved, closeReason(status, false));
  await tellOfMove(work, moved, move);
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
    await applyMove(work, [scout], move);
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
    announceScouts(work, [scout], wasOpen ? 'ended' : null);
  }
}

export async function withdrawOpenScouts(work: Work, companyId: string): Promise<void> {
  const open = and(eq(scouts.companyId, companyId), storedOpen, gt(scouts.expiresAt, work.now()));
  await applyMove(work, await lockScouts(work, open), 'withdraw');
}
