import { otherSide, type Side } from '@job-scouting/contract/scout-states';
import type { Instant } from '@job-scouting/contract/time';
import type { ThreadState } from './thread';

export type Delivery = 'sending' | 'sent' | 'read' | 'failed';

export interface Row {
  /** Stays the same when an unsent message is stored, so its row is not rebuilt. */
  key: string;
  /** The message's id, or its `clientId` while it is unsent. */
  id: string;
  text: string;
  sentAt: Instant;
  /** Null on the other side's messages. */
  delivery: Delivery | null;
}

/** What the thread shows, oldest first: the stored messages by seq, then the unsent ones. */
export function rowsOf(
  { history, outbox, readSeq }: Pick<ThreadState, 'history' | 'outbox' | 'readSeq'>,
  side: Side,
): Row[] {
  const stored = (history?.messages ?? []).map(({ id, clientId, from, seq, text, createdAt }): Row => {
    const delivery = seq <= readSeq[otherSide(side)] ? 'read' : 'sent';
    return {
      key: `${from}:${clientId ?? id}`,
      id,
      text,
      sentAt: createdAt,
      delivery: from === side ? delivery : null,
    };
  });
  const unsent = outbox.unsent.map(({ clientId, text, createdAt }): Row => ({
    key: `${side}:${clientId}`,
    id: clientId,
    text,
    sentAt: createdAt,
    delivery: outbox.failure ? 'failed' : 'sending',
  }));
  const storedKeys = new Set(stored.map(({ key }) => key));
  return [...stored, ...unsent.filter(({ key }) => !storedKeys.has(key))];
}
