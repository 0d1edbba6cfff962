import { boolean, bigserial, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { bytes, instant } from './columns';

export const rateWindows = pgTable('rate_windows', {
  key: text('key').primaryKey(),
  used: integer('used').notNull(),
  endsAt: instant('ends_at').notNull(),
});

/** Owned by the Socket.IO adapter: events too large for NOTIFY wait here for half a minute. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial('id', { mode: 'number' }).primaryKey(),
  createdAt: timestamp('created_at', { withTimezone: true }).defaultNow(),
  payload: bytes('payload'),
});

/** How far each backfill has come. */
export const backfills = pgTable('backfills', {
  name: text('name').primaryKey(),
  version: text('version').notNull(),
  lastKey: text('last_key'),
  rowsDone: integer('rows_done').notNull(),
  finished: boolean('finished').notNull(),
});
