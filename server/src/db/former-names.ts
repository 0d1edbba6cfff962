import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, ordinal } from './columns';
import { companyRef } from './companies';

/** One row for each rename: the name that the company had until then. */
export const formerNames = pgTable(
  'former_company_names',
  {
    companyId: companyRef(),
    ordinal: ordinal(),
    name: text('name').notNull(),
    renamedAt: instant('renamed_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.ordinal] })],
);
