import type { FavoriteQuery } from '@job-scouting/contract/favorites';
import type { PageQuery } from '@job-scouting/contract/fields';
import { and, desc, eq, gt, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { events } from '../db/events';
import { favorites } from '../db/favorites';
import { profiles } from '../db/profiles';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import { canOpenCard, gatedColumns, presentSeeker } from '../disclosure/gate';
import { latestScout, presentScoutSummary } from '../disclosure/scout-summary';
import { isPublished } from '../events/reading';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { limitParam, param, prepared } from '../platform/database/queries';
import { found } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';

const companyPage = prepared((db, { scouted }: { scouted?: boolean }) => {
  const scout = latestScout(db, favorites.companyId, favorites.seekerId);
  return db
    .select({
      ordinal: favorites.ordinal,
      createdAt: favorites.createdAt,
      seeker: gatedColumns(favorites.companyId, param('now')),
      scout: scout.columns,
    })
    .from(favorites)
    .innerJoin(profiles, eq(profiles.userId, favorites.seekerId))
    .leftJoinLateral(scout.table, sql`true`)
    .where(
      and(
        eq(favorites.companyId, param('companyId')),
        lt(favorites.ordinal, param('before')),
        canOpenCard(favorites.companyId, param('now')),
        scouted === undefined ? undefined : (scouted ? isNotNull : isNull)(scout.table.id),
      ),
    )
    .orderBy(desc(favorites.ordinal))
    .limit(limitParam);
});

const seekerPage = prepared((db) => {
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
      company: companySummaryColumns,
      scout: scout.columns,
      nextEvent: { id: next.id, title: next.title, startsAt: next.startsAt, timeZone: next.timeZone },
    })
    .from(favorites)
    .innerJoin(companies, eq(companies.id, favorites.companyId))
    .leftJoinLateral(scout.table, sql`true`)
    .leftJoinLateral(next, sql`true`)
    .where(and(eq(favorites.seekerId, param('seekerId')), lt(favorites.ordinal, param('before'))))
    .orderBy(desc(favorites.ordinal))
    .limit(limitParam);
});

export function listFavorites(
  context: Context,
  { companyId, companyVerified }: Recruiter,
  query: FavoriteQuery,
) {
  const now = context.now();
  return newestFirst(
    query,
    ({ before, limit }) =>
      companyPage(context.db, { scouted: query.scouted }).execute({ limit, before, now, companyId }),
    (row) => ({
      createdAt: row.createdAt,
      seeker: found(presentSeeker(context.publicUrl, row.seeker, companyVerified)),
      scout: presentScoutSummary(row.scout, now),
    }),
  );
}

export function listFavoritedBy(context: Context, seekerId: string, query: PageQuery) {
  const now = context.now();
  return newestFirst(
    query,
    ({ before, limit }) => seekerPage(context.db).execute({ limit, before, now, seekerId }),
    (row) => ({
      company: withLogoUrl(context.publicUrl, row.company),
      createdAt: row.createdAt,
      isNew: !row.seen,
      scout: presentScoutSummary(row.scout, now),
      nextEvent: row.nextEvent,
    }),
  );
}
