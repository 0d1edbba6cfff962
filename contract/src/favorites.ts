import * as z from 'zod';
import { companySummary } from './companies';
import { eventSummary } from './events';
import { flag, instant, instantInput, pageQuery } from './fields';
import { seeker } from './profiles';
import { scoutSummary } from './scouts';
import { DAY } from './time';

export const FAVORITE_ANSWERS = ['interested', 'dismissed'] as const;

export const REACH_WEEKS = 4;
export const WEEK = 7 * DAY;
/** How far back "Your reach" looks, and so how long card views are kept. */
export const REACH_PERIOD = REACH_WEEKS * WEEK;

/** A row of the company's list. */
export const favorite = z.object({ seeker, createdAt: instant, scout: scoutSummary.nullable() });
export type Favorite = z.output<typeof favorite>;

/** `scouted=false` keeps those that the company has never scouted. */
export const favoriteQuery = pageQuery.extend({ scouted: flag.optional() });
export type FavoriteQuery = z.output<typeof favoriteQuery>;

/** A row of the seeker's "Favorited me". */
export const favoritedBy = z.object({
  company: companySummary,
  createdAt: instant,
  isNew: z.boolean(),
  scout: scoutSummary.nullable(),
  nextEvent: eventSummary.nullable(),
});
export type FavoritedBy = z.output<typeof favoritedBy>;

/** With `until`, a favorite made after that time stays new, since the device has not shown it yet. */
export const seenInput = z.object({ until: instantInput.optional() }).nullish();
