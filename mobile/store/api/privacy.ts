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
    endConversation: build.mutation({
      ...call('POST /scouts/:id/end'),
      invalidatesTags: ['disclosures', 'scouts'],
    }),
    unblockCompany: build.mutation({ ...call('DELETE /me/blocks/:companyId'), invalidatesTags: ['blocks'] }),
  }),
});

export const {
  useDisclosuresInfiniteQuery,
  useBlocksInfiniteQuery,
  useEndConversationMutation,
  useBlockCompanyMutation,
  useUnblockCompanyMutation,
} = privacyApi;
