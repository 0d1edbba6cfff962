import type { Page } from '@job-scouting/contract/fields';
import type { Block, Disclosure } from '@job-scouting/contract/profiles';
import { api, paged, path, put, remove, type Cursor } from './base';

const privacyApi = api.injectEndpoints({
  endpoints: (build) => ({
    disclosures: build.infiniteQuery<Page<Disclosure>, void, Cursor>(
      paged('/me/disclosures', ['disclosures']),
    ),
    blocks: build.infiniteQuery<Page<Block>, void, Cursor>(paged('/me/blocks', ['blocks'])),
    blockCompany: build.mutation<void, string>({
      query: (companyId) => put(path`/me/blocks/${companyId}`),
      invalidatesTags: ['blocks', 'favorites', 'scouts', 'disclosures', 'inbox'],
    }),
    unblockCompany: build.mutation<void, string>({
      query: (companyId) => remove(path`/me/blocks/${companyId}`),
      invalidatesTags: ['blocks'],
    }),
  }),
});

export const {
  useDisclosuresInfiniteQuery,
  useBlocksInfiniteQuery,
  useBlockCompanyMutation,
  useUnblockCompanyMutation,
} = privacyApi;
