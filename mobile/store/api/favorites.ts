import type { Favorite, FavoritedBy, FavoriteQuery } from '@job-scouting/contract/favorites';
import type { Page } from '@job-scouting/contract/fields';
import type { Instant } from '@job-scouting/contract/time';
import { api, paged, path, post, put, remove, type Cursor, type Filters } from './base';

export const favoritesApi = api.injectEndpoints({
  endpoints: (build) => ({
    favorites: build.infiniteQuery<Page<Favorite>, Filters<FavoriteQuery>, Cursor>(
      paged('/favorites', ['favorites', 'scouts', 'seekers', 'company']),
    ),
    setFavorite: build.mutation<void, { publicCode: string; favorite: boolean }>({
      query: ({ publicCode, favorite }) => (favorite ? put : remove)(path`/favorites/${publicCode}`),
      invalidatesTags: ['favorites'],
    }),
    favoritedBy: build.infiniteQuery<Page<FavoritedBy>, void, Cursor>(
      paged('/me/favorited-by', ['favorites', 'scouts', 'events']),
    ),
    markFavoritesSeen: build.mutation<void, Instant>({
      query: (until) => post('/me/favorited-by/seen', { until }),
      extraOptions: { quiet: true },
      invalidatesTags: ['favorites'],
    }),
  }),
});

export const { useFavoritesInfiniteQuery, useFavoritedByInfiniteQuery, useMarkFavoritesSeenMutation } =
  favoritesApi;
