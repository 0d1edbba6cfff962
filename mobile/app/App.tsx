import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { AppStore } from '@/store';
import { openStore } from '@/store/persistence';
import { RootNavigator } from './navigation/RootNavigator';
import { Providers } from './Providers';

export default function App() {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    void openStore().then(setStore);
  }, []);
  if (!store) return null;
  return (
    <Providers store={store}>
      <StatusBar style="light" />
      <RootNavigator />
    </Providers>
  );
}
