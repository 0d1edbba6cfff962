import { call, pagedCall } from '@job-scouting/contract/calls';
import { MINUTE } from '@job-scouting/contract/time';
import { api, READS, WRITES } from './base';

const purge = call('POST /operator/deletions/:userId/purge');

export const deletionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    deletions: build.infiniteQuery({ ...pagedCall('GET /operator/deletions'), ...READS }),
    purge: build.mutation({
      ...purge,
      ...WRITES,
      // It answers only when it has been through every chat.
      query: (userId: string) => ({ ...purge.query(userId), timeout: 10 * MINUTE }),
    }),
  }),
});
