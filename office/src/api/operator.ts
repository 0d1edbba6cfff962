import type { DeletionRequest } from '@job-scouting/contract/accounts';
import type { Catalog } from '@job-scouting/contract/catalog';
import type { CompanyRecord, OperatorCompanyQuery } from '@job-scouting/contract/companies';
import type { Page } from '@job-scouting/contract/fields';
import type { QrCode, QrCodeInput } from '@job-scouting/contract/qr';
import type { Report, ReportQuery } from '@job-scouting/contract/reports';
import { api } from './base';

/** A paged list at /operator/NAME, fetched again whenever a change names it. */
function list<Name extends string>(name: Name) {
  return {
    query: ({ queryArg, pageParam }: { queryArg: object | void; pageParam: string }) => ({
      url: `operator/${name}`,
      params: { ...queryArg, cursor: pageParam || undefined },
    }),
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page: Page<unknown>) => page.nextCursor,
    },
    providesTags: [name],
  };
}

const post = (path: string, body?: object) => ({ method: 'POST', url: `operator/${path}`, body });

export const operatorApi = api.injectEndpoints({
  endpoints: (build) => ({
    catalog: build.query<Catalog, void>({ query: () => 'catalog' }),

    companies: build.infiniteQuery<Page<CompanyRecord>, Partial<OperatorCompanyQuery>, string>(
      list('companies'),
    ),
    verify: build.mutation<CompanyRecord, CompanyRecord>({
      // The name makes the server refuse a company that was renamed after the operator saw it.
      query: ({ id, name }) => post(`companies/${id}/verify`, { name }),
      invalidatesTags: ['companies'],
    }),
    unverify: build.mutation<CompanyRecord, CompanyRecord>({
      query: ({ id }) => post(`companies/${id}/unverify`),
      invalidatesTags: ['companies'],
    }),

    qrCodes: build.infiniteQuery<Page<QrCode>, void, string>(list('qr-codes')),
    createQrCode: build.mutation<QrCode, QrCodeInput>({
      query: (input) => post('qr-codes', input),
      invalidatesTags: ['qr-codes'],
    }),
    deactivate: build.mutation<QrCode, QrCode>({
      query: ({ code }) => post(`qr-codes/${code}/deactivate`),
      invalidatesTags: ['qr-codes'],
    }),

    deletions: build.infiniteQuery<Page<DeletionRequest>, void, string>(list('deletions')),
    purge: build.mutation<void, DeletionRequest>({
      query: ({ userId }) => post(`deletions/${userId}/purge`),
      invalidatesTags: ['deletions', 'reports'],
    }),

    reports: build.infiniteQuery<Page<Report>, Partial<ReportQuery>, string>(list('reports')),
    resolve: build.mutation<void, Report>({
      query: ({ id }) => post(`reports/${id}/resolve`),
      invalidatesTags: ['reports'],
    }),
  }),
});
