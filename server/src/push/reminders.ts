import { REMINDER_LEAD } from '@job-scouting/contract/event-rules';
import type { Reminder } from '@job-scouting/contract/push';
import { shift } from '@job-scouting/contract/time';
import { and, eq, gt, isNull, not, or } from 'drizzle-orm';
import { companies } from '../db/companies';
import { bookings, events } from '../db/events';
import { candidates, interviews } from '../db/hiring';
import { profiles } from '../db/profiles';
import { scouts } from '../db/scouts';
import { hasBlocked } from '../disclosure/gate';
import { holdsSeat, isPublished } from '../events/reading';
import { isInterviewOf } from '../hiring/interview-lists';
import { REMINDER_LEADS } from '../hiring/reminders';
import { NOTICES, type NoticeValues } from '../inbox/notices';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { EXPIRY_WARNING_LEAD } from '../scouts/expiry';
import { storedOpen } from '../scouts/state';
import { wantedTypes } from './notices';

/** Android holds at most 50 scheduled notifications. Later ones get their turn as earlier ones pass. */
const MOST_REMINDERS = 40;

const LEADS = { eventReminder: REMINDER_LEAD, scoutExpiring: EXPIRY_WARNING_LEAD, ...REMINDER_LEADS };

function reminder<Type extends keyof typeof LEADS>(
  type: Type,
  { targetId, dueAt, ...values }: Pick<Reminder, 'targetId' | 'dueAt'> & NoticeValues<Type>,
): Reminder {
  const { target, title } = NOTICES[type];
  return { type, target, targetId, dueAt, title: title(values as never), at: shift(dueAt, -LEADS[type]) };
}

async function eventReminders({ db, now }: Context, seekerId: string) {
  const rows = await db
    .select({ targetId: events.id, dueAt: events.startsAt, event: events.title })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(
      and(
        eq(bookings.seekerId, seekerId),
        holdsSeat,
        not(hasBlocked(seekerId, events.companyId)),
        isPublished,
        gt(events.startsAt, shift(now(), LEADS.eventReminder)),
      ),
    )
    .orderBy(events.startsAt)
    .limit(MOST_REMINDERS);
  return rows.map((row) => reminder('eventReminder', row));
}

async function expiryWarnings({ db, now }: Context, seekerId: string) {
  const rows = await db
    .select({ targetId: scouts.id, dueAt: scouts.expiresAt, other: companies.name })
    .from(scouts)
    .innerJoin(companies, eq(companies.id, scouts.companyId))
    .where(
      and(eq(scouts.seekerId, seekerId), storedOpen, gt(scouts.expiresAt, shift(now(), LEADS.scoutExpiring))),
    )
    .orderBy(scouts.expiresAt)
    .limit(MOST_REMINDERS);
  return rows.map((row) => reminder('scoutExpiring', row));
}

async function interviewReminders({ db, now }: Context, actor: Actor) {
  const other = actor.companyId ? profiles.publicCode : companies.name;
  const rows = await db
    .select({ targetId: interviews.scoutId, dueAt: interviews.startsAt, other })
    .from(interviews)
    .innerJoin(candidates, eq(candidates.scoutId, interviews.scoutId))
    .innerJoin(companies, eq(companies.id, interviews.companyId))
    .innerJoin(profiles, eq(profiles.userId, interviews.seekerId))
    .where(
      and(
        isInterviewOf(actor),
        eq(interviews.status, 'confirmed'),
        gt(interviews.currentUntil, now()),
        actor.companyId ? or(isNull(candidates.ownerId), eq(candidates.ownerId, actor.userId)) : undefined,
      ),
    )
    .orderBy(interviews.startsAt)
    .limit(MOST_REMINDERS);
  return rows.flatMap(({ dueAt, ...row }) =>
    dueAt
      ? [reminder('interviewInADay', { ...row, dueAt }), reminder('interviewInAnHour', { ...row, dueAt })]
      : [],
  );
}

export async function listReminders(context: Context, actor: Actor) {
  const wanted = await wantedTypes(context, actor.userId);
  const reminders = [
    ...(await eventReminders(context, actor.userId)),
    ...(await expiryWarnings(context, actor.userId)),
    ...(await interviewReminders(context, actor)),
  ];
  const items = reminders
    .filter(({ type, at }) => wanted.includes(type) && at > context.now())
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(0, MOST_REMINDERS);
  return { items };
}
