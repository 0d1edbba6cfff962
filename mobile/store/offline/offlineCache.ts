import { createNextState, isFulfilled, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { isApiError } from '@/utils/apiError';
import type { RootState } from '..';
import { isEvent, newerCopies, nodesOf, removal, seatsHeld, type Correction } from './corrections';
import { narrowedList } from './narrowing';
import {
  contentOf,
  endpointOf,
  listSaved,
  savedListsSlice,
  storable,
  toSavedList,
  type SavedLists,
} from './savedLists';

/** The calls whose 404 says that the thing named by their argument is gone. */
const LOOK_UPS = ['seeker', 'addFavorite', 'event', 'company'];

interface CallMade {
  endpointName: string;
  originalArgs: unknown;
}

/** Saves each reply that has arrived or been patched. One that comes after a sign-out has no entry, and is dropped. */
function saveReplies(state: RootState, before: Partial<RootState> | undefined): RootState {
  let { savedLists } = state;
  for (const [key, query] of Object.entries(state.api.queries)) {
    const isNew = query?.status === 'fulfilled' && query !== before?.api?.queries[key];
    const list = isNew && toSavedList(key, query.originalArgs, query.data);
    if (list && state.session) {
      savedLists = savedListsSlice.reducer(savedLists, listSaved({ accountId: state.session.user.id, list }));
    }
  }
  return savedLists === state.savedLists ? state : { ...state, savedLists };
}

/** The newest knowledge wins, in every cached and every saved reply. */
function correct(state: RootState, correction: Correction | undefined): RootState {
  if (!correction?.clues.length) return state;
  return createNextState(state, (draft) => {
    for (const query of Object.values(draft.api.queries)) nodesOf(query?.data).forEach(correction.apply);
    for (const list of draft.savedLists?.lists ?? []) {
      if (!correction.clues.some((clue) => list.json.includes(clue))) continue;
      const content = contentOf(list);
      nodesOf(content).forEach(correction.apply);
      list.json = storable(list.key, content) ?? list.json;
    }
  });
}

function learnFrom(state: RootState, action: UnknownAction): RootState {
  if (!isFulfilled(action) && !isRejectedWithValue(action)) return state;
  const { endpointName, originalArgs } = action.meta.arg as CallMade;
  if (action.meta.requestStatus === 'rejected') {
    const isGone =
      isApiError(action.payload) && action.payload.code === 'NOT_FOUND' && LOOK_UPS.includes(endpointName);
    return isGone ? correct(state, removal(String(originalArgs))) : state;
  }
  const learned = correct(state, newerCopies(action.payload));
  return endpointName === 'bookings'
    ? correct(learned, seatsHeld(action.payload as Parameters<typeof seatsHeld>[0]))
    : learned;
}

/** What can be pieced together from other saved lists. Only for use offline, since they may be days old. */
function pieceTogether({ lists, accountId }: SavedLists, key: string, args: unknown) {
  const endpoint = endpointOf(key);
  if (endpoint === 'event') {
    const nodes = lists
      .filter(({ json }) => json.includes(String(args)))
      .flatMap((list) => nodesOf(contentOf(list)));
    return nodes.find((node) => isEvent(node) && node.id === args);
  }
  const copies = () => lists.filter((list) => endpointOf(list.key) === endpoint).map(contentOf);
  return narrowedList(endpoint, args, copies, accountId);
}

/** Gives each query that has no data yet its saved copy, which shows until the server answers. */
function fillFromSaved(state: RootState): RootState {
  const saved = state.savedLists;
  if (!saved) return state;
  const copies = Object.entries(state.api.queries).flatMap(([key, query]) => {
    if (!query || query.data !== undefined) return [];
    const list = saved.lists.find((each) => each.key === key);
    if (list) return { key, data: contentOf(list) };
    return state.connection.online ? [] : { key, data: pieceTogether(saved, key, query.originalArgs) };
  });
  return createNextState(state, (draft) => {
    for (const { key, data } of copies) if (data) Object.assign(draft.api.queries[key] ?? {}, { data });
  });
}

/** Joins RTK Query's cache to the saved lists, so that no screen has to know of them. */
export function withOfflineCache(
  state: RootState,
  action: UnknownAction,
  before?: Partial<RootState>,
): RootState {
  return fillFromSaved(learnFrom(saveReplies(state, before), action));
}
