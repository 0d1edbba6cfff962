import { and, desc, eq, getTableColumns, lt, not, sql } from 'drizzle-orm';
import { pushTokens, users } from '../db/accounts';
import { inboxMessages } from '../db/inbox';
import { changed, rooms } from '../platform/realtime/announcements';
import { limitParam, param, prepared } from '../platform/database/queries';
import { found, only } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { announceReadNotices } from './announce';
import { withTitle } from './notices';

const { subject, pushedAt, pushDue, ...shownColumns } = getTableColumns(inboxMessages);

const inboxPage = prepared((db) =>
  db
    .select(shownColumns)
    .from(inboxMessages)
    .where(and(eq(inboxMessages.userId, param('userId')), lt(inboxMessages.ordinal, param('before'))))
    .orderBy(desc(inboxMessages.ordinal))
    .limit(limitParam),
);

export const inboxRoutes = [
  route('GET /inbox', ({ context, actor, query }) =>
    newestFirst(
      query,
      ({ before, limit }) => inboxPage(context.db).execute({ limit, before, userId: actor.userId }),
      withTitle,
    ),
  ),
  route('POST /inbox/read', async ({ context, actor }) => {
    const unread = and(eq(inboxMessages.userId, actor.userId), not(inboxMessages.read));
    await context.db.update(inboxMessages).set({ read: true }).where(unread);
    context.announce(changed(rooms.user(actor.userId), 'inbox'));
  }),
  route('POST /inbox/:id/read', async ({ context, actor, params }) => {
    const mine = and(eq(inboxMessages.id, params.id), eq(inboxMessages.userId, actor.userId));
    const [row] = await context.db.update(inboxMessages).set({ read: true }).where(mine).returning();
    const notice = withTitle(found(row));
    await announceReadNotices(context, [notice]);
    return notice;
  }),
  route(
    'GET /me/notifications',
    async ({ context, actor }) =>
      only(await context.db.select().from(users).where(eq(users.id, actor.userId))).notifications,
  ),
  route('PUT /me/notifications', async ({ context, actor, body }) => {
    const notifications = sql`${users.notifications} || ${JSON.stringify(body)}::text::jsonb`;
    const rows = await context.db
      .update(users)
      .set({ notifications })
      .where(eq(users.id, actor.userId))
      .returning();
    context.announce(changed(rooms.user(actor.userId), 'me'));
    return only(rows).notifications;
  }),
  route('POST /push-tokens', async ({ context, actor: { sessionId, userId }, body }) => {
    await context.db
      .insert(pushTokens)
      .values({ ...body, sessionId, userId })
      .onConflictDoUpdate({ target: pushTokens.sessionId, set: body });
  }),
];
