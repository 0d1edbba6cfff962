import { INBOX_KINDS, INBOX_TARGETS } from '@job-scouting/contract/inbox';
import { not } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { instant, ordinal, randomId } from './columns';

export const inboxMessages = pgTable(
  'inbox_messages',
  {
    id: randomId(),
    ordinal: ordinal(),
    userId: ownerRef(),
    kind: text('kind', { enum: INBOX_KINDS }).notNull(),
    /** A key of `NOTICES`, which words the title from `values`. */
    type: text('type'),
    values: jsonb('notice_values').$type<Record<string, unknown>>().notNull().default({}),
    /** Only for a row without a type. */
    title: text('title').notNull().default(''),
    url: text('url'),
    target: text('target', { enum: INBOX_TARGETS }),
    targetId: uuid('target_id'),
    /** A person has one message for each subject. */
    subject: text('subject'),
    read: boolean('read').notNull().default(false),
    createdAt: instant('created_at').notNull(),
    pushedAt: instant('pushed_at').notNull(),
    /** Whether its latest version was due a push. */
    pushDue: boolean('push_due').notNull().default(true),
  },
  (table) => [
    index().on(table.userId, table.ordinal),
    index().on(table.userId).where(not(table.read)),
    uniqueIndex('inbox_one_per_subject').on(table.userId, table.subject),
  ],
);
