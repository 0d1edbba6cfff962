import { favorite, favoriteQuery, favoritedBy, seenInput } from '../favorites';
import { pageOf, pageQuery } from '../fields';
import { publicCodeParams } from '../profiles';
import type { Declarations } from './declaration';

export const favoriteEndpoints = {
  'GET /favorites': {
    summary: "Your company's favorites",
    access: 'recruiter',
    query: favoriteQuery,
    reply: pageOf(favorite),
  },
  'PUT /favorites/:publicCode': {
    summary: 'Favorite a seeker',
    access: 'recruiter',
    params: publicCodeParams,
    reply: 'nothing',
  },
  'DELETE /favorites/:publicCode': {
    summary: 'Remove a favorite',
    access: 'recruiter',
    params: publicCodeParams,
    reply: 'nothing',
  },
  'GET /me/favorited-by': {
    summary: 'Companies that favorited you',
    access: 'seeker',
    query: pageQuery,
    reply: pageOf(favoritedBy),
  },
  'POST /me/favorited-by/seen': {
    summary: 'Clear the "New" marks',
    access: 'seeker',
    body: seenInput,
    reply: 'nothing',
    whileDeleting: true,
  },
} satisfies Declarations;
