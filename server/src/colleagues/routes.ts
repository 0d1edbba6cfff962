import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { listMembers } from './members';
import { createInvite, removeMember } from './membership';

export const colleagueRoutes = [
  route('POST /company/invites', ({ context, actor }) => transact(context, (tx) => createInvite(tx, actor))),
  route('GET /company/members', async ({ context, actor, query }) => {
    const page = await listMembers(context, actor.companyId, query);
    const items = page.items.map((member) => ({
      ...member,
      isMe: member.id === actor.userId,
      deletionRequested: member.deletionRequestedAt !== null,
    }));
    return { ...page, items };
  }),
  route('DELETE /company/members/:id', ({ context, actor, params }) =>
    transact(context, (tx) => removeMember(tx, actor, params.id)),
  ),
];
