import * as z from 'zod';
import { instant } from '../fields';

const week = z.object({
  /** Its Monday, in the server's time zone. */
  firstDay: z.iso.date(),
  signUps: z.int(),
  /** Those of the week's sign-ups whose profile is visible now. */
  visibleProfiles: z.int(),
  scouts: z.int(),
  acceptances: z.int(),
});
export type Week = z.output<typeof week>;

export const figures = z.object({
  waiting: z.object({ verifications: z.int(), reports: z.int(), deletions: z.int() }),
  nextDeletionDueAt: instant.nullable(),
  /** Oldest first, ending with the current week. */
  weeks: z.array(week),
});
export type Figures = z.output<typeof figures>;
