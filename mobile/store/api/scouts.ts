import type { MessagePage, MessageQuery } from '@job-scouting/contract/chat';
import type { Page } from '@job-scouting/contract/fields';
import type { PartyMove } from '@job-scouting/contract/scout-states';
import type { Scout, ScoutInput, ScoutQuery, ScoutQuota } from '@job-scouting/contract/scouts';
import { api, paged, path, post, type Cursor, type Filters } from './base';

export const scoutsApi = api.injectEndpoints({
  endpoints: (build) => ({
    scouts: build.infiniteQuery<Page<Scout>, Filters<ScoutQuery>, Cursor>(
      paged('/scouts', ['scouts', 'seekers']),
    ),
    scout: build.query<Scout, string>({
      query: (id) => path`/scouts/${id}`,
      providesTags: ['scouts', 'seekers'],
    }),
    scoutQuota: build.query<ScoutQuota, void>({
      query: () => '/company/scout-quota',
      providesTags: ['scouts'],
    }),
    sendScout: build.mutation<Scout, ScoutInput>({
      query: (input) => post('/scouts', input),
      invalidatesTags: ['scouts'],
    }),
    moveScout: build.mutation<Scout, { id: string; move: PartyMove }>({
      query: ({ id, move }) => post(path`/scouts/${id}/${move}`),
      invalidatesTags: ['scouts', 'disclosures'],
      // The reply is shown at once, so the old buttons cannot be pressed while the refetch is under way.
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(scoutsApi.util.updateQueryData('scout', id, () => reply.data));
      },
    }),
    messages: build.query<MessagePage, { conversationId: string } & Partial<MessageQuery>>({
      query: ({ conversationId, ...params }) => ({
        url: path`/conversations/${conversationId}/messages`,
        params,
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useScoutsInfiniteQuery,
  useScoutQuery,
  useScoutQuotaQuery,
  useSendScoutMutation,
  useMoveScoutMutation,
} = scoutsApi;
