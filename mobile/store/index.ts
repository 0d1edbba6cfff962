import { SECOND } from '@job-scouting/contract/time';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { notifier } from '@/utils/push/notifier';
import { hideToast } from '@/utils/toast';
import { api } from './api/base';
import { connectionSlice, selectOnline } from './connection';
import { draftsSlice } from './drafts';
import { heartTapsSlice } from './heartTaps';
import { failedRefreshesSlice } from './live/failedRefreshes';
import { staleSlice } from './live/stale';
import { withOfflineCache } from './offline/offlineCache';
import { preferencesSlice } from './preferences';
import { refreshEverything } from './refresh';
import { savedListsSlice } from './offline/savedLists';
import { sessionSlice, signedOut } from './session';

const slices = combineSlices(
  api,
  sessionSlice,
  connectionSlice,
  draftsSlice,
  heartTapsSlice,
  preferencesSlice,
  savedListsSlice,
  staleSlice,
  failedRefreshesSlice,
);

export type RootState = ReturnType<typeof slices>;

const CATCH_UP_GAP = 3 * SECOND;

function createListener() {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    actionCreator: signedOut,
    effect(_, { dispatch }) {
      dispatch(api.util.resetApiState());
      hideToast();
      void Image.clearMemoryCache();
      void notifier.clear();
    },
  });

  let caughtUpAt = 0;
  listener.startListening({
    predicate: (_, state, before) => selectOnline(state) && !selectOnline(before),
    async effect(_, { dispatch, cancelActiveListeners, delay }) {
      // One call that keeps failing among others that work would otherwise refresh them all in a loop.
      cancelActiveListeners();
      await delay(Math.max(0, caughtUpAt + CATCH_UP_GAP - Date.now()));
      caughtUpAt = Date.now();
      dispatch(refreshEverything());
    },
  });
  return listener.middleware;
}

export function createStore(preloadedState?: Partial<RootState>) {
  return configureStore({
    reducer: (state: Partial<RootState> | undefined, action: UnknownAction) =>
      withOfflineCache(slices(state, action), action, state),
    preloadedState,
    middleware: (defaults) =>
      // Both development checks walk every cached list on every action.
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(createListener())
        .concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
