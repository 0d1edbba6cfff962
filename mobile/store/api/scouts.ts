import { call, pagedCall, toRequest, type HttpRequest, type Input } from '@job-scouting/contract/calls';
import { one } from '@job-scouting/contract/changes';
import { SCOUT_MOVES, type DeclineReason, type PartyMove } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import type { QueryReturnValue } from '@reduxjs/toolkit/query';
import { scoutTexts } from '@/constants/texts/scouts';
import type { ApiError } from '@/utils/apiError';
import { showToast } from '@/utils/toast';
import type { AppDispatch } from '..';
import { api, rowTags } from './base';
import type { CallOptions } from './baseQuery';

type Outcome = QueryReturnValue<Scout, ApiError, undefined>;

const CHECKED_WRITE: CallOptions = { repeatable: true, quiet: ['UNAVAILABLE'] };

/** A write without an answer may have happened all the same, so the scout is asked before anything is said. */
async function writeAndCheck(
  send: (request: HttpRequest) => unknown,
  id: string,
  write: HttpRequest,
  happened: (scout: Scout) => boolean,
): Promise<Outcome> {
  const outcome = (await send(write)) as Outcome;
  if (outcome.error?.code !== 'UNAVAILABLE') return outcome;
  const current = (await send(toRequest('GET /scouts/:id', id))) as Outcome;
  if (current.data && happened(current.data)) return current;
  showToast('danger', current.data ? outcome.error.message : scoutTexts.unconfirmed);
  return outcome;
}

/** The reply is shown at once, so the old buttons cannot be pressed while a refetch is under way. */
export async function showWrittenScout(
  _input: unknown,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: Scout }> },
): Promise<void> {
  const reply = await queryFulfilled.catch(() => null);
  if (reply) dispatch(scoutsApi.util.updateQueryData('scout', reply.data.id, () => reply.data));
}

const writtenScout = (scout: Scout | undefined) => [scout ? one('scouts', scout.id) : ('scouts' as const)];
const codeOf = (scout: Scout | undefined) => scout?.seeker?.publicCode ?? '';

export const scoutsApi = api.injectEndpoints({
  endpoints: (build) => ({
    scouts: build.infiniteQuery({
      ...pagedCall('GET /scouts'),
      providesTags: (list) => ['scouts', 'messages', 'hiring', ...rowTags('seekers', list, codeOf)],
    }),
    scout: build.query({
      ...call('GET /scouts/:id'),
      providesTags: (scout) =>
        scout
          ? [one('scouts', scout.id), one('hiring', scout.id), one('seekers', codeOf(scout))]
          : ['scouts'],
    }),
    scoutQuota: build.query({ ...call('GET /company/scout-quota'), providesTags: ['scouts'] }),
    sendScout: build.mutation({
      ...call('POST /scouts'),
      invalidatesTags: (scout, _error, { publicCode }) => [
        ...writtenScout(scout),
        one('seekers', publicCode),
      ],
    }),
    openScout: build.mutation({
      ...call('POST /scouts/:id/read'),
      extraOptions: { quiet: true },
      invalidatesTags: (scout) => (scout ? writtenScout(scout) : []),
      onQueryStarted: showWrittenScout,
    }),
    moveScout: build.mutation<
      Scout,
      { id: string; move: Exclude<PartyMove, 'read'>; reason?: DeclineReason }
    >({
      queryFn: ({ move, ...input }, _api, _options, send) =>
        writeAndCheck(
          send,
          input.id,
          toRequest(`POST /scouts/:id/${move}`, input),
          ({ status }) => status === SCOUT_MOVES[move].to,
        ),
      extraOptions: CHECKED_WRITE,
      invalidatesTags: (scout) => [...writtenScout(scout), 'disclosures'],
      onQueryStarted: showWrittenScout,
    }),
    endConversation: build.mutation<Scout, Exclude<Input<'POST /scouts/:id/end'>, string>>({
      queryFn: (input, _api, _options, send) =>
        writeAndCheck(
          send,
          input.id,
          toRequest('POST /scouts/:id/end', input),
          ({ closeReason, seeker }) =>
            closeReason !== null && !(input.hideName && seeker?.fullName !== undefined),
        ),
      extraOptions: CHECKED_WRITE,
      invalidatesTags: (scout) => [...writtenScout(scout), 'disclosures'],
      onQueryStarted: showWrittenScout,
    }),
    messages: build.query({ ...call('GET /conversations/:id/messages'), keepUnusedDataFor: 0 }),
    signature: build.query({
      ...call('GET /me/signature'),
      providesTags: ['signature'],
      extraOptions: { ageless: true },
    }),
    saveSignature: build.mutation({ ...call('PUT /me/signature'), invalidatesTags: ['signature'] }),
  }),
});

export const {
  useScoutsInfiniteQuery,
  useScoutQuery,
  useScoutQuotaQuery,
  useSendScoutMutation,
  useOpenScoutMutation,
  useMoveScoutMutation,
  useEndConversationMutation,
  useSignatureQuery,
  useSaveSignatureMutation,
} = scoutsApi;
