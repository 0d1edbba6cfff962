import { invite, member } from '../accounts';
import { idParams, pageOf, pageQuery } from '../fields';
import type { Declarations } from './declaration';

export const colleagueEndpoints = {
  'POST /company/invites': {
    summary: 'A single-use invite for a colleague',
    access: 'recruiter',
    reply: invite,
  },
  'GET /company/members': {
    summary: "Your company's recruiters",
    access: 'recruiter',
    query: pageQuery,
    reply: pageOf(member),
  },
  'DELETE /company/members/:id': {
    summary: 'Remove a recruiter, or leave',
    access: 'recruiter',
    params: idParams,
    reply: 'nothing',
  },
} satisfies Declarations;
