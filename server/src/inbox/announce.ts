import type { Topic } from '@job-scouting/contract/changes';
import { and, count, not } from 'drizzle-orm';
import { inboxMessages } from '../db/inbox';
import type { Context } from '../platform/context';
import { isInList, prepared } from '../platform/database/queries';
import { changed, rooms } from '../platform/realtime/announcements';

const unreadCounts = prepared((db) =>
  db
    .select({ userId: inboxMessages.userId, unread: count() })
    .from(inboxMessages)
    .where(and(isInList(inboxMessages.userId, 'userIds'), not(inboxMessages.read)))
    .groupBy(inboxMessages.userId),
);

/** Each owner gets their new count with the event, so that no app has to ask for it. */
async function announceInboxes(context: Context, readIdsByUser: Map<string, string[]>, ...topics: Topic[]) {
  if (readIdsByUser.size === 0) return;
  const counts = await unreadCounts(context.db).execute({ userIds: [...readIdsByUser.keys()] });
  const unread = new Map(counts.map((row) => [row.userId, row.unread]));
  for (const [userId, readIds] of readIdsByUser) {
    const patch = { patch: 'inbox', unreadInbox: unread.get(userId) ?? 0, readIds } as const;
    context.announce(changed(rooms.user(userId), ...topics, patch));
  }
}

export function announceNewNotices(context: Context, notices: { userId: string }[]) {
  return announceInboxes(context, new Map(notices.map(({ userId }) => [userId, []])), 'notices');
}

export function announceReadNotices(context: Context, notices: { id: string; userId: string }[]) {
  const readIds = new Map<string, string[]>(notices.map(({ userId }) => [userId, []]));
  for (const { id, userId } of notices) readIds.get(userId)?.push(id);
  return announceInboxes(context, readIds);
}
