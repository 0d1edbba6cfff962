import type { Message, MessagePage, MessageQuery } from '@job-scouting/contract/chat';
import { REFUSALS } from '@job-scouting/contract/errors';
import type { CloseReason, Side } from '@job-scouting/contract/scout-states';
import type { ClientCalls, ServerPayloads } from '@job-scouting/contract/socket';
import { Emitter } from '../../realtime/emitter';
import { NO_ANSWER, type CallResult, type Transport, type TransportEvents } from '../../realtime/transport';

export const conversationId = 'conversation';

/** Something on its way. Nothing arrives until a test lets it. */
interface Packet {
  deliver(): void;
  lose(): void;
  /** Delivers a copy now. Only messages, read marks and events can arrive twice. */
  duplicate?(): void;
}

type Handlers = {
  [Name in keyof ClientCalls]: (device: Device, payload: ClientCalls[Name]['payload']) => CallResult<Name>;
};

/** An in-process stand-in for the chat server, behind a network that a test controls packet by packet. */
export class Network {
  readonly messages: Message[] = [];
  readonly readSeq = { seeker: 0, company: 0 };
  readonly devices: Device[] = [];
  readonly packets: Packet[] = [];
  closeReason: CloseReason | null = null;

  readonly handlers: Handlers = {
    'conversation:join': (device) => {
      device.inRoom = true;
      return { ok: true };
    },
    'conversation:leave': (device) => {
      device.inRoom = false;
      return { ok: true };
    },
    'message:send': ({ side }, { text, clientId = null }) => {
      const earlier = this.messages.find((message) => message.from === side && message.clientId === clientId);
      if (earlier) return { ok: true, message: earlier };
      if (this.closeReason) {
        return { ok: false, code: 'CONVERSATION_CLOSED', message: REFUSALS.CONVERSATION_CLOSED };
      }
      return { ok: true, message: this.store(side, text, clientId) };
    },
    'message:read': ({ side }, { seq = this.messages.length }) => {
      this.readSeq[side] = Math.max(this.readSeq[side], Math.min(seq, this.messages.length));
      this.tellRoom('message:read', { conversationId, by: side, seq: this.readSeq[side] });
      return { ok: true, seq: this.readSeq[side] };
    },
  };

  store(from: Side, text: string, clientId: string | null = null): Message {
    const seq = this.messages.length + 1;
    // The clock runs backwards, so anything that orders by time gets it wrong.
    const createdAt = new Date(Date.UTC(2027, 0, 1) - seq).toISOString();
    const message = {
      id: `message-${seq}`,
      conversationId,
      seq,
      clientId,
      from,
      text,
      createdAt,
      sender: null,
    };
    this.messages.push(message);
    this.tellRoom('message:new', message);
    return message;
  }

  close(reason: CloseReason): void {
    this.closeReason = reason;
    for (const device of this.devices) device.push('conversation:closed', { conversationId, reason });
  }

  page({ after, before = Infinity, limit }: MessageQuery): MessagePage {
    const range = this.messages.filter(({ seq }) => seq > (after ?? 0) && seq < before);
    return {
      items: after === undefined ? range.slice(-limit) : range.slice(0, limit),
      hasMore: range.length > limit,
      closed: this.closeReason !== null,
      closeReason: this.closeReason,
      readSeq: { ...this.readSeq },
    };
  }

  private tellRoom<Name extends keyof ServerPayloads>(name: Name, payload: TransportEvents[Name]) {
    for (const device of this.devices) if (device.inRoom) device.push(name, payload);
  }
}

/** One phone's transport, and its REST calls. */
export class Device implements Transport {
  connected = true;
  inRoom = false;
  private readonly events = new Emitter<TransportEvents>();
  private readonly unanswered = new Set<(result: typeof NO_ANSWER) => void>();
  private connections = 0;

  constructor(
    private readonly network: Network,
    readonly side: Side,
  ) {
    network.devices.push(this);
  }

  readonly on: Transport['on'] = (name, listener) => this.events.on(name, listener);

  readonly call: Transport['call'] = (name, payload) =>
    new Promise((resolve) => {
      if (!this.connected) return resolve(NO_ANSWER);
      const isCurrent = this.currentConnection();
      const isWrite = name.startsWith('message:');
      // As on the real transport, a call that times out ends its connection.
      const lose = () => isCurrent() && this.close();
      const deliver = () => {
        // A write still reaches the server after its sender has gone. A room does not outlive its socket.
        if (!isCurrent() && !isWrite) return;
        const result = this.network.handlers[name](this, payload);
        this.network.packets.push({ deliver: () => resolve(result), lose });
      };
      this.unanswered.add(resolve);
      this.network.packets.push({ deliver, lose, duplicate: isWrite ? deliver : undefined });
    });

  readonly fetchPage = (query: MessageQuery) =>
    new Promise<MessagePage | null>((resolve) => {
      const lose = () => resolve(null);
      const deliver = () => {
        const page = this.network.page(query);
        this.network.packets.push({ deliver: () => resolve(page), lose });
      };
      this.network.packets.push({ deliver, lose });
    });

  push<Name extends keyof ServerPayloads>(name: Name, payload: TransportEvents[Name]): void {
    const isCurrent = this.currentConnection();
    const deliver = () => isCurrent() && this.events.emit(name, payload);
    this.network.packets.push({ deliver, duplicate: deliver, lose() {} });
  }

  reconnectNow(): void {
    if (this.connected) return;
    this.connected = true;
    this.connections++;
    this.events.emit('connection', { connected: true });
  }

  close(): void {
    if (!this.connected) return;
    this.connected = this.inRoom = false;
    this.events.emit('connection', { connected: false });
    for (const answer of this.unanswered) answer(NO_ANSWER);
    this.unanswered.clear();
  }

  private currentConnection() {
    const connection = this.connections;
    return () => this.connected && this.connections === connection;
  }
}
