import { one } from '@job-scouting/contract/changes';
import type { EventValues } from '@job-scouting/contract/events';
import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, HOUR, shift } from '@job-scouting/contract/time';
import { and, eq, lte, not } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { bookings, events, type EventRow } from '../db/events';
import { notify } from '../inbox/notify';
import { requireStaffed } from '../platform/access/actors';
import { spend } from '../platform/access/rate-limits';
import type { Transaction } from '../platform/context';
import { invalid, only, refusal } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { changed, rooms } from '../platform/realtime/announcements';
import { changeNotice, lockOwnEvent, requireChangeable, unlessBlocking, updateEvent } from './changing';
import { isUpcoming } from './reading';

const TIME_AND_PLACE = ['startsAt', 'endsAt', 'mode', 'place', 'onlineUrl'] as const;

const LIMIT_MESSAGES = {
  eventDrafts: `Your company has ${LIMITS.eventDrafts} drafts, the most that it may. Delete one first.`,
  publishedEvents: `Your company has ${LIMITS.publishedEvents} published events, the most that it may. Cancel one, or wait until one ends.`,
  unverifiedEvents: `Until it is verified, your company can have ${LIMITS.unverifiedEvents} published events. Cancel one, or wait until one ends.`,
};

function requireRoom(count: number, limit: keyof typeof LIMIT_MESSAGES): void {
  if (count >= LIMITS[limit]) throw refusal('EVENT_LIMIT', { message: LIMIT_MESSAGES[limit] });
}

function requireValidTimes(tx: Transaction, times: Pick<EventRow, 'startsAt' | 'endsAt'>): void {
  if (times.startsAt <= tx.now()) throw invalid({ startsAt: 'Choose a time in the future' });
  if (times.endsAt > shift(times.startsAt, LIMITS.eventDays * DAY))
    throw invalid({ endsAt: `End at most ${LIMITS.eventDays} days after the start` });
}

/** The lock keeps the limits exact, and no event slips past the company's going or suspension. */
async function lockHost(tx: Transaction, companyId: string) {
  const company = only(await lockCompany(tx.db, companyId));
  requireStaffed(company);
  return company;
}

export async function createEvent(
  tx: Transaction,
  companyId: string,
  input: EventValues & { id?: string },
): Promise<string> {
  requireValidTimes(tx, input);
  await lockHost(tx, companyId);
  const drafts = and(eq(events.companyId, companyId), not(events.wasPublished));
  requireRoom(await tx.db.$count(events, drafts), 'eventDrafts');
  const values = { ...input, companyId, timeZone: input.timeZone ?? tx.settings.TIME_ZONE };
  const { id } = only(await tx.db.insert(events).values(values).returning({ id: events.id }));
  tx.announce(changed(rooms.company(companyId), one('events', id)));
  return id;
}

export async function editEvent(tx: Transaction, companyId: string, id: string, input: EventValues) {
  const event = await lockOwnEvent(tx, companyId, id);
  requireChangeable(tx, event);
  requireValidTimes(tx, input);
  if (input.capacity < event.bookedCount)
    throw invalid({ capacity: `${event.bookedCount} seats are already booked` });
  const guests = await updateEvent(tx, event, input);
  if (TIME_AND_PLACE.some((field) => input[field] !== event[field]))
    await notify(tx, unlessBlocking(guests), 'eventMoved', {
      ...changeNotice({ id, title: input.title }),
      quietFor: HOUR,
    });
  if (input.startsAt !== event.startsAt)
    await tx.db
      .update(bookings)
      .set({ reminded: false })
      .where(and(eq(bookings.eventId, id), bookings.reminded));
}

export async function publishEvent(tx: Transaction, companyId: string, id: string): Promise<void> {
  const { verified } = await lockHost(tx, companyId);
  const event = await lockOwnEvent(tx, companyId, id);
  requireChangeable(tx, event);
  if (event.status === 'published') return;
  requireValidTimes(tx, event);
  const published = await tx.db.$count(events, and(eq(events.companyId, companyId), isUpcoming(tx.now())));
  requireRoom(published, verified ? 'publishedEvents' : 'unverifiedEvents');
  // A cancelled event counts against no other limit.
  await spend(tx, 'publications', companyId);
  await updateEvent(tx, event, { status: 'published', wasPublished: true });
}

export async function deleteDraft(tx: Transaction, companyId: string, id: string): Promise<void> {
  if ((await lockOwnEvent(tx, companyId, id)).wasPublished) throw refusal('EVENT_PUBLISHED');
  await tx.db.delete(events).where(eq(events.id, id));
  tx.announce(changed(rooms.company(companyId), one('events', id)));
}

export const endEvents: Job = async ({ db, now }) => {
  await db
    .update(events)
    .set({ status: 'ended' })
    .where(and(eq(events.status, 'published'), lte(events.endsAt, now())));
};
