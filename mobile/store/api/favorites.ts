import { call, pagedCall } from '@job-scouting/contract/calls';
import { one } from '@job-scouting/contract/changes';
import { api, rowTags } from './base';
import { companiesApi } from './companies';

/** A heart reaches the cards as a patch, so only the lists of favorites are fetched again. */
const FAVORITE_LISTS = [one('favorites', 'LIST')];

export const favoritesApi = api.injectEndpoints({
  endpoints: (build) => ({
    favorites: build.infiniteQuery({
      ...pagedCall('GET /favorites'),
      providesTags: (list) => [
        'favorites',
        'scouts',
        ...rowTags('seekers', list, (row) => row.seeker.publicCode),
      ],
    }),
    addFavorite: build.mutation({ ...call('PUT /favorites/:publicCode'), invalidatesTags: FAVORITE_LISTS }),
    removeFavorite: build.mutation({
      ...call('DELETE /favorites/:publicCode'),
      invalidatesTags: FAVORITE_LISTS,
    }),
    clearHiddenFavorites: build.mutation({
      ...call('POST /favorites/clear-hidden'),
      extraOptions: { repeatable: true },
    }),
    recordView: build.mutation({ ...call('POST /seekers/:publicCode/view'), extraOptions: { quiet: true } }),
    favoritedBy: build.infiniteQuery({
      ...pagedCall('GET /me/favorited-by'),
      providesTags: ['favorites', 'scouts', 'events', 'company', 'profile', 'hiddenFrom', 'blocks'],
    }),
    answerFavorite: build.mutation({
      ...call('PUT /me/favorited-by/:companyId'),
      onQueryStarted({ companyId, answer }, { dispatch, queryFulfilled }) {
        const shown = dispatch(
          companiesApi.util.updateQueryData('company', companyId, (page) => ({ ...page, answer })),
        );
        queryFulfilled.catch(shown.undo);
      },
      invalidatesTags: ['favorites'],
    }),
    markFavoritesSeen: build.mutation({
      ...call('POST /me/favorited-by/seen'),
      extraOptions: { quiet: true },
      invalidatesTags: ['favorites'],
    }),
    reach: build.query({ ...call('GET /me/reach'), providesTags: ['favorites', 'scouts'] }),
  }),
});

export const {
  useFavoritesInfiniteQuery,
  useClearHiddenFavoritesMutation,
  useRecordViewMutation,
  useFavoritedByInfiniteQuery,
  useAnswerFavoriteMutation,
  useMarkFavoritesSeenMutation,
  useReachQuery,
} = favoritesApi;
