import {
  closeReason,
  outcomeOf,
  SCOUT_MOVES,
  statusAt,
  type DeclineReason,
  type PartyMove,
  type ScoutMove,
} from '@job-scouting/contract/scout-states';
import { and, eq, sql } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { scouts, type ScoutRow } from '../db/scouts';
import { lockOwnProfile, reveal } from '../disclosure/seekers';
import type { Actor } from '../platform/access/actors';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { startHiring } from './candidates';
import { afterClosing } from './closing';
import { announceScouts, isAmong, notifyParty, settleNotices, type Parties } from './notices';
import { isPartyTo, readScout } from './reading';
import { lockScouts } from './state';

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
  await notifyParty(tx, opened, 'seeker', 'scoutWithdrawn');
  for (const scout of moved) if (!scout.opened) await settleNotices(tx, scout, 'seeker');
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
    // Accepting answers the company's messages, as a reply would.
    accept: { opened: true, respondedAt: now, unanswered: 0 },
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
  if (reason) await afterClosing(tx, moved, reason);
  await announceScouts(tx, moved);
  await notifyOfMove(tx, moved, move);
}

export async function moveScout(
  tx: Transaction,
  actor: Actor,
  id: string,
  move: PartyMove,
  declineReason?: DeclineReason | null,
) {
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
    if (company) await startHiring(tx, scout);
    await applyMove(tx, [scout], move, declineReason);
    if (move !== 'withdraw') await settleNotices(tx, scout, 'seeker', 'scout');
  }
  return readScout(tx, actor, id);
}
