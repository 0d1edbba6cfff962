import { call, pagedCall } from '@job-scouting/contract/calls';
import { api } from './base';

const privacyApi = api.injectEndpoints({
  endpoints: (build) => ({
    disclosures: build.infiniteQuery({ ...pagedCall('GET /me/disclosures'), providesTags: ['disclosures'] }),
    blocks: build.infiniteQuery({ ...pagedCall('GET /me/blocks'), providesTags: ['blocks'] }),
    blockCompany: build.mutation({
      ...call('PUT /me/blocks/:companyId'),
      invalidatesTags: ['blocks', 'favorites', 'scouts', 'disclosures', 'inbox'],
    }),
    unblockCompany: build.mutation({ ...call('DELETE /me/blocks/:companyId'), invalidatesTags: ['blocks'] }),
  }),
});

export const {
  useDisclosuresInfiniteQuery,
  useBlocksInfiniteQuery,
  useBlockCompanyMutation,
  useUnblockCompanyMutation,
} = privacyApi;
