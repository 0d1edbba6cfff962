import { interviews, seekerNotes } from '../db/hiring';
import { transact } from '../platform/context';
import { createOnce } from '../platform/database/create-once';
import { route } from '../platform/http/routes';
import { eventCalendar, interviewCalendar } from './calendar';
import { readFunnel } from './funnel';
import { findInterview, listInterviews, nextInterviews } from './interview-lists';
import { cancelInterview, chooseSlot, proposeInterview } from './interviews';
import { addNote, deleteNote, editNote, listNotes } from './notes';
import { exportCandidates } from './spreadsheet';
import { setHiring } from './stages';

export const hiringRoutes = [
  route('PUT /scouts/:id/hiring', ({ context, actor, params, body }) =>
    transact(context, (tx) => setHiring(tx, actor, params.id, body)),
  ),
  route('GET /company/funnel', ({ context, actor }) => readFunnel(context, actor.companyId)),
  route('GET /company/candidates.csv', ({ context, actor }) =>
    transact(context, (tx) => exportCandidates(tx, actor)),
  ),

  route('GET /seekers/:publicCode/notes', ({ context, actor, params, query }) =>
    listNotes(context, actor, params.publicCode, query),
  ),
  route('POST /seekers/:publicCode/notes', ({ context, actor, params, body: { clientId, text } }) =>
    createOnce(context, {
      table: seekerNotes,
      userId: actor.userId,
      clientId,
      create: (id) => transact(context, (tx) => addNote(tx, actor, params.publicCode, { id, text })),
      repeat: (id) => editNote(context, actor, id, text),
    }),
  ),
  route('PUT /notes/:id', ({ context, actor, params, body }) =>
    editNote(context, actor, params.id, body.text),
  ),
  route('DELETE /notes/:id', ({ context, actor, params }) => deleteNote(context, actor, params.id)),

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
