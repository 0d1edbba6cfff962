import type { EventValues } from '@job-scouting/contract/events';
import { events } from '../db/events';
import type { Recruiter } from '../platform/access/actors';
import { transact, type Context, type Transaction } from '../platform/context';
import { createOnce } from '../platform/database/create-once';
import { route, type Handler } from '../platform/http/routes';
import { listTickets, markAttendance } from './attendance';
import { book, cancelBooking } from './booking';
import { cancelOwnEvent } from './cancelling';
import { createEvent, deleteDraft, editEvent, publishEvent } from './hosting';
import { listBookings, listEvents, listOwnEvents } from './lists';
import { readEvent } from './reading';

function changeEvent(
  context: Context,
  actor: Recruiter,
  id: string,
  change: (tx: Transaction, companyId: string, id: string) => Promise<unknown>,
) {
  return transact(context, async (tx) => {
    await change(tx, actor.companyId, id);
    return readEvent(tx, actor, id);
  });
}

const saveEdit = (context: Context, actor: Recruiter, id: string, input: EventValues) =>
  changeEvent(context, actor, id, (tx) => editEvent(tx, actor.companyId, id, input));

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
  route('POST /events', ({ context, actor, body: { clientId, ...input } }) =>
    createOnce(context, {
      table: events,
      userId: actor.userId,
      clientId,
      create: (id) =>
        changeEvent(context, actor, id, (tx) => createEvent(tx, actor.companyId, { ...input, id })),
      repeat: (id) => saveEdit(context, actor, id, input),
    }),
  ),
  route('PUT /events/:id', ({ context, actor, params, body }) => saveEdit(context, actor, params.id, body)),
  route('DELETE /events/:id', ({ context, actor, params }) =>
    transact(context, (tx) => deleteDraft(tx, actor.companyId, params.id)),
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
