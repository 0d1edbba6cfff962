import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { users } from '../db/accounts';
import { inboxMessages } from '../db/inbox';
import type { Context } from '../platform/context';
import { announceReadNotices } from './announce';

/** The notices of all of a company's recruiters. */
export function isForCompany(companyId: string): SQL {
  return sql`${inboxMessages.userId} in (select ${users.id} from ${users} where ${eq(users.companyId, companyId)})`;
}

export async function markNoticesRead(context: Context, which: SQL | undefined): Promise<void> {
  const marked = await context.db
    .update(inboxMessages)
    .set({ read: true })
    .where(and(not(inboxMessages.read), which))
    .returning({ id: inboxMessages.id, userId: inboxMessages.userId });
  await announceReadNotices(context, marked);
}
