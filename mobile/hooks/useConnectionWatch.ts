import { SECOND } from '@job-scouting/contract/time';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { networkChanged } from '@/store/connection';
import { useAppDispatch } from '@/store/hooks';
import { probeServer, refreshEverything } from '@/store/refresh';
import { useOnline } from './useOnline';

const PROBE_INTERVAL = 5 * SECOND;

/** Follows the network, and catches up after an outage or a spell in the background. */
export function useConnectionWatch() {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const hasNetwork = useNetworkState().isConnected !== false;

  useEffect(() => {
    dispatch(networkChanged(hasNetwork));
  }, [dispatch, hasNetwork]);

  useEffect(() => {
    if (online || !hasNetwork) return;
    const timer = setInterval(() => dispatch(probeServer()), PROBE_INTERVAL);
    return () => clearInterval(timer);
  }, [dispatch, online, hasNetwork]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(refreshEverything());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
