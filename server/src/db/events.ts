import { BOOKING_STATUSES, EVENT_KINDS, EVENT_MODES, EVENT_STATUSES } from '@job-scouting/contract/events';
import { not, sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { formerUserRef } from './accounts';
import { instant, isOneOf, ordinal, randomId } from './columns';
import { companyRef } from './companies';

export const events = pgTable(
  'events',
  {
    id: randomId(),
    companyId: companyRef(),
    kind: text('kind', { enum: EVENT_KINDS }).notNull(),
    mode: text('mode', { enum: EVENT_MODES }).notNull(),
    title: text('title').notNull(),
    description: text('description').notNull(),
    startsAt: instant('starts_at').notNull(),
    endsAt: instant('ends_at').notNull(),
    timeZone: text('time_zone').notNull(),
    place: text('place'),
    onlineUrl: text('online_url'),
    capacity: integer('capacity').notNull(),
    bookedCount: integer('booked_count').notNull().default(0),
    status: text('status', { enum: EVENT_STATUSES }).notNull().default('draft'),
    /** A draft that was cancelled stays the company's own business. */
    wasPublished: boolean('was_published').notNull().default(false),
    /** Rises with each change, so that a calendar replaces its entry. */
    revision: integer('revision').notNull().default(0),
  },
  (table) => [
    index()
      .on(table.startsAt, table.id)
      .where(isOneOf(table.status, ['published'])),
    index().on(table.companyId, table.startsAt, table.id),
    index('events_published_by_company')
      .on(table.companyId, table.startsAt, table.id)
      .where(isOneOf(table.status, ['published'])),
    index('events_drafts_by_company').on(table.companyId).where(not(table.wasPublished)),
    check('events_status', isOneOf(table.status, EVENT_STATUSES)),
    check('events_seats', sql`${table.bookedCount} between 0 and ${table.capacity}`),
    check('events_times', sql`${table.endsAt} > ${table.startsAt}`),
  ],
);
export type EventRow = typeof events.$inferSelect;

export const bookings = pgTable(
  'bookings',
  {
    id: randomId(),
    ordinal: ordinal(),
    eventId: uuid('event_id')
      .notNull()
      .references(() => events.id),
    seekerId: formerUserRef('seeker_id'),
    ticketCode: text('ticket_code').notNull(),
    status: text('status', { enum: BOOKING_STATUSES }).notNull(),
    reminded: boolean('reminded').notNull().default(false),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('bookings_one_per_event').on(table.seekerId, table.eventId),
    index().on(table.eventId, table.ordinal),
    check('bookings_status', isOneOf(table.status, BOOKING_STATUSES)),
  ],
);
