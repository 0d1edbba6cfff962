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

async function update(work: Work, event: EventRow, values: Partial<EventRow>): Promise<void> {
  await work.db.update(events).set(values).where(eq(events.id, event.id));
  work.announce(changed(rooms.company(event.companyId), 'events'));
}

async function tellGuests(work: Work, event: EventRow, title: string): Promise<void> {
  const guests = await work.db
    .select({ id: bookings.seekerId })
    .from(bookings)
    .where(and(eq(bookings.eventId, event.id), holdsSeat));
  const userIds = guests.flatMap(({ id }) => id ?? []);
  await notify(
    work,
    { userIds },
    { kind: 'system', title, target: 'event', targetId: event.id, toggle: 'events' },
  );
  work.announce(changed(userIds.map(rooms.user), 'events'));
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
  await update(work, event, input);
  if (input.startsAt !== event.startsAt)
    await work.db.update(bookings).set({ reminded: false }).where(eq(bookings.eventId, event.id));
  const moved = (['startsAt', 'endsAt', 'mode', 'place', 'onlineUrl'] as const).some(
    (field) => input[field] !== event[field],
  );
  if (moved) await tellGuests(work, event, `The time or place has changed: ${input.title}`);
}

export async function publishEvent(work: Work, event: EventRow): Promise<void> {
  requireChangeable(work, event);
  requireFutureStart(work, event);
  await update(work, event, { status: 'published', wasPublished: true });
}

export async function cancelEvent(work: Work, event: EventRow): Promise<void> {
  if (event.status === 'cancelled') return;
  requireChangeable(work, event);
  await tellGuests(work, event, `Cancelled: ${event.title}`);
  await work.db.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.eventId, event.id));
  await update(work, event, { status: 'cancelled', bookedCount: 0 });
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
