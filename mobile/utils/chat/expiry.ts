import { isOpen } from '@job-scouting/contract/scout-states';
import type { ScoutSummary } from '@job-scouting/contract/scouts';
import { serverTime } from '../serverClock';

// A longer delay overflows, and the timer would fire at once.
const LONGEST_TIMER = 2 ** 31 - 1;

/** Calls back at the instant an open scout expires, which can be a minute before the server announces it. */
export function onExpiry(
  scout: Pick<ScoutSummary, 'status' | 'expiresAt'>,
  callback: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check() {
    const left = Date.parse(scout.expiresAt) - serverTime();
    if (left > 0) timer = setTimeout(check, Math.min(left, LONGEST_TIMER));
    else callback();
  }
  if (isOpen(scout.status)) check();
  return () => clearTimeout(timer);
}
