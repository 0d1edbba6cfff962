import { booking, event, eventInput, eventQuery, ticket, ticketQuery } from '@job-scouting/contract/events';
import { idParams, pageOf, pageQuery } from '@job-scouting/contract/fields';
import type { EventRow } from '../db/events';
import type { Recruiter } from '../platform/access/actors';
import { transact, type Context, type Transaction } from '../platform/context';
import { route } from '../platform/http/routes';
import { listTickets, markAttendance } from './attendance';
import { book, cancelBooking } from './booking';
import { cancelEvent, createEvent, editEvent, lockOwnEvent, publishEvent } from './hosting';
import { listBookings, listEvents, listOwnEvents, readEvent } from './reading';

function changeEvent(
  context: Context,
  actor: Recruiter,
  id: string,
  change: (tx: Transaction, event: EventRow) => Promise<void>,
) {
  return transact(context, async (tx) => {
    await change(tx, await lockOwnEvent(tx, actor.companyId, id));
    return readEvent(tx, actor, id);
  });
}

function seatRoute(method: 'POST' | 'DELETE', summary: string, change: typeof book) {
  return route(
    `${method} /events/:id/book`,
    { summary, access: 'seeker', params: idParams, reply: booking },
    ({ context, actor, params }) =>
      transact(context, async (tx) => ({
        ...(await change(tx, actor.userId, params.id)),
        seekerId: actor.userId,
        event: await readEvent(tx, actor, params.id),
      })),
  );
}

function attendanceRoute(method: 'POST' | 'DELETE', summary: string, status: 'attended' | 'booked') {
  return route(
    `${method} /bookings/:id/attend`,
    { summary, access: 'recruiter', params: idParams, reply: ticket },
    ({ context, actor, params }) => markAttendance(context, actor, params.id, status),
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
      transact(context, async (tx) => readEvent(tx, actor, await createEvent(tx, actor.companyId, body))),
  ),
  route(
    'PUT /events/:id',
    { summary: 'Edit an event', access: 'recruiter', params: idParams, body: eventInput, reply: event },
    ({ context, actor, params, body }) =>
      changeEvent(context, actor, params.id, (tx, row) => editEvent(tx, row, body)),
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
      query: ticketQuery,
      reply: pageOf(ticket),
    },
    ({ context, actor, params, query }) => listTickets(context, actor, params.id, query),
  ),
  attendanceRoute('POST', 'Mark a ticket as attended', 'attended'),
  attendanceRoute('DELETE', 'Take back a mark of attendance', 'booked'),
];
