import {
  closeReason,
  outcomeOf,
  SCOUT_MOVES,
  statusAt,
  type DeclineReason,
  type PartyMove,
  type ScoutMove,
} from '@job-scouting/contract/scout-states';
import { sql } from 'drizzle-orm';
import { NEXT_ORDINAL } from '../db/columns';
import { lockCompany } from '../db/companies';
import { scouts, type ScoutRow } from '../db/scouts';
import { lockOwnProfile, reveal } from '../disclosure/seekers';
import type { Actor } from '../platform/access/actors';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { startHiring } from './candidates';
import { afterClosing } from './closing';
import { announceScouts, isAmong, notifyParty, type Parties } from './notices';
import { isOwnScout, lockOwnScout } from './ownership';
import { markSeekerNoticesRead } from './read-notices';
import { readScout } from './reading';

type Moved = Parties & Pick<ScoutRow, 'opened'>;

const COMPANY_NOTICES = {
  read: 'scoutOpened',
  accept: 'scoutAccepted',
  decline: 'scoutDeclined',
  expire: 'sentScoutExpired',
} as const;

async function notifyOfMove(tx: Transaction, moved: Moved[], move: ScoutMove): Promise<void> {
  if (move === 'expire') await notifyParty(tx, moved, 'seeker', 'scoutExpired');
  if (move !== 'withdraw') return notifyParty(tx, moved, 'company', COMPANY_NOTICES[move]);
  const opened = moved.filter((scout) => scout.opened);
  const unopened = moved.filter((scout) => !scout.opened);
  await notifyParty(tx, opened, 'seeker', 'scoutWithdrawn');
  await markSeekerNoticesRead(tx, unopened);
}

export async function applyMove(
  tx: Transaction,
  moved: Moved[],
  move: ScoutMove,
  declineReason?: DeclineReason | null,
): Promise<void> {
  const now = tx.now();
  const status = SCOUT_MOVES[move].to;
  const recorded = {
    read: { opened: true },
    // As a reply would, accepting answers the company's messages and lifts the scout in its list.
    accept: { opened: true, respondedAt: now, unanswered: 0, ordinal: NEXT_ORDINAL },
    decline: { opened: true, respondedAt: now, declineReason },
    // An unopened one leaves no badge behind either.
    withdraw: {
      withdrawnAt: now,
      seekerUnread: sql`case when ${scouts.opened} then ${scouts.seekerUnread} else 0 end`,
    },
    expire: {},
  };
  await tx.db
    .update(scouts)
    .set({ status, ...recorded[move] })
    .where(isAmong(moved));
  const reason = closeReason(status);
  await (reason ? afterClosing(tx, moved, reason) : markSeekerNoticesRead(tx, moved, 'scout'));
  await announceScouts(tx, moved);
  await notifyOfMove(tx, moved, move);
}

/** False for a repeat, which succeeds without a change. */
function isNewMove(tx: Transaction, scout: ScoutRow, move: PartyMove): boolean {
  const outcome = outcomeOf(move, statusAt(scout, tx.now()));
  if (outcome === 'refused') throw refusal('SCOUT_FINAL');
  return outcome === 'moves';
}

/** An acceptance reveals a name, so it first takes the locks that order it against a rename and a block. */
async function lockParties(tx: Transaction, seeker: Actor, id: string) {
  const [scout] = await tx.db
    .select({ companyId: scouts.companyId })
    .from(scouts)
    .where(isOwnScout(seeker, id));
  const company = only(await lockCompany(tx.db, found(scout).companyId));
  await lockOwnProfile(tx, seeker.userId);
  return company;
}

export async function moveScout(
  tx: Transaction,
  actor: Actor,
  id: string,
  move: PartyMove,
  declineReason?: DeclineReason | null,
) {
  const revealTo = move === 'accept' ? await lockParties(tx, actor, id) : undefined;
  const scout = await lockOwnScout(tx, actor, id);
  if (!isNewMove(tx, scout, move)) return readScout(tx, actor, id);

  if (revealTo) {
    if (!revealTo.verified) throw refusal('COMPANY_UNVERIFIED');
    await reveal(tx, actor.userId, revealTo.id);
    await startHiring(tx, scout);
  }
  await applyMove(tx, [scout], move, declineReason);
  return readScout(tx, actor, id);
}
