import { availableParallelism } from 'node:os';

/**
 * Jest and Vitest leave one core idle, which is half of a small machine. The cap is for containers,
 * which report the cores of their host.
 */
export const WORKERS = Math.min(availableParallelism(), 4);

/** Jest's or Vitest's arguments, with that many workers unless they choose. @param {string[]} args */
export function withWorkers(args) {
  const chosen = args.some((arg) => /^(--max-?workers|--runInBand|-[iw]$)/i.test(arg));
  return chosen ? args : [`--maxWorkers=${WORKERS}`, ...args];
}
