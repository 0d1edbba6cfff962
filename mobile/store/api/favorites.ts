import { call, pagedCall } from '@job-scouting/contract/calls';
import { api } from './base';

export const favoritesApi = api.injectEndpoints({
  endpoints: (build) => ({
    favorites: build.infiniteQuery({
      ...pagedCall('GET /favorites'),
      providesTags: ['favorites', 'scouts', 'seekers', 'company'],
    }),
    addFavorite: build.mutation({ ...call('PUT /favorites/:publicCode'), invalidatesTags: ['favorites'] }),
    removeFavorite: build.mutation({
      ...call('DELETE /favorites/:publicCode'),
      invalidatesTags: ['favorites'],
    }),
    favoritedBy: build.infiniteQuery({
      ...pagedCall('GET /me/favorited-by'),
      providesTags: ['favorites', 'scouts', 'events'],
    }),
    markFavoritesSeen: build.mutation({
      ...call('POST /me/favorited-by/seen'),
      extraOptions: { quiet: true },
      invalidatesTags: ['favorites'],
    }),
  }),
});

export const { useFavoritesInfiniteQuery, useFavoritedByInfiniteQuery, useMarkFavoritesSeenMutation } =
  favoritesApi;
