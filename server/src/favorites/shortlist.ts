import type { FavoriteQuery } from '@job-scouting/contract/favorites';
import { and, desc, eq, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';
import { favoriteAnswers } from '../db/favorite-answers';
import { favorites } from '../db/favorites';
import { profiles } from '../db/profiles';
import { scouts } from '../db/scouts';
import { canOpenCard, gatedColumns, presentSeeker } from '../disclosure/gate';
import { answersFavorite, saysInterested } from '../disclosure/interest';
import { latestScout, presentScoutSummary } from '../disclosure/scout-summary';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { limitParam, param, prepared } from '../platform/database/queries';
import { found } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';

const showsInterest = sql<boolean>`(${saysInterested}) is true`;

const scoutedSinceAnswer = sql`exists (select from ${scouts}
  where ${scouts.seekerId} = ${favorites.seekerId} and ${scouts.companyId} = ${favorites.companyId}
    and coalesce(${scouts.respondedAt}, ${scouts.createdAt}) >= ${favoriteAnswers.answeredAt})`;

type Filters = Pick<FavoriteQuery, 'scouted' | 'interested' | 'waiting'>;

const shortlistPage = prepared((db, { scouted, interested, waiting }: Filters) => {
  const companyId = param('companyId');
  const scout = latestScout(db, favorites.companyId, favorites.seekerId);
  const { ordinal } = interested || waiting ? favoriteAnswers : favorites;
  return db
    .select({
      ordinal: sql`${ordinal}`.mapWith(Number),
      createdAt: favorites.createdAt,
      interested: showsInterest,
      seeker: gatedColumns(companyId, param('now')),
      scout: scout.columns,
    })
    .from(favorites)
    .innerJoin(profiles, eq(profiles.userId, favorites.seekerId))
    .leftJoin(favoriteAnswers, answersFavorite)
    .leftJoinLateral(scout.table, sql`true`)
    .where(
      and(
        eq(favorites.companyId, companyId),
        lt(ordinal, param('before')),
        canOpenCard(companyId, param('now')),
        scouted === undefined ? undefined : (scouted ? isNotNull : isNull)(scout.table.id),
        interested === undefined ? undefined : interested ? saysInterested : not(showsInterest),
        waiting ? and(saysInterested, not(scoutedSinceAnswer)) : undefined,
      ),
    )
    .orderBy(desc(ordinal))
    .limit(limitParam);
});

export function listFavorites(
  context: Context,
  { companyId, companyVerified }: Recruiter,
  { scouted, interested, waiting, ...page }: FavoriteQuery,
) {
  const now = context.now();
  return newestFirst(
    page,
    (window) =>
      shortlistPage(context.db, { scouted, interested, waiting }).execute({ ...window, now, companyId }),
    (row) => ({
      createdAt: row.createdAt,
      favorite: true,
      interested: row.interested,
      seeker: found(presentSeeker(context.publicUrl, row.seeker, companyVerified)),
      scout: presentScoutSummary(row.scout, now),
    }),
  );
}
