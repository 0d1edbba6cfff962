import { pagedCall } from '@job-scouting/contract/calls';
import { api, READS } from './base';

export const logApi = api.injectEndpoints({
  endpoints: (build) => ({
    log: build.infiniteQuery({ ...pagedCall('GET /operator/log'), ...READS }),
  }),
});
