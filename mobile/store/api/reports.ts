import { call } from '@job-scouting/contract/calls';
import { api } from './base';

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation(call('POST /reports')),
  }),
});

export const { useReportMutation } = reportsApi;
