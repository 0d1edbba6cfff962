import { Suspense, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Loading } from '@/components/ui/EmptyState';
import { SERVER_URL } from '@/constants/server';
import { useOnline } from '@/hooks/useOnline';
import { TransportContext } from '@/hooks/useTransport';
import { useMeQuery } from '@/store/api/account';
import { useCatalogQuery } from '@/store/api/reference';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { applyPatch } from '@/store/live/patches';
import { markChanged } from '@/store/live/stale';
import { probeServer, refreshEverything } from '@/store/refresh';
import { resumeSending } from '@/store/threads';
import { createSocketTransport } from '@/utils/realtime/socketTransport';
import type { Transport } from '@/utils/realtime/transport';

/** Holds the session's socket, and turns what it hears into refreshed lists. */
export function LiveSession({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session?.token);
  const online = useOnline();
  const [transport, setTransport] = useState<Transport | null>(null);
  useMeQuery();
  useCatalogQuery();

  useEffect(() => {
    if (!token) return;
    const link = createSocketTransport(SERVER_URL, token);
    const stops = [
      // A server that is still on 0.2.0 sends `topics` alone.
      link.on('changed', ({ topics, changes = topics.map((type) => ({ type })), patches = [] }) => {
        for (const patch of patches) dispatch(applyPatch(patch));
        dispatch(markChanged(changes));
      }),
      link.on('connection', ({ connected }) =>
        connected ? dispatch(refreshEverything()) : dispatch(probeServer()),
      ),
      // Asking for the user again meets the 401 that ends the session.
      link.on('unauthenticated', () => dispatch(markChanged(['me']))),
    ];
    dispatch(resumeSending(link));
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && link.reconnectNow(),
    );
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the socket lives exactly as long as this effect
    setTransport(link);
    return () => {
      for (const stop of stops) stop();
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
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </TransportContext>
  );
}
