import { roleChoice, signedIn, signInInput, user } from '@job-scouting/contract/accounts';
import { eq } from 'drizzle-orm';
import { sessions } from '../db/accounts';
import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { revokeSessions } from '../platform/access/sessions';
import { chooseRole } from './roles';
import { tradeCode } from './sign-in';

export const accountRoutes = [
  route(
    'POST /auth/social',
    { summary: 'Trade a sign-in code for a token', access: 'public', body: signInInput, reply: signedIn },
    ({ context, body }) => tradeCode(context, body),
  ),
  route('GET /me', { summary: 'Your account', access: 'account', reply: user }, ({ actor }) => ({
    ...actor,
    id: actor.userId,
  })),
  route(
    'POST /me/role',
    { summary: 'Choose your role, for good', access: 'account', body: roleChoice, reply: user },
    ({ context, actor, body }) => transact(context, (tx) => chooseRole(tx, actor.userId, body)),
  ),
  route(
    'POST /auth/sign-out',
    {
      summary: 'Revoke this token, its sockets and its push token',
      access: 'account',
      reply: 'nothing',
      whileDeleting: true,
    },
    ({ context, actor }) => revokeSessions(context, eq(sessions.id, actor.sessionId)),
  ),
];
