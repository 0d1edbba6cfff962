import type { ErrorBody } from '@job-scouting/contract/errors';
import { SECOND } from '@job-scouting/contract/time';
import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, fetchBaseQuery, type FetchBaseQueryError } from '@reduxjs/toolkit/query/react';
import { selectToken, sessionEnded } from '../session/session';

export type Problem = FetchBaseQueryError | SerializedError;

const send = fetchBaseQuery({
  baseUrl: '/',
  timeout: 30 * SECOND,
  prepareHeaders(headers, { getState }) {
    const token = selectToken(getState() as Parameters<typeof selectToken>[0]);
    if (token) headers.set('authorization', `Bearer ${token}`);
  },
});

const sendOrSignOut: typeof send = async (request, context, options) => {
  const result = await send(request, context, options);
  if (result.error?.status === 401 && context.endpoint !== 'signIn') context.dispatch(sessionEnded());
  return result;
};

export const api = createApi({
  baseQuery: sendOrSignOut,
  tagTypes: ['records'],
  // Operators share these queues, so what was cached may have been dealt with.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** One action shows in several lists, the figures and the log, so each write refreshes all that is on screen. */
export const READS = { providesTags: ['records'] } as const;
export const WRITES = { invalidatesTags: ['records'] } as const;

/** What the server said, if the request got that far. */
export function refusalIn(problem: Problem | undefined): ErrorBody | undefined {
  return problem && 'status' in problem && typeof problem.status === 'number'
    ? (problem.data as ErrorBody | undefined)
    : undefined;
}

export function problemText(problem: Problem): string {
  const refusal = refusalIn(problem);
  const [fieldFault] = Object.values(refusal?.fields ?? {});
  return (
    fieldFault ?? refusal?.message ?? 'The server cannot be reached. Check the connection and try again.'
  );
}
