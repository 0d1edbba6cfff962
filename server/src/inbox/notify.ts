import {
  inboxMessage,
  type InboxKind,
  type InboxTarget,
  type NotificationToggles,
} from '@job-scouting/contract/inbox';
import { shift } from '@job-scouting/contract/time';
import { eq, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { NEXT_ORDINAL } from '../db/columns';
import { inboxMessages } from '../db/inbox';
import { changed, emit, rooms } from '../platform/announcements';
import type { Work } from '../platform/context';

export interface Notice {
  kind: InboxKind;
  title: string;
  url?: string;
  target?: InboxTarget;
  targetId?: string;
  /** The toggle that can stop its push. */
  toggle?: keyof NotificationToggles;
  /** Replaces the receiver's earlier notice on this subject. */
  subject?: string;
  /** A replacement is not pushed for this long after the last push. */
  quietFor?: number;
}

const ROWS_PER_INSERT = 1000;

/** One array parameter, since a statement takes fewer parameters than an event takes guests. */
const isAmong = (userIds: string[]) => sql`${users.id} = any(${sql.param(userIds)}::uuid[])`;

export async function notify(work: Work, to: { userIds: string[] } | { companyId: string }, notice: Notice) {
  const { toggle, quietFor = 0, ...content } = notice;
  const now = work.now();
  const receivers = await work.db
    .select({ id: users.id, toggles: users.notifications })
    .from(users)
    .where('companyId' in to ? eq(users.companyId, to.companyId) : isAmong(to.userIds))
    .orderBy(users.id);
  const muted = new Set(receivers.filter(({ toggles }) => toggle && !toggles[toggle]).map(({ id }) => id));
  const pushDue = sql`${inboxMessages.pushedAt} <= ${shift(now, -quietFor)}`;
  const pushedAt = sql`case when ${pushDue} then excluded.pushed_at else ${inboxMessages.pushedAt} end`;

  for (let start = 0; start < receivers.length; start += ROWS_PER_INSERT) {
    const batch = receivers.slice(start, start + ROWS_PER_INSERT);
    const stored = await work.db
      .insert(inboxMessages)
      .values(batch.map(({ id }) => ({ ...content, userId: id, createdAt: now, pushedAt: now })))
      .onConflictDoUpdate({
        target: [inboxMessages.userId, inboxMessages.subject],
        set: { title: content.title, ordinal: NEXT_ORDINAL, read: false, createdAt: now, pushDue, pushedAt },
      })
      .returning();
    for (const row of stored) {
      if (row.pushDue && !muted.has(row.userId))
        work.announce(emit(rooms.user(row.userId), 'inbox:new', inboxMessage.parse(row)));
    }
    work.announce(
      changed(
        stored.map(({ userId }) => rooms.user(userId)),
        'inbox',
      ),
    );
  }
}
