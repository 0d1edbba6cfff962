import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { randomId } from './columns';

/** A change adds a row, so what was sent keeps the signature that it was sent with, until its owner's purge. */
export const signatures = pgTable(
  'signatures',
  {
    id: randomId(),
    userId: ownerRef(),
    name: text('name').notNull(),
    title: text('title').notNull(),
    inUse: boolean('in_use').notNull().default(true),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('signatures_one_in_use')
      .on(table.userId)
      .where(sql`${table.inUse}`),
  ],
);

export const signatureRef = () =>
  uuid('signature_id').references(() => signatures.id, { onDelete: 'set null' });
