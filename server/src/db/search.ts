import { bigint, bit, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';

/** One narrow row for each visible profile: all that talent search filters and sorts by. */
export const searchEntries = pgTable('search_entries', {
  seekerId: ownerRef('seeker_id').primaryKey(),
  ordinal: bigint('ordinal', { mode: 'number' }).notNull().unique(),
  tags: text('tags').array().notNull(),
});

/** Just large enough for PostgreSQL to compress the block of a rare tag. */
export const BLOCK_SIZE = 16_384;

/**
 * Which entries have a tag: a bit for each ordinal of a block, the highest first. Combining whole blocks
 * costs the same whether the values are common, rare or never meet, which no index on `tags` does.
 */
export const searchBlocks = pgTable(
  'search_blocks',
  {
    /** The tag's MD5, since a skill can be longer than an index key. */
    tagKey: uuid('tag_key').notNull(),
    block: integer('block').notNull(),
    bits: bit('bits', { dimensions: BLOCK_SIZE }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.tagKey, table.block] })],
);
