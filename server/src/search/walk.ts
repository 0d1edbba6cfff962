import { EXCLUSIONS, type Exclusion } from '@job-scouting/contract/search';
import { and, sql } from 'drizzle-orm';
import { ERA_MARK, eraPrefix, isOfKind, passes, searchEntries } from '../db/search';
import { mayFind } from '../disclosure/gate';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { limitParam, opaqueParam, param, prepared } from '../platform/database/queries';
import { mapTokens, toTsquery, type Condition } from '../vocabulary/conditions';
import { marksOf } from './marks';
import { stretchesDownwards } from './stretches';

export interface Hit {
  seekerId: string;
  ordinal: number;
  /** How many of the walk's `points` hold. */
  score: number;
}

/** The cards with a score from `least` to `most`, and an ordinal under `before`. */
export interface Band {
  least: number;
  most: number;
  before?: number;
  /** So few are in it that slices would only add look-ups. */
  isSparse?: boolean;
}

interface Walk extends Band {
  /** One that only says "not" must not be the first, or the index would be read whole. */
  conditions: Condition[];
  points: Condition[];
  exclude: Exclusion[];
  after?: number;
  /** How many matches to look at, and how many of the best to return. */
  limit: number;
  best: number;
}

/** The index skips through separate conditions faster than it works out one long one. */
const SEPARATE_CONDITIONS = 7;
/** A search that these leave unfinished matches few enough cards to go on by whole eras. */
const SLICES_FIRST = 8;

const [companyId, verified] = [param('companyId'), sql`${param('verified')}::boolean`];
const [before, after] = [sql`${param('before')}::bigint`, sql`${param('after')}::bigint`];

const numbersTo = (last: number) => Array.from({ length: last }, (_, at) => sql.raw(String(at + 1)));

const askedOfStretch = sql`lateral (select array(
    select replace(query, ${ERA_MARK}, ${eraPrefix(verified, sql`stretch.era`)})::tsquery
    from unnest(stretch.slice || ${opaqueParam('queries', 'text[]')}) as query where query is not null) as queries
  offset 0) as asked`;

interface Shape {
  isVerified: boolean;
  queries: number;
  points: number;
}

function hitsOfStretch({ isVerified, queries, points }: Shape) {
  // A whole era leaves out the slice, and so has one query fewer.
  const lookUps = numbersTo(queries + 1).map(
    (nth) => sql`tokens @@ coalesce(asked.queries[${nth}], '!none')`,
  );
  const gains = numbersTo(points).map(
    (nth) => sql` + (rank_tokens @@ (select (${param('points')}::text[])[${nth}]::tsquery))::int`,
  );
  // Each `offset 0` keeps a step inside the loop over stretches. That fixes the order, and lets the limit end the walk.
  return sql`lateral (
    select * from (
      select seeker_id, ordinal, 0${sql.join(gains)} as score from ${searchEntries} where ${and(isOfKind(isVerified), ...lookUps)} offset 0) as entry
    where ordinal <= stretch.top and ordinal > ${after}
      and score between ${opaqueParam('least', 'int')} and ${opaqueParam('most', 'int')}
    order by ordinal desc offset 0) as hit`;
}

const walkQuery = prepared((db, shape: Shape) => {
  const seekerId = sql`hit.seeker_id`;
  const marks = marksOf(companyId, seekerId, param('now'));
  const isOffered = and(
    sql`${seekerId} not in (select ${passes.seekerId} from ${passes} where ${passes.companyId} = ${companyId})`,
    mayFind(seekerId, companyId),
    ...EXCLUSIONS.map(
      (mark) => sql`not ((select ${mark} = any(${param('exclude')}::text[])) and ${marks[mark]})`,
    ),
  );
  return db
    .select({
      seekerId: sql<string>`seeker_id`,
      ordinal: sql`ordinal`.mapWith(Number),
      score: sql<number>`score`,
      counted: sql<number>`count(*) over ()::int`,
      oldest: sql`min(ordinal) over ()`.mapWith(Number),
    })
    .from(
      sql`(select hit.* from ${stretchesDownwards(verified, before, after, opaqueParam('slices', 'int'))}, ${askedOfStretch}, ${hitsOfStretch(shape)}
        where ${isOffered} limit ${opaqueParam('reach', 'int')}) as hit`,
    )
    .orderBy(sql`score desc, ordinal desc`)
    .limit(limitParam);
});

function toQueries(conditions: Condition[]): string[] {
  const queries = [
    ...new Set(conditions.map((condition) => toTsquery(mapTokens(condition, (token) => ERA_MARK + token)))),
  ];
  const surplus = queries.splice(SEPARATE_CONDITIONS - 1);
  return surplus.length > 0 ? [...queries, surplus.join('&')] : queries;
}

/** Looks at the newest matches that this company may find. Gives the best, how many it saw and where it stopped. */
export async function walk({ db, now }: Context, actor: Recruiter, wanted: Walk) {
  const { exclude, least, most, before = Number.MAX_SAFE_INTEGER, after = 0 } = wanted;
  const [queries, points] = [toQueries(wanted.conditions), wanted.points.map(toTsquery)];
  const shape = { isVerified: actor.companyVerified, queries: queries.length, points: points.length };
  const rows = await walkQuery(db, shape).execute({
    companyId: actor.companyId,
    verified: actor.companyVerified,
    now: now(),
    slices: wanted.isSparse ? 0 : SLICES_FIRST,
    ...{ queries, points, exclude, least, most, before, after, reach: wanted.limit, limit: wanted.best },
  });
  const hits: Hit[] = rows;
  return { hits, counted: rows[0]?.counted ?? 0, oldest: rows[0]?.oldest };
}
