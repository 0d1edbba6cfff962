import { lte } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { answerFavorite } from './answers';
import { listFavoritedBy } from './favorited-by';
import { addFavorite, clearHiddenFavorites, removeHeart } from './favorites';
import { markSeen } from './seen';
import { readReach, recordView } from './reach';
import { listFavorites } from './shortlist';

export const favoriteRoutes = [
  route('GET /favorites', ({ context, actor, query }) => listFavorites(context, actor, query)),
  route('PUT /favorites/:publicCode', ({ context, actor, params }) =>
    transact(context, (tx) => addFavorite(tx, actor, params.publicCode)),
  ),
  route('DELETE /favorites/:publicCode', ({ context, actor, params }) =>
    transact(context, (tx) => removeHeart(tx, actor.companyId, params.publicCode)),
  ),
  route('POST /favorites/clear-hidden', ({ context, actor }) =>
    transact(context, (tx) => clearHiddenFavorites(tx, actor.companyId)),
  ),
  route('POST /seekers/:publicCode/view', ({ context, actor, params }) =>
    transact(context, (tx) => recordView(tx, actor.companyId, params.publicCode)),
  ),
  route('GET /me/favorited-by', ({ context, actor, query }) => listFavoritedBy(context, actor.userId, query)),
  route('PUT /me/favorited-by/:companyId', ({ context, actor, params, body }) =>
    transact(context, (tx) => answerFavorite(tx, actor.userId, params.companyId, body.answer)),
  ),
  route('POST /me/favorited-by/seen', ({ context, actor, body }) => {
    const shown = body?.until ? lte(favorites.createdAt, body.until) : undefined;
    return transact(context, (tx) => markSeen(tx, actor.userId, shown));
  }),
  route('GET /me/reach', ({ context, actor }) => readReach(context, actor.userId)),
];
