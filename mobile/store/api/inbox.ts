import { call, pagedCall } from '@job-scouting/contract/calls';
import { api } from './base';

export const inboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery({ ...pagedCall('GET /inbox'), providesTags: ['inbox', 'notices'] }),
    markInboxRead: build.mutation({
      ...call('POST /inbox/:id/read'),
      extraOptions: { quiet: true },
      invalidatesTags: ['notices'],
    }),
    markAllRead: build.mutation({ ...call('POST /inbox/read'), invalidatesTags: ['inbox'] }),
    toggles: build.query({
      ...call('GET /me/notifications'),
      providesTags: ['me'],
      extraOptions: { ageless: true },
    }),
    setToggles: build.mutation({
      ...call('PUT /me/notifications'),
      // Shown at once. The fetch that follows puts it back if the server refused.
      onQueryStarted(change, { dispatch }) {
        dispatch(
          inboxApi.util.updateQueryData('toggles', undefined, (toggles) => ({ ...toggles, ...change })),
        );
      },
      invalidatesTags: ['me'],
    }),
    registerPushToken: build.mutation({ ...call('POST /push-tokens'), extraOptions: { quiet: true } }),
  }),
});

export const { useInboxInfiniteQuery, useMarkAllReadMutation, useTogglesQuery, useSetTogglesMutation } =
  inboxApi;
