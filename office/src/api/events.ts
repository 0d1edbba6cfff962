import { call, pagedCall } from '@job-scouting/contract/calls';
import { api, READS, WRITES } from './base';

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery({ ...pagedCall('GET /operator/companies/:id/events'), ...READS }),
    cancelEvent: build.mutation({ ...call('POST /operator/events/:id/cancel'), ...WRITES }),
  }),
});
