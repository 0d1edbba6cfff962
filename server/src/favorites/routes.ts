import { lockSeeker } from '../disclosure/seekers';
import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { addFavorite, favoriteOf, markSeen, removeFavorites } from './favorites';
import { listFavoritedBy, listFavorites } from './lists';

export const favoriteRoutes = [
  route('GET /favorites', ({ context, actor, query }) => listFavorites(context, actor, query)),
  route('PUT /favorites/:publicCode', ({ context, actor, params }) =>
    transact(context, (tx) => addFavorite(tx, actor, params.publicCode)),
  ),
  route('DELETE /favorites/:publicCode', ({ context, actor, params }) =>
    transact(context, async (tx) => {
      const { seekerId } = await lockSeeker(tx, actor.companyId, params.publicCode);
      await removeFavorites(tx, favoriteOf(actor.companyId, seekerId));
    }),
  ),
  route('GET /me/favorited-by', ({ context, actor, query }) => listFavoritedBy(context, actor.userId, query)),
  route('POST /me/favorited-by/seen', ({ context, actor, body }) =>
    markSeen(context, actor.userId, body?.until),
  ),
];
