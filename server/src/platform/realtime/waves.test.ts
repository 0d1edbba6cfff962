import { expect, onTestFinished, test, vi } from 'vitest';
import { emitInWaves } from './waves';

test('a crowd is told fifty at a time, and each client once', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const told = [];
  const sockets = new Map(Array.from({ length: 120 }, (_, id) => [id, { emit: () => told.push(id) }]));

  emitInWaves({ sockets: { sockets } }, 'changed', {});
  expect(told).toHaveLength(50);
  vi.advanceTimersByTime(500);
  expect(told).toHaveLength(100);
  vi.runAllTimers();
  expect(told.sort((a, b) => a - b)).toEqual([...sockets.keys()]);
});
