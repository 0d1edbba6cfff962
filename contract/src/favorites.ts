import * as z from 'zod';
import { companySummary } from './companies';
import { eventSummary } from './events';
import { answerState } from './favorite-answers';
import { flag, instant, instantInput, pageQuery } from './fields';
import { listedPosition } from './positions';
import { seeker } from './profiles';
import { scoutSummary } from './scouts';
import { DAY } from './time';

/** A row of the company's list. A dismissal looks like no answer. */
export const favorite = z.object({
  seeker,
  createdAt: instant,
  /** True in every reply. A live event turns it off in a list that is on screen. */
  favorite: z.boolean(),
  interested: z.boolean(),
  scout: scoutSummary.nullable(),
});
export type Favorite = z.output<typeof favorite>;

export const favoriteQuery = pageQuery.extend({
  /** `false` keeps those that the company has never scouted. */
  scouted: flag.optional(),
  /** With `true`, the latest answer comes first. */
  interested: flag.optional(),
  /** `true` keeps the interested ones to whom no scout has gone since. */
  waiting: flag.optional(),
});
export type FavoriteQuery = z.output<typeof favoriteQuery>;

/** A row of the seeker's "Favorited me". */
export const favoritedBy = z.object({
  company: companySummary,
  createdAt: instant,
  isNew: z.boolean(),
  ...answerState.shape,
  /** The newest few. The company's page has them all. */
  positions: z.array(listedPosition),
  scout: scoutSummary.nullable(),
  nextEvent: eventSummary.nullable(),
});
export type FavoritedBy = z.output<typeof favoritedBy>;

export const favoritedByQuery = pageQuery.extend({ dismissed: flag.optional() });
export type FavoritedByQuery = z.output<typeof favoritedByQuery>;

/** With `until`, a favorite made after that time stays new, since the device has not shown it yet. */
export const seenInput = z.object({ until: instantInput.optional() }).nullish();

export const WEEK = 7 * DAY;
export const REACH_WEEKS = 4;
/** How far back "Your reach" looks, and so how long card views are kept. */
export const REACH_PERIOD = REACH_WEEKS * WEEK;

/** Each counts companies, however often they did it. */
const reachCounts = z.object({ companiesViewed: z.int(), favorites: z.int(), scouts: z.int() });
export type ReachCounts = z.output<typeof reachCounts>;

/** The weeks run from the oldest to the seven days that end now. */
export const reach = reachCounts.extend({ weeks: z.array(reachCounts.extend({ startsAt: instant })) });
export type Reach = z.output<typeof reach>;
