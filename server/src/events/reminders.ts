import { REMINDER_LEAD } from '@job-scouting/contract/event-rules';
import { shift } from '@job-scouting/contract/time';
import { and, eq, gt, inArray, lte, not } from 'drizzle-orm';
import { bookings, events } from '../db/events';
import { hasBlocked } from '../disclosure/gate';
import { notify } from '../inbox/notify';
import type { Transaction } from '../platform/context';
import { inBatches, type Job } from '../platform/jobs';
import { holdsSeat } from './reading';

/**
 * The event is locked too, so one that is being moved is not reminded of at its old time. It comes first, or a
 * process that skips the event would still lock its seats away from the one that has it.
 */
function claimDueSeats({ db, now }: Transaction, size: number) {
  return db
    .select({
      id: bookings.id,
      seekerId: bookings.seekerId,
      eventId: events.id,
      title: events.title,
      blocked: hasBlocked(bookings.seekerId, events.companyId),
    })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(
      and(
        eq(events.status, 'published'),
        holdsSeat,
        not(bookings.reminded),
        gt(events.startsAt, now()),
        lte(events.startsAt, shift(now(), REMINDER_LEAD)),
      ),
    )
    .limit(size)
    .for('no key update', { of: [events, bookings], skipLocked: true });
}

/** Takes whatever is due, so a reminder still goes out after the server was down at its minute. */
export const remindGuests: Job = (context) =>
  inBatches(context, async (tx, size) => {
    const due = await claimDueSeats(tx, size);
    const bookingIds = due.map(({ id }) => id);
    await tx.db.update(bookings).set({ reminded: true }).where(inArray(bookings.id, bookingIds));
    for (const [eventId, title] of new Map(due.map((seat) => [seat.eventId, seat.title]))) {
      const userIds = due.flatMap(
        (seat) => (seat.eventId === eventId && !seat.blocked && seat.seekerId) || [],
      );
      await notify(tx, { userIds }, 'eventReminder', {
        values: { event: title },
        targetId: eventId,
        subject: `reminder:${eventId}`,
        quietFor: REMINDER_LEAD,
      });
    }
    return due.length;
  });
