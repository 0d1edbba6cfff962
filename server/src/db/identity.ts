import { pgTable, text } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';

/** The linter lets only `profiles`, `disclosure` and `deletion` import this table. */
export const identities = pgTable('identities', {
  userId: ownerRef().primaryKey(),
  fullName: text('full_name').notNull().default(''),
  email: text('email').notNull().default(''),
  phone: text('phone'),
});

export const identityColumns = {
  fullName: identities.fullName,
  email: identities.email,
  phone: identities.phone,
};
