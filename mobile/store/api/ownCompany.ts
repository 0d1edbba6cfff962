import type { Invite, Member } from '@job-scouting/contract/accounts';
import type { CompanyInput, CompanyRecord } from '@job-scouting/contract/companies';
import type { Page } from '@job-scouting/contract/fields';
import { api, paged, path, post, put, remove, upload, type Cursor } from './base';

const ownCompanyApi = api.injectEndpoints({
  endpoints: (build) => ({
    ownCompany: build.query<CompanyRecord, void>({ query: () => '/company', providesTags: ['company'] }),
    saveCompany: build.mutation<CompanyRecord, CompanyInput>({
      query: (input) => put('/company', input),
      invalidatesTags: ['company'],
    }),
    /** Takes the picked image's local address. */
    uploadLogo: build.mutation<CompanyRecord, string>({
      query: (uri) => upload('/company/logo', uri),
      invalidatesTags: ['company'],
    }),
    members: build.infiniteQuery<Page<Member>, void, Cursor>(paged('/company/members', ['members'])),
    createInvite: build.mutation<Invite, void>({ query: () => post('/company/invites') }),
    removeMember: build.mutation<void, string>({
      query: (id) => remove(path`/company/members/${id}`),
      invalidatesTags: ['members', 'me'],
    }),
  }),
});

export const {
  useOwnCompanyQuery,
  useSaveCompanyMutation,
  useUploadLogoMutation,
  useMembersInfiniteQuery,
  useCreateInviteMutation,
  useRemoveMemberMutation,
} = ownCompanyApi;
