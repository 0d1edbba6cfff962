import { and, eq, not } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { formerUserRef, ownerRef } from './accounts';
import { instant, ordinal } from './columns';
import { companyRef } from './companies';

export const favorites = pgTable(
  'favorites',
  {
    companyId: companyRef(),
    seekerId: ownerRef('seeker_id'),
    recruiterId: formerUserRef('recruiter_id'),
    ordinal: ordinal(),
    seen: boolean('seen').notNull().default(false),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.seekerId] }),
    index().on(table.companyId, table.ordinal),
    index().on(table.seekerId, table.ordinal),
    index().on(table.seekerId).where(not(table.seen)),
    index().on(table.recruiterId),
  ],
);

export function favoriteOf(companyId: string, seekerId: string) {
  return and(eq(favorites.companyId, companyId), eq(favorites.seekerId, seekerId));
}
