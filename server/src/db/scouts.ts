import {
  DECLINE_REASONS,
  ENDINGS,
  OPEN_STATUSES,
  SCOUT_STATUSES,
  SIDES,
} from '@job-scouting/contract/scout-states';
import type { Terms } from '@job-scouting/contract/terms';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { formerUserRef } from './accounts';
import { instant, isOneOf, ordinal, randomId } from './columns';
import { companyRef } from './companies';
import { signatureRef } from './signatures';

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
    signatureId: signatureRef(),
    position: text('position').notNull(),
    message: text('message').notNull(),
    terms: jsonb('terms').$type<Terms>(),
    status: text('status', { enum: SCOUT_STATUSES }).notNull().default('sent'),
    createdAt: instant('created_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
    respondedAt: instant('responded_at'),
    declineReason: text('decline_reason', { enum: DECLINE_REASONS }),
    withdrawnAt: instant('withdrawn_at'),
    /** The seeker read or answered it, whatever became of it since. */
    opened: mark('opened'),
    expiryWarned: mark('expiry_warned'),

    conversationId: uuid('conversation_id').notNull().unique().defaultRandom(),
    /** These three are set together, when something other than the scout's state closes the thread. */
    ending: text('ending', { enum: ENDINGS }),
    closedAt: instant('closed_at'),
    closedBy: text('closed_by', { enum: SIDES }),
    lastSeq: counter('last_seq'),
    seekerReadSeq: counter('seeker_read_seq'),
    companyReadSeq: counter('company_read_seq'),
    seekerUnread: counter('seeker_unread'),
    companyUnread: counter('company_unread'),
    /** That side has had its one notice since it last read. */
    seekerNotified: mark('seeker_notified'),
    companyNotified: mark('company_notified'),
    /** The latest messages, all from one side: how many there are, counted for a day from `unansweredSince`. */
    unanswered: counter('unanswered'),
    unansweredFrom: text('unanswered_from', { enum: SIDES }),
    unansweredSince: instant('unanswered_since'),
  },
  (table) => [
    uniqueIndex('scouts_one_open')
      .on(table.companyId, table.seekerId)
      .where(isOneOf(table.status, OPEN_STATUSES)),
    index().on(table.companyId, table.ordinal),
    index().on(table.companyId, table.createdAt),
    index().on(table.seekerId, table.companyId, table.createdAt),
    index().on(table.recruiterId),
    index().on(table.createdAt),
    index().on(table.signatureId).where(isNotNull(table.signatureId)),
    ...SIDES.map((side) =>
      index(`scouts_${side}_unnoticed`)
        .on(table.id)
        .where(sql`${table[`${side}Unread`]} > 0 and not ${table[`${side}Notified`]}`),
    ),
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
    authorId: formerUserRef('author_id'),
    signatureId: signatureRef(),
    text: text('text').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('messages_seq').on(table.conversationId, table.seq),
    uniqueIndex('messages_client_id').on(table.conversationId, table.from, table.clientId),
    index().on(table.authorId).where(isNotNull(table.authorId)),
    index().on(table.signatureId).where(isNotNull(table.signatureId)),
    check('messages_sender', isOneOf(table.from, SIDES)),
  ],
);
