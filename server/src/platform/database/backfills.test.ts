import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/server';
import { runBackfill } from './backfills';

test('of two processes that rebuild the same data by different rules, one stops and says why', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const step = async (_tx, after) => (Number(after) < 200 ? [String(Number(after) + 1)] : []);
  const outcomes = await Promise.allSettled(
    ['old', 'new'].map((version) =>
      runBackfill(server.context, { name: 'the count', version: () => version, step }),
    ),
  );
  expect(outcomes.map(({ reason }) => reason?.message).sort()).toEqual([
    expect.stringContaining('Another process is rebuilding the count'),
    undefined,
  ]);
});
