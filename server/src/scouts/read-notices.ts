import type { Side } from '@job-scouting/contract/scout-states';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { inboxMessages } from '../db/inbox';
import { isForCompany, markNoticesRead } from '../inbox/mark-read';
import type { NoticeType } from '../inbox/notices';
import type { Context, Transaction } from '../platform/context';
import type { Parties } from './notices';

/** What the seekers have seen for themselves, or what is no longer true, stops counting as news in their Inboxes. */
export async function markSeekerNoticesRead(tx: Transaction, some: Parties[], target?: 'scout' | 'chat') {
  if (some.length === 0) return;
  const seekerIds = some.flatMap(({ seekerId }) => seekerId ?? []);
  const scoutIds = some.map(({ id }) => id);
  await markNoticesRead(
    tx,
    and(
      inArray(inboxMessages.userId, seekerIds),
      inArray(inboxMessages.targetId, scoutIds),
      target && eq(inboxMessages.target, target),
    ),
  );
}

/** A company reads a chat as one, so this is for every colleague. */
export async function markChatNoticesRead(tx: Transaction, scout: Parties, side: Side) {
  if (side === 'seeker') return markSeekerNoticesRead(tx, [scout], 'chat');
  const { target, targetId } = inboxMessages;
  await markNoticesRead(tx, and(isForCompany(scout.companyId), eq(targetId, scout.id), eq(target, 'chat')));
}

/** Each stays unread until it has been acted on. */
const CALLS_TO_ACT: NoticeType[] = ['scoutSent', 'newMessage', 'interviewProposed'];

/** A thread shows how its scout and interviews stand, so whoever opens it has had that news. */
export function markStateNoticesRead(context: Context, userId: string, scoutId: string) {
  const { targetId, type } = inboxMessages;
  return markNoticesRead(
    context,
    and(eq(inboxMessages.userId, userId), eq(targetId, scoutId), notInArray(type, CALLS_TO_ACT)),
  );
}
