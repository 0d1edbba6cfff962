import type { AppDispatch, RootState } from '.';
import { api } from './api/base';
import { favoritesApi } from './api/favorites';
import { heartSettled, heartTapped } from './heartTaps';

/** Shows the tap at once. A seeker's writes go out one at a time, so the last tap reaches the server last. */
export const tapHeart =
  (publicCode: string, favorite: boolean) => async (dispatch: AppDispatch, getState: () => RootState) => {
    const lastTap = () => getState().heartTaps[publicCode];
    const refreshing = () => dispatch(api.util.getRunningQueriesThunk());
    const alreadySending = lastTap() !== undefined;
    dispatch(heartTapped({ publicCode, favorite }));
    if (alreadySending) return;

    let sent: boolean | undefined;
    for (let tap = lastTap(); tap !== undefined && tap !== sent; tap = lastTap()) {
      sent = tap;
      const write = favoritesApi.endpoints[tap ? 'addFavorite' : 'removeFavorite'].initiate(publicCode);
      if ((await dispatch(write)).error) continue;
      // Letting go before the lists are fetched again would flash the old state.
      while (lastTap() === sent && refreshing().length > 0) await Promise.all(refreshing());
    }
    dispatch(heartSettled(publicCode));
  };
