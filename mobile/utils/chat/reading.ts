import type { Side } from '@job-scouting/contract/scout-states';
import type { ThreadState } from './thread';

/** How far the person at this device has got. */
export interface Reading {
  /** The latest message that has been on screen. */
  readonly seenSeq: number;
  /** What the other side wrote after this seq came while they were not looking. */
  readonly newAfter: number | null;
  /** The list is on its way to the first of those, so what it passes does not count as seen. */
  readonly seeking: boolean;
}

export const NOTHING_SEEN: Reading = { seenSeq: 0, newAfter: null, seeking: false };

type State = Pick<ThreadState, 'history' | 'readSeq' | 'reading'>;

/** What a colleague or another device has read counts too. */
export const caughtUpTo = ({ readSeq, reading }: State, side: Side) =>
  Math.max(readSeq[side], reading.seenSeq);

export function countUnseen(state: State, side: Side): number {
  const seen = caughtUpTo(state, side);
  return state.history?.messages.filter(({ from, seq }) => from !== side && seq > seen).length ?? 0;
}

/** The read mark that the server lacks, if any. It never passes a message that has yet to arrive. */
export function readMarkDue({ history, readSeq, reading }: State, side: Side): number | null {
  if (!history) return null;
  const read = readSeq[side];
  const mark = Math.min(reading.seenSeq, history.syncedSeq);
  const coversUnread =
    read + 1 < history.firstSeq ||
    history.messages.some(({ from, seq }) => from !== side && seq > read && seq <= mark);
  return mark > read && coversUnread ? mark : null;
}
