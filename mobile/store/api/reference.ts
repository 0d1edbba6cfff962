import type { Provider } from '@job-scouting/contract/accounts';
import type { About, Catalog } from '@job-scouting/contract/catalog';
import type { Page } from '@job-scouting/contract/fields';
import { api } from './base';

const referenceApi = api.injectEndpoints({
  endpoints: (build) => ({
    catalog: build.query<Catalog, void>({ query: () => '/catalog', providesTags: ['reference'] }),
    about: build.query<About, void>({ query: () => '/about', providesTags: ['reference'] }),
    providers: build.query<Page<Provider>, void>({
      query: () => '/auth/providers',
      providesTags: ['reference'],
    }),
  }),
});

export const { useCatalogQuery, useAboutQuery, useProvidersQuery } = referenceApi;
