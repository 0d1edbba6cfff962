import { toRequest } from '@job-scouting/contract/calls';
import type { Dispatch } from '@reduxjs/toolkit';
import { bearer, http } from '@/utils/http';
import { signedOut, type Session } from './session';

/** Leaves at once, also offline. The server is told if it can be reached; otherwise the token expires unused. */
export const signOut = () => (dispatch: Dispatch, getState: () => { session: Session | null }) => {
  const headers = bearer(getState().session?.token);
  dispatch(signedOut());
  http.request({ ...toRequest('POST /auth/sign-out', undefined), data: {}, headers }).catch(() => undefined);
};
