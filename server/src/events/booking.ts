import { bookingRefusal } from '@job-scouting/contract/event-rules';
import { and, eq, gt } from 'drizzle-orm';
import { bookings, events, type EventRow } from '../db/events';
import { lockOwnProfile } from '../disclosure/seekers';
import { changed, rooms } from '../platform/announcements';
import type { Work } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { readableCode } from '../platform/secrets';
import { lockEvents, requireChangeable } from './hosting';
import { holdsSeat } from './reading';

async function lockSeat(work: Work, seekerId: string, eventId: string) {
  const [event] = await lockEvents(work, and(eq(events.id, eventId), eq(events.wasPublished, true)));
  const [seat] = await work.db
    .select()
    .from(bookings)
    .where(and(eq(bookings.eventId, eventId), eq(bookings.seekerId, seekerId)));
  return { event: found(event), seat };
}

async function countSeat(work: Work, event: EventRow, seekerId: string, change: 1 | -1): Promise<void> {
  await work.db
    .update(events)
    .set({ bookedCount: event.bookedCount + change })
    .where(eq(events.id, event.id));
  work.announce(changed([rooms.user(seekerId), rooms.company(event.companyId)], 'events'));
}

export async function book(work: Work, seekerId: string, eventId: string) {
  await lockOwnProfile(work, seekerId);
  const { event, seat } = await lockSeat(work, seekerId, eventId);
  const code = seat && seat.status !== 'cancelled' ? 'ALREADY_BOOKED' : bookingRefusal(event, work.now());
  if (code) throw refusal(code);
  await countSeat(work, event, seekerId, 1);
  const booked = { status: 'booked' as const, createdAt: work.now() };
  return only(
    await work.db
      .insert(bookings)
      .values({ ...booked, eventId, seekerId, ticketCode: readableCode(6) })
      .onConflictDoUpdate({ target: [bookings.seekerId, bookings.eventId], set: booked })
      .returning(),
  );
}

export async function cancelBooking(work: Work, seekerId: string, eventId: string) {
  const { event, seat } = await lockSeat(work, seekerId, eventId);
  if (!seat || seat.status === 'cancelled') return found(seat);
  requireChangeable(work, event);
  await countSeat(work, event, seekerId, -1);
  return only(
    await work.db.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.id, seat.id)).returning(),
  );
}

export async function freeFutureSeats(work: Work, seekerId: string): Promise<void> {
  const seats = await work.db
    .select({ eventId: events.id })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(and(eq(bookings.seekerId, seekerId), holdsSeat, gt(events.startsAt, work.now())))
    .orderBy(events.id);
  for (const { eventId } of seats) await cancelBooking(work, seekerId, eventId);
}
