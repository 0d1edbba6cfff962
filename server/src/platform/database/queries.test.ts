import { setImmediate, setTimeout as rest } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { batchedLookUp } from './queries';

vi.mock('node:timers/promises', async (original) => ({ ...(await original()), setTimeout: vi.fn() }));

test.each(['answer', 'timeout'])(
  'look-ups that arrive during a query share the next, after its %s',
  async (end) => {
    const ends = {};
    const until = (name) => new Promise((resolve) => (ends[name] = () => resolve([])));
    rest.mockImplementation(() => until('timeout'));
    const execute = vi
      .fn(async ({ keys }) => keys.map((key) => ({ key })))
      .mockReturnValueOnce(until('answer'));
    const lookUp = batchedLookUp(() => ({ prepare: () => ({ execute }) }));
    const context = { db: {}, now: () => '2027-04-01T00:00:00.000Z' };

    const found = [];
    for (const key of ['first', 'a', 'b']) {
      found.push(lookUp(context, key));
      for (let tick = 0; tick < 3; tick++) await setImmediate();
    }
    ends[end]();
    expect(await Promise.all(found.slice(1))).toEqual([{ key: 'a' }, { key: 'b' }]);
    expect(execute.mock.calls.map(([{ keys }]) => keys)).toEqual([['first'], ['a', 'b']]);
  },
);
