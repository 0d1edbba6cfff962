import {
  defaultSerializeQueryArgs,
  skipToken,
  type BaseQueryFn,
  type Module,
  type MutationDefinition,
} from '@reduxjs/toolkit/query/react';
import type { CallOptions } from '../api/baseQuery';
import { markChanged, type Tag } from './stale';
import { useFreshOnScreen } from './useFreshOnScreen';

const name = Symbol('onScreen');

declare module '@reduxjs/toolkit/query' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- a merged interface repeats its parameters
  interface ApiModules<BaseQuery, Definitions, ReducerPath, TagTypes> {
    [name]: object;
  }
}

type QueryHook = (args: unknown, options?: { skip?: boolean }) => { refetch: () => unknown };
type Write = MutationDefinition<unknown, BaseQueryFn, Extract<Tag, string>, unknown>;

function keptFresh(useQuery: QueryHook, keyOf: (args: unknown) => string, rules: CallOptions): QueryHook {
  return function useFreshQuery(args, options) {
    const query = useQuery(args, options);
    useFreshOnScreen(args === skipToken || options?.skip ? '' : keyOf(args), query.refetch, rules);
    return query;
  };
}

/** A refusal counts too: it often means that the screen was behind. */
function markInsteadOfFetching(write: Write): void {
  const { invalidatesTags: tags, onQueryStarted } = write;
  if (!tags) return;
  write.invalidatesTags = undefined;
  write.onQueryStarted = async (input, request) => {
    void onQueryStarted?.(input, request);
    const reply = await request.queryFulfilled.catch(() => undefined);
    const changed = typeof tags === 'function' ? tags(reply?.data, undefined, input, undefined) : tags;
    request.dispatch(markChanged(changed.filter((tag) => !!tag)));
  };
}

/**
 * RTK Query by itself fetches for every mounted screen, and tabs stay mounted. With this module a write's
 * `invalidatesTags` only marks queries as stale, and each `use…Query` hook fetches while its screen can be seen.
 */
export const onScreenModule = (): Module<typeof name> => ({
  name,
  init: (api) => ({
    injectEndpoint(endpointName, endpointDefinition) {
      const hooks = api as unknown as Partial<Record<string, QueryHook>>;
      const rules = (endpointDefinition.extraOptions ?? {}) as CallOptions;
      const keyOf = (queryArgs: unknown) =>
        defaultSerializeQueryArgs({ endpointName, endpointDefinition, queryArgs });
      const stem = `use${endpointName.charAt(0).toUpperCase()}${endpointName.slice(1)}`;
      for (const hook of [`${stem}Query`, `${stem}InfiniteQuery`]) {
        if (hooks[hook]) hooks[hook] = keptFresh(hooks[hook], keyOf, rules);
      }
      markInsteadOfFetching(endpointDefinition as Write);
    },
  }),
});
