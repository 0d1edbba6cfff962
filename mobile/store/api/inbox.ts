import type { Page } from '@job-scouting/contract/fields';
import type { InboxMessage, NotificationToggles, PushTokenInput } from '@job-scouting/contract/inbox';
import { api, paged, path, post, put, type Cursor } from './base';

export const inboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<Page<InboxMessage>, void, Cursor>(paged('/inbox', ['inbox'])),
    markInboxRead: build.mutation<InboxMessage, string>({
      query: (id) => post(path`/inbox/${id}/read`),
      extraOptions: { quiet: true },
      invalidatesTags: ['inbox'],
    }),
    toggles: build.query<NotificationToggles, void>({
      query: () => '/me/notifications',
      providesTags: ['me'],
    }),
    setToggles: build.mutation<NotificationToggles, Partial<NotificationToggles>>({
      query: (change) => put('/me/notifications', change),
      // Shown at once. The fetch that follows puts it back if the server refused.
      onQueryStarted(change, { dispatch }) {
        dispatch(
          inboxApi.util.updateQueryData('toggles', undefined, (toggles) => ({ ...toggles, ...change })),
        );
      },
      invalidatesTags: ['me'],
    }),
    registerPushToken: build.mutation<void, PushTokenInput>({
      query: (input) => post('/push-tokens', input),
      extraOptions: { quiet: true },
    }),
  }),
});

export const { useInboxInfiniteQuery, useTogglesQuery, useSetTogglesMutation } = inboxApi;
