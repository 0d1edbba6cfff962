import type { Side } from '@job-scouting/contract/scout-states';
import type { ThreadState } from './threadStore';

/** How far the person at this device has got. */
export interface Reading {
  /** The latest message that has been on screen. */
  readonly seenSeq: number;
  /** What the other side wrote after this seq came while they were not looking. */
  readonly newAfter: number | null;
  /** The list is on its way to the first of those, so what it passes does not count as seen. */
  readonly seeking: boolean;
  /** While they have scrolled away, the list ends at this seq, so that nothing moves under their eyes. */
  readonly heldAfter: number | null;
}

export const NOTHING_SEEN: Reading = { seenSeq: 0, newAfter: null, seeking: false, heldAfter: null };

type State = Pick<ThreadState, 'history' | 'readSeq' | 'reading'>;

/** The other side's messages that neither this device, nor another, nor a colleague has had on screen. */
function unseen({ history, readSeq, reading }: State, side: Side) {
  const seen = Math.max(readSeq[side], reading.seenSeq);
  return {
    after: seen,
    messages: history?.messages.filter(({ from, seq }) => from !== side && seq > seen) ?? [],
  };
}

export const countUnseen = (state: State, side: Side) => unseen(state, side).messages.length;

/** Shows every message, and sends the list to the first unseen one past `shownSeq`, if there is one. */
export function atFirstUnseen(state: State, side: Side, shownSeq = 0): Partial<Reading> {
  const { after, messages } = unseen(state, side);
  const hasNews = messages.some(({ seq }) => seq > shownSeq);
  return { heldAfter: null, ...(hasNews && { newAfter: Math.max(after, shownSeq), seeking: true }) };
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
