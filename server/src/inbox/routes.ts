import { idParams, pageOf, pageQuery } from '@job-scouting/contract/fields';
import { inboxMessage, notificationToggles, pushTokenInput } from '@job-scouting/contract/inbox';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { pushTokens, users } from '../db/accounts';
import { inboxMessages } from '../db/inbox';
import { changed, rooms } from '../platform/realtime/announcements';
import { inlineLimit, param, prepared } from '../platform/database/queries';
import { found, only } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';

const { subject, pushedAt, pushDue, ...shownColumns } = getTableColumns(inboxMessages);

const inboxPage = prepared((db, limit: number) =>
  db
    .select(shownColumns)
    .from(inboxMessages)
    .where(and(eq(inboxMessages.userId, param('userId')), lt(inboxMessages.ordinal, param('before'))))
    .orderBy(desc(inboxMessages.ordinal))
    .limit(inlineLimit(limit)),
);

export const inboxRoutes = [
  route(
    'GET /inbox',
    { summary: 'Notices, newest first', access: 'account', query: pageQuery, reply: pageOf(inboxMessage) },
    ({ context, actor, query }) =>
      newestFirst(
        query,
        ({ before, limit }) => inboxPage(context.db, limit).execute({ before, userId: actor.userId }),
        (row) => row,
      ),
  ),
  route(
    'POST /inbox/:id/read',
    {
      summary: 'Mark a notice read',
      access: 'account',
      params: idParams,
      reply: inboxMessage,
      whileDeleting: true,
    },
    async ({ context, actor, params }) => {
      const mine = and(eq(inboxMessages.id, params.id), eq(inboxMessages.userId, actor.userId));
      const [row] = await context.db.update(inboxMessages).set({ read: true }).where(mine).returning();
      if (row) context.announce(changed(rooms.user(actor.userId), 'inbox'));
      return found(row);
    },
  ),
  route(
    'GET /me/notifications',
    { summary: 'Which notices are pushed', access: 'account', reply: notificationToggles },
    async ({ context, actor }) =>
      only(await context.db.select().from(users).where(eq(users.id, actor.userId))).notifications,
  ),
  route(
    'PUT /me/notifications',
    {
      summary: 'Choose which notices are pushed',
      access: 'account',
      body: notificationToggles.partial(),
      reply: notificationToggles,
    },
    async ({ context, actor, body }) => {
      const notifications = sql`${users.notifications} || ${JSON.stringify(body)}::text::jsonb`;
      const rows = await context.db
        .update(users)
        .set({ notifications })
        .where(eq(users.id, actor.userId))
        .returning();
      context.announce(changed(rooms.user(actor.userId), 'me'));
      return only(rows).notifications;
    },
  ),
  route(
    'POST /push-tokens',
    { summary: "Record this device's push token", access: 'account', body: pushTokenInput, reply: 'nothing' },
    async ({ context, actor: { sessionId, userId }, body }) => {
      await context.db
        .insert(pushTokens)
        .values({ ...body, sessionId, userId })
        .onConflictDoUpdate({ target: pushTokens.sessionId, set: body });
    },
  ),
];
