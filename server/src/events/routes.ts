import type { EventRow } from '../db/events';
import type { Recruiter } from '../platform/access/actors';
import { transact, type Context, type Transaction } from '../platform/context';
import { route, type Handler } from '../platform/http/routes';
import { listTickets, markAttendance } from './attendance';
import { book, cancelBooking } from './booking';
import { cancelOwnEvent } from './cancelling';
import { lockOwnEvent } from './changing';
import { createEvent, editEvent, publishEvent } from './hosting';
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

function changingSeat(change: typeof book): Handler<`${'POST' | 'DELETE'} /events/:id/book`> {
  return ({ context, actor, params }) =>
    transact(context, async (tx) => ({
      ...(await change(tx, actor.userId, params.id)),
      seekerId: actor.userId,
      event: await readEvent(tx, actor, params.id),
    }));
}

export const eventRoutes = [
  route('GET /events', ({ context, actor, query }) => listEvents(context, actor, query)),
  route('GET /events/:id', ({ context, actor, params }) => readEvent(context, actor, params.id)),
  route('POST /events/:id/book', changingSeat(book)),
  route('DELETE /events/:id/book', changingSeat(cancelBooking)),
  route('GET /me/bookings', ({ context, actor, query }) => listBookings(context, actor, query)),
  route('GET /company/events', ({ context, actor, query }) => listOwnEvents(context, actor, query)),
  route('POST /events', ({ context, actor, body }) =>
    transact(context, async (tx) => readEvent(tx, actor, await createEvent(tx, actor.companyId, body))),
  ),
  route('PUT /events/:id', ({ context, actor, params, body }) =>
    changeEvent(context, actor, params.id, (tx, row) => editEvent(tx, row, body)),
  ),
  route('POST /events/:id/publish', ({ context, actor, params }) =>
    changeEvent(context, actor, params.id, publishEvent),
  ),
  route('POST /events/:id/cancel', ({ context, actor, params }) =>
    changeEvent(context, actor, params.id, cancelOwnEvent),
  ),
  route('GET /events/:id/bookings', ({ context, actor, params, query }) =>
    listTickets(context, actor, params.id, query),
  ),
  route('POST /bookings/:id/attend', ({ context, actor, params }) =>
    markAttendance(context, actor, params.id, 'attended'),
  ),
  route('DELETE /bookings/:id/attend', ({ context, actor, params }) =>
    markAttendance(context, actor, params.id, 'booked'),
  ),
];
