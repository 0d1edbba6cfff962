import type { Message, MessagePage, MessageQuery } from '@job-scouting/contract/chat';
import { LIMITS } from '@job-scouting/contract/limits';
import type { CloseReason, Side } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import type { Transport, TransportEvents } from '../realtime/transport';
import { onExpiry } from './expiry';
import { startingAt, withMessages, withOlder } from './history';
import { atFirstUnseen, countUnseen, readMarkDue } from './reading';
import { createStepper, type Step } from './stepper';
import type { ThreadStore } from './threadStore';

export interface SyncOptions {
  conversationId: string;
  transport: Transport;
  side: Side;
  /** Null when the request failed. */
  fetchPage(query: MessageQuery): Promise<MessagePage | null>;
}

type ThreadEvent = 'message:new' | 'message:read' | 'conversation:closed';

/** Keeps a thread's messages, read marks and ending the same as the server's, whatever events were lost. */
export class ThreadSync {
  /** Does whatever is due: joining, fetching, marking read or leaving. */
  readonly advance = createStepper(() => this.nextStep());
  private watchers = 0;
  private joined = false;
  /** Whether events may have been missed since the last fetch began. */
  private stale = true;
  /** The highest seq that anything has mentioned. */
  private knownSeq = 0;
  /** A purge rewrites the messages of a deleted seeker's thread, so each fetch replaces those held. */
  private mayBePurged = false;
  private serverCloseReason: CloseReason | null = null;

  constructor(
    private readonly options: SyncOptions,
    private readonly store: ThreadStore,
    private readonly onOwnStored: (clientIds: (string | null)[]) => void,
  ) {
    const { transport } = options;
    this.listen('message:new', (message) => this.receive([message]));
    this.listen('message:read', ({ by, seq }) => this.raiseRead(by, seq));
    this.listen('conversation:closed', ({ reason }) => {
      this.close(reason);
      this.refresh();
    });
    // Without an id, it says that the server's processes have lost events.
    transport.on('changed', ({ changes }) => {
      if (changes.some(({ type, id }) => type === 'messages' && !id)) this.refresh();
    });
    transport.on('connection', ({ connected }) => {
      this.joined = false;
      if (connected) this.advance();
      else this.store.set({ link: 'interrupted' });
    });
  }

  /** Call while the thread is on screen and the app is in the foreground. Returns the function that ends it. */
  watch(): () => void {
    this.watchers++;
    this.options.transport.reconnectNow();
    this.refresh();
    return () => {
      this.watchers--;
      this.advance();
    };
  }

  /**
   * The scout tells when the thread expires, and betrays a lost last message, which leaves no gap.
   * Returns the function that stops waiting for the expiry.
   */
  follow(scout: Pick<Scout, 'status' | 'expiresAt' | 'closeReason' | 'lastMessage' | 'seeker'>): () => void {
    this.mayBePurged = scout.seeker === null;
    this.stale ||= this.mayBePurged;
    this.close(scout.closeReason);
    this.expect(scout.lastMessage?.seq ?? 0);
    // Expiry by this device's clock is not final: an acceptance in the last second overrules it.
    return onExpiry(scout, () => this.store.set({ closeReason: this.serverCloseReason ?? 'expired' }));
  }

  async loadOlder(): Promise<void> {
    const before = this.store.state.history?.firstSeq ?? 1;
    if (before === 1 || this.store.state.older === 'loading') return;
    this.store.set({ older: 'loading' });
    const page = await this.options.fetchPage({ before, limit: LIMITS.largestPage });
    const { history } = this.store.state;
    this.store.set(
      page && history?.firstSeq === before
        ? { older: 'idle', history: withOlder(history, page.items) }
        : { older: 'failed' },
    );
  }

  receive(messages: readonly Message[], { isBacklog = false } = {}): void {
    const { history, reading } = this.store.state;
    const { side } = this.options;
    const wasAtEnd = reading.heldAfter === null && countUnseen(this.store.state, side) === 0;
    if (history) this.store.set({ history: withMessages(history, messages) });
    if (isBacklog && wasAtEnd) this.store.setReading(atFirstUnseen(this.store.state, side));
    this.onOwnStored(messages.filter(({ from }) => from === side).map((own) => own.clientId));
    this.expect(messages.at(-1)?.seq ?? 0);
  }

  refresh(): void {
    this.stale = true;
    this.advance();
  }

  /** Steps run one at a time, so a slow join cannot land after the leave that followed it. */
  private nextStep(): Step | null {
    const { history } = this.store.state;
    if (this.watchers === 0) return this.joined ? () => this.leave() : null;
    if (!this.joined && this.options.transport.connected) return () => this.join();
    if (this.stale || !history || history.syncedSeq < this.knownSeq) return () => this.catchUp();
    const mark = readMarkDue(this.store.state, this.options.side);
    return this.joined && mark ? () => this.markRead(mark) : null;
  }

  private async join() {
    const { transport, conversationId } = this.options;
    this.joined = (await transport.call('conversation:join', { conversationId })).ok && transport.connected;
    this.stale = true;
    if (!this.joined) this.store.set({ link: 'interrupted' });
    return this.joined;
  }

  private async leave() {
    const { transport, conversationId } = this.options;
    const { ok } = await transport.call('conversation:leave', { conversationId });
    if (ok) this.joined = false;
    return ok;
  }

  private async catchUp() {
    this.stale = false;
    const after = this.mayBePurged ? undefined : this.store.state.history?.syncedSeq;
    const expected = this.knownSeq;
    const page = await this.options.fetchPage({ after, limit: LIMITS.largestPage });
    if (!page) {
      this.stale = true;
      if (this.store.state.link === 'opening') this.store.set({ link: 'interrupted' });
      return false;
    }
    if (after === undefined) this.store.set({ history: startingAt(page.items) });
    else if (page.hasMore) this.stale = true;
    this.raiseRead('seeker', page.readSeq.seeker);
    this.raiseRead('company', page.readSeq.company);
    this.receive(page.items, { isBacklog: true });
    if (page.closeReason) this.close(page.closeReason);
    if (this.joined && !this.stale) this.store.set({ link: 'live' });
    // A server that lacks a message it announced is asked again after a pause, not in a tight loop.
    return page.items.length > 0 || (after ?? 0) >= expected;
  }

  private async markRead(seq: number) {
    const { transport, conversationId, side } = this.options;
    const result = await transport.call('message:read', { conversationId, seq });
    if (result.ok) this.raiseRead(side, result.seq);
    return result.ok;
  }

  private raiseRead(side: Side, seq: number) {
    if (seq > this.store.state.readSeq[side])
      this.store.set({ readSeq: { ...this.store.state.readSeq, [side]: seq } });
    this.expect(seq);
  }

  private close(reason: CloseReason | null) {
    this.serverCloseReason = reason ?? this.serverCloseReason;
    this.store.set({ closeReason: this.serverCloseReason });
  }

  private expect(seq: number) {
    this.knownSeq = Math.max(this.knownSeq, seq);
    this.advance();
  }

  private listen<Name extends ThreadEvent>(name: Name, listener: (payload: TransportEvents[Name]) => void) {
    this.options.transport.on(name, (payload) => {
      if (payload.conversationId === this.options.conversationId) listener(payload);
    });
  }
}
