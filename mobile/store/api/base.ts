import { call, toRequest, type UploadEndpoint } from '@job-scouting/contract/calls';
import { TOPICS } from '@job-scouting/contract/socket';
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

/** A list's query parameters, less the paging. */
export type Filters<Query> = Partial<Omit<Query, 'cursor' | 'limit'>>;

/** Like `call`, for an endpoint whose input is a picked image's local address. */
export function upload<E extends UploadEndpoint>(endpoint: E) {
  return {
    ...call(endpoint),
    query: (file: string): Call => ({ ...toRequest<UploadEndpoint>(endpoint, undefined), file }),
  };
}
