import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { fileReport } from './filing';
import { listReports } from './listing';
import { resolveReport } from './resolving';

export const reportRoutes = [
  route('POST /reports', ({ context, actor, body }) => fileReport(context, actor, body)),
  route('GET /operator/reports', ({ context, query }) => listReports(context, query)),
  route('POST /operator/reports/:id/resolve', ({ context, actor, params, body }) =>
    transact(context, (tx) => resolveReport(tx, actor.userId, params.id, body)),
  ),
];
