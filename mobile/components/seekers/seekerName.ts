import type { Seeker } from '@job-scouting/contract/profiles';

/** The public code stands in until the name is revealed. */
export const seekerName = (seeker: Seeker) => seeker.fullName || seeker.publicCode;
