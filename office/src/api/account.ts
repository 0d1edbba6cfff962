import { call } from '@job-scouting/contract/calls';
import { api } from './base';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    providers: build.query(call('GET /auth/providers')),
    me: build.query(call('GET /me')),
    signIn: build.mutation(call('POST /auth/social')),
    signOut: build.mutation(call('POST /auth/sign-out')),
  }),
});
