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
import type { Actor } from '../platform/access/actors';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { announceScouts, isAmong, settleNotices, notifyOfMove, type Parties } from './notices';
import { closeReasonAt, isOpenAt, isPartyTo, readScout, storedOpen } from './reading';

export function lockScouts(tx: Transaction, which: SQL | undefined) {
  return tx.db.select().from(scouts).where(which).orderBy(scouts.id).for('no key update');
}

export async function applyMove(tx: Transaction, moved: Parties[], move: ScoutMove): Promise<void> {
  const status = SCOUT_MOVES[move].to;
  const respondedAt = move === 'accept' || move === 'decline' ? tx.now() : null;
  await tx.db.update(scouts).set({ status, respondedAt }).where(isAmong(moved));
  announceScouts(tx, moved, closeReason(status, false));
  await notifyOfMove(tx, moved, move);
}

export async function moveScout(tx: Transaction, actor: Actor, id: string, move: PartyMove) {
  const mine = and(eq(scouts.id, id), isPartyTo(actor));
  const { companyId } = found((await tx.db.select().from(scouts).where(mine))[0]);
  const company = move === 'accept' ? only(await lockCompany(tx.db, companyId)) : undefined;
  if (company) await lockOwnProfile(tx, actor.userId);

  const scout = only(await lockScouts(tx, mine));
  const outcome = outcomeOf(move, statusAt(scout, tx.now()));
  if (outcome === 'refused') throw refusal('SCOUT_FINAL');
  if (outcome === 'moves') {
    if (company && !company.verified) throw refusal('COMPANY_UNVERIFIED');
    if (company) await reveal(tx, actor.userId, companyId);
    await applyMove(tx, [scout], move);
    if (move !== 'withdraw') await settleNotices(tx, scout, 'seeker', 'scout');
  }
  return readScout(tx, actor, id);
}

/** For a block or a deletion, which look the same to the company. */
export async function endThreads(tx: Transaction, which: SQL | undefined): Promise<void> {
  const now = tx.now();
  for (const scout of await lockScouts(tx, which)) {
    const wasOpen = closeReasonAt(scout, now) === null;
    const declined = isOpenAt(scout, now) && { status: 'declined' as const, respondedAt: now };
    if (wasOpen)
      await tx.db
        .update(scouts)
        .set({ closedAt: now, ...declined })
        .where(eq(scouts.id, scout.id));
    announceScouts(tx, [scout], wasOpen ? 'ended' : null);
  }
}

export async function withdrawOpenScouts(tx: Transaction, companyId: string): Promise<void> {
  const open = and(eq(scouts.companyId, companyId), storedOpen, gt(scouts.expiresAt, tx.now()));
  await applyMove(tx, await lockScouts(tx, open), 'withdraw');
}
