import type { Message, MessagePage, MessageQuery } from '@job-scouting/contract/chat';
import { LIMITS } from '@job-scouting/contract/limits';
import type { CloseReason, Side } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { now } from '../dates';
import { Emitter } from '../realtime/emitter';
import type { TransportEvents } from '../realtime/transport';
import { onExpiry } from './expiry';
import { startingAt, withMessages, withOlder, type History } from './history';
import { Outbox, type OutboxOptions, type OutboxState } from './outbox';
import { atFirstUnseen, countUnseen, NOTHING_SEEN, readMarkDue, type Reading } from './reading';
import { createStepper, type Step } from './stepper';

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

interface ThreadOptions extends OutboxOptions {
  side: Side;
  /** Null when the request failed. */
  fetchPage(query: MessageQuery): Promise<MessagePage | null>;
  newClientId(): string;
}

type ThreadEvent = 'message:new' | 'message:read' | 'conversation:closed';

/** One conversation as one device sees it. It lives as long as its transport, so sending outlasts the screen. */
export class Thread {
  state: ThreadState;
  private readonly changes = new Emitter<{ change: undefined }>();
  private readonly outbox: Outbox;
  private readonly advance = createStepper(() => this.nextStep());
  private watchers = 0;
  private joined = false;
  /** Whether events may have been missed since the last fetch began. */
  private stale = true;
  /** The highest seq that anything has mentioned. */
  private knownSeq = 0;
  /** A purge rewrites the messages of a deleted seeker's thread, so each fetch replaces those held. */
  private mayBePurged = false;
  private serverCloseReason: CloseReason | null = null;

  constructor(private readonly options: ThreadOptions) {
    const { transport } = options;
    this.outbox = new Outbox({
      ...options,
      onStored: (message) => this.receive([message]),
      onChange: (outbox) => {
        this.set({ outbox });
        // The refusal does not say why it closed. A fetch does.
        if (outbox.failure?.code === 'CONVERSATION_CLOSED') this.refresh();
      },
    });
    this.state = {
      history: null,
      outbox: this.outbox.state,
      readSeq: { seeker: 0, company: 0 },
      reading: NOTHING_SEEN,
      closeReason: null,
      link: transport.connected ? 'opening' : 'interrupted',
      older: 'idle',
    };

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
      else this.set({ link: 'interrupted' });
    });
  }

  readonly subscribe = (listener: () => void) => this.changes.on('change', listener);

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
    this.notice(scout.lastMessage?.seq ?? 0);
    // Expiry by this device's clock is not final: an acceptance in the last second overrules it.
    return onExpiry(scout, () => this.set({ closeReason: this.serverCloseReason ?? 'expired' }));
  }

  /** Takes the latest message that the person has before their eyes. */
  see(seq: number): void {
    if (seq <= this.state.reading.seenSeq) return;
    this.setReading({ seenSeq: seq });
    this.advance();
  }

  setScrolledAway(away: boolean): void {
    const { history, reading } = this.state;
    if (away && reading.heldAfter === null)
      this.setReading({ heldAfter: history?.messages.at(-1)?.seq ?? 0 });
    if (!away && reading.heldAfter !== null)
      this.setReading(atFirstUnseen(this.state, this.options.side, reading.heldAfter));
  }

  stopSeeking(): void {
    this.setReading({ seeking: false });
  }

  /** For when its list goes. The next one opens at the first message that was not seen, or else at the end. */
  forgetPlace(): void {
    this.setReading({ newAfter: null, seeking: false, ...atFirstUnseen(this.state, this.options.side) });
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
    this.advance();
  }

  async loadOlder(): Promise<void> {
    const before = this.state.history?.firstSeq ?? 1;
    if (before === 1 || this.state.older === 'loading') return;
    this.set({ older: 'loading' });
    const page = await this.options.fetchPage({ before, limit: LIMITS.largestPage });
    const { history } = this.state;
    this.set(
      page && history?.firstSeq === before
        ? { older: 'idle', history: withOlder(history, page.items) }
        : { older: 'failed' },
    );
  }

  /** Steps run one at a time, so a slow join cannot land after the leave that followed it. */
  private nextStep(): Step | null {
    const { history } = this.state;
    if (this.watchers === 0) return this.joined ? () => this.leave() : null;
    if (!this.joined && this.options.transport.connected) return () => this.join();
    if (this.stale || !history || history.syncedSeq < this.knownSeq) return () => this.catchUp();
    const mark = readMarkDue(this.state, this.options.side);
    return this.joined && mark ? () => this.markRead(mark) : null;
  }

  private async join() {
    const { transport, conversationId } = this.options;
    this.joined = (await transport.call('conversation:join', { conversationId })).ok && transport.connected;
    this.stale = true;
    if (!this.joined) this.set({ link: 'interrupted' });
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
    const after = this.mayBePurged ? undefined : this.state.history?.syncedSeq;
    const expected = this.knownSeq;
    const page = await this.options.fetchPage({ after, limit: LIMITS.largestPage });
    if (!page) {
      this.stale = true;
      if (this.state.link === 'opening') this.set({ link: 'interrupted' });
      return false;
    }
    if (after === undefined) this.set({ history: startingAt(page.items) });
    else if (page.hasMore) this.stale = true;
    this.raiseRead('seeker', page.readSeq.seeker);
    this.raiseRead('company', page.readSeq.company);
    this.receive(page.items, { isBacklog: true });
    if (page.closeReason) this.close(page.closeReason);
    if (this.joined && !this.stale) this.set({ link: 'live' });
    // A server that lacks a message it announced is asked again after a pause, not in a tight loop.
    return page.items.length > 0 || (after ?? 0) >= expected;
  }

  private async markRead(seq: number) {
    const { transport, conversationId, side } = this.options;
    const result = await transport.call('message:read', { conversationId, seq });
    if (result.ok) this.raiseRead(side, result.seq);
    return result.ok;
  }

  private receive(messages: readonly Message[], { isBacklog = false } = {}) {
    const { history, reading } = this.state;
    const { side } = this.options;
    const wasAtEnd = reading.heldAfter === null && countUnseen(this.state, side) === 0;
    if (history) this.set({ history: withMessages(history, messages) });
    if (isBacklog && wasAtEnd) this.setReading(atFirstUnseen(this.state, side));
    this.outbox.remove(messages.filter(({ from }) => from === side).map((own) => own.clientId));
    this.notice(messages.at(-1)?.seq ?? 0);
  }

  private raiseRead(side: Side, seq: number) {
    if (seq > this.state.readSeq[side]) this.set({ readSeq: { ...this.state.readSeq, [side]: seq } });
    this.notice(seq);
  }

  private close(reason: CloseReason | null) {
    this.serverCloseReason = reason ?? this.serverCloseReason;
    this.set({ closeReason: this.serverCloseReason });
  }

  private notice(seq: number) {
    this.knownSeq = Math.max(this.knownSeq, seq);
    this.advance();
  }

  private refresh() {
    this.stale = true;
    this.advance();
  }

  private listen<Name extends ThreadEvent>(name: Name, listener: (payload: TransportEvents[Name]) => void) {
    this.options.transport.on(name, (payload) => {
      if (payload.conversationId === this.options.conversationId) listener(payload);
    });
  }

  private setReading(change: Partial<Reading>) {
    this.set({ reading: { ...this.state.reading, ...change } });
  }

  private set(change: Partial<ThreadState>) {
    this.state = { ...this.state, ...change };
    this.changes.emit('change', undefined);
  }
}
