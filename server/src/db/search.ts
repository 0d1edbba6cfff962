import type { SavedSearch } from '@job-scouting/contract/search';
import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { instant, ordinal, randomId } from './columns';
import { companyRef } from './companies';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** How many ordinals share an era. One index look-up reads at most one era, so this bounds its cost. */
export const ERA_SIZE = 32_768;

/** A search that most cards match is over in a slice or two of its first era. */
export const SLICE_SIZE = 1024;

export const verifiedOrdinals = pgSequence('search_ordinals_verified');
export const unverifiedOrdinals = pgSequence('search_ordinals_unverified');

/** In a token on its way to the database, where `eraPrefix` will go. No token holds it otherwise. */
export const ERA_MARK = '@';

export const eraPrefix = (verified: SQLWrapper | boolean, era: SQLWrapper | number) =>
  sql`(case when ${verified} then 'v' else 'u' end || ${era}::int)`;

export const SLICE_MARK = `${ERA_MARK}n`;

export const sliceToken = (ordinal: SQLWrapper) =>
  sql`(${sql.raw(`'${SLICE_MARK}'`)} || ${ordinal} / ${sql.raw(String(SLICE_SIZE))})`;

/** Written out, as a query must have it to use that kind's index of tokens. */
export const isOfKind = (verified: boolean) => sql.raw(verified ? 'verified' : 'not verified');

export const TOKEN_INDEXES = {
  verified: 'search_entries_verified_tokens',
  unverified: 'search_entries_unverified_tokens',
};

/**
 * A profile that has ever been visible has two: its card as verified companies see it, and as the others do.
 * Each has a place of its own in the order, so an edit of the intro moves nothing for those who cannot read it.
 */
export const searchEntries = pgTable(
  'search_entries',
  {
    seekerId: ownerRef('seeker_id'),
    verified: boolean('verified').notNull(),
    /** Never more than `ordinal / ERA_SIZE`, and never less than that of a lower ordinal. */
    era: integer('era').notNull(),
    ordinal: bigint('ordinal', { mode: 'number' }).notNull(),
    /** When an edit last renewed the ordinal. */
    liftedAt: instant('lifted_at'),
    /** Tells an edit from indexing the same card again. Null until an upgraded entry is first indexed. */
    cardDigest: text('card_digest'),
    /** Those that ranking reads, without a prefix. Few enough to stay in the row. */
    rankTokens: tsvector('rank_tokens').notNull(),
    /** Each starts with `eraPrefix`. None while the profile is hidden. */
    tokens: tsvector('tokens').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.verified] }),
    index().on(table.verified, table.era, table.ordinal),
    // In a rush of saves, tokens enter an index in batches of so many kilobytes: about 350 cards.
    index(TOKEN_INDEXES.verified)
      .using('gin', table.tokens)
      .where(isOfKind(true))
      .with({ gin_pending_list_limit: 2048 }),
    index(TOKEN_INDEXES.unverified)
      .using('gin', table.tokens)
      .where(isOfKind(false))
      .with({ gin_pending_list_limit: 768 }),
  ],
);

/** The skills of visible profiles, to complete what a recruiter types. */
export const searchSkills = pgTable(
  'search_skills',
  { seekerId: ownerRef('seeker_id'), key: text('key').notNull(), label: text('label').notNull() },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.key] }),
    index('search_skills_key_index').on(table.key.op('text_pattern_ops')),
  ],
);

export const passes = pgTable(
  'passes',
  {
    seekerId: ownerRef('seeker_id'),
    companyId: companyRef(),
    ordinal: ordinal(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.companyId] }),
    index().on(table.companyId, table.ordinal),
  ],
);

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: randomId(),
    companyId: companyRef(),
    ordinal: ordinal(),
    name: text('name').notNull(),
    query: jsonb('query').$type<SavedSearch['query']>().notNull(),
    /** The newest entry of each kind when it was last seen. Both, since the company may be verified later. */
    seenVerified: bigint('seen_verified', { mode: 'number' }).notNull(),
    seenUnverified: bigint('seen_unverified', { mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.companyId, table.ordinal)],
);
