import type { SeekerFilters } from '@job-scouting/contract/search';
import { matchKey } from '@job-scouting/contract/text';
import { sql } from 'drizzle-orm';
import { searchBlocks } from '../db/search';
import { opaqueParam, param } from '../platform/database/queries';
import { ANYONE, blockSize, TAG_PREFIX, tagKey } from '../profiles/search-entry';

/** An entry matches when it has a tag of every group. */
export function matchParams({ jobType, area, gradYear, skill }: SeekerFilters) {
  const groups = [
    ...skill.map((typed) => [TAG_PREFIX.skill + matchKey(typed)]),
    jobType.map((id) => TAG_PREFIX.jobType + id),
    area.map((id) => TAG_PREFIX.area + id),
    gradYear.map((year) => TAG_PREFIX.gradYear + year),
  ].filter((tags) => tags.length > 0);
  if (groups.length === 0) groups.push([ANYONE]);
  return {
    tags: groups.flat(),
    groupOfTag: groups.flatMap((tags, group) => tags.map(() => group)),
    groups: groups.length,
  };
}

const before = sql`${param('before')}::bigint`;

// `offset 0` keeps each step a lookup inside the loop over blocks, which fixes both the order and the cost.
const blocksDownwards = sql`generate_series(
  (select max(block) from ${searchBlocks} where tag_key = ${tagKey(sql`${ANYONE}`)} and block <= ${before} / ${blockSize}),
  0, -1) as walk (block)`;

const matchingBits = sql`lateral (
  select bit_and(any_of) as bits from (
    select bit_or(found.bits) as any_of
    from unnest(${opaqueParam('tags', 'text[]')}, ${opaqueParam('groupOfTag', 'int[]')}) as wanted (tag, tag_group),
      lateral (select bits from ${searchBlocks} where tag_key = ${tagKey(sql`wanted.tag`)} and block = walk.block offset 0) as found
    group by tag_group) as each_group
  having count(*) = ${param('groups')} and bit_count(bit_and(any_of)) > 0) as matching`;

const blockEnd = sql`(walk.block + 1)::bigint * ${blockSize}`;

const eachSetBit = sql`lateral (
  with recursive rest (ordinal, bits, is_match) as (
    select least(${blockEnd}, ${before}), matching.bits << greatest(${blockEnd} - ${before}, 0)::int, false
    union all
    select ordinal - gap, bits << gap, true from rest, position(B'1' in bits) as gap where gap > 0)
  select ordinal from rest where is_match) as hit`;

/**
 * The ordinals below `before` that match `matchParams`, highest first, as `hit.ordinal`. They are made one
 * at a time, so a query stops the walk with its limit, and must not sort them.
 */
export const matchingOrdinals = sql`${blocksDownwards} cross join ${matchingBits} cross join ${eachSetBit}`;
