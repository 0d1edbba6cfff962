import { favorite, favoritedBy, favoriteQuery, seenInput } from '@job-scouting/contract/favorites';
import { pageOf, pageQuery } from '@job-scouting/contract/fields';
import { publicCodeParams } from '@job-scouting/contract/profiles';
import { and, desc, eq, gt, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { events } from '../db/events';
import { favorites } from '../db/favorites';
import { profiles } from '../db/profiles';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import { canOpenCard, gatedColumns, presentSeeker } from '../disclosure/gate';
import { latestScout, presentScoutSummary } from '../disclosure/scout-summary';
import { lockSeeker } from '../disclosure/seekers';
import { transact } from '../platform/context';
import { param, prepared } from '../platform/database';
import { found } from '../platform/errors';
import { newestFirst } from '../platform/paging';
import { route } from '../platform/routes';
import { addFavorite, favoriteOf, markSeen, removeFavorites } from './favorites';

const companyPage = prepared((db, scouted: boolean | undefined) => {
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
    .limit(sql.placeholder('limit'));
});

const seekerPage = prepared((db) => {
  const scout = latestScout(db, favorites.companyId, favorites.seekerId);
  const next = db
    .select()
    .from(events)
    .where(
      and(
        eq(events.companyId, favorites.companyId),
        eq(events.status, 'published'),
        gt(events.startsAt, param('now')),
      ),
    )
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
    .limit(sql.placeholder('limit'));
});

export const favoriteRoutes = [
  route(
    'GET /favorites',
    {
      summary: "Your company's favorites",
      access: 'recruiter',
      query: favoriteQuery,
      reply: pageOf(favorite),
    },
    ({ context, actor, query }) => {
      const now = context.now();
      return newestFirst(
        query,
        (window) =>
          companyPage(context.db, query.scouted).execute({ ...window, now, companyId: actor.companyId }),
        (row) => ({
          createdAt: row.createdAt,
          seeker: found(presentSeeker(context.publicUrl, row.seeker, actor.companyVerified)),
          scout: presentScoutSummary(row.scout, now),
        }),
      );
    },
  ),
  route(
    'PUT /favorites/:publicCode',
    { summary: 'Favorite a seeker', access: 'recruiter', params: publicCodeParams, reply: 'nothing' },
    ({ context, actor, params }) => transact(context, (work) => addFavorite(work, actor, params.publicCode)),
  ),
  route(
    'DELETE /favorites/:publicCode',
    { summary: 'Remove a favorite', access: 'recruiter', params: publicCodeParams, reply: 'nothing' },
    ({ context, actor, params }) =>
      transact(context, async (work) => {
        const { seekerId } = await lockSeeker(work, actor.companyId, params.publicCode);
        await removeFavorites(work, favoriteOf(actor.companyId, seekerId));
      }),
  ),
  route(
    'GET /me/favorited-by',
    {
      summary: 'Companies that favorited you',
      access: 'seeker',
      query: pageQuery,
      reply: pageOf(favoritedBy),
    },
    ({ context, actor, query }) => {
      const now = context.now();
      return newestFirst(
        query,
        (window) => seekerPage(context.db).execute({ ...window, now, seekerId: actor.userId }),
        (row) => ({
          ...row,
          isNew: !row.seen,
          company: withLogoUrl(context.publicUrl, row.company),
          scout: presentScoutSummary(row.scout, now),
        }),
      );
    },
  ),
  route(
    'POST /me/favorited-by/seen',
    {
      summary: 'Clear the "New" marks',
      access: 'seeker',
      body: seenInput,
      reply: 'nothing',
      whileDeleting: true,
    },
    ({ context, actor, body }) => markSeen(context, actor.userId, body?.until),
  ),
];
