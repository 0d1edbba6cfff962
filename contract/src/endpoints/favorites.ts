import { answerInput } from '../favorite-answers';
import { favorite, favoritedBy, favoritedByQuery, favoriteQuery, reach, seenInput } from '../favorites';
import { companyIdParams, pageOf } from '../fields';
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
  'POST /favorites/clear-hidden': {
    summary: 'Remove the favorites whose cards you can no longer open',
    access: 'recruiter',
    reply: 'nothing',
  },
  'POST /seekers/:publicCode/view': {
    summary: 'Record that you opened a card',
    access: 'recruiter',
    params: publicCodeParams,
    reply: 'nothing',
  },
  'GET /me/favorited-by': {
    summary: 'Companies that favorited you',
    access: 'seeker',
    query: favoritedByQuery,
    reply: pageOf(favoritedBy),
  },
  'PUT /me/favorited-by/:companyId': {
    summary: 'Answer a favorite, or take the answer back',
    access: 'seeker',
    params: companyIdParams,
    body: answerInput,
    reply: 'nothing',
  },
  'POST /me/favorited-by/seen': {
    summary: 'Clear the "New" marks and their notices',
    access: 'seeker',
    body: seenInput,
    reply: 'nothing',
    whileDeleting: true,
  },
  'GET /me/reach': {
    summary: 'How many companies opened your card, favorited and scouted you',
    access: 'seeker',
    reply: reach,
  },
} satisfies Declarations;
