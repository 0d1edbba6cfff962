import {
  inboxMessage,
  type InboxKind,
  type InboxTarget,
  type NotificationToggles,
} from '@job-scouting/contract/inbox';
import { shift } from '@job-scouting/contract/time';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { inboxMessages } from '../db/inbox';
import { changed, emit, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';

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

/** Who gets a notice, one person or all of a company's recruiters, and what is particular to their copy. */
export type Delivery = ({ userId: string } | { companyId: string }) &
  Pick<Notice, 'title' | 'targetId' | 'subject'>;

/** Stores any number of notices of one sort in one statement. */
export async function notifyEach(
  tx: Transaction,
  deliveries: Delivery[],
  { kind, url, target, toggle, quietFor = 0 }: Omit<Notice, 'title'>,
): Promise<void> {
  if (deliveries.length === 0) return;
  const now = tx.now();
  const pushDue = sql`${inboxMessages.pushedAt} <= ${shift(now, -quietFor)}`;
  const stored = tx.db.$with('stored', getTableColumns(inboxMessages)).as(sql`
    insert into ${inboxMessages} (user_id, title, target_id, subject, kind, url, target, created_at, pushed_at)
    select receiver.id, title, "targetId", subject, ${kind}, ${url ?? null}, ${target ?? null}, ${now}, ${now}
    from json_to_recordset(${JSON.stringify(deliveries)}::text::json)
        as delivery ("userId" uuid, "companyId" uuid, title text, "targetId" uuid, subject text),
      lateral (select id from ${users} where id = "userId" union all select id from ${users} where company_id = "companyId" offset 0) as receiver
    order by receiver.id
    on conflict (user_id, subject) do update set title = excluded.title, ordinal = default, read = false, created_at = excluded.created_at,
      push_due = ${pushDue}, pushed_at = case when ${pushDue} then excluded.pushed_at else ${inboxMessages.pushedAt} end
    returning *`);
  const toggles = sql`select ${users.notifications} from ${users} where ${eq(users.id, stored.userId)}`;
  const isMuted = toggle ? sql<boolean>`(${toggles})->>${toggle}::text = 'false'` : sql<boolean>`false`;
  const rows = await tx.db
    .with(stored)
    .select({ ...stored._.selectedFields, isMuted })
    .from(stored);

  const pushed = rows.filter((row) => row.pushDue && !row.isMuted);
  for (const row of pushed) tx.announce(emit(rooms.user(row.userId), 'inbox:new', inboxMessage.parse(row)));
  tx.announce(changed([...new Set(rows.map(({ userId }) => rooms.user(userId)))], 'inbox'));
}

export function notify(tx: Transaction, to: { userIds: string[] } | { companyId: string }, notice: Notice) {
  const { title, targetId, subject } = notice;
  const receivers = 'userIds' in to ? [...new Set(to.userIds)].map((userId) => ({ userId })) : [to];
  return notifyEach(
    tx,
    receivers.map((receiver) => ({ ...receiver, title, targetId, subject })),
    notice,
  );
}
