import { REVOKE_REASONS } from '@job-scouting/contract/profiles';
import { isNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { instant, ordinal } from './columns';
import { companyRef } from './companies';
import { images } from './images';

const textList = (name: string) =>
  text(name)
    .array()
    .notNull()
    .default(sql`'{}'`);

const photoRef = () => uuid('photo_id').references(() => images.id, { onDelete: 'set null' });

const cardColumns = () => ({
  photoAfterAccept: boolean('photo_after_accept').notNull().default(false),
  gradYear: integer('grad_year'),
  schoolOrEmployer: text('school_or_employer').notNull().default(''),
  jobTypes: textList('job_types'),
  areas: textList('areas'),
  skills: textList('skills'),
  intro: text('intro').notNull().default(''),
});

export const profiles = pgTable(
  'profiles',
  {
    userId: ownerRef().primaryKey(),
    publicCode: text('public_code').notNull().unique(),
    photoId: photoRef().unique(),
    ...cardColumns(),
    visible: boolean('visible').notNull().default(false),
    hideFromEmployer: boolean('hide_from_employer').notNull().default(true),
    workplaceAnswered: boolean('workplace_answered').notNull().default(false),
    /** Mirrors the account's request, on the row that every company-facing query reads and locks. */
    deletionRequested: boolean('deletion_requested').notNull().default(false),
    /** Mirrors the account's suspension, for the same reason. */
    suspended: boolean('suspended').notNull().default(false),
    updatedAt: instant('updated_at').notNull(),
  },
  (table) => [
    check('profiles_hidden_on_deletion', sql`not (${table.visible} and ${table.deletionRequested})`),
  ],
);
export type ProfileRow = typeof profiles.$inferSelect;

const pairColumns = () => ({ seekerId: ownerRef('seeker_id'), companyId: companyRef() });

/** One row for each reveal. At most one of a pair stands. */
export const disclosures = pgTable(
  'disclosures',
  {
    ...pairColumns(),
    ordinal: ordinal(),
    revealedAt: instant('revealed_at').notNull(),
    revokedAt: instant('revoked_at'),
    revokeReason: text('revoke_reason', { enum: REVOKE_REASONS }),
    exportedAt: instant('exported_at'),
  },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.ordinal] }),
    uniqueIndex('disclosures_standing').on(table.companyId, table.seekerId).where(isNull(table.revokedAt)),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    ...pairColumns(),
    ordinal: ordinal(),
    /** As the seeker saw it. A later rename must not move the block's effect to another name. */
    companyName: text('company_name').notNull().default(''),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.seekerId, table.companyId] }), index().on(table.companyId)],
);

/** The card as a company could last see it, once the seeker hides from a company that holds their scout. */
export const frozenCards = pgTable(
  'frozen_cards',
  { ...pairColumns(), photoId: photoRef(), ...cardColumns() },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.companyId] }),
    index().on(table.companyId),
    index().on(table.photoId),
  ],
);
