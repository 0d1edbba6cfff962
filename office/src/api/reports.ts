import { call, pagedCall } from '@job-scouting/contract/calls';
import { api, READS, WRITES } from './base';

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    reports: build.infiniteQuery({ ...pagedCall('GET /operator/reports'), ...READS }),
    resolve: build.mutation({ ...call('POST /operator/reports/:id/resolve'), ...WRITES }),
  }),
});
