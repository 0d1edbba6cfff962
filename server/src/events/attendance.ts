import { one } from '@job-scouting/contract/changes';
import { hasDayCome } from '@job-scouting/contract/event-rules';
import type { Ticket, TicketQuery } from '@job-scouting/contract/events';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { bookings, events } from '../db/events';
import type { Recruiter } from '../platform/access/actors';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Context } from '../platform/context';
import { found, notFound, refusal } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { holdsSeat, readEvent } from './reading';

export async function listTickets(context: Context, host: Recruiter, eventId: string, query: TicketQuery) {
  if ((await readEvent(context, host, eventId)).companyId !== host.companyId) throw notFound();
  const matchesCode = query.q ? sql`strpos(${bookings.ticketCode}, ${query.q}) > 0` : undefined;
  return newestFirst(
    query,
    ({ before, limit }) =>
      context.db
        .select()
        .from(bookings)
        .where(and(eq(bookings.eventId, eventId), matchesCode, lt(bookings.ordinal, before)))
        .orderBy(desc(bookings.ordinal))
        .limit(limit),
    (row) => row,
  );
}

export async function markAttendance(
  context: Context,
  host: Recruiter,
  bookingId: string,
  status: Exclude<Ticket['status'], 'cancelled'>,
): Promise<Ticket> {
  const [hosted] = await context.db
    .select({ id: events.id, startsAt: events.startsAt, timeZone: events.timeZone, ticket: bookings.status })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(and(eq(bookings.id, bookingId), eq(events.companyId, host.companyId)));
  const event = found(hosted);
  if (status === 'attended' && event.ticket === 'booked' && !hasDayCome(event, context.now()))
    throw refusal('EVENT_NOT_TODAY');
  const [row] = await context.db
    .update(bookings)
    .set({ status })
    .where(and(eq(bookings.id, bookingId), holdsSeat))
    .returning();
  if (!row) throw refusal('BOOKING_CANCELLED');
  const guest = row.seekerId ? [rooms.user(row.seekerId)] : [];
  context.announce(changed([rooms.company(host.companyId), ...guest], one('events', event.id)));
  return row;
}
