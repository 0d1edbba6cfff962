import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useInView } from './useInView';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isForeground = () => !['background', 'inactive'].includes(AppState.currentState);

/** Whether the person can see this screen: it is in view, and the app is in the foreground. */
export function useWatching(): boolean {
  const foreground = useSyncExternalStore(onAppStateChange, isForeground);
  return useInView() && foreground;
}
