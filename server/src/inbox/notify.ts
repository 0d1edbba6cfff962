import { inboxMessage } from '@job-scouting/contract/inbox';
import { shift } from '@job-scouting/contract/time';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { inboxMessages } from '../db/inbox';
import { emit, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
import { announceNewNotices } from './announce';
import { NOTICES, withTitle, type NoticeDefinition, type NoticeType, type NoticeValues } from './notices';

export interface Notice<Type extends NoticeType> {
  values: NoticeValues<Type>;
  targetId?: string;
  url?: string;
  /** Replaces the receiver's earlier notice on this subject. */
  subject?: string;
}

export interface PushRules {
  /** A replacement is not pushed for this long after the last push. */
  quietFor?: number;
  /** It goes to the Inbox without a push. */
  silent?: boolean;
}

/** A notice for one person, or for all of a company's recruiters. */
export type Delivery<Type extends NoticeType> = ({ userId: string } | { companyId: string }) & Notice<Type>;

const storeNotices = prepared((db) => {
  const pushDue = sql`${inboxMessages.pushedAt} <= ${param('quietSince')}`;
  const stored = db.$with('stored', getTableColumns(inboxMessages)).as(sql`
    insert into ${inboxMessages} (user_id, notice_values, target_id, subject, url, type, kind, target, created_at, pushed_at, push_due)
    select receiver.id, "values", "targetId", subject, url, ${param('type')}, ${param('kind')}, ${param('target')},
      ${param('now')}, ${param('now')}, ${param('push')}
    from json_to_recordset(${param('deliveries')}::text::json)
        as delivery ("userId" uuid, "companyId" uuid, "values" jsonb, "targetId" uuid, subject text, url text),
      lateral (select id from ${users} where id = "userId" union all select id from ${users} where company_id = "companyId" offset 0) as receiver
    order by receiver.id
    on conflict (user_id, subject) do update set type = excluded.type, notice_values = excluded.notice_values, title = '',
      kind = excluded.kind, target = excluded.target, target_id = excluded.target_id,
      ordinal = default, read = false, created_at = excluded.created_at,
      push_due = excluded.push_due and ${pushDue}, pushed_at = case when ${pushDue} then excluded.pushed_at else ${inboxMessages.pushedAt} end
    returning *`);
  const toggles = sql`select ${users.notifications} from ${users} where ${eq(users.id, stored.userId)}`;
  const isMuted = sql<boolean>`(${toggles})->>${param('toggle')}::text = 'false'`;
  return db
    .with(stored)
    .select({ ...stored._.selectedFields, isMuted })
    .from(stored);
});

/** Stores any number of notices of one type in one statement. */
export async function notifyEach<Type extends NoticeType>(
  tx: Transaction,
  type: Type,
  deliveries: Delivery<Type>[],
  { quietFor = 0, silent = false }: PushRules = {},
): Promise<void> {
  if (deliveries.length === 0) return;
  const { kind, target, toggle }: NoticeDefinition = NOTICES[type];
  const now = tx.now();
  const rows = await storeNotices(tx.db).execute({
    type,
    kind,
    target: target ?? null,
    toggle: toggle ?? null,
    now,
    push: !silent,
    quietSince: shift(now, -quietFor),
    deliveries: JSON.stringify(deliveries),
  });

  const pushed = rows.filter((row) => row.pushDue && !row.isMuted);
  for (const row of pushed)
    tx.announce(emit(rooms.user(row.userId), 'inbox:new', inboxMessage.parse(withTitle(row))));
  await announceNewNotices(tx, rows);
}

export function notify<Type extends NoticeType>(
  tx: Transaction,
  to: { userIds: string[] } | { companyId: string },
  type: Type,
  { quietFor, silent, ...notice }: Notice<Type> & PushRules,
) {
  const receivers = 'userIds' in to ? [...new Set(to.userIds)].map((userId) => ({ userId })) : [to];
  const deliveries = receivers.map((receiver) => ({ ...receiver, ...notice }));
  return notifyEach(tx, type, deliveries, { quietFor, silent });
}
