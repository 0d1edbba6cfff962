import type { Changed } from './changes';
import type { ConversationRef, Message, ReadInput, SendInput } from './chat';
import type { ErrorBody } from './errors';
import type { InboxMessage } from './inbox';
import type { CloseReason, Side } from './scout-states';

export type Acknowledgement<Reply = object> = ({ ok: true } & Reply) | ({ ok: false } & ErrorBody);

/** What a client emits, and what the acknowledgement adds to `ok`. */
export interface ClientCalls {
  'conversation:join': { payload: ConversationRef; reply: object };
  'conversation:leave': { payload: ConversationRef; reply: object };
  'message:send': { payload: SendInput; reply: { message: Message } };
  'message:read': { payload: ReadInput; reply: { seq: number } };
}

export interface ServerPayloads {
  'message:new': Message;
  'message:read': { conversationId: string; by: Side; seq: number };
  'conversation:closed': { conversationId: string; reason: CloseReason };
  /** The push: sent only when the receiver's toggles allow it. `changed` with `inbox` always is. */
  'inbox:new': InboxMessage;
  changed: Changed;
}
