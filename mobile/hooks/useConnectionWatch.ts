import { SECOND } from '@job-scouting/contract/time';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { useAppDispatch } from '@/store/hooks';
import { probeServer, refreshEverything } from '@/store/refresh';
import { useOnline } from './useOnline';

const PROBE_INTERVAL = 5 * SECOND;

/** Follows the network, and catches up after an outage or a spell in the background. */
export function useConnectionWatch() {
  const dispatch = useAppDispatch();
  const online = useOnline();

  useEffect(() => {
    if (online) return;
    // Apps that lost the server together must not all find it again together.
    const timer = setInterval(() => dispatch(probeServer()), PROBE_INTERVAL * (0.5 + Math.random()));
    return () => clearInterval(timer);
  }, [dispatch, online]);

  useEffect(() => {
    const network = addNetworkStateListener(() => dispatch(probeServer()));
    const foreground = AppState.addEventListener('change', (state) => {
      // A browser's socket listens on in the background, and a phone's does not.
      if (state === 'active' && Platform.OS !== 'web') dispatch(refreshEverything());
    });
    return () => {
      network.remove();
      foreground.remove();
    };
  }, [dispatch]);
}
