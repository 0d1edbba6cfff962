import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { batchedLookUp } from './queries';

test('look-ups that arrive during a query share the next, even if that query never ends', async () => {
  const execute = vi
    .fn(async ({ keys }) => keys.map((key) => ({ key })))
    .mockReturnValueOnce(new Promise(() => undefined));
  const lookUp = batchedLookUp(() => ({ prepare: () => ({ execute }) }));
  const context = { db: {}, now: () => '2027-04-01T00:00:00.000Z' };
  void lookUp(context, 'stuck');
  await vi.waitFor(() => expect(execute).toHaveBeenCalledOnce());

  const keys = Array.from({ length: 30 }, (_, index) => String(index));
  const found = [];
  for (const key of keys) {
    found.push(lookUp(context, key));
    await setImmediate().then(setImmediate);
  }
  expect(await Promise.all(found)).toEqual(keys.map((key) => ({ key })));
  // Two, unless the machine stalls.
  expect(execute.mock.calls.length).toBeLessThan(keys.length / 2);
});
