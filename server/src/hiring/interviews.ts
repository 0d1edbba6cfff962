import { one } from '@job-scouting/contract/changes';
import type { InterviewValues } from '@job-scouting/contract/interviews';
import { LIMITS } from '@job-scouting/contract/limits';
import { otherSide, type Side } from '@job-scouting/contract/scout-states';
import { MINUTE, shift } from '@job-scouting/contract/time';
import { and, eq } from 'drizzle-orm';
import { interviews, type InterviewRow } from '../db/hiring';
import { inboxMessages } from '../db/inbox';
import type { ScoutRow } from '../db/scouts';
import { markNoticesRead } from '../inbox/mark-read';
import { partyOf, type Actor, type Recruiter } from '../platform/access/actors';
import type { Transaction } from '../platform/context';
import { found, invalid, only, refusal } from '../platform/errors';
import { changed } from '../platform/realtime/announcements';
import { notifyParty, partyRooms } from '../scouts/notices';
import { lockOwnScout } from '../scouts/ownership';
import { closeReasonAt } from '../scouts/state';
import { findInterview } from './interview-lists';
import { REMINDER_LEADS } from './reminders';

const PAST = 'This time has passed. Choose a later one';

/** The scout's lock orders every change to its interviews, and the closing of its thread. */
async function lockInterview(tx: Transaction, actor: Actor, id: string) {
  const { scoutId } = await findInterview(tx, actor, id);
  const scout = await lockOwnScout(tx, actor, scoutId);
  return { scout, interview: await findInterview(tx, actor, id) };
}

async function updateInterview(tx: Transaction, id: string, change: Partial<InterviewRow>) {
  return only(await tx.db.update(interviews).set(change).where(eq(interviews.id, id)).returning());
}

type InterviewNotice = 'interviewProposed' | 'interviewConfirmed' | 'interviewCancelled';

async function announceInterview(
  tx: Transaction,
  scout: ScoutRow,
  by: Side,
  notice: InterviewNotice,
): Promise<void> {
  tx.announce(changed(partyRooms(scout), one('interviews', scout.id)));
  await notifyParty(tx, [scout], otherSide(by), notice, {
    toOwner: true,
    subject: notice,
    quietFor: 10 * MINUTE,
  });
}

/** A proposal that is answered or withdrawn no longer asks for the seeker's attention. */
function settleProposal(tx: Transaction, { seekerId, scoutId }: InterviewRow) {
  const { userId, targetId, type } = inboxMessages;
  return markNoticesRead(tx, and(eq(userId, seekerId), eq(targetId, scoutId), eq(type, 'interviewProposed')));
}

export async function proposeInterview(
  tx: Transaction,
  actor: Recruiter,
  scoutId: string,
  values: InterviewValues & { id?: string },
) {
  const scout = await lockOwnScout(tx, actor, scoutId);
  const now = tx.now();
  if (scout.status !== 'accepted') throw refusal('SCOUT_NOT_ACCEPTED');
  if (closeReasonAt(scout, now)) throw refusal('CONVERSATION_CLOSED');
  if (values.slots.some((slot) => slot <= now)) throw invalid({ slots: PAST });
  if ((await tx.db.$count(interviews, eq(interviews.scoutId, scoutId))) >= LIMITS.interviewsPerScout)
    throw refusal('INTERVIEW_LIMIT');

  const slots = [...new Set(values.slots)].sort();
  const parties = { scoutId, companyId: scout.companyId, seekerId: found(scout.seekerId) };
  const rows = await tx.db
    .insert(interviews)
    .values({ ...values, ...parties, slots, currentUntil: only(slots.slice(-1)), createdAt: now })
    .returning();
  await announceInterview(tx, scout, 'company', 'interviewProposed');
  return only(rows);
}

/** Choosing the confirmed time again succeeds without a change. */
export async function chooseSlot(tx: Transaction, actor: Actor, id: string, startsAt: string) {
  const { scout, interview } = await lockInterview(tx, actor, id);
  if (closeReasonAt(scout, tx.now())) throw refusal('CONVERSATION_CLOSED');
  if (interview.status === 'cancelled') throw refusal('INTERVIEW_CANCELLED');
  if (!interview.slots.includes(startsAt)) throw invalid({ startsAt: 'Choose one of the proposed times' });
  if (interview.startsAt === startsAt) return interview;
  if (interview.startsAt) throw refusal('INTERVIEW_CONFIRMED');
  if (startsAt <= tx.now()) throw invalid({ startsAt: PAST });

  await settleProposal(tx, interview);
  await announceInterview(tx, scout, 'seeker', 'interviewConfirmed');
  return updateInterview(tx, id, {
    status: 'confirmed',
    startsAt,
    currentUntil: shift(startsAt, interview.minutes * MINUTE),
    remindAt: shift(startsAt, -REMINDER_LEADS.interviewInADay),
  });
}

export async function cancelInterview(tx: Transaction, actor: Actor, id: string) {
  const { scout, interview } = await lockInterview(tx, actor, id);
  if (interview.status === 'cancelled') return interview;
  if (interview.status === 'confirmed' && interview.currentUntil <= tx.now()) throw refusal('INTERVIEW_OVER');
  const { side } = partyOf(actor);
  // One that was under way when its thread closed: nothing more passes between the sides.
  if (closeReasonAt(scout, tx.now())) throw refusal('CONVERSATION_CLOSED');
  if (interview.status === 'proposed') await settleProposal(tx, interview);
  await announceInterview(tx, scout, side, 'interviewCancelled');
  return updateInterview(tx, id, {
    status: 'cancelled',
    cancelledBy: side,
    currentUntil: tx.now(),
    remindAt: null,
  });
}
