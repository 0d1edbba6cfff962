import { eventRefusal } from '@job-scouting/contract/event-rules';
import type { EventValues } from '@job-scouting/contract/events';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { bookings, events, type EventRow } from '../db/events';
import { notify } from '../inbox/notify';
import { changed, rooms } from '../platform/announcements';
import type { Work } from '../platform/context';
import { found, invalid, only, refusal } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { holdsSeat } from './reading';

const TIME_AND_PLACE = ['startsAt', 'endsAt', 'mode', 'place', 'onlineUrl'] as const;

export function lockEvents(work: Work, which: SQL | undefined) {
  return work.db.select().from(events).where(which).orderBy(events.id).for('no key update');
}

export async function lockOwnEvent(work: Work, companyId: string, id: string): Promise<EventRow> {
  return found((await lockEvents(work, and(eq(events.id, id), eq(events.companyId, companyId))))[0]);
}

export function requireChangeable(work: Work, event: EventRow): void {
  const code = eventRefusal(event, work.now());
  if (code) throw refusal(code);
}

function requireFutureStart(work: Work, { startsAt }: { startsAt: string }): void {
  if (startsAt <= work.now()) throw invalid({ startsAt: 'Choose a time in the future' });
}

async function guestsOf(work: Work, event: EventRow): Promise<string[]> {
  const guests = await work.db
    .select({ id: bookings.seekerId })
    .from(bookings)
    .where(and(eq(bookings.eventId, event.id), holdsSeat));
  return guests.flatMap(({ id }) => id ?? []);
}

/** Every change reaches the guests' screens, and one with `news` also their Inbox. */
async function update(work: Work, event: EventRow, values: Partial<EventRow>, news?: string): Promise<void> {
  await work.db.update(events).set(values).where(eq(events.id, event.id));
  const userIds = await guestsOf(work, event);
  if (news) await notify(work, { userIds }, { ...aboutEvent(event.id), kind: 'system', title: news });
  work.announce(changed([rooms.company(event.companyId), ...userIds.map(rooms.user)], 'events'));
}

export function aboutEvent(eventId: string) {
  return { target: 'event', targetId: eventId, toggle: 'events' } as const;
}

export async function createEvent(work: Work, companyId: string, input: EventValues): Promise<string> {
  requireFutureStart(work, input);
  const timeZone = input.timeZone ?? work.settings.TIME_ZONE;
  work.announce(changed(rooms.company(companyId), 'events'));
  return only(
    await work.db
      .insert(events)
      .values({ ...input, companyId, timeZone })
      .returning(),
  ).id;
}

export async function editEvent(work: Work, event: EventRow, input: EventValues): Promise<void> {
  requireChangeable(work, event);
  requireFutureStart(work, input);
  if (input.capacity < event.bookedCount)
    throw invalid({ capacity: `${event.bookedCount} seats are already booked` });
  const moved = TIME_AND_PLACE.some((field) => input[field] !== event[field]);
  await update(work, event, input, moved ? `The time or place has changed: ${input.title}` : undefined);
  if (input.startsAt !== event.startsAt)
    await work.db.update(bookings).set({ reminded: false }).where(eq(bookings.eventId, event.id));
}

export async function publishEvent(work: Work, event: EventRow): Promise<void> {
  requireChangeable(work, event);
  requireFutureStart(work, event);
  await update(work, event, { status: 'published', wasPublished: true });
}

export async function cancelEvent(work: Work, event: EventRow): Promise<void> {
  if (event.status === 'cancelled') return;
  requireChangeable(work, event);
  await update(work, event, { status: 'cancelled', bookedCount: 0 }, `Cancelled: ${event.title}`);
  await work.db.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.eventId, event.id));
}

export async function cancelFutureEvents(work: Work, companyId: string): Promise<void> {
  const future = and(eq(events.companyId, companyId), gt(events.startsAt, work.now()));
  for (const event of await lockEvents(work, future)) await cancelEvent(work, event);
}

export const endEvents: Job = async ({ db, now }) => {
  await db
    .update(events)
    .set({ status: 'ended' })
    .where(and(eq(events.status, 'published'), lte(events.endsAt, now())));
};
