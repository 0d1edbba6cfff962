import { bookingRefusal, REMINDER_LEAD } from '@job-scouting/contract/event-rules';
import { shift } from '@job-scouting/contract/time';
import { and, eq, gt, inArray, lte, not } from 'drizzle-orm';
import { bookings, events, type EventRow } from '../db/events';
import { lockOwnProfile } from '../disclosure/seekers';
import { notify } from '../inbox/notify';
import { changed, rooms } from '../platform/announcements';
import type { Work } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { inBatches, type Job } from '../platform/jobs';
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
  if (found(seat).status === 'cancelled') return found(seat);
  requireChangeable(work, event);
  await countSeat(work, event, seekerId, -1);
  return only(
    await work.db
      .update(bookings)
      .set({ status: 'cancelled' })
      .where(eq(bookings.id, found(seat).id))
      .returning(),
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

/** Takes whatever is due, so a reminder still goes out after the server was down at its minute. */
export const remindGuests: Job = (context) =>
  inBatches(context, async (work, size) => {
    const now = work.now();
    const due = await work.db
      .select({ id: bookings.id, seekerId: bookings.seekerId, eventId: events.id, title: events.title })
      .from(bookings)
      .innerJoin(events, eq(events.id, bookings.eventId))
      .where(
        and(
          eq(events.status, 'published'),
          eq(bookings.status, 'booked'),
          not(bookings.reminded),
          gt(events.startsAt, now),
          lte(events.startsAt, shift(now, REMINDER_LEAD)),
        ),
      )
      .limit(size)
      .for('no key update', { of: bookings, skipLocked: true });
    await work.db
      .update(bookings)
      .set({ reminded: true })
      .where(
        inArray(
          bookings.id,
          due.map(({ id }) => id),
        ),
      );
    for (const { seekerId, eventId, title } of due) {
      if (!seekerId) continue;
      await notify(
        work,
        { userIds: [seekerId] },
        {
          kind: 'eventReminder',
          title: `Within 24 hours: ${title}`,
          target: 'event',
          targetId: eventId,
          toggle: 'events',
        },
      );
    }
    return due.length;
  });
