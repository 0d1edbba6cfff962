import { randomUUID } from 'expo-crypto';
import { Thread } from '@/utils/chat/thread';
import type { Transport } from '@/utils/realtime/transport';
import { scoutsApi } from './api/scouts';
import { unsentChanged } from './drafts';
import type { AppDispatch, RootState } from './index';
import { selectSide } from './side';

/** Held by the session's transport, so signing out lets go of every message. */
const sessions = new WeakMap<Transport, Map<string, Thread>>();

const createThread =
  (transport: Transport, conversationId: string) => (dispatch: AppDispatch, getState: () => RootState) => {
    const { session, drafts } = getState();
    return new Thread({
      conversationId,
      transport,
      side: selectSide({ session }),
      newClientId: randomUUID,
      leftUnsent: drafts.unsent[conversationId],
      keepUnsent(messages) {
        // An answer that comes after a sign-out must not leave text behind for the next account.
        if (getState().session?.token === session?.token)
          dispatch(unsentChanged({ conversationId, messages }));
      },
      async fetchPage(query) {
        const options = { subscribe: false, forceRefetch: true };
        const { data, error } = await dispatch(
          scoutsApi.endpoints.messages.initiate({ id: conversationId, ...query }, options),
        );
        return data && !error ? data : null;
      },
    });
  };

/** The session's one thread for a conversation. */
export const threadFor = (transport: Transport, conversationId: string) => (dispatch: AppDispatch) => {
  const threads = sessions.get(transport) ?? new Map<string, Thread>();
  const thread = threads.get(conversationId) ?? dispatch(createThread(transport, conversationId));
  sessions.set(transport, threads.set(conversationId, thread));
  return thread;
};

/** Sends what the last run left unsent, whether or not its chat is opened again. */
export const resumeSending = (transport: Transport) => (dispatch: AppDispatch, getState: () => RootState) => {
  for (const id of Object.keys(getState().drafts.unsent)) dispatch(threadFor(transport, id)).retry();
};
