import type { ReportInput } from '@job-scouting/contract/reports';
import { api, post } from './base';

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<void, ReportInput>({ query: (input) => post('/reports', input) }),
  }),
});

export const { useReportMutation } = reportsApi;
