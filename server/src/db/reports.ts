import { REPORT_OUTCOMES } from '@job-scouting/contract/moderation/reports';
import { REPORT_TARGETS } from '@job-scouting/contract/reports';
import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { formerUserRef } from './accounts';
import { instant, ordinal, randomId } from './columns';
import { companies } from './companies';
import { events } from './events';
import { messages, scouts } from './scouts';

export const reports = pgTable(
  'reports',
  {
    id: randomId(),
    ordinal: ordinal().unique(),
    reporterId: formerUserRef('reporter_id'),
    target: text('target', { enum: REPORT_TARGETS }).notNull(),
    /** The subject, whose words are reported, is either a company or a seeker. */
    companyId: uuid('company_id').references(() => companies.id),
    seekerId: formerUserRef('seeker_id'),
    /** Also for a message, so that a purge finds what was written to its seeker. */
    scoutId: uuid('scout_id').references(() => scouts.id),
    messageId: uuid('message_id').references(() => messages.id),
    eventId: uuid('event_id').references(() => events.id),
    /** With `details`, a copy of the text, which its author can no longer edit away. */
    content: text('content').notNull().default(''),
    details: text('details').notNull().default(''),
    reason: text('reason').notNull(),
    createdAt: instant('created_at').notNull(),
    resolvedAt: instant('resolved_at'),
    outcome: text('outcome', { enum: REPORT_OUTCOMES }),
  },
  (table) => [
    index().on(table.reporterId),
    index().on(table.seekerId),
    index().on(table.companyId, table.ordinal),
    index().on(table.scoutId),
    index().on(table.eventId),
    index('reports_open').on(table.ordinal).where(isNull(table.resolvedAt)),
  ],
);
