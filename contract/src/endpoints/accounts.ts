import {
  provider,
  providerCallback,
  providerParams,
  roleChoice,
  signInInput,
  signInStart,
  signedIn,
  signOutInput,
  user,
} from '../accounts';
import { pageOf } from '../fields';
import type { Declarations } from './declaration';

export const accountEndpoints = {
  'GET /auth/providers': { summary: 'The ways to sign in', access: 'public', reply: pageOf(provider) },
  'GET /auth/:provider/start': {
    summary: "Go to a provider's sign-in page",
    access: 'public',
    params: providerParams,
    query: signInStart,
    reply: 'redirect',
  },
  'GET /auth/:provider/callback': {
    summary: 'Where a provider sends the browser back',
    access: 'public',
    params: providerParams,
    query: providerCallback,
    reply: 'redirect',
  },
  'POST /auth/:provider/callback': {
    summary: 'Where Apple sends the browser back, with a form',
    access: 'public',
    params: providerParams,
    body: providerCallback,
    reply: 'redirect',
  },
  'POST /auth/social': {
    summary: 'Trade a sign-in code for a token',
    access: 'public',
    body: signInInput,
    reply: signedIn,
  },
  'GET /me': { summary: 'Your account', access: 'account', reply: user },
  'POST /me/role': {
    summary: 'Choose your role, for good',
    access: 'account',
    body: roleChoice,
    reply: user,
  },
  'POST /auth/sign-out': {
    summary: 'Revoke this token, its sockets and its push token, or those of every session',
    access: 'account',
    body: signOutInput,
    reply: 'nothing',
    whileDeleting: true,
  },
} satisfies Declarations;
