import type { HttpRequest } from '@job-scouting/contract/calls';
import type { ErrorCode } from '@job-scouting/contract/errors';
import type { Side } from '@job-scouting/contract/scout-states';
import { MINUTE, SECOND } from '@job-scouting/contract/time';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { commonTexts } from '@/constants/texts/common';
import type { ApiError } from '@/utils/apiError';
import { reportFailedCall } from '@/utils/crashReports';
import { bearer, http, toApiError } from '@/utils/http';
import { settingClock } from '@/utils/serverClock';
import { showToast } from '@/utils/toast';
import { serverHeard, SLOW } from '../connection';
import { signedOut, type Session } from '../session';
import { selectSide } from '../side';
import { queriesReleased } from './queryHold';

const UPLOAD_TIMEOUT = 2 * MINUTE;
const REPEAT_PAUSE = SECOND / 2;

export interface Call extends HttpRequest {
  /** The address of a local file whose bytes are the body. */
  file?: string;
  /** For a call that may take long, and whose wait is then no sign of being offline. */
  timeout?: number;
}

/** Comes with each reply, for a query whose tags depend on who asks. */
interface Caller {
  side: Side;
}

export interface CallOptions {
  /** Failures that the screen shows itself. Any other failed write becomes a toast. */
  quiet?: ErrorCode[] | true;
  /** A POST whose repeat changes nothing. So is any PUT, DELETE, or call with a `clientId`. */
  repeatable?: true;
  /** A query whose every change is announced, so that its age is no reason to fetch it again. */
  ageless?: true;
  /** A query that the app acts on without showing it, so it is kept fresh behind other screens too. */
  offScreen?: true;
}

async function send({ file, body, ...call }: Call, token: string | undefined) {
  // Without a body axios would still name a form as the content type.
  const headers = { ...bearer(token), 'Content-Type': body ? 'application/json' : false };
  if (!file) return settingClock(http.request<unknown>({ ...call, data: body, headers }));
  const data = await (await fetch(file)).blob();
  headers['Content-Type'] = data.type || 'application/octet-stream';
  return http.request<unknown>({ ...call, data, headers, timeout: UPLOAD_TIMEOUT });
}

function isRepeatable({ method, body = {}, file }: Call): boolean {
  return !file && (method === 'PUT' || method === 'DELETE' || 'clientId' in body);
}

/** A write that got no answer may well have happened, and its repeat finds out. */
async function sendOrRepeat(call: Call, token: string | undefined) {
  try {
    return await send(call, token);
  } catch (failure) {
    if (toApiError(failure).code !== 'UNAVAILABLE') throw failure;
  }
  await new Promise((resolve) => setTimeout(resolve, REPEAT_PAUSE));
  return send(call, token).catch((failure: unknown) => {
    if (call.method === 'DELETE' && toApiError(failure).code === 'NOT_FOUND') return { data: '' };
    throw failure;
  });
}

export const baseQuery: BaseQueryFn<Call, unknown, ApiError, CallOptions, Caller> = async (
  call,
  { dispatch, getState, type, endpoint },
  { quiet = [], repeatable } = {},
) => {
  const state = () => getState() as { session: Session | null };
  const currentToken = () => state().session?.token;
  const token = currentToken();
  if (type === 'query') await queriesReleased();
  const slow = call.file || call.timeout ? undefined : setTimeout(() => dispatch(serverHeard(false)), SLOW);
  try {
    const { data } = await (repeatable || isRepeatable(call) ? sendOrRepeat : send)(call, token);
    dispatch(serverHeard(true));
    return { data, meta: { side: selectSide(state()) } };
  } catch (failure) {
    const error = toApiError(failure);
    dispatch(serverHeard(error.code !== 'UNAVAILABLE'));
    reportFailedCall(endpoint, error.code);
    // A late answer to an earlier session must not end this one.
    if (token !== currentToken()) return { error };
    if (token && error.code === 'UNAUTHENTICATED') {
      dispatch(signedOut());
      showToast('info', commonTexts.sessionEnded);
    } else if (type === 'mutation' && quiet !== true && !quiet.includes(error.code)) {
      showToast('danger', error.message);
    }
    return { error };
  } finally {
    clearTimeout(slow);
  }
};
