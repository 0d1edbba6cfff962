import { REPORT_TARGETS } from '@job-scouting/contract/reports';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { formerUserRef, ownerRef } from './accounts';
import { instant, ordinal, randomId } from './columns';
import { companies } from './companies';
import { messages } from './scouts';

/** Points at the reported item and keeps no copy of it, so a purge has nothing to miss here. */
export const reports = pgTable(
  'reports',
  {
    id: randomId(),
    ordinal: ordinal().unique(),
    reporterId: ownerRef('reporter_id'),
    target: text('target', { enum: REPORT_TARGETS }).notNull(),
    companyId: uuid('company_id').references(() => companies.id),
    seekerId: formerUserRef('seeker_id'),
    messageId: uuid('message_id').references(() => messages.id),
    reason: text('reason').notNull(),
    createdAt: instant('created_at').notNull(),
    resolvedAt: instant('resolved_at'),
  },
  (table) => [index().on(table.reporterId), index().on(table.seekerId)],
);
