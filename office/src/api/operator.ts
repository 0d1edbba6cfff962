import { call, pagedCall } from '@job-scouting/contract/calls';
import { api } from './base';

export const operatorApi = api.injectEndpoints({
  endpoints: (build) => ({
    catalog: build.query(call('GET /catalog')),

    companies: build.infiniteQuery({ ...pagedCall('GET /operator/companies'), providesTags: ['companies'] }),
    verify: build.mutation({
      ...call('POST /operator/companies/:id/verify'),
      invalidatesTags: ['companies'],
    }),
    unverify: build.mutation({
      ...call('POST /operator/companies/:id/unverify'),
      invalidatesTags: ['companies'],
    }),

    qrCodes: build.infiniteQuery({ ...pagedCall('GET /operator/qr-codes'), providesTags: ['qr-codes'] }),
    createQrCode: build.mutation({ ...call('POST /operator/qr-codes'), invalidatesTags: ['qr-codes'] }),
    deactivate: build.mutation({
      ...call('POST /operator/qr-codes/:code/deactivate'),
      invalidatesTags: ['qr-codes'],
    }),

    deletions: build.infiniteQuery({ ...pagedCall('GET /operator/deletions'), providesTags: ['deletions'] }),
    purge: build.mutation({
      ...call('POST /operator/deletions/:userId/purge'),
      invalidatesTags: ['deletions', 'reports'],
    }),

    reports: build.infiniteQuery({ ...pagedCall('GET /operator/reports'), providesTags: ['reports'] }),
    resolve: build.mutation({ ...call('POST /operator/reports/:id/resolve'), invalidatesTags: ['reports'] }),
  }),
});
