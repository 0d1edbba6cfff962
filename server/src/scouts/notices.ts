import {
  otherSide,
  SCOUT_MOVES,
  type CloseReason,
  type ScoutMove,
  type Side,
} from '@job-scouting/contract/scout-states';
import { and, eq, inArray, not } from 'drizzle-orm';
import { users } from '../db/accounts';
import { companies } from '../db/companies';
import { inboxMessages } from '../db/inbox';
import { profiles } from '../db/profiles';
import type { ScoutRow } from '../db/scouts';
import { notify, type Notice } from '../inbox/notify';
import { changed, emit, rooms } from '../platform/announcements';
import type { Work } from '../platform/context';
import { found, only } from '../platform/errors';

type Parties = Pick<ScoutRow, 'id' | 'companyId' | 'seekerId' | 'conversationId'>;

export function partyRooms({ companyId, seekerId }: Parties): string[] {
  return [rooms.company(companyId), ...(seekerId ? [rooms.user(seekerId)] : [])];
}

export function announceScout(work: Work, scout: Parties, closed: CloseReason | null): void {
  const { conversationId } = scout;
  if (closed)
    work.announce(emit(partyRooms(scout), 'conversation:closed', { conversationId, reason: closed }));
  work.announce(changed(partyRooms(scout), 'scouts', 'favorites', 'seekers'));
}

/** Tells one side about the other, whom a company's notices name by public code alone. */
export async function tell(
  work: Work,
  scout: Parties,
  side: Side,
  title: (other: string) => string,
  extra?: Partial<Notice>,
) {
  const { seekerId, companyId } = scout;
  if (!seekerId) return;
  const other = await (side === 'seeker'
    ? work.db.select({ name: companies.name }).from(companies).where(eq(companies.id, companyId))
    : work.db.select({ name: profiles.publicCode }).from(profiles).where(eq(profiles.userId, seekerId)));
  await notify(work, side === 'seeker' ? { userIds: [seekerId] } : { companyId }, {
    kind: 'scout',
    title: title(only(other).name),
    target: 'scout',
    targetId: scout.id,
    toggle: 'scouts',
    ...extra,
  });
}

/** What a side has now seen for itself stops counting as news in its Inbox, for every colleague. */
export async function settleNotices(work: Work, scout: Parties, side: Side, target: 'scout' | 'chat') {
  const members = work.db
    .select({ id: users.id })
    .from(users)
    .where(side === 'seeker' ? eq(users.id, found(scout.seekerId)) : eq(users.companyId, scout.companyId));
  const settled = await work.db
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
  work.announce(...settled.map(({ userId }) => changed(rooms.user(userId), 'inbox')));
}

const TITLES: Record<ScoutMove, (other: string) => string> = {
  read: (code) => `${code} opened your scout`,
  accept: (code) => `${code} accepted your scout`,
  decline: (code) => `${code} declined your scout`,
  withdraw: (company) => `${company} withdrew its scout`,
  expire: (code) => `Your scout to ${code} expired`,
};

export function tellOfMove(work: Work, scout: Parties, move: ScoutMove): Promise<void> {
  const { by } = SCOUT_MOVES[move];
  return tell(work, scout, by === 'clock' ? 'company' : otherSide(by), TITLES[move]);
}
