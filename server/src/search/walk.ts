import type { Exclusion } from '@job-scouting/contract/search';
import { and, not, sql } from 'drizzle-orm';
import { ERA_MARK, ERA_SIZE, eraPrefix, passes, searchEntries } from '../db/search';
import { mayFind } from '../disclosure/gate';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { limitParam, opaqueParam, param, prepared } from '../platform/database/queries';
import { mapTokens, toTsquery, type Condition } from '../vocabulary/conditions';
import { erasDownwards, LAST_ERA } from './eras';
import { marksOf } from './marks';

export interface Hit {
  seekerId: string;
  ordinal: number;
  /** How many of the walk's `points` hold. */
  score: number;
}

export interface Walk {
  match: Condition;
  points: Condition[];
  exclude: Exclusion[];
  /** Ordinals, neither of them included. */
  before?: number;
  after?: number;
  /** How many matches to look at, and how many of the best to return. */
  limit: number;
  best: number;
}

const [companyId, verified] = [param('companyId'), sql`${param('verified')}::boolean`];
const [before, after] = [sql`${param('before')}::bigint`, sql`${param('after')}::bigint`];

// Each `offset 0` keeps a step inside the loop over eras. That fixes the order, and lets the limit end the walk.
const matchesOfEra = sql`lateral (
  select * from (
    select seeker_id, ordinal, rank_tokens from ${searchEntries}
    where tokens @@ (select replace(${param('match')}, ${ERA_MARK}, ${eraPrefix(verified, sql`eras.era`)})::tsquery) offset 0) as entry
  where ordinal < ${before} and ordinal > ${after} order by ordinal desc offset 0) as hit`;

const walkQuery = prepared((db, exclude: Exclusion[]) => {
  const seekerId = sql`hit.seeker_id`;
  const marks = marksOf(companyId, seekerId, param('now'));
  const isOffered = and(
    sql`${seekerId} not in (select ${passes.seekerId} from ${passes} where ${passes.companyId} = ${companyId})`,
    mayFind(seekerId, companyId),
    ...exclude.map((mark) => not(marks[mark])),
  );
  const points = sql`(select ${param('points')}::text[]::tsquery[])`;
  return db
    .select({
      seekerId: sql<string>`seeker_id`,
      ordinal: sql`ordinal`.mapWith(Number),
      score:
        sql<number>`(select count(*)::int from unnest(${points}) as point where rank_tokens @@ point)`.as(
          'score',
        ),
      counted: sql<number>`count(*) over ()::int`,
      oldest: sql`min(ordinal) over ()`.mapWith(Number),
    })
    .from(
      sql`(select hit.* from ${erasDownwards(verified, param('firstEra'), after)} cross join ${matchesOfEra} where ${isOffered} limit ${opaqueParam('reach', 'int')}) as hit`,
    )
    .orderBy(sql`score desc, ordinal desc`)
    .limit(limitParam);
});

/** Looks at the newest matches that this company may find. Gives the best, how many it saw and where it stopped. */
export async function walk({ db, now }: Context, actor: Recruiter, wanted: Walk) {
  const { before = Number.MAX_SAFE_INTEGER, after = 0 } = wanted;
  const rows = await walkQuery(db, [...new Set(wanted.exclude)].sort()).execute({
    companyId: actor.companyId,
    verified: actor.companyVerified,
    now: now(),
    match: toTsquery(mapTokens(wanted.match, (token) => ERA_MARK + token)),
    points: wanted.points.map(toTsquery),
    firstEra: Math.min(Math.floor(before / ERA_SIZE), LAST_ERA),
    ...{ before, after, reach: wanted.limit, limit: wanted.best },
  });
  const hits: Hit[] = rows;
  return { hits, counted: rows[0]?.counted ?? 0, oldest: rows[0]?.oldest };
}
