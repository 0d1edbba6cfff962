import { SECOND } from '@job-scouting/contract/time';
import PQueue from 'p-queue';
import type { Context } from '../context';
import { fault } from '../errors';

/** Well under the pool's ten connections, so that one caller never has them all. */
export const CALLS_AT_ONCE = 3;
const MOST_WAITING = 2000;

const queues = new Map<string, PQueue>();

/** Runs a few of one caller's calls at a time, in the order in which they came. */
export async function inTurn<Result>(
  context: Context,
  caller: string,
  run: () => Promise<Result>,
): Promise<Result> {
  const queue =
    queues.get(caller) ?? new PQueue({ concurrency: CALLS_AT_ONCE }).on('idle', () => queues.delete(caller));
  queues.set(caller, queue);
  if (context.settings.RATE_LIMITS && queue.size >= MOST_WAITING) {
    throw fault(
      'RATE_LIMITED',
      `At most ${MOST_WAITING.toLocaleString('en')} calls may wait for an answer. Slow down.`,
      1,
    );
  }
  return queue.add(run, { throwOnTimeout: true });
}

/** The same for work that is not one function. Resolves, when its turn has come, with what ends the turn. */
export function takeTurn(context: Context, caller: string): Promise<() => void> {
  return new Promise((begin, refuse) => {
    inTurn(context, caller, () => new Promise<void>((end) => begin(end))).catch(refuse);
  });
}

/** Enough to keep the pool busy, and few enough that a query hardly waits for a connection. */
export const CALLS_IN_ALL = 20;
const LONGEST_WAIT = 10 * SECOND;

const running = new PQueue({ concurrency: CALLS_IN_ALL });

/**
 * Runs everyone's calls oldest first, so that on an overloaded server a call waits once. Left to the pool, it would
 * join the back of the line for each of its queries, and so would each call that waits for its turn to end.
 */
export function inOrderOfArrival<Result>(
  context: Context,
  arrivedAt: number,
  run: () => Result | Promise<Result>,
): Promise<Result> {
  const queuedAt = performance.now();
  async function runUnlessLate(): Promise<Result> {
    if (context.settings.RATE_LIMITS && performance.now() - queuedAt > LONGEST_WAIT)
      throw fault('UNAVAILABLE', 'The service is too busy right now. Try again in a moment.', 5);
    return run();
  }
  return running.add(runUnlessLate, { priority: -arrivedAt, throwOnTimeout: true });
}
