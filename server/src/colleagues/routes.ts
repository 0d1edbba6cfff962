import { invite, member } from '@job-scouting/contract/accounts';
import { idParams, pageOf, pageQuery } from '@job-scouting/contract/fields';
import { and, desc, eq, lt } from 'drizzle-orm';
import { users } from '../db/accounts';
import { transact } from '../platform/context';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { createInvite, removeMember } from './membership';

export const colleagueRoutes = [
  route(
    'POST /company/invites',
    { summary: 'A single-use invite for a colleague', access: 'recruiter', reply: invite },
    ({ context, actor }) => transact(context, (tx) => createInvite(tx, actor)),
  ),
  route(
    'GET /company/members',
    { summary: "Your company's recruiters", access: 'recruiter', query: pageQuery, reply: pageOf(member) },
    ({ context, actor, query }) =>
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
        }),
      ),
  ),
  route(
    'DELETE /company/members/:id',
    { summary: 'Remove a recruiter, or leave', access: 'recruiter', params: idParams, reply: 'nothing' },
    ({ context, actor, params }) => transact(context, (tx) => removeMember(tx, actor, params.id)),
  ),
];
