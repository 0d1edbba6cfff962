import type { ErrorCode } from '@job-scouting/contract/errors';
import type { InboxMessage } from '@job-scouting/contract/inbox';
import type { ValidQrCode } from '@job-scouting/contract/qr';
import { api, path, post } from './base';

/** A code too long to be one of ours fails validation. */
export const BAD_CODE: ErrorCode[] = ['QR_INVALID', 'VALIDATION'];

const qrApi = api.injectEndpoints({
  endpoints: (build) => ({
    qrCode: build.query<ValidQrCode, string>({ query: (code) => path`/qr/${code}`, keepUnusedDataFor: 0 }),
    redeemQrCode: build.mutation<InboxMessage, string>({
      query: (code) => post(path`/qr/${code}/redeem`),
      extraOptions: { quiet: BAD_CODE },
      invalidatesTags: ['inbox'],
    }),
  }),
});

export const { useQrCodeQuery, useRedeemQrCodeMutation } = qrApi;
