import { one } from '@job-scouting/contract/changes';
import { bookingRefusal } from '@job-scouting/contract/event-rules';
import { and, eq, gt } from 'drizzle-orm';
import { bookings, events, type EventRow } from '../db/events';
import { lockOwnProfile } from '../disclosure/seekers';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { readableCode } from '../platform/access/secrets';
import { lockEvents, requireChangeable } from './changing';
import { holdsSeat } from './reading';

async function lockSeat(tx: Transaction, seekerId: string, eventId: string) {
  const [event] = await lockEvents(tx, and(eq(events.id, eventId), eq(events.wasPublished, true)));
  const [seat] = await tx.db
    .select()
    .from(bookings)
    .where(and(eq(bookings.eventId, eventId), eq(bookings.seekerId, seekerId)));
  return { event: found(event), seat };
}

async function countSeat(tx: Transaction, event: EventRow, seekerId: string, change: 1 | -1): Promise<void> {
  await tx.db
    .update(events)
    .set({ bookedCount: event.bookedCount + change })
    .where(eq(events.id, event.id));
  tx.announce(changed([rooms.user(seekerId), rooms.company(event.companyId)], one('events', event.id)));
}

export async function book(tx: Transaction, seekerId: string, eventId: string) {
  await lockOwnProfile(tx, seekerId);
  const { event, seat } = await lockSeat(tx, seekerId, eventId);
  const code = seat && seat.status !== 'cancelled' ? 'ALREADY_BOOKED' : bookingRefusal(event, tx.now());
  if (code) throw refusal(code);
  await countSeat(tx, event, seekerId, 1);
  const booked = { status: 'booked' as const, createdAt: tx.now() };
  return only(
    await tx.db
      .insert(bookings)
      .values({ ...booked, eventId, seekerId, ticketCode: readableCode(6) })
      .onConflictDoUpdate({ target: [bookings.seekerId, bookings.eventId], set: booked })
      .returning(),
  );
}

export async function cancelBooking(tx: Transaction, seekerId: string, eventId: string) {
  const { event, seat } = await lockSeat(tx, seekerId, eventId);
  if (!seat || seat.status === 'cancelled') return found(seat);
  requireChangeable(tx, event);
  await countSeat(tx, event, seekerId, -1);
  return only(
    await tx.db.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.id, seat.id)).returning(),
  );
}

export async function freeFutureSeats(tx: Transaction, seekerId: string): Promise<void> {
  const seats = await tx.db
    .select({ eventId: events.id })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(and(eq(bookings.seekerId, seekerId), holdsSeat, gt(events.startsAt, tx.now())))
    .orderBy(events.id);
  for (const { eventId } of seats) await cancelBooking(tx, seekerId, eventId);
}
