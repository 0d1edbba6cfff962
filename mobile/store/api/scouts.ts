import { call, pagedCall, toRequest, type Reply } from '@job-scouting/contract/calls';
import type { PartyMove } from '@job-scouting/contract/scout-states';
import { api } from './base';

export const scoutsApi = api.injectEndpoints({
  endpoints: (build) => ({
    scouts: build.infiniteQuery({ ...pagedCall('GET /scouts'), providesTags: ['scouts', 'seekers'] }),
    scout: build.query({ ...call('GET /scouts/:id'), providesTags: ['scouts', 'seekers'] }),
    scoutQuota: build.query({ ...call('GET /company/scout-quota'), providesTags: ['scouts'] }),
    sendScout: build.mutation({ ...call('POST /scouts'), invalidatesTags: ['scouts'] }),
    moveScout: build.mutation<Reply<`POST /scouts/:id/${PartyMove}`>, { id: string; move: PartyMove }>({
      query: ({ id, move }) => toRequest(`POST /scouts/:id/${move}`, id),
      invalidatesTags: ['scouts', 'disclosures'],
      // The reply is shown at once, so the old buttons cannot be pressed while the refetch is under way.
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(scoutsApi.util.updateQueryData('scout', id, () => reply.data));
      },
    }),
    messages: build.query({ ...call('GET /conversations/:id/messages'), keepUnusedDataFor: 0 }),
  }),
});

export const {
  useScoutsInfiniteQuery,
  useScoutQuery,
  useScoutQuotaQuery,
  useSendScoutMutation,
  useMoveScoutMutation,
} = scoutsApi;
