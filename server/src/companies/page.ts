import type { CompanyDetail } from '@job-scouting/contract/companies';
import { and, eq, isNotNull } from 'drizzle-orm';
import { companies } from '../db/companies';
import { favoriteAnswers } from '../db/favorite-answers';
import { favorites } from '../db/favorites';
import { profiles } from '../db/profiles';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { canOpenCard, hasBlocked } from '../disclosure/gate';
import { answersFavorite } from '../disclosure/interest';
import { listedPositions } from '../disclosure/listed-positions';
import type { Context } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
import { found } from '../platform/errors';

const companyPage = prepared((db) =>
  db
    .select({
      ...companyColumns,
      website: companies.website,
      positions: listedPositions(companies.id),
      blocked: hasBlocked(param('userId'), companies.id),
      favoritedMe: isNotNull(favorites.companyId).mapWith(Boolean),
      answer: favoriteAnswers.answer,
      cardOpen: canOpenCard(companies.id, param('now')),
    })
    .from(companies)
    .leftJoin(
      favorites,
      and(eq(favorites.companyId, companies.id), eq(favorites.seekerId, param('userId')), companies.listed),
    )
    .leftJoin(favoriteAnswers, answersFavorite)
    .leftJoin(profiles, eq(profiles.userId, favorites.seekerId))
    .where(eq(companies.id, param('id'))),
);

/** A company that has gone, or is suspended, keeps only what tells people which one it was. */
export async function readCompanyPage(context: Context, userId: string, id: string): Promise<CompanyDetail> {
  const row = found((await companyPage(context.db).execute({ id, userId, now: context.now() }))[0]);
  return {
    ...withLogoUrl(context.publicUrl, row),
    ...(row.gone && { description: '', culture: '', positions: [] }),
    website: (row.verified && row.website) || null,
    hidden: row.favoritedMe && !row.cardOpen,
  };
}
