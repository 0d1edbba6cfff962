import { idParams, pageOf, pageQuery } from '../fields';
import { publicCodeParams } from '../profiles';
import {
  pass,
  savedSearch,
  savedSearchInput,
  searchPage,
  seekerQuery,
  seekerResult,
  skillQuery,
  skillSuggestions,
} from '../search';
import type { Declarations } from './declaration';

export const searchEndpoints = {
  'GET /seekers': {
    summary: 'Talent search',
    access: 'recruiter',
    query: seekerQuery,
    reply: searchPage,
  },
  'GET /seekers/:publicCode': {
    summary: "A seeker's card",
    access: 'recruiter',
    params: publicCodeParams,
    reply: seekerResult,
  },
  'GET /skills': {
    summary: 'Skills that complete what was typed',
    access: 'party',
    query: skillQuery,
    reply: skillSuggestions,
  },
  'GET /passes': {
    summary: 'Seekers that your company has passed on',
    access: 'recruiter',
    query: pageQuery,
    reply: pageOf(pass),
  },
  'PUT /passes/:publicCode': {
    summary: "Take a seeker out of your company's search",
    access: 'recruiter',
    params: publicCodeParams,
    reply: 'nothing',
  },
  'DELETE /passes/:publicCode': {
    summary: 'Undo a pass',
    access: 'recruiter',
    params: publicCodeParams,
    reply: 'nothing',
  },
  'GET /company/searches': {
    summary: "Your company's saved searches",
    access: 'recruiter',
    query: pageQuery,
    reply: pageOf(savedSearch),
  },
  'POST /company/searches': {
    summary: 'Save a search',
    access: 'recruiter',
    body: savedSearchInput,
    reply: savedSearch,
  },
  'DELETE /company/searches/:id': {
    summary: 'Delete a saved search',
    access: 'recruiter',
    params: idParams,
    reply: 'nothing',
  },
  'POST /company/searches/:id/seen': {
    summary: "Count a saved search's new matches from now",
    access: 'recruiter',
    params: idParams,
    reply: savedSearch,
    whileDeleting: true,
  },
} satisfies Declarations;
