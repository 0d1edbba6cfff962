import type { SeekerQuery, SeekerResult } from '@job-scouting/contract/search';
import { and, desc, eq, sql } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { profiles } from '../db/profiles';
import { searchEntries } from '../db/search';
import { canOpenCard, gatedColumns, hasBlocked, presentSeeker } from '../disclosure/gate';
import { latestScout, presentScoutSummary } from '../disclosure/scout-summary';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { limitParam, param, prepared, type Db } from '../platform/database/queries';
import { found } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { matchingOrdinals, matchParams } from './matches';

const companyId = param('companyId');
const isOpenToCompany = canOpenCard(companyId, param('now'));

function selectCards(db: Db) {
  const scout = latestScout(db, companyId, profiles.userId);
  const isFavorite = sql`exists (select from ${favorites} where ${favorites.companyId} = ${companyId} and ${favorites.seekerId} = ${profiles.userId})`;
  return db
    .select({
      ordinal: profiles.ordinal,
      seeker: gatedColumns(companyId, param('now')),
      favorite: sql<boolean>`${isFavorite}`,
      scout: scout.columns,
    })
    .from(profiles)
    .leftJoinLateral(scout.table, sql`true`);
}

const cardByCode = prepared((db) =>
  selectCards(db).where(and(eq(profiles.publicCode, param('publicCode')), isOpenToCompany)),
);

const cardPage = prepared((db) => {
  const ids = sql`select entry.seeker_id from ${matchingOrdinals} cross join lateral (
    select seeker_id from ${searchEntries}
    where ordinal = hit.ordinal and not ${hasBlocked(searchEntries.seekerId, companyId)} offset 0) as entry
    limit ${limitParam}`;
  return selectCards(db)
    .where(and(sql`${profiles.userId} = any(array(${ids}))`, isOpenToCompany))
    .orderBy(desc(profiles.ordinal));
});

type Row = Awaited<ReturnType<ReturnType<typeof cardByCode>['execute']>>[number];

function present({ publicUrl }: Context, actor: Recruiter, now: string, row: Row): SeekerResult {
  return {
    seeker: found(presentSeeker(publicUrl, row.seeker, actor.companyVerified)),
    favorite: row.favorite,
    scout: presentScoutSummary(row.scout, now),
  };
}

export async function readSeeker(context: Context, actor: Recruiter, publicCode: string) {
  const now = context.now();
  const [row] = await cardByCode(context.db).execute({ publicCode, now, companyId: actor.companyId });
  return present(context, actor, now, found(row));
}

export function searchSeekers(context: Context, actor: Recruiter, query: SeekerQuery) {
  const now = context.now();
  return newestFirst(
    query,
    ({ before, limit }) =>
      cardPage(context.db).execute({ limit, before, now, companyId: actor.companyId, ...matchParams(query) }),
    (row) => present(context, actor, now, row),
  );
}
