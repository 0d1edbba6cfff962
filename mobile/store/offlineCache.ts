import { createNextState, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from './index';
import { findSavedEvent, listSaved, savedListsSlice, toSavedList } from './savedLists';

/** Keeps the reply that this action brought. One that comes after a sign-out has no entry, and is dropped. */
function saveReply(state: RootState, action: UnknownAction): RootState {
  if (!isFulfilled(action) || !state.session) return state;
  const [key, query] =
    Object.entries(state.api.queries).find(([, entry]) => entry?.requestId === action.meta.requestId) ?? [];
  const list =
    key && query?.endpointName && toSavedList(query.endpointName, key, query.originalArgs, query.data);
  if (!list) return state;
  return {
    ...state,
    savedLists: savedListsSlice.reducer(
      state.savedLists,
      listSaved({ accountId: state.session.user.id, list }),
    ),
  };
}

/** Gives each query that has no data yet its saved copy, which shows until the server answers. */
function fillFromSaved(state: RootState): RootState {
  const saved = state.savedLists;
  if (!saved) return state;
  const copies = Object.entries(state.api.queries).flatMap(([key, query]) => {
    if (!query || query.data !== undefined) return [];
    // Only offline, since a list's copy may be days old.
    if (query.endpointName === 'event' && !state.connection.online) {
      return { key, data: findSavedEvent(saved, String(query.originalArgs)) };
    }
    const json = saved.lists.find((list) => list.key === key)?.json;
    return json ? { key, data: JSON.parse(json) as unknown } : [];
  });
  return createNextState(state, (draft) => {
    for (const { key, data } of copies) if (data) Object.assign(draft.api.queries[key] ?? {}, { data });
  });
}

/** Joins RTK Query's cache to the saved lists, so that no screen has to know of them. */
export function withOfflineCache(state: RootState, action: UnknownAction): RootState {
  return fillFromSaved(saveReply(state, action));
}
