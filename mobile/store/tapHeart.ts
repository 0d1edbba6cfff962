import type { AppDispatch, RootState } from '.';
import { favoritesApi } from './api/favorites';
import { heartSettled, heartTapped } from './heartTaps';
import { applyPatch } from './live/patches';

/**
 * Shows the tap at once. A seeker's writes go out one at a time, so the last tap reaches the server last. The tap
 * that began the writes resolves to where the heart has ended up.
 */
export const tapHeart =
  (publicCode: string, favorite: boolean) => async (dispatch: AppDispatch, getState: () => RootState) => {
    const lastTap = () => getState().heartTaps[publicCode];
    const alreadySending = lastTap() !== undefined;
    dispatch(heartTapped({ publicCode, favorite }));
    if (alreadySending) return undefined;

    let saved = !favorite;
    let sent: boolean | undefined;
    for (let tap = lastTap(); tap !== undefined && tap !== sent; tap = lastTap()) {
      sent = tap;
      const write = favoritesApi.endpoints[tap ? 'addFavorite' : 'removeFavorite'].initiate(publicCode);
      if ((await dispatch(write)).error) continue;
      saved = tap;
      dispatch(applyPatch({ patch: 'card', publicCode, marks: { favorite: saved } }));
    }
    dispatch(heartSettled(publicCode));
    return saved;
  };
