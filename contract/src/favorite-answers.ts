import * as z from 'zod';

export const FAVORITE_ANSWERS = ['interested', 'dismissed'] as const;

/** Null is no answer, or one that was taken back. */
const answer = z.enum(FAVORITE_ANSWERS, 'Expected interested, dismissed or null').nullable();
export type FavoriteAnswer = z.output<typeof answer>;

export const answerInput = z.object({ answer });

/** A favorite's answer, as the seeker sees it. */
export const answerState = z.object({
  answer,
  /** The company cannot open the seeker's card, so it does not see the answer. */
  hidden: z.boolean(),
});
