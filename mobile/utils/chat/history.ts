import type { Message } from '@job-scouting/contract/chat';

/** The part of a thread that this device holds. Every seq from `firstSeq` to `syncedSeq` is in it. */
export interface History {
  /** In rising seq. Those past `syncedSeq` arrived ahead of a missing one. */
  readonly messages: readonly Message[];
  readonly firstSeq: number;
  readonly syncedSeq: number;
}

/** An empty history that will begin with this page, the latest at the time. */
export function startingAt(page: readonly Message[]): History {
  const firstSeq = page[0]?.seq ?? 1;
  return { messages: [], firstSeq, syncedSeq: firstSeq - 1 };
}

/** Takes messages in any order and any number of times. Older pages go through `withOlder`. */
export function withMessages(history: History, arrivals: readonly Message[]): History {
  const bySeq = new Map(history.messages.map((message) => [message.seq, message]));
  for (const message of arrivals) {
    if (message.seq >= history.firstSeq && !bySeq.has(message.seq)) bySeq.set(message.seq, message);
  }
  if (bySeq.size === history.messages.length) return history;

  let { syncedSeq } = history;
  while (bySeq.has(syncedSeq + 1)) syncedSeq++;
  return { ...history, syncedSeq, messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) };
}

export function withOlder(history: History, page: readonly Message[]): History {
  return withMessages({ ...history, firstSeq: Math.min(history.firstSeq, page[0]?.seq ?? Infinity) }, page);
}
