import { date, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { instant } from './columns';
import { companyRef } from './companies';

/** A company's last opening of a seeker's card on each day, in UTC. */
export const cardViews = pgTable(
  'card_views',
  {
    seekerId: ownerRef('seeker_id'),
    companyId: companyRef(),
    day: date('day').notNull(),
    viewedAt: instant('viewed_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.companyId, table.day] }),
    index().on(table.viewedAt),
  ],
);
