import { HIDING_REASONS } from '@job-scouting/contract/privacy';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { ordinal, randomId } from './columns';
import { companyRef } from './companies';

/** How a text finds the names that it may hold, and a name the texts. See `disclosure/name-index.ts`. */
const nameIndexColumns = () => ({ head: text('head').notNull(), runs: text('runs').array().notNull() });

/** Every name that a company has ever been verified under. */
export const checkedNames = pgTable(
  'checked_names',
  {
    id: randomId(),
    companyId: companyRef(),
    name: text('name').notNull(),
    nameKey: text('name_key').notNull(),
    ...nameIndexColumns(),
  },
  (table) => [
    index().on(table.companyId),
    index().on(table.nameKey),
    index().on(table.head),
    index().using('gin', table.runs).with({ fastupdate: 'off' }),
  ],
);

export const isEmployerText = sql`because = 'employer'`;

/** A seeker's entries under "Hide me from", and their employer while `hideFromEmployer` is on. */
export const hidingTexts = pgTable(
  'hiding_texts',
  {
    id: randomId(),
    ordinal: ordinal(),
    seekerId: ownerRef('seeker_id'),
    because: text('because', { enum: ['employer', 'name'] }).notNull(),
    text: text('text').notNull(),
    ...nameIndexColumns(),
  },
  (table) => [
    index().on(table.seekerId),
    uniqueIndex('hiding_texts_one_employer').on(table.seekerId).where(isEmployerText),
    index().on(table.head),
    index().using('gin', table.runs),
  ],
);

/**
 * The names that a seeker is hidden from, derived from their texts and blocks. Each entry and each block
 * has a row, and an employer only when it names a checked name. So any row hides from unverified companies.
 */
export const hidings = pgTable(
  'hidings',
  {
    seekerId: ownerRef('seeker_id'),
    nameKey: text('name_key').notNull(),
    because: text('because', { enum: HIDING_REASONS }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.seekerId, table.nameKey, table.because] })],
);
