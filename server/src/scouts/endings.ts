import { otherSide, type Ending, type Side } from '@job-scouting/contract/scout-states';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import { companies } from '../db/companies';
import { scouts, type ScoutRow } from '../db/scouts';
import { hasBlocked } from '../disclosure/gate';
import { lockOwnProfile, revoke } from '../disclosure/seekers';
import { partyOf, type Actor } from '../platform/access/actors';
import type { Transaction } from '../platform/context';
import type { Backfill } from '../platform/database/backfills';
import { refusal } from '../platform/errors';
import { changed } from '../platform/realtime/announcements';
import { afterClosing } from './closing';
import { applyMove } from './moves';
import { announceScouts, isAmong, notifyParty, partyRooms } from './notices';
import { isOfPair, lockOwnScout } from './ownership';
import { readScout } from './reading';
import { closeReasonAt, hasOpenThread, isOpenAt, lockScouts } from './state';

async function closeThreads(
  tx: Transaction,
  open: ScoutRow[],
  ending: Ending,
  closedBy: Side,
): Promise<void> {
  await tx.db.update(scouts).set({ ending, closedBy, closedAt: tx.now() }).where(isAmong(open));
  await afterClosing(tx, open, ending);
}

/** "End conversation". A repeat succeeds, so a name can be taken back whoever ended it, and whenever. */
export async function finishConversation(tx: Transaction, actor: Actor, id: string, hideName = false) {
  const { side } = partyOf(actor);
  const takesNameBack = hideName && side === 'seeker';
  if (actor.suspended && !takesNameBack) throw refusal('SUSPENDED');
  if (takesNameBack) await lockOwnProfile(tx, actor.userId);
  const scout = await lockOwnScout(tx, actor, id);
  if (scout.status !== 'accepted') throw refusal('SCOUT_NOT_ACCEPTED');

  const tookNameBack =
    takesNameBack && (await revoke(tx, { seekerId: actor.userId, companyId: scout.companyId }, 'takenBack'));
  // The name went to the company, not to one scout, so all that rests on it ends together.
  const accepted = tookNameBack
    ? await lockScouts(tx, and(isOfPair(scout.companyId, actor.userId), eq(scouts.status, 'accepted')))
    : [scout];
  const open = accepted.filter(({ ending }) => !ending);
  await closeThreads(tx, open, 'finished', side);
  await announceScouts(tx, tookNameBack ? accepted : open);
  await notifyParty(tx, open, otherSide(side), 'conversationFinished');
  return readScout(tx, actor, id);
}

/** For a block or a deletion, which look the same to the company. One that is already blocked hears nothing more. */
export async function endThreads(tx: Transaction, which: SQL | undefined): Promise<void> {
  const now = tx.now();
  const all = await lockScouts(tx, and(which, not(hasBlocked(scouts.seekerId, scouts.companyId))));
  const unanswered = all.filter((scout) => isOpenAt(scout, now));
  await tx.db.update(scouts).set({ status: 'declined', respondedAt: now }).where(isAmong(unanswered));
  const open = all.filter((scout) => !closeReasonAt(scout, now));
  await closeThreads(tx, open, 'ended', 'seeker');
  // Without the public code, which the companies have just lost.
  tx.announce(changed([...new Set(all.flatMap(partyRooms))], 'scouts', 'favorites', 'seekers'));
}

/** For a company that has gone or is suspended: withdraws its open scouts, and closes its accepted threads. */
export async function closeCompanyThreads(tx: Transaction, companyId: string): Promise<void> {
  const open = await lockScouts(tx, and(eq(scouts.companyId, companyId), hasOpenThread(tx.now())));
  const accepted = open.filter(({ status }) => status === 'accepted');
  const unanswered = open.filter(({ status }) => status !== 'accepted');
  await applyMove(tx, unanswered, 'withdraw');
  await closeThreads(tx, accepted, 'companyGone', 'company');
  await announceScouts(tx, accepted);
  await notifyParty(tx, accepted, 'seeker', 'companyGone');
}

/** Until 0.3.0, a company's accepted threads stayed open after its last recruiter had left. */
export const closeOrphanedThreads: Backfill = {
  name: 'threads of companies that have gone',
  version: () => '1',
  async step(tx, after) {
    const gone = await tx.db
      .selectDistinct({ id: companies.id })
      .from(companies)
      .innerJoin(scouts, and(eq(scouts.companyId, companies.id), hasOpenThread(tx.now())))
      .where(and(not(companies.listed), after ? gt(companies.id, after) : undefined))
      .orderBy(companies.id)
      .limit(20);
    for (const { id } of gone) await closeCompanyThreads(tx, id);
    return gone.map(({ id }) => id);
  },
};
