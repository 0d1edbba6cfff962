import type { Topic } from '@job-scouting/contract/changes';
import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import type { CombinedState, EndpointDefinitions, TagDescription } from '@reduxjs/toolkit/query';
import { signedOut } from '../session';

export type Tag = TagDescription<Topic | 'reference'>;

interface Thing {
  type: string;
  id?: string | number;
}

/**
 * By cache key, the changes heard since the query was last asked for. A query in flight collects them all, since
 * only its reply says what it follows.
 */
type Heard = Partial<Record<string, Thing[]>>;

export interface LiveState {
  api: CombinedState<EndpointDefinitions, string, 'api'>;
  stale: Heard;
}

const NOTHING: Heard = {};
const ANYTHING: Thing = { type: '*' };

export const staleSlice = createSlice({
  name: 'stale',
  initialState: NOTHING,
  reducers: {
    changesHeard: (_, { payload }: PayloadAction<Heard>) => payload,
    replyOutdated(heard, { payload: key }: PayloadAction<string>) {
      heard[key] = [ANYTHING];
    },
    refetchStarted(heard, { payload: key }: PayloadAction<string>) {
      delete heard[key];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => NOTHING),
});

export const { replyOutdated, refetchStarted } = staleSlice.actions;

const overlap = (a: Thing, b: Thing) =>
  a.type === b.type && (a.id === undefined || b.id === undefined || a.id === b.id);

function follows({ api }: LiveState, key: string, change: Thing): boolean {
  const followed: Partial<Record<string, Thing[]>> = api.provided.keys;
  return change.type === ANYTHING.type || !!followed[key]?.some((tag) => overlap(tag, change));
}

export function selectStale(state: LiveState, key: string): boolean {
  return !!state.stale[key]?.some((change) => follows(state, key, change));
}

/** Marks the queries that follow any of these as stale. Each is fetched again once it is on screen. */
export const markChanged = (tags: readonly Tag[]) => (dispatch: Dispatch, getState: () => unknown) => {
  const state = getState() as LiveState;
  const changes = tags.map((tag): Thing => (typeof tag === 'string' ? { type: tag } : tag));
  const heard = Object.entries(state.api.queries).map(([key, query]) => {
    const earlier = state.stale[key] ?? [];
    if (query?.status === 'pending') return [key, [...earlier, ...changes]] as const;
    const first = [...earlier, ...changes].find((change) => follows(state, key, change));
    return [key, first && [first]] as const;
  });
  dispatch(staleSlice.actions.changesHeard(Object.fromEntries(heard) as Heard));
};
