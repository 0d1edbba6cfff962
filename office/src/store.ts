import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { api } from './api/base';
import { toast } from './toast';
import { session, signedIn, signedOut, TOKEN_KEY } from './session/session';

const effects = createListenerMiddleware();

effects.startListening({
  actionCreator: signedIn,
  effect: ({ payload: token }) => sessionStorage.setItem(TOKEN_KEY, token),
});

effects.startListening({
  actionCreator: signedOut,
  effect: (_action, { dispatch }) => {
    sessionStorage.removeItem(TOKEN_KEY);
    dispatch(api.util.resetApiState());
  },
});

export const store = configureStore({
  reducer: { session: session.reducer, toast: toast.reducer, api: api.reducer },
  middleware: (defaults) => defaults().prepend(effects.middleware).concat(api.middleware),
});

setupListeners(store.dispatch);

export type Dispatch = typeof store.dispatch;
