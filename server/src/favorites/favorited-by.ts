import type { FavoritedByQuery } from '@job-scouting/contract/favorites';
import { LIMITS } from '@job-scouting/contract/limits';
import { and, desc, eq, gt, lt, not, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { events } from '../db/events';
import { favoriteAnswers } from '../db/favorite-answers';
import { favorites } from '../db/favorites';
import { profiles } from '../db/profiles';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import { canOpenCard } from '../disclosure/gate';
import { answersFavorite } from '../disclosure/interest';
import { listedPositions } from '../disclosure/listed-positions';
import { latestScout, presentScoutSummary } from '../disclosure/scout-summary';
import { isPublished } from '../events/reading';
import type { Context } from '../platform/context';
import { limitParam, param, prepared, type Db } from '../platform/database/queries';
import { newestFirst } from '../platform/http/paging';

const isDismissed = sql`(${favoriteAnswers.answer} is not distinct from 'dismissed')`;

const favoritedByPage = prepared((db, dismissed: boolean) => {
  const scout = latestScout(db, favorites.companyId, favorites.seekerId);
  const next = db
    .select({ id: events.id, title: events.title, startsAt: events.startsAt, timeZone: events.timeZone })
    .from(events)
    .where(and(eq(events.companyId, favorites.companyId), isPublished, gt(events.startsAt, param('now'))))
    .orderBy(events.startsAt)
    .limit(1)
    .as('next_event');
  return db
    .select({
      ordinal: favorites.ordinal,
      createdAt: favorites.createdAt,
      seen: favorites.seen,
      answer: favoriteAnswers.answer,
      cardOpen: canOpenCard(favorites.companyId, param('now')),
      company: companySummaryColumns,
      positions: listedPositions(favorites.companyId, LIMITS.positionsOnACard),
      scout: scout.columns,
      nextEvent: { id: next.id, title: next.title, startsAt: next.startsAt, timeZone: next.timeZone },
    })
    .from(favorites)
    .innerJoin(companies, eq(companies.id, favorites.companyId))
    .innerJoin(profiles, eq(profiles.userId, favorites.seekerId))
    .leftJoin(favoriteAnswers, answersFavorite)
    .leftJoinLateral(scout.table, sql`true`)
    .leftJoinLateral(next, sql`true`)
    .where(
      and(
        eq(favorites.seekerId, param('seekerId')),
        lt(favorites.ordinal, param('before')),
        companies.listed,
        dismissed ? isDismissed : not(isDismissed),
      ),
    )
    .orderBy(desc(favorites.ordinal))
    .limit(limitParam);
});

export function listFavoritedBy(context: Context, seekerId: string, query: FavoritedByQuery) {
  const now = context.now();
  return newestFirst(
    query,
    (window) => favoritedByPage(context.db, query.dismissed ?? false).execute({ ...window, now, seekerId }),
    (row) => ({
      company: withLogoUrl(context.publicUrl, row.company),
      createdAt: row.createdAt,
      isNew: !row.seen,
      answer: row.answer,
      hidden: !row.cardOpen,
      positions: row.positions,
      scout: presentScoutSummary(row.scout, now),
      nextEvent: row.nextEvent,
    }),
  );
}

/** A one-row table of the list's counts, for the seeker in the parameter `userId`. */
export function favoritedByCounts(db: Db) {
  return db
    .select({
      shown: sql<number>`count(*) filter (where not ${isDismissed})::int`.as('shown'),
      unseen: sql<number>`count(*) filter (where not ${favorites.seen})::int`.as('unseen'),
      dismissed: sql<number>`count(*) filter (where ${isDismissed})::int`.as('dismissed'),
    })
    .from(favorites)
    .innerJoin(companies, eq(companies.id, favorites.companyId))
    .leftJoin(favoriteAnswers, answersFavorite)
    .where(and(eq(favorites.seekerId, param('userId')), companies.listed))
    .as('favorite_counts');
}
