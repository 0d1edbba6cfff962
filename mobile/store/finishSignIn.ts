import { REFUSALS } from '@job-scouting/contract/errors';
import { takeSignIn, type SignInReply } from '@/utils/signIn';
import { showToast } from '@/utils/toast';
import { accountApi } from './api/account';
import type { AppDispatch } from './index';
import { signedIn } from './session';

/** Trades the provider's code for a session. Resolves to the failure, if there is one. */
export const finishSignIn = (reply: SignInReply) => async (dispatch: AppDispatch) => {
  const input = await takeSignIn(reply);
  if ('failure' in input) return input;
  const { data } = await dispatch(accountApi.endpoints.exchangeCode.initiate(input, { track: false }));
  if (!data) return { failure: 'failed', qrCode: input.qrCode } as const;
  dispatch(signedIn({ token: data.token, user: data.user }));
  if (data.qrRefused) showToast('warning', REFUSALS.QR_INVALID);
  return null;
};
