import type { CompanyDetail, CompanyQuery, ListedCompany } from '@job-scouting/contract/companies';
import type { Page } from '@job-scouting/contract/fields';
import { api, paged, path, type Cursor, type Filters } from './base';

export const companiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    companies: build.infiniteQuery<Page<ListedCompany>, Filters<CompanyQuery>, Cursor>(
      paged('/companies', ['company', 'blocks']),
    ),
    company: build.query<CompanyDetail, string>({
      query: (id) => path`/companies/${id}`,
      providesTags: ['company', 'blocks', 'favorites'],
    }),
  }),
});

export const { useCompaniesInfiniteQuery, useCompanyQuery } = companiesApi;
