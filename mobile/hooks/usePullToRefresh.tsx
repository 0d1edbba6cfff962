import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './useTheme';

/** A scroll view's `refreshControl`. It spins for a pull only, and not for a refresh in the background. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const { action } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const onRefresh = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return (
    <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={action} colors={[action]} />
  );
}
