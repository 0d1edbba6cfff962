import { call } from '@job-scouting/contract/calls';
import { api, READS } from './base';

export const figuresApi = api.injectEndpoints({
  endpoints: (build) => ({
    figures: build.query({ ...call('GET /operator/figures'), ...READS }),
  }),
});
