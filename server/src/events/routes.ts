import { booking, event, eventInput, eventQuery, ticket } from '@job-scouting/contract/events';
import { idParams, pageOf, pageQuery } from '@job-scouting/contract/fields';
import { and, desc, eq, lt } from 'drizzle-orm';
import { bookings, events, type EventRow } from '../db/events';
import type { Recruiter } from '../platform/actors';
import { changed, rooms } from '../platform/announcements';
import { transact, type Context, type Work } from '../platform/context';
import { found, notFound, refusal } from '../platform/errors';
import { newestFirst } from '../platform/paging';
import { route } from '../platform/routes';
import { book, cancelBooking } from './booking';
import { cancelEvent, createEvent, editEvent, lockOwnEvent, publishEvent } from './hosting';
import { holdsSeat, listBookings, listEvents, listOwnEvents, readEvent } from './reading';

function changeEvent(
  context: Context,
  actor: Recruiter,
  id: string,
  change: (work: Work, event: EventRow) => Promise<void>,
) {
  return transact(context, async (work) => {
    await change(work, await lockOwnEvent(work, actor.companyId, id));
    return readEvent(work, actor, id);
  });
}

function seatRoute(method: 'POST' | 'DELETE', summary: string, change: typeof book) {
  return route(
    `${method} /events/:id/book`,
    { summary, access: 'seeker', params: idParams, reply: booking },
    ({ context, actor, params }) =>
      transact(context, async (work) => ({
        ...(await change(work, actor.userId, params.id)),
        event: await readEvent(work, actor, params.id),
      })),
  );
}

export const eventRoutes = [
  route(
    'GET /events',
    { summary: 'Upcoming events', access: 'party', query: eventQuery, reply: pageOf(event) },
    ({ context, actor, query }) => listEvents(context, actor, query),
  ),
  route(
    'GET /events/:id',
    { summary: 'One event', access: 'party', params: idParams, reply: event },
    ({ context, actor, params }) => readEvent(context, actor, params.id),
  ),
  seatRoute('POST', 'Book a seat', book),
  seatRoute('DELETE', 'Give up a seat', cancelBooking),
  route(
    'GET /me/bookings',
    { summary: 'Seats that you hold', access: 'seeker', query: pageQuery, reply: pageOf(booking) },
    ({ context, actor, query }) => listBookings(context, actor, query),
  ),
  route(
    'GET /company/events',
    { summary: "Your company's events", access: 'recruiter', query: pageQuery, reply: pageOf(event) },
    ({ context, actor, query }) => listOwnEvents(context, actor, query),
  ),
  route(
    'POST /events',
    { summary: 'Draft an event', access: 'recruiter', body: eventInput, reply: event },
    ({ context, actor, body }) =>
      transact(context, async (work) =>
        readEvent(work, actor, await createEvent(work, actor.companyId, body)),
      ),
  ),
  route(
    'PUT /events/:id',
    { summary: 'Edit an event', access: 'recruiter', params: idParams, body: eventInput, reply: event },
    ({ context, actor, params, body }) =>
      changeEvent(context, actor, params.id, (work, row) => editEvent(work, row, body)),
  ),
  route(
    'POST /events/:id/publish',
    { summary: 'Publish an event', access: 'recruiter', params: idParams, reply: event },
    ({ context, actor, params }) => changeEvent(context, actor, params.id, publishEvent),
  ),
  route(
    'POST /events/:id/cancel',
    { summary: 'Cancel an event and its bookings', access: 'recruiter', params: idParams, reply: event },
    ({ context, actor, params }) => changeEvent(context, actor, params.id, cancelEvent),
  ),
  route(
    'GET /events/:id/bookings',
    {
      summary: 'Attendees, as ticket codes',
      access: 'recruiter',
      params: idParams,
      query: pageQuery,
      reply: pageOf(ticket),
    },
    async ({ context, actor, params, query }) => {
      if ((await readEvent(context, actor, params.id)).companyId !== actor.companyId) throw notFound();
      return newestFirst(
        query,
        ({ before, limit }) =>
          context.db
            .select()
            .from(bookings)
            .where(and(eq(bookings.eventId, params.id), lt(bookings.ordinal, before)))
            .orderBy(desc(bookings.ordinal))
            .limit(limit),
        (row) => row,
      );
    },
  ),
  route(
    'POST /bookings/:id/attend',
    { summary: 'Mark a ticket as attended', access: 'recruiter', params: idParams, reply: ticket },
    async ({ context, actor, params }) => {
      const [hosted] = await context.db
        .select({ id: bookings.id })
        .from(bookings)
        .innerJoin(events, eq(events.id, bookings.eventId))
        .where(and(eq(bookings.id, params.id), eq(events.companyId, actor.companyId)));
      const [row] = await context.db
        .update(bookings)
        .set({ status: 'attended' })
        .where(and(eq(bookings.id, found(hosted).id), holdsSeat))
        .returning();
      if (!row) throw refusal('BOOKING_CANCELLED');
      context.announce(changed(rooms.company(actor.companyId), 'events'));
      return row;
    },
  ),
];
