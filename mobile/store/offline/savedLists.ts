import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session';
import { SAVED_REPLIES } from './savedReplies';

const MOST_ENTRIES = 40;
/** At three bytes a character, this stays under the 2 MB that Android allows one stored value. */
const MOST_CHARACTERS = 600_000;

interface SavedList {
  /** The query's cache key: its name, then its arguments in brackets. */
  key: string;
  json: string;
  /** One of many searches or details, which make room first. */
  filtered: boolean;
}

export interface SavedLists {
  accountId: string;
  /** In the order in which they are worth keeping. */
  lists: SavedList[];
}

export const endpointOf = (key: string) => key.slice(0, key.indexOf('('));

export const contentOf = ({ json }: SavedList) => JSON.parse(json) as unknown;

/** The part of a reply that may be stored, if any. */
export function storable(key: string, reply: unknown): string | undefined {
  const rule = SAVED_REPLIES[endpointOf(key)];
  return rule && JSON.stringify(rule(reply));
}

export function toSavedList(key: string, args: unknown, reply: unknown): SavedList | undefined {
  const json = storable(key, reply);
  const filtered = Object.values(args ?? {})
    .flat()
    .some((value) => value !== undefined && value !== '');
  return json ? { key, json, filtered } : undefined;
}

function withinBounds(lists: SavedList[]): SavedList[] {
  let characters = 0;
  return [...lists.filter((list) => !list.filtered), ...lists.filter((list) => list.filtered)]
    .slice(0, MOST_ENTRIES)
    .filter(({ json }) => (characters += json.length) <= MOST_CHARACTERS);
}

export const savedListsSlice = createSlice({
  name: 'savedLists',
  initialState: null as SavedLists | null,
  reducers: {
    listSaved(
      saved,
      { payload: { accountId, list } }: PayloadAction<{ accountId: string; list: SavedList }>,
    ) {
      const lists = saved?.accountId === accountId ? saved.lists : [];
      if (lists.some(({ key, json }) => key === list.key && json === list.json)) return saved;
      return { accountId, lists: withinBounds([list, ...lists.filter(({ key }) => key !== list.key)]) };
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => null),
});

export const { listSaved } = savedListsSlice.actions;
