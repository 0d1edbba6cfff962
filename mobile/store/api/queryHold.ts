import { SECOND } from '@job-scouting/contract/time';

const LONGEST_HOLD = SECOND;

let hold: Promise<void> | undefined;

export const queriesReleased = () => hold;

/** Makes queries wait, while their saved copies show. The function that releases them says whether they still waited. */
export function holdQueries(): () => boolean {
  let end: (() => void) | undefined;
  hold = new Promise((resolve) => (end = resolve));
  const timer = setTimeout(release, LONGEST_HOLD);
  function release() {
    const waited = !!end;
    clearTimeout(timer);
    end?.();
    end = undefined;
    return waited;
  }
  return release;
}
