import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/constants/server';
import { useOnline } from '@/hooks/useOnline';
import { TransportContext } from '@/hooks/useTransport';
import { useUser } from '@/hooks/useUser';
import { useMeQuery } from '@/store/api/account';
import { useBookingsInfiniteQuery } from '@/store/api/events';
import { useCatalogQuery } from '@/store/api/reference';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listenTo } from '@/store/live/listen';
import { resumeSending } from '@/store/threads';
import { createSocketTransport } from '@/utils/realtime/socketTransport';
import type { Transport } from '@/utils/realtime/transport';

function SessionQueries() {
  useMeQuery();
  useCatalogQuery();
  // A ticket is needed at a door that may have no signal, so the saved ones are kept up to date.
  useBookingsInfiniteQuery(undefined, { skip: useUser()?.role !== 'seeker' });
  return null;
}

/** Holds the session's socket, and the queries that every screen relies on. */
export function LiveSession({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session?.token);
  const online = useOnline();
  const [transport, setTransport] = useState<Transport | null>(null);

  useEffect(() => {
    if (!token) return;
    const link = createSocketTransport(SERVER_URL, token);
    const stopListening = dispatch(listenTo(link));
    dispatch(resumeSending(link));
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && link.reconnectNow(),
    );
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the socket lives exactly as long as this effect
    setTransport(link);
    return () => {
      stopListening();
      foreground.remove();
      link.close();
    };
  }, [dispatch, token]);

  useEffect(() => {
    if (online) transport?.reconnectNow();
  }, [online, transport]);

  if (!transport) return null;
  return (
    <TransportContext value={transport}>
      <SessionQueries />
      {children}
    </TransportContext>
  );
}
