import { SECOND } from '@job-scouting/contract/time';

const LONGEST_PAUSE = 30 * SECOND;

export const pauseAfter = (failures: number) => Math.min(SECOND * 2 ** failures, LONGEST_PAUSE);

/** Resolves to whether it worked. */
export type Step = () => Promise<boolean>;

/**
 * Returns a function that runs whatever `nextStep` asks for, one step at a time, until it asks for nothing.
 * A failed step ends the run, and another starts after a growing pause or at the next call.
 */
export function createStepper(nextStep: () => Step | null): () => void {
  let running = false;
  let calledMeanwhile = false;
  let failures = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function runSteps() {
    running = true;
    clearTimeout(pause);
    for (let step = nextStep(); step; step = nextStep()) {
      calledMeanwhile = false;
      if (await step()) failures = 0;
      else if (!calledMeanwhile) {
        pause = setTimeout(run, pauseAfter(failures++));
        break;
      }
    }
    running = false;
  }

  function run() {
    if (running) calledMeanwhile = true;
    else void runSteps();
  }
  return run;
}
