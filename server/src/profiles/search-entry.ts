import { and, eq, ne, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { profiles } from '../db/profiles';
import { BLOCK_SIZE, searchBlocks, searchEntries } from '../db/search';
import type { Db } from '../platform/database/queries';

export const TAG_PREFIX = { jobType: 'j:', area: 'a:', gradYear: 'y:', skill: 's:' };

/** Every entry has this one. */
export const ANYONE = '*';

export const blockSize = sql.raw(String(BLOCK_SIZE));

export const tagKey = (tag: SQLWrapper) => sql`md5(${tag})::uuid`;

const prefixed = (prefix: string, values: SQLWrapper) =>
  sql`array(select ${prefix}::text || value from unnest(${values}) as value where value is not null)`;

const profileTags = sql`${prefixed(TAG_PREFIX.jobType, profiles.jobTypes)}
  || ${prefixed(TAG_PREFIX.area, profiles.areas)}
  || ${prefixed(TAG_PREFIX.skill, profiles.skillKeys)}
  || ${prefixed(TAG_PREFIX.gradYear, sql`array[${profiles.gradYear}::text]`)}`;

/** Runs a statement that adds or removes entries, and flips their bits. */
async function flipBitsOf(db: Db, change: SQL): Promise<void> {
  // Locking a block's ANYONE row first makes its writers take turns, so they cannot deadlock.
  const flipped = db.$with('flipped', {
    key: sql<string>`tag_key`.as('tag_key'),
    block: sql<number>`block`.as('block'),
  }).as(sql`
    insert into ${searchBlocks} (tag_key, block, bits)
    select ${tagKey(sql`tag`)}, ordinal / ${blockSize},
      bit_xor(set_bit(B'0'::bit(${blockSize}), (${blockSize} - 1 - ordinal % ${blockSize})::int, 1))
    from changed, unnest(tags || ${ANYONE}::text) as tag
    group by tag, 2 order by 2, tag <> ${ANYONE}
    on conflict (tag_key, block) do update set bits = ${searchBlocks.bits} # excluded.bits
    returning tag_key, block, bit_count(bits) as entries`);
  const emptied = await db
    .with(
      db.$with('changed', {}).as(sql`${change} returning ${searchEntries.ordinal}, ${searchEntries.tags}`),
      flipped,
    )
    .select()
    .from(flipped)
    .where(sql`entries = 0`);
  if (emptied.length === 0) return;
  await db.delete(searchBlocks).where(
    sql`(${searchBlocks.tagKey}, ${searchBlocks.block}) in
      (select * from json_to_recordset(${JSON.stringify(emptied)}::text::json) as emptied (key uuid, block int))`,
  );
}

/** Brings talent search up to date with these profiles, whose rows the transaction has locked. */
export async function syncSearchEntries(db: Db, which: SQL): Promise<void> {
  const stale = or(not(profiles.visible), ne(profiles.ordinal, searchEntries.ordinal));
  await flipBitsOf(
    db,
    sql`delete from ${searchEntries} using ${profiles}
      where ${and(eq(profiles.userId, searchEntries.seekerId), which, stale)}`,
  );
  await flipBitsOf(
    db,
    sql`insert into ${searchEntries} (seeker_id, ordinal, tags)
      select ${profiles.userId}, ${profiles.ordinal}, ${profileTags} from ${profiles}
      where ${and(which, profiles.visible.getSQL())} on conflict (seeker_id) do nothing`,
  );
}

/** Follows any change to a profile's public fields, its visibility or the names that it hides from. */
export const indexProfile = ({ db }: { db: Db }, userId: string) =>
  syncSearchEntries(db, eq(profiles.userId, userId));
