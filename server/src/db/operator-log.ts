import { OPERATOR_ACTIONS } from '@job-scouting/contract/moderation/log';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { formerUserRef } from './accounts';
import { instant, ordinal, randomId } from './columns';
import { companies } from './companies';

/** Its migration adds triggers that refuse every change, except that a purged seeker's id goes. */
export const operatorLog = pgTable(
  'operator_log',
  {
    id: randomId(),
    ordinal: ordinal().unique(),
    /** No foreign key, so that operators cannot erase their trail by deleting their account. */
    operatorId: uuid('operator_id').notNull(),
    action: text('action', { enum: OPERATOR_ACTIONS }).notNull(),
    /** The subject's name at the time. Null for a seeker, whose code must not outlive them. */
    label: text('label'),
    companyId: uuid('company_id').references(() => companies.id),
    seekerId: formerUserRef('seeker_id'),
    /** An event or a report. */
    itemId: uuid('item_id'),
    reason: text('reason'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index().on(table.companyId, table.ordinal), index().on(table.seekerId, table.ordinal)],
);
