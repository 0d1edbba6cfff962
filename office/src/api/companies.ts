import { call, pagedCall } from '@job-scouting/contract/calls';
import { api, READS, WRITES } from './base';

export const companiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    companies: build.infiniteQuery({ ...pagedCall('GET /operator/companies'), ...READS }),
    company: build.query({ ...call('GET /operator/companies/:id'), ...READS }),
    recruiters: build.infiniteQuery({ ...pagedCall('GET /operator/companies/:id/recruiters'), ...READS }),
    verify: build.mutation({ ...call('POST /operator/companies/:id/verify'), ...WRITES }),
    unverify: build.mutation({ ...call('POST /operator/companies/:id/unverify'), ...WRITES }),
    suspendCompany: build.mutation({ ...call('POST /operator/companies/:id/suspend'), ...WRITES }),
    restoreCompany: build.mutation({ ...call('POST /operator/companies/:id/restore'), ...WRITES }),
    removeLogo: build.mutation({ ...call('POST /operator/companies/:id/remove-logo'), ...WRITES }),
  }),
});
