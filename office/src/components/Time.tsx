import type { Instant } from '@job-scouting/contract/time';
import { format } from 'date-fns';

/** In the operator's own time zone. */
export function Time({ at }: { at: Instant }) {
  return <time dateTime={at}>{format(at, 'd MMM yyyy, HH:mm')}</time>;
}
