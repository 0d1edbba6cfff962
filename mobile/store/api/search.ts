import { call, pagedCall } from '@job-scouting/contract/calls';
import { one } from '@job-scouting/contract/changes';
import type { AppDispatch } from '..';
import { applyPatch } from '../live/patches';
import { api, rowTags } from './base';

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    seekers: build.infiniteQuery({
      ...pagedCall('GET /seekers'),
      // A pass reaches the rows as a patch. Only an undo, which names no seeker, needs the results again.
      providesTags: (list) => [
        one('passes', 'LIST'),
        ...rowTags('seekers', list, (row) => row.seeker.publicCode),
      ],
    }),
    seeker: build.query({
      ...call('GET /seekers/:publicCode'),
      providesTags: (card) => [card ? one('seekers', card.seeker.publicCode) : 'seekers'],
    }),
    skills: build.query(call('GET /skills')),
    passes: build.infiniteQuery({
      ...pagedCall('GET /passes'),
      providesTags: (list) => ['passes', ...rowTags('seekers', list, (row) => row.seeker.publicCode)],
    }),
    addPass: build.mutation({
      ...call('PUT /passes/:publicCode'),
      invalidatesTags: (_reply, _error, publicCode) => [one('passes', String(publicCode))],
    }),
    removePass: build.mutation({ ...call('DELETE /passes/:publicCode'), invalidatesTags: ['passes'] }),
    savedSearches: build.query({ ...call('GET /company/searches'), providesTags: ['searches'] }),
    saveSearch: build.mutation({ ...call('POST /company/searches'), invalidatesTags: ['searches'] }),
    deleteSearch: build.mutation({ ...call('DELETE /company/searches/:id'), invalidatesTags: ['searches'] }),
    markSearchSeen: build.mutation({
      ...call('POST /company/searches/:id/seen'),
      extraOptions: { quiet: true },
      invalidatesTags: ['searches'],
    }),
  }),
});

/** Resolves to whether the server took it. */
export const setPassed = (publicCode: string, passed: boolean) => async (dispatch: AppDispatch) => {
  const { addPass, removePass } = searchApi.endpoints;
  const { error } = await dispatch((passed ? addPass : removePass).initiate(publicCode));
  if (!error) dispatch(applyPatch({ patch: 'card', publicCode, marks: { passed } }));
  return !error;
};

export const {
  useSeekersInfiniteQuery,
  useSeekerQuery,
  useSkillsQuery,
  usePassesInfiniteQuery,
  useSavedSearchesQuery,
  useSaveSearchMutation,
  useDeleteSearchMutation,
  useMarkSearchSeenMutation,
} = searchApi;
