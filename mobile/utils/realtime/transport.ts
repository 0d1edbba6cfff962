import type { Acknowledgement, ClientCalls, ServerPayloads } from '@job-scouting/contract/socket';

/** What the server emits, and what happens to the connection itself. */
export interface TransportEvents extends ServerPayloads {
  /** The server replays nothing, so whatever listens must fetch again when this turns true. */
  connection: { connected: boolean };
  /** The server refused the token. The transport has stopped for good. */
  unauthenticated: undefined;
}

export type CallResult<Name extends keyof ClientCalls> = Acknowledgement<ClientCalls[Name]['reply']>;

/** The live link to the server: one for each signed-in session. */
export interface Transport {
  readonly connected: boolean;
  /** Returns the function that stops listening. */
  on<Name extends keyof TransportEvents>(
    name: Name,
    listener: (payload: TransportEvents[Name]) => void,
  ): () => void;
  /**
   * Never rejects, and is never queued for later. Offline, cut off or timed out, it resolves to `NO_ANSWER`,
   * and the server may or may not have acted on it.
   */
  call<Name extends keyof ClientCalls>(
    name: Name,
    payload: ClientCalls[Name]['payload'],
  ): Promise<CallResult<Name>>;
  /** Skips the rest of the backoff: for a Retry button, or on returning to the foreground. */
  reconnectNow(): void;
  close(): void;
}

export const NO_ANSWER = {
  ok: false,
  code: 'UNAVAILABLE',
  message: 'The server did not answer.',
} as const satisfies Acknowledgement;
