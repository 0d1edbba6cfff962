import type { CompanyEvent } from '@job-scouting/contract/events';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

const MOST_ENTRIES = 40;
/** At three bytes a character, this stays under the 2 MB that Android allows one stored value. */
const MOST_CHARACTERS = 600_000;

/** The queries that are kept for offline use. Profiles, colleagues, chats and a scout's text never are. */
const SAVED_ENDPOINTS = new Set([
  ...['catalog', 'about', 'toggles', 'counts', 'inbox', 'home', 'dashboard'],
  ...['companies', 'company', 'events', 'bookings', 'companyEvents', 'blocks', 'disclosures'],
  ...['seekers', 'favorites', 'favoritedBy', 'scouts'],
]);

/** What takes the place of a name, a contact, or text that could hold one. */
const WITHHELD = new Map<string, unknown>([
  ['fullName', undefined],
  ['email', undefined],
  ['phone', undefined],
  ['message', ''],
  ['text', ''],
]);

interface SavedList {
  /** The query's cache key. */
  key: string;
  json: string;
  /** One of many searches or details, which make room first. */
  filtered: boolean;
}

interface SavedLists {
  accountId: string;
  /** In the order in which they are worth keeping. */
  lists: SavedList[];
}

/** A reply as it may be stored: its first page, less whatever is withheld. Null if it may not be. */
export function toSavedList(endpoint: string, key: string, args: unknown, data: unknown): SavedList | null {
  if (!SAVED_ENDPOINTS.has(endpoint)) return null;
  const json = JSON.stringify(data, (name, value: unknown) => {
    if (Array.isArray(value) && (name === 'pages' || name === 'pageParams')) return value.slice(0, 1);
    return WITHHELD.has(name) ? WITHHELD.get(name) : value;
  });
  const filtered = Object.values(args ?? {})
    .flat()
    .some((value) => value !== undefined && value !== '');
  return { key, json, filtered };
}

/** An event as some saved list showed it. */
export function findSavedEvent({ lists }: SavedLists, id: string): CompanyEvent | undefined {
  let found: CompanyEvent | undefined;
  for (const { json } of lists.filter((list) => list.json.includes(id))) {
    JSON.parse(json, (_, value: Partial<CompanyEvent> | null) => {
      if (value?.id === id && value.capacity) found ??= value as CompanyEvent;
      return value;
    });
  }
  return found;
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
