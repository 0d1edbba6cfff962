import { and, desc, eq, lt } from 'drizzle-orm';
import { positions } from '../db/positions';
import { transact } from '../platform/context';
import { createOnce } from '../platform/database/create-once';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { createPosition, deletePosition, editPosition } from './positions';

export const positionRoutes = [
  route('GET /company/positions', ({ context, actor, query }) =>
    newestFirst(
      query,
      ({ before, limit }) =>
        context.db
          .select()
          .from(positions)
          .where(and(eq(positions.companyId, actor.companyId), lt(positions.ordinal, before)))
          .orderBy(desc(positions.ordinal))
          .limit(limit),
      (row) => row,
    ),
  ),
  route(
    'POST /company/positions',
    ({ context, actor: { userId, companyId }, body: { clientId, ...input } }) =>
      createOnce(context, {
        table: positions,
        userId,
        clientId,
        create: (id) => transact(context, (tx) => createPosition(tx, companyId, id, input)),
        repeat: (id) => transact(context, (tx) => editPosition(tx, companyId, id, input)),
      }),
  ),
  route('PUT /company/positions/:id', ({ context, actor, params, body }) =>
    transact(context, (tx) => editPosition(tx, actor.companyId, params.id, body)),
  ),
  route('DELETE /company/positions/:id', ({ context, actor, params }) =>
    transact(context, (tx) => deletePosition(tx, actor.companyId, params.id)),
  ),
];
