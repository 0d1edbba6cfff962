import { SECOND } from '@job-scouting/contract/time';
import { afterEach, expect, test, vi } from 'vitest';
import { CALLS_IN_ALL, inOrderOfArrival } from './concurrency';

const context = { settings: { RATE_LIMITS: true } };
afterEach(() => void vi.useRealTimers());

/** Takes every place, and returns what frees them. */
function overload() {
  let free;
  const held = new Promise((resolve) => (free = resolve));
  for (let place = 0; place < CALLS_IN_ALL; place++) void inOrderOfArrival(context, 0, () => held);
  return free;
}

test('a call that waited for its own turn goes ahead of those that arrived meanwhile', async () => {
  const free = overload();
  const ran = [];
  const calls = [30, 40, 10].map((arrivedAt) =>
    inOrderOfArrival(context, arrivedAt, () => ran.push(arrivedAt)),
  );
  expect(ran).toEqual([]);
  free();
  await Promise.all(calls);
  expect(ran).toEqual([10, 30, 40]);
});

test('a call that has stood in line for ten seconds is refused undone, and later ones run', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const free = overload();
  const run = vi.fn(() => 'done');
  const early = inOrderOfArrival(context, 0, run);
  vi.advanceTimersByTime(11 * SECOND);
  const late = inOrderOfArrival(context, 0, run);
  free();
  await expect(early).rejects.toMatchObject({ status: 503, retryAfterSeconds: 5 });
  expect(await late).toBe('done');
  expect(run).toHaveBeenCalledOnce();
});
