import { now } from '../dates';
import { Outbox, type OutboxOptions } from './outbox';
import { atFirstUnseen, NOTHING_SEEN } from './reading';
import { ThreadStore, type ThreadState } from './threadStore';
import { ThreadSync, type SyncOptions } from './threadSync';

interface ThreadOptions extends OutboxOptions, SyncOptions {
  newClientId(): string;
}

/** One conversation as one device sees it. It lives as long as its transport, so sending outlasts the screen. */
export class Thread {
  private readonly outbox: Outbox;
  private readonly store: ThreadStore;
  private readonly sync: ThreadSync;

  constructor(private readonly options: ThreadOptions) {
    this.outbox = new Outbox({
      ...options,
      onStored: (message) => this.sync.receive([message]),
      onChange: (outbox) => {
        this.store.set({ outbox });
        // The refusal does not say why it closed. A fetch does.
        if (outbox.failure?.code === 'CONVERSATION_CLOSED') this.sync.refresh();
      },
    });
    this.store = new ThreadStore({
      history: null,
      outbox: this.outbox.state,
      readSeq: { seeker: 0, company: 0 },
      reading: NOTHING_SEEN,
      closeReason: null,
      link: options.transport.connected ? 'opening' : 'interrupted',
      older: 'idle',
    });
    this.sync = new ThreadSync(options, this.store, (clientIds) => this.outbox.remove(clientIds));
  }

  get state(): ThreadState {
    return this.store.state;
  }

  readonly subscribe: ThreadStore['subscribe'] = (listener) => this.store.subscribe(listener);
  readonly watch: ThreadSync['watch'] = () => this.sync.watch();
  readonly follow: ThreadSync['follow'] = (scout) => this.sync.follow(scout);
  readonly loadOlder: ThreadSync['loadOlder'] = () => this.sync.loadOlder();

  /** Takes the latest message that the person has before their eyes. */
  see(seq: number): void {
    if (seq <= this.state.reading.seenSeq) return;
    this.store.setReading({ seenSeq: seq });
    this.sync.advance();
  }

  setScrolledAway(away: boolean): void {
    const { history, reading } = this.state;
    if (away && reading.heldAfter === null)
      this.store.setReading({ heldAfter: history?.messages.at(-1)?.seq ?? 0 });
    if (!away && reading.heldAfter !== null)
      this.store.setReading(atFirstUnseen(this.state, this.options.side, reading.heldAfter));
  }

  stopSeeking(): void {
    this.store.setReading({ seeking: false });
  }

  /** For when its list goes. The next one opens at the first message that was not seen, or else at the end. */
  forgetPlace(): void {
    this.store.setReading({
      newAfter: null,
      seeking: false,
      ...atFirstUnseen(this.state, this.options.side),
    });
  }

  send(text: string): void {
    this.outbox.add({ clientId: this.options.newClientId(), text, createdAt: now() });
  }

  discard(clientId: string): void {
    this.outbox.remove([clientId]);
  }

  retry(): void {
    this.options.transport.reconnectNow();
    this.outbox.flush();
    this.sync.advance();
  }
}
