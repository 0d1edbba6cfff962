import { and, not, type SQL } from 'drizzle-orm';
import { inboxMessages } from '../db/inbox';
import type { Context } from '../platform/context';
import { announceReadNotices } from './announce';

export async function markNoticesRead(context: Context, which: SQL | undefined): Promise<void> {
  const marked = await context.db
    .update(inboxMessages)
    .set({ read: true })
    .where(and(not(inboxMessages.read), which))
    .returning({ id: inboxMessages.id, userId: inboxMessages.userId });
  await announceReadNotices(context, marked);
}
