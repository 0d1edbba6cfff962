import type { Message } from '@job-scouting/contract/chat';
import type { ErrorBody } from '@job-scouting/contract/errors';
import type { Instant } from '@job-scouting/contract/time';
import { NO_ANSWER, type Transport } from '../realtime/transport';

export interface Unsent {
  clientId: string;
  text: string;
  createdAt: Instant;
}

export interface OutboxState {
  readonly unsent: readonly Unsent[];
  /** Why the first one did not go. The rest wait behind it, so none overtakes another. */
  readonly failure: ErrorBody | null;
}

export interface OutboxOptions {
  conversationId: string;
  transport: Transport;
  /** What an earlier run of the app did not get acknowledged. */
  leftUnsent?: readonly Unsent[];
  /** Hears every change to the unsent messages, before any of them is sent. */
  keepUnsent?(messages: readonly Unsent[]): void;
}

interface Options extends OutboxOptions {
  onChange(state: OutboxState): void;
  /** The receiver takes the message out again with `remove`. */
  onStored(message: Message): void;
}

/** Sends one side's messages one at a time. The server knows a repeat by its `clientId`. */
export class Outbox {
  state: OutboxState;
  private sending = false;

  constructor(private readonly options: Options) {
    const unsent = options.leftUnsent ?? [];
    this.state = { unsent, failure: unsent.length > 0 ? NO_ANSWER : null };
    options.transport.on('connection', ({ connected }) => {
      if (connected && this.state.failure?.code === NO_ANSWER.code) this.flush();
    });
  }

  add(message: Unsent): void {
    this.set([...this.state.unsent, message], null);
    this.flush();
  }

  remove(clientIds: readonly (string | null)[]): void {
    const unsent = this.state.unsent.filter(({ clientId }) => !clientIds.includes(clientId));
    if (unsent.length < this.state.unsent.length) this.set(unsent, unsent.length ? this.state.failure : null);
  }

  flush(): void {
    if (this.state.failure) this.set(this.state.unsent, null);
    if (!this.sending) void this.sendAll();
  }

  private async sendAll() {
    const { conversationId, transport, onStored } = this.options;
    this.sending = true;
    for (let next = this.state.unsent[0]; next && !this.state.failure; next = this.state.unsent[0]) {
      const { clientId, text } = next;
      const result = await transport.call('message:send', { conversationId, clientId, text });
      if (result.ok) onStored(result.message);
      // Its echo can arrive although its acknowledgement is lost, and then it has not failed.
      else if (this.state.unsent[0] === next) this.set(this.state.unsent, result);
    }
    this.sending = false;
  }

  private set(unsent: readonly Unsent[], failure: ErrorBody | null) {
    if (unsent !== this.state.unsent) this.options.keepUnsent?.(unsent);
    this.state = { unsent, failure };
    this.options.onChange(this.state);
  }
}
