import type { MessagePage } from '@job-scouting/contract/chat';
import type { CloseReason } from '@job-scouting/contract/scout-states';
import { Emitter } from '../realtime/emitter';
import type { History } from './history';
import type { OutboxState } from './outbox';
import type { Reading } from './reading';

export interface ThreadState {
  /** Null until the latest page has arrived. */
  readonly history: History | null;
  readonly outbox: OutboxState;
  readonly readSeq: MessagePage['readSeq'];
  readonly reading: Reading;
  readonly closeReason: CloseReason | null;
  /** `live` once joined and caught up. A drop makes it `interrupted` until both hold again. */
  readonly link: 'opening' | 'live' | 'interrupted';
  readonly older: 'idle' | 'loading' | 'failed';
}

/** Replaces the state at each change, so that React can compare its parts. */
export class ThreadStore {
  private readonly changes = new Emitter<{ change: undefined }>();

  constructor(public state: ThreadState) {}

  readonly subscribe = (listener: () => void) => this.changes.on('change', listener);

  set(change: Partial<ThreadState>): void {
    this.state = { ...this.state, ...change };
    this.changes.emit('change', undefined);
  }

  setReading(change: Partial<Reading>): void {
    this.set({ reading: { ...this.state.reading, ...change } });
  }
}
