import { REACH_PERIOD } from '@job-scouting/contract/favorites';
import { SECOND } from '@job-scouting/contract/time';
import { sql, type SQL } from 'drizzle-orm';
import { cardViews } from '../db/card-views';
import { isOneOf } from '../db/columns';
import { favoriteAnswers } from '../db/favorite-answers';
import { favorites } from '../db/favorites';
import type { Value } from './gate';

/** Joins an answer to its favorite. */
export const answersFavorite = sql`${favoriteAnswers.seekerId} = ${favorites.seekerId} and ${favoriteAnswers.companyId} = ${favorites.companyId}`;

/** The only answer that a company ever learns of. */
export const saysInterested = isOneOf(favoriteAnswers.answer, ['interested']);

/** It counts only beside the favorite, since without that card the seeker could not take it back. */
const standingInterest = (companyId: Value, seekerId: Value) =>
  sql`select ${favoriteAnswers.answeredAt} from ${favoriteAnswers}
    join ${favorites} on ${answersFavorite}
    where ${favoriteAnswers.seekerId} = ${seekerId} and ${favoriteAnswers.companyId} = ${companyId} and ${saysInterested}`;

export function isInterested(companyId: Value, seekerId: Value): SQL<boolean> {
  return sql`exists (${standingInterest(companyId, seekerId)})`;
}

/** When the seeker last said "interested", or null. */
export function interestedAt(companyId: Value, seekerId: Value): SQL<string | null> {
  return sql`(${standingInterest(companyId, seekerId)})`.mapWith(favoriteAnswers.answeredAt);
}

/** Whether the company has opened this card for as far back as views are kept. */
export function hasViewed(companyId: Value, seekerId: Value, now: Value): SQL<boolean> {
  const since = sql`${now}::timestamptz - interval '${sql.raw(String(REACH_PERIOD / SECOND))} seconds'`;
  const views = sql`select from ${cardViews}
    where ${cardViews.seekerId} = ${seekerId} and ${cardViews.companyId} = ${companyId} and ${cardViews.viewedAt} > ${since}`;
  return sql`exists (${views})`;
}
