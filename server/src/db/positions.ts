import type { Terms } from '@job-scouting/contract/terms';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { ordinal, randomId } from './columns';
import { companyRef } from './companies';

export const positions = pgTable(
  'positions',
  {
    id: randomId(),
    ordinal: ordinal(),
    companyId: companyRef(),
    title: text('title').notNull(),
    terms: jsonb('terms').$type<Terms>(),
    message: text('message').notNull().default(''),
    /** Shows its title and terms on the company's page. */
    listed: boolean('listed').notNull().default(false),
  },
  (table) => [index().on(table.companyId, table.ordinal)],
);
