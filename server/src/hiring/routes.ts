import { interviews } from '../db/hiring';
import { transact } from '../platform/context';
import { createOnce } from '../platform/database/create-once';
import { route } from '../platform/http/routes';
import { eventCalendar, interviewCalendar } from './calendar';
import { readFunnel } from './funnel';
import { findInterview, listInterviews, nextInterviews } from './interview-lists';
import { cancelInterview, chooseSlot, proposeInterview } from './interviews';
import { setHiring } from './stages';

export const hiringRoutes = [
  route('PUT /scouts/:id/hiring', ({ context, actor, params, body }) =>
    transact(context, (tx) => setHiring(tx, actor, params.id, body)),
  ),
  route('GET /company/funnel', ({ context, actor }) => readFunnel(context, actor.companyId)),

  route('GET /scouts/:id/interviews', ({ context, actor, params, query }) =>
    listInterviews(context, actor, params.id, query),
  ),
  route('POST /scouts/:id/interviews', ({ context, actor, params, body: { clientId, ...values } }) =>
    createOnce(context, {
      table: interviews,
      userId: actor.userId,
      clientId,
      create: (id) => transact(context, (tx) => proposeInterview(tx, actor, params.id, { ...values, id })),
      repeat: (id) => findInterview(context, actor, id),
    }),
  ),
  route('POST /interviews/:id/choose', ({ context, actor, params, body }) =>
    transact(context, (tx) => chooseSlot(tx, actor, params.id, body.startsAt)),
  ),
  route('POST /interviews/:id/cancel', ({ context, actor, params }) =>
    transact(context, (tx) => cancelInterview(tx, actor, params.id)),
  ),
  route('GET /me/next-interviews', ({ context, actor }) => nextInterviews(context, actor)),
  route('GET /interviews/:id/calendar', ({ context, actor, params, query }) =>
    interviewCalendar(context, actor, params.id, query),
  ),
  route('GET /events/:id/calendar', ({ context, actor, params, query }) =>
    eventCalendar(context, actor, params.id, query),
  ),
];
