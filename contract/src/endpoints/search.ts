import { pageOf } from '../fields';
import { publicCodeParams } from '../profiles';
import { seekerQuery, seekerResult, skillQuery, skillSuggestions } from '../search';
import type { Declarations } from './declaration';

export const searchEndpoints = {
  'GET /seekers': {
    summary: 'Talent search',
    access: 'recruiter',
    query: seekerQuery,
    reply: pageOf(seekerResult),
  },
  'GET /seekers/:publicCode': {
    summary: "A seeker's card",
    access: 'recruiter',
    params: publicCodeParams,
    reply: seekerResult,
  },
  'GET /skills': {
    summary: 'Skills to search by',
    access: 'recruiter',
    query: skillQuery,
    reply: skillSuggestions,
  },
} satisfies Declarations;
