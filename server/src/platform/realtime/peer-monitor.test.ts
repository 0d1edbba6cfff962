import { expect, test } from 'vitest';
import { watchPeers } from './peer-monitor';

/** Each step is a message from one peer, such as `batch 3`, or `tick`. Returns the ticks' verdicts. */
function verdicts(steps, { ticksBefore = 10 } = {}) {
  const peers = watchPeers();
  for (let tick = 0; tick < ticksBefore; tick++) peers.missedAny();
  return steps.split(', ').flatMap((step) => {
    const [kind, sent] = step.split(' ');
    if (kind === 'tick') return peers.missedAny() ? 'missed' : 'fine';
    peers.hear({ from: 'peer', kind, sent: Number(sent) });
    return [];
  });
}
const silence = Array(8).fill('tick').join(', ');

test('a batch that is only late is not missed', () => {
  expect(verdicts('batch 2, tick, batch 1, tick, beat 2, tick')).toEqual(['fine', 'fine', 'fine']);
});

test('a lost batch is reported once, also when it was the last', () => {
  expect(verdicts('batch 1, beat 2, tick, tick, beat 2, tick')).toEqual(['fine', 'missed', 'fine']);
});

test('a batch that arrives after it was given up hides no later loss', () => {
  expect(verdicts('beat 1, tick, tick, batch 1, beat 2, tick, tick').at(-1)).toBe('missed');
});

test("a peer's past is missed by an old process, and not by one that has just started", () => {
  expect(verdicts('batch 40, tick, tick')).toContain('missed');
  expect(verdicts('batch 40, tick, tick', { ticksBefore: 0 })).not.toContain('missed');
});

test('a peer that goes silent is reported once, unless it said goodbye and nothing is missing', () => {
  expect(verdicts(`batch 1, ${silence}`).filter((verdict) => verdict === 'missed')).toHaveLength(1);
  expect(verdicts(`batch 1, goodbye 1, ${silence}`)).not.toContain('missed');
  expect(verdicts(`batch 1, goodbye 2, ${silence}`)).toContain('missed');
});
