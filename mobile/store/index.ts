import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { api } from './api/base';
import { connectionSlice, selectOnline } from './connection';
import { draftsSlice } from './drafts';
import { preferencesSlice } from './preferences';
import { refreshEverything } from './refresh';
import { sessionSlice, signedOut } from './session';

const reducer = combineSlices(api, sessionSlice, connectionSlice, draftsSlice, preferencesSlice);

export type RootState = ReturnType<typeof reducer>;

export function createStore(preloadedState?: Partial<RootState>) {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    actionCreator: signedOut,
    effect(_, { dispatch }) {
      dispatch(api.util.resetApiState());
      void Image.clearMemoryCache();
    },
  });
  listener.startListening({
    predicate: (_, state, before) => selectOnline(state) && !selectOnline(before),
    effect: (_, { dispatch }) => void dispatch(refreshEverything()),
  });

  return configureStore({
    reducer,
    preloadedState,
    middleware: (defaults) =>
      // Both development checks walk every cached list on every action.
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(listener.middleware)
        .concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
