import type { Message } from '@job-scouting/contract/chat';
import { otherSide, type Side } from '@job-scouting/contract/scout-states';
import type { Instant } from '@job-scouting/contract/time';
import { NO_ANSWER } from '../realtime/transport';
import type { ThreadState } from './threadStore';

/** `unconfirmed` got no answer, so it may or may not have arrived. */
export type Delivery = 'sending' | 'unconfirmed' | 'sent' | 'read' | 'failed';

export interface Row extends Pick<Message, 'from' | 'sender' | 'author'> {
  /** Stays the same when an unsent message is stored, so its row is not rebuilt. */
  key: string;
  /** The message's id, or its `clientId` while it is unsent. */
  id: string;
  /** 0 while it is unsent. */
  seq: number;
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
  const stored = (history?.messages ?? []).map(
    ({ id, clientId, from, seq, text, createdAt, sender, author }): Row => {
      const delivery = seq <= readSeq[otherSide(side)] ? 'read' : 'sent';
      return {
        key: `${from}:${clientId ?? id}`,
        id,
        seq,
        from,
        sender,
        author,
        text,
        sentAt: createdAt,
        delivery: from === side ? delivery : null,
      };
    },
  );
  const stuck = outbox.failure?.code === NO_ANSWER.code ? 'unconfirmed' : 'failed';
  const unsent = outbox.unsent.map(({ clientId, text, createdAt }): Row => ({
    key: `${side}:${clientId}`,
    id: clientId,
    seq: 0,
    from: side,
    sender: null,
    text,
    sentAt: createdAt,
    delivery: outbox.failure ? stuck : 'sending',
  }));
  const storedKeys = new Set(stored.map(({ key }) => key));
  return [...stored, ...unsent.filter(({ key }) => !storedKeys.has(key))];
}
