import { reports } from '../db/reports';
import { transact } from '../platform/context';
import { createOnce } from '../platform/database/create-once';
import { route } from '../platform/http/routes';
import { fileReport } from './filing';
import { listReports } from './listing';
import { resolveReport } from './resolving';

export const reportRoutes = [
  route('POST /reports', ({ context, actor, body }) =>
    createOnce(context, {
      table: reports,
      userId: actor.userId,
      clientId: body.clientId,
      create: (id) => fileReport(context, actor, id, body),
      repeat: async () => {},
    }),
  ),
  route('GET /operator/reports', ({ context, query }) => listReports(context, query)),
  route('POST /operator/reports/:id/resolve', ({ context, actor, params, body }) =>
    transact(context, (tx) => resolveReport(tx, actor.userId, params.id, body)),
  ),
];
