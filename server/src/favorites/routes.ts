import { favorite, favoritedBy, favoriteQuery, seenInput } from '@job-scouting/contract/favorites';
import { pageOf, pageQuery } from '@job-scouting/contract/fields';
import { publicCodeParams } from '@job-scouting/contract/profiles';
import { lockSeeker } from '../disclosure/seekers';
import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { addFavorite, favoriteOf, markSeen, removeFavorites } from './favorites';
import { listFavoritedBy, listFavorites } from './lists';

export const favoriteRoutes = [
  route(
    'GET /favorites',
    {
      summary: "Your company's favorites",
      access: 'recruiter',
      query: favoriteQuery,
      reply: pageOf(favorite),
    },
    ({ context, actor, query }) => listFavorites(context, actor, query),
  ),
  route(
    'PUT /favorites/:publicCode',
    { summary: 'Favorite a seeker', access: 'recruiter', params: publicCodeParams, reply: 'nothing' },
    ({ context, actor, params }) => transact(context, (tx) => addFavorite(tx, actor, params.publicCode)),
  ),
  route(
    'DELETE /favorites/:publicCode',
    { summary: 'Remove a favorite', access: 'recruiter', params: publicCodeParams, reply: 'nothing' },
    ({ context, actor, params }) =>
      transact(context, async (tx) => {
        const { seekerId } = await lockSeeker(tx, actor.companyId, params.publicCode);
        await removeFavorites(tx, favoriteOf(actor.companyId, seekerId));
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
    ({ context, actor, query }) => listFavoritedBy(context, actor.userId, query),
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
