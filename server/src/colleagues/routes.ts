import { and, desc, eq, lt } from 'drizzle-orm';
import { users } from '../db/accounts';
import { transact } from '../platform/context';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { createInvite, removeMember } from './membership';

export const colleagueRoutes = [
  route('POST /company/invites', ({ context, actor }) => transact(context, (tx) => createInvite(tx, actor))),
  route('GET /company/members', ({ context, actor, query }) =>
    newestFirst(
      query,
      ({ before, limit }) =>
        context.db
          .select()
          .from(users)
          .where(and(eq(users.companyId, actor.companyId), lt(users.ordinal, before)))
          .orderBy(desc(users.ordinal))
          .limit(limit),
      (row) => ({
        id: row.id,
        name: row.recruiterName,
        joinedAt: row.joinedCompanyAt ?? row.createdAt,
        isMe: row.id === actor.userId,
        deletionRequested: row.deletionRequestedAt !== null,
      }),
    ),
  ),
  route('DELETE /company/members/:id', ({ context, actor, params }) =>
    transact(context, (tx) => removeMember(tx, actor, params.id)),
  ),
];
