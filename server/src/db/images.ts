import { pgTable } from 'drizzle-orm/pg-core';
import { bytes, randomId } from './columns';

/** Photos and logos as WebP. They live in the database so that every server process has them. */
export const images = pgTable('images', {
  id: randomId(),
  bytes: bytes('bytes').notNull(),
  small: bytes('small'),
});
