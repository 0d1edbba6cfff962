import { sql, type SQL } from 'drizzle-orm';
import { ERA_SIZE, searchEntries, SLICE_SIZE, sliceToken } from '../db/search';

/**
 * The stretches between these ordinals, from the newest: so many slices, and then whole eras. Each has its `era`,
 * its newest ordinal as `top`, and its `slice` token or null. Each is found only when it is needed.
 */
export function stretchesDownwards(verified: SQL, before: SQL, after: SQL, slices: SQL) {
  const newestEntry = (place: SQL) => sql`(select era, ordinal from ${searchEntries}
    where verified = ${verified} and (era, ordinal) < (${place}) and ordinal < ${before}
    order by era desc, ordinal desc limit 1) as entry`;
  const bottom = sql`case when taken < ${slices} then top - top % ${SLICE_SIZE}::int else 0 end`;
  return sql`(with recursive stretches (era, top, taken) as (
      select *, 0 from ${newestEntry(sql`${before} / ${ERA_SIZE}::int, ${before}`)}
      union all
      select entry.*, taken + 1 from stretches, lateral ${newestEntry(sql`stretches.era, ${bottom}`)} where top > ${after})
    select era, top, case when taken < ${slices} then ${sliceToken(sql`top`)} end as slice
    from stretches where top > ${after}) as stretch`;
}
