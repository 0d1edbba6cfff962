import { OPEN_STATUSES, SCOUT_STATUSES, SIDES } from '@job-scouting/contract/scout-states';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { formerUserRef } from './accounts';
import { instant, isOneOf, ordinal, randomId } from './columns';
import { companyRef } from './companies';

const counter = (name: string) => integer(name).notNull().default(0);
const mark = (name: string) => boolean(name).notNull().default(false);

/** A scout and its thread's state share a row, so one lock orders every message against the close. */
export const scouts = pgTable(
  'scouts',
  {
    id: randomId(),
    /** Rises with each message. */
    ordinal: ordinal(),
    companyId: companyRef(),
    seekerId: formerUserRef('seeker_id'),
    recruiterId: formerUserRef('recruiter_id'),
    position: text('position').notNull(),
    message: text('message').notNull(),
    status: text('status', { enum: SCOUT_STATUSES }).notNull().default('sent'),
    createdAt: instant('created_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
    respondedAt: instant('responded_at'),
    expiryWarned: mark('expiry_warned'),

    conversationId: uuid('conversation_id').notNull().unique().defaultRandom(),
    /** Set by a block or a deletion. */
    closedAt: instant('closed_at'),
    lastSeq: counter('last_seq'),
    seekerReadSeq: counter('seeker_read_seq'),
    companyReadSeq: counter('company_read_seq'),
    seekerUnread: counter('seeker_unread'),
    companyUnread: counter('company_unread'),
    /** That side has had its one notice since it last read. */
    seekerNotified: mark('seeker_notified'),
    companyNotified: mark('company_notified'),
  },
  (table) => [
    uniqueIndex('scouts_one_open')
      .on(table.companyId, table.seekerId)
      .where(isOneOf(table.status, OPEN_STATUSES)),
    index().on(table.companyId, table.ordinal),
    index().on(table.companyId, table.createdAt),
    index().on(table.seekerId, table.companyId, table.createdAt),
    index().on(table.recruiterId),
    index().on(table.expiresAt).where(isOneOf(table.status, OPEN_STATUSES)),
    check('scouts_status', isOneOf(table.status, SCOUT_STATUSES)),
    check(
      'scouts_read_seq',
      sql`greatest(${table.seekerReadSeq}, ${table.companyReadSeq}) <= ${table.lastSeq}`,
    ),
  ],
);
export type ScoutRow = typeof scouts.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: randomId(),
    conversationId: uuid('conversation_id')
      .notNull()
      .references(() => scouts.conversationId),
    seq: integer('seq').notNull(),
    clientId: text('client_id'),
    from: text('sender', { enum: SIDES }).notNull(),
    text: text('text').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('messages_seq').on(table.conversationId, table.seq),
    uniqueIndex('messages_client_id').on(table.conversationId, table.from, table.clientId),
    check('messages_sender', isOneOf(table.from, SIDES)),
  ],
);
