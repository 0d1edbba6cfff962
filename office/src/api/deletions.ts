import { call, pagedCall } from '@job-scouting/contract/calls';
import { api, READS, WRITES } from './base';

export const deletionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    deletions: build.infiniteQuery({ ...pagedCall('GET /operator/deletions'), ...READS }),
    purge: build.mutation({ ...call('POST /operator/deletions/:userId/purge'), ...WRITES }),
  }),
});
