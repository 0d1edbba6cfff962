import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, ordinal } from './columns';

export const qrCodes = pgTable('qr_codes', {
  code: text('code').primaryKey(),
  ordinal: ordinal().unique(),
  source: text('source').notNull(),
  url: text('url').notNull(),
  active: boolean('active').notNull().default(true),
  expiresAt: instant('expires_at').notNull(),
  createdAt: instant('created_at').notNull(),
});
