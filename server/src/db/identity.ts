import type { Identity } from '@job-scouting/contract/profiles';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';

/** The linter lets only `profiles`, `disclosure` and `deletion` import this table. */
export const identities = pgTable('identities', {
  userId: ownerRef().primaryKey(),
  fullName: text('full_name').notNull().default(''),
  email: text('email').notNull().default(''),
  phone: text('phone'),
  /** What companies were given before a change. Kept only so that a purge can redact it too. */
  former: jsonb('former').$type<Identity[]>().notNull().default([]),
});

export const identityColumns = {
  fullName: identities.fullName,
  email: identities.email,
  phone: identities.phone,
};
