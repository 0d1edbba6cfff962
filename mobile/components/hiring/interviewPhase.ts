import type { Interview } from '@job-scouting/contract/interviews';
import type { Instant } from '@job-scouting/contract/time';

/** An interview's status, with what the clock adds to it. */
export function interviewPhase({ status, startsAt, currentUntil }: Interview, now: Instant) {
  if (status === 'cancelled') return 'cancelled';
  if (currentUntil <= now) return startsAt ? 'over' : 'lapsed';
  if (!startsAt) return 'proposed';
  return now < startsAt ? 'coming' : 'underWay';
}

export const isCurrent = (phase: ReturnType<typeof interviewPhase>) =>
  ['proposed', 'coming', 'underWay'].includes(phase);
