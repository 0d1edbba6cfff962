import type { Provider, SignedIn, SignInInput, User } from '@job-scouting/contract/accounts';
import type { Page } from '@job-scouting/contract/fields';
import { api } from './base';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    providers: build.query<Page<Provider>, void>({ query: () => 'auth/providers' }),
    me: build.query<User, void>({ query: () => 'me' }),
    signIn: build.mutation<SignedIn, SignInInput>({
      query: (body) => ({ method: 'POST', url: 'auth/social', body }),
    }),
    signOut: build.mutation<void, void>({ query: () => ({ method: 'POST', url: 'auth/sign-out' }) }),
  }),
});
