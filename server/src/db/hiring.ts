import { STAGES } from '@job-scouting/contract/hiring';
import { INTERVIEW_STATUSES } from '@job-scouting/contract/interviews';
import { SIDES } from '@job-scouting/contract/scout-states';
import type { Instant } from '@job-scouting/contract/time';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { formerUserRef, ownerRef } from './accounts';
import { instant, isOneOf, ordinal, randomId } from './columns';
import { companyRef } from './companies';
import { scouts } from './scouts';

const scoutRef = () =>
  uuid('scout_id')
    .notNull()
    .references(() => scouts.id);

/** One for each accepted scout. It is apart from the scout's row, which the seeker's queries read. */
export const candidates = pgTable(
  'candidates',
  {
    scoutId: scoutRef().primaryKey(),
    stage: text('stage', { enum: STAGES }).notNull().default('talking'),
    ownerId: formerUserRef('owner_id'),
    /** The stage went past Talking, which Not hired alone would not tell. */
    interviewed: boolean('interviewed').notNull().default(false),
  },
  (table) => [index().on(table.ownerId), check('candidates_stage', isOneOf(table.stage, STAGES))],
);

export const seekerNotes = pgTable(
  'seeker_notes',
  {
    id: randomId(),
    ordinal: ordinal(),
    companyId: companyRef(),
    seekerId: ownerRef('seeker_id'),
    authorId: formerUserRef('author_id'),
    text: text('text').notNull(),
    /** Written or edited while the company had the name, so it may hold it. */
    duringReveal: boolean('during_reveal').notNull(),
    createdAt: instant('created_at').notNull(),
    editedAt: instant('edited_at'),
  },
  (table) => [index().on(table.seekerId, table.companyId, table.ordinal), index().on(table.authorId)],
);

export const interviews = pgTable(
  'interviews',
  {
    id: randomId(),
    ordinal: ordinal(),
    scoutId: scoutRef(),
    companyId: companyRef(),
    seekerId: ownerRef('seeker_id'),
    status: text('status', { enum: INTERVIEW_STATUSES }).notNull().default('proposed'),
    slots: jsonb('slots').$type<Instant[]>().notNull(),
    startsAt: instant('starts_at'),
    currentUntil: instant('current_until').notNull(),
    minutes: integer('minutes').notNull(),
    place: text('place'),
    onlineUrl: text('online_url'),
    cancelledBy: text('cancelled_by', { enum: SIDES }),
    remindAt: instant('remind_at'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index().on(table.scoutId, table.ordinal),
    index().on(table.companyId, table.currentUntil),
    index().on(table.seekerId, table.currentUntil),
    index().on(table.remindAt).where(isNotNull(table.remindAt)),
    check('interviews_status', isOneOf(table.status, INTERVIEW_STATUSES)),
    check('interviews_start', sql`${table.status} <> 'confirmed' or ${table.startsAt} is not null`),
  ],
);
export type InterviewRow = typeof interviews.$inferSelect;
