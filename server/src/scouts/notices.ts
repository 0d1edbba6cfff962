import {
  otherSide,
  SCOUT_MOVES,
  type CloseReason,
  type ScoutMove,
  type Side,
} from '@job-scouting/contract/scout-states';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { companies } from '../db/companies';
import { inboxMessages } from '../db/inbox';
import { profiles } from '../db/profiles';
import { scouts, type ScoutRow } from '../db/scouts';
import type { NoticeType, NoticeValues, Other } from '../inbox/notices';
import { notifyEach, type PushRules } from '../inbox/notify';
import { changed, emit, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { found } from '../platform/errors';

export type Parties = Pick<ScoutRow, 'id' | 'companyId' | 'seekerId' | 'conversationId'>;

export function isAmong(some: Parties[]) {
  return sql`${scouts.id} = any(${sql.param(some.map(({ id }) => id))}::uuid[])`;
}

export function partyRooms({ companyId, seekerId }: Parties): string[] {
  return [rooms.company(companyId), ...(seekerId ? [rooms.user(seekerId)] : [])];
}

export function announceScouts(tx: Transaction, changedScouts: Parties[], closed: CloseReason | null): void {
  for (const scout of changedScouts) {
    const { conversationId } = scout;
    if (closed)
      tx.announce(emit(partyRooms(scout), 'conversation:closed', { conversationId, reason: closed }));
  }
  tx.announce(changed([...new Set(changedScouts.flatMap(partyRooms))], 'scouts', 'favorites', 'seekers'));
}

type PartyNotice = { [Type in NoticeType]: Other extends NoticeValues<Type> ? Type : never }[NoticeType];

/** Tells one side of each scout about the other, whom a company's notices name by public code alone. */
export async function notifyParty(
  tx: Transaction,
  told: Parties[],
  side: Side,
  type: PartyNotice,
  { subject, ...pushRules }: { subject?: string } & PushRules = {},
) {
  const rows = await tx.db
    .select({
      id: scouts.id,
      userId: profiles.userId,
      companyId: companies.id,
      other: side === 'seeker' ? companies.name : profiles.publicCode,
    })
    .from(scouts)
    .innerJoin(companies, eq(companies.id, scouts.companyId))
    .innerJoin(profiles, eq(profiles.userId, scouts.seekerId))
    .where(isAmong(told));
  const deliveries = rows.map(({ id, userId, companyId, other }) => ({
    ...(side === 'seeker' ? { userId } : { companyId }),
    values: { other },
    targetId: id,
    subject,
  }));
  await notifyEach(tx, type, deliveries, pushRules);
}

/** What a side has now seen for itself stops counting as news in its Inbox, for every colleague. */
export async function settleNotices(tx: Transaction, scout: Parties, side: Side, target: 'scout' | 'chat') {
  const members = tx.db
    .select({ id: users.id })
    .from(users)
    .where(side === 'seeker' ? eq(users.id, found(scout.seekerId)) : eq(users.companyId, scout.companyId));
  const settled = await tx.db
    .update(inboxMessages)
    .set({ read: true })
    .where(
      and(
        inArray(inboxMessages.userId, members),
        not(inboxMessages.read),
        eq(inboxMessages.target, target),
        eq(inboxMessages.targetId, scout.id),
      ),
    )
    .returning({ userId: inboxMessages.userId });
  tx.announce(...settled.map(({ userId }) => changed(rooms.user(userId), 'inbox')));
}

const MOVE_NOTICES: Record<ScoutMove, PartyNotice> = {
  read: 'scoutOpened',
  accept: 'scoutAccepted',
  decline: 'scoutDeclined',
  withdraw: 'scoutWithdrawn',
  expire: 'sentScoutExpired',
};

export function notifyOfMove(tx: Transaction, moved: Parties[], move: ScoutMove): Promise<void> {
  const { by } = SCOUT_MOVES[move];
  return notifyParty(tx, moved, by === 'clock' ? 'company' : otherSide(by), MOVE_NOTICES[move]);
}
