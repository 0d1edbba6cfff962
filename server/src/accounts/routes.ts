import { eq } from 'drizzle-orm';
import { sessions } from '../db/accounts';
import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { revokeSessions } from '../platform/access/sessions';
import { findNamesakes } from './namesakes';
import { chooseRole } from './roles';
import { tradeCode } from './sign-in';

export const accountRoutes = [
  route('POST /auth/social', ({ context, body }) => tradeCode(context, body)),
  route('GET /me', ({ actor }) => ({
    ...actor,
    id: actor.userId,
  })),
  route('POST /me/role', ({ context, actor, body }) =>
    transact(context, (tx) => chooseRole(tx, actor.userId, body)),
  ),
  route('GET /namesakes', async ({ context, query }) => ({
    items: await findNamesakes(context, query.name),
    nextCursor: null,
  })),
  route('POST /auth/sign-out', ({ context, actor, body }) =>
    revokeSessions(
      context,
      body?.everywhere ? eq(sessions.userId, actor.userId) : eq(sessions.id, actor.sessionId),
    ),
  ),
];
