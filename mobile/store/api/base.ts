import { call, toRequest, type UploadEndpoint } from '@job-scouting/contract/calls';
import { one, TOPICS, type Topic } from '@job-scouting/contract/changes';
import type { Page } from '@job-scouting/contract/fields';
import { buildCreateApi, coreModule, reactHooksModule } from '@reduxjs/toolkit/query/react';
import { onScreenModule } from '../live/onScreenModule';
import { baseQuery, type Call } from './baseQuery';

const createApi = buildCreateApi(coreModule(), reactHooksModule(), onScreenModule());

/** A query provides the topics, or the things of a topic, that it follows. Each domain's file adds its endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: [...TOPICS, 'reference'],
  keepUnusedDataFor: 300,
  endpoints: () => ({}),
});

/** Tags for a list that follows the things in its rows, and no other single thing of the topic. */
export function rowTags<Row>(
  type: Topic,
  list: { pages: Page<Row>[] } | undefined,
  idOf: (row: Row) => string,
) {
  const ids = list?.pages.flatMap(({ items }) => items.map(idOf)) ?? [];
  // A change of the whole topic must reach an empty list too.
  return ['LIST', ...ids].map((id) => one(type, id));
}

/** Like `call`, for an endpoint whose input is a picked image's local address. */
export function upload<E extends UploadEndpoint>(endpoint: E) {
  return {
    ...call(endpoint),
    query: (file: string): Call => ({ ...toRequest<UploadEndpoint>(endpoint, undefined), file }),
  };
}
