import { LIMITS } from '@job-scouting/contract/limits';
import type { Pushes } from '@job-scouting/contract/push';
import { MINUTE, shift } from '@job-scouting/contract/time';
import { and, desc, eq, gte, inArray, lt, not, or } from 'drizzle-orm';
import { users } from '../db/accounts';
import { inboxMessages } from '../db/inbox';
import { NOTICES, withTitle, type NoticeDefinition } from '../inbox/notices';
import type { Context } from '../platform/context';
import { only } from '../platform/errors';

/** A notice is dated before its transaction commits, so each call looks back over the last one's end. */
const OVERLAP = 2 * MINUTE;

/** The types of notice that the account's toggles let through. */
export async function wantedTypes({ db }: Context, userId: string): Promise<string[]> {
  const rows = await db.select({ toggles: users.notifications }).from(users).where(eq(users.id, userId));
  const { toggles } = only(rows);
  return Object.entries<NoticeDefinition>(NOTICES).flatMap(([type, { toggle }]) =>
    !toggle || toggles[toggle] ? type : [],
  );
}

export async function listPushes(
  context: Context,
  userId: string,
  since: string | undefined,
): Promise<Pushes> {
  const now = context.now();
  // One that was replaced without a push still has its earlier push to deliver.
  const wasPushed = or(inboxMessages.pushDue, lt(inboxMessages.pushedAt, inboxMessages.createdAt));
  const rows = await context.db
    .select()
    .from(inboxMessages)
    .where(
      and(
        eq(inboxMessages.userId, userId),
        not(inboxMessages.read),
        wasPushed,
        inArray(inboxMessages.type, await wantedTypes(context, userId)),
        since ? gte(inboxMessages.pushedAt, since) : undefined,
      ),
    )
    .orderBy(desc(inboxMessages.ordinal))
    .limit(LIMITS.largestPage);
  return {
    items: rows.reverse().map((row) => ({ ...withTitle(row), createdAt: row.pushedAt })),
    since: shift(now, -OVERLAP),
  };
}
