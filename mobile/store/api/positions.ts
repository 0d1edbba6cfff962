import { call, pagedCall } from '@job-scouting/contract/calls';
import { LIMITS } from '@job-scouting/contract/limits';
import { api } from './base';

const positionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    positions: build.infiniteQuery({
      ...pagedCall('GET /company/positions'),
      providesTags: ['positions'],
      extraOptions: { ageless: true },
    }),
    createPosition: build.mutation({ ...call('POST /company/positions'), invalidatesTags: ['positions'] }),
    editPosition: build.mutation({ ...call('PUT /company/positions/:id'), invalidatesTags: ['positions'] }),
    deletePosition: build.mutation({
      ...call('DELETE /company/positions/:id'),
      invalidatesTags: ['positions'],
    }),
  }),
});

export const { useCreatePositionMutation, useEditPositionMutation, useDeletePositionMutation } = positionsApi;

/** All of the company's positions fit one page. */
export const usePositionsQuery = () => positionsApi.usePositionsInfiniteQuery({ limit: LIMITS.positions });
