import { call } from '@job-scouting/contract/calls';
import type { ErrorCode } from '@job-scouting/contract/errors';
import { isApiError } from '@/utils/apiError';
import { api } from './base';

/** A code too long to be one of ours fails validation. */
const BAD_CODE: ErrorCode[] = ['QR_INVALID', 'VALIDATION'];

export const isBadCode = (error: unknown) => isApiError(error) && BAD_CODE.includes(error.code);

const qrApi = api.injectEndpoints({
  endpoints: (build) => ({
    qrCode: build.query({ ...call('GET /qr/:code'), keepUnusedDataFor: 0 }),
    redeemQrCode: build.mutation({
      ...call('POST /qr/:code/redeem'),
      extraOptions: { quiet: BAD_CODE },
      invalidatesTags: ['inbox'],
    }),
  }),
});

export const { useQrCodeQuery, useRedeemQrCodeMutation } = qrApi;
