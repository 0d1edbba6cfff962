import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { instant, ordinal } from './columns';
import { companyRef } from './companies';
import { images } from './images';

const textList = (name: string) =>
  text(name)
    .array()
    .notNull()
    .default(sql`'{}'`);

export const profiles = pgTable(
  'profiles',
  {
    userId: ownerRef().primaryKey(),
    /** Rises with a change to a public field only, so the search order tells nothing private. */
    ordinal: ordinal(),
    publicCode: text('public_code').notNull().unique(),
    photoId: uuid('photo_id')
      .unique()
      .references(() => images.id, { onDelete: 'set null' }),
    gradYear: integer('grad_year'),
    schoolOrEmployer: text('school_or_employer').notNull().default(''),
    jobTypes: textList('job_types'),
    areas: textList('areas'),
    skills: textList('skills'),
    /** The match key of each skill, in the same order. */
    skillKeys: textList('skill_keys'),
    intro: text('intro').notNull().default(''),
    visible: boolean('visible').notNull().default(false),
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

const pairColumns = () => ({ seekerId: ownerRef('seeker_id'), companyId: companyRef(), ordinal: ordinal() });

export const disclosures = pgTable(
  'disclosures',
  { ...pairColumns(), revealedAt: instant('revealed_at').notNull(), revokedAt: instant('revoked_at') },
  (table) => [primaryKey({ columns: [table.seekerId, table.companyId] })],
);

export const blocks = pgTable(
  'blocks',
  { ...pairColumns(), createdAt: instant('created_at').notNull() },
  (table) => [primaryKey({ columns: [table.seekerId, table.companyId] })],
);
