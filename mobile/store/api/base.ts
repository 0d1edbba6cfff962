import type { Page } from '@job-scouting/contract/fields';
import { TOPICS, type Topic } from '@job-scouting/contract/socket';
import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery, type Call } from './baseQuery';

/** A query provides the socket topics that make it stale. Each domain's file adds its endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: [...TOPICS, 'reference'],
  keepUnusedDataFor: 300,
  refetchOnMountOrArgChange: 60,
  endpoints: () => ({}),
});

/** Null asks for the first page. */
export type Cursor = string | null;

/** A list's query parameters, less the paging. */
export type Filters<Query> = Partial<Omit<Query, 'cursor' | 'limit'>>;

/** The definition of an endless list, whose argument becomes the query string. */
export function paged<Arg extends object | void>(url: string | ((arg: Arg) => string), topics: Topic[]) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page: Page<unknown>) => page.nextCursor,
    },
    query: ({ queryArg, pageParam: cursor }: { queryArg: Arg; pageParam: Cursor }): Call =>
      typeof url === 'string'
        ? { url, params: { ...queryArg, cursor } }
        : { url: url(queryArg), params: { cursor } },
    providesTags: topics,
  };
}

export const post = (url: string, data?: object): Call => ({ method: 'POST', url, data });
export const put = (url: string, data?: object): Call => ({ method: 'PUT', url, data });
export const remove = (url: string): Call => ({ method: 'DELETE', url });
export const upload = (url: string, file: string): Call => ({ method: 'PUT', url, file });

/** Builds a path in which each value stays one segment, since links can bring any text as an id. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}
