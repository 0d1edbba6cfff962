import { SECOND } from '@job-scouting/contract/time';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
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
    const timer = setInterval(() => dispatch(probeServer()), PROBE_INTERVAL);
    return () => clearInterval(timer);
  }, [dispatch, online]);

  useEffect(() => {
    const network = addNetworkStateListener(() => dispatch(probeServer()));
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(refreshEverything());
    });
    return () => {
      network.remove();
      foreground.remove();
    };
  }, [dispatch]);
}
