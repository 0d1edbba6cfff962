import {
  newCompany,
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
import { companySummary } from '../companies';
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
  'GET /namesakes': {
    summary: 'Up to three companies that already have a name, verified ones first',
    access: 'account',
    query: newCompany.pick({ name: true }),
    reply: pageOf(companySummary),
  },
  'POST /auth/sign-out': {
    summary: 'Revoke this token, its sockets and its push token, or those of every session',
    access: 'account',
    body: signOutInput,
    reply: 'nothing',
    whileDeleting: true,
  },
} satisfies Declarations;
