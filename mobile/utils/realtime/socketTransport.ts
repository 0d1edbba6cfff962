import type { ServerPayloads } from '@job-scouting/contract/socket';
import { SECOND } from '@job-scouting/contract/time';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { Emitter } from './emitter';
import { NO_ANSWER, type Transport, type TransportEvents } from './transport';

const CALL_TIMEOUT = 10 * SECOND;
const FIRST_DELAY = 2 * SECOND;
const LONGEST_DELAY = 15 * SECOND;

/** Connects at once, and keeps reconnecting until it is closed or its token is refused. */
export function createSocketTransport(serverUrl: string, token: string): Transport {
  const events = new Emitter<TransportEvents>();
  const socket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    timeout: CALL_TIMEOUT,
    // Socket.IO's own retries stop at a refused handshake or a server-side disconnect. Ours cover all cases.
    reconnection: false,
    // A browser cannot put headers on a WebSocket.
    ...(Platform.OS === 'web' ? { auth: { token } } : { extraHeaders: { Authorization: `Bearer ${token}` } }),
  });
  let failures = 0;
  let closed = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function reconnectLater() {
    if (closed) return;
    const delay = Math.min(FIRST_DELAY * 2 ** failures++, LONGEST_DELAY);
    clearTimeout(retry);
    // The jitter keeps every phone from returning at once after a restart of the server.
    retry = setTimeout(reconnectNow, delay * (0.1 + Math.random() * 0.9));
  }

  function reconnectNow() {
    if (closed || retry === undefined) return;
    clearTimeout(retry);
    retry = undefined;
    socket.connect();
  }

  function close() {
    closed = true;
    clearTimeout(retry);
    socket.disconnect();
  }

  socket.onAny((name: keyof ServerPayloads, payload: ServerPayloads[typeof name]) =>
    events.emit(name, payload),
  );
  socket.on('connect', () => {
    failures = 0;
    events.emit('connection', { connected: true });
  });
  socket.on('disconnect', () => {
    socket.sendBuffer = [];
    reconnectLater();
    events.emit('connection', { connected: false });
  });
  socket.on('connect_error', (error) => {
    if (error.message !== 'UNAUTHENTICATED') return reconnectLater();
    close();
    events.emit('unauthenticated', undefined);
  });

  return {
    get connected() {
      return socket.connected;
    },
    on: (name, listener) => events.on(name, listener),
    async call(name, payload) {
      if (!socket.connected) return NO_ANSWER;
      const connectionId = socket.id;
      try {
        return await socket.timeout(CALL_TIMEOUT).emitWithAck<string>(name, payload);
      } catch {
        // Silence on a link that looks alive means it is dead, and the heartbeat would take 45 s to say so.
        if (socket.id === connectionId) socket.disconnect();
        return NO_ANSWER;
      }
    },
    reconnectNow,
    close,
  };
}
