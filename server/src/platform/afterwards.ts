import type { Context } from './context';
import { loggable } from './errors';

const unfinished = new Set<Promise<void>>();

/** For work that a reply must neither wait for nor fail by. */
export function afterwards({ log }: Context, name: string, work: Promise<void>): void {
  const ended = work.catch((error: unknown) => log.error({ error: loggable(error) }, `${name} failed`));
  unfinished.add(ended);
  void ended.then(() => unfinished.delete(ended));
}

/** Resolves when all such work that this process has begun is over. */
export const caughtUp = () => Promise.all(unfinished);
