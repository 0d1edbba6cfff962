import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { api } from './api/base';
import { dialog, DIALOG_KEY } from './dialogs/state';
import { toast } from './toast';
import { session, sessionEnded, signedIn, signedOut, TOKEN_KEY } from './session/session';

const effects = createListenerMiddleware();

effects.startListening({
  actionCreator: signedIn,
  effect: ({ payload: token }) => sessionStorage.setItem(TOKEN_KEY, token),
});

effects.startListening({
  matcher: isAnyOf(signedOut, sessionEnded),
  effect: (_action, { dispatch }) => {
    sessionStorage.removeItem(TOKEN_KEY);
    dispatch(api.util.resetApiState());
  },
});

export const store = configureStore({
  reducer: { session: session.reducer, dialog: dialog.reducer, toast: toast.reducer, api: api.reducer },
  middleware: (defaults) => defaults().prepend(effects.middleware).concat(api.middleware),
});

store.subscribe(() => sessionStorage.setItem(DIALOG_KEY, JSON.stringify(store.getState().dialog)));

setupListeners(store.dispatch);

export type Dispatch = typeof store.dispatch;
