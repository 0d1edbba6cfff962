import type { InboxMessage } from '@job-scouting/contract/inbox';
import type { ValidQrCode } from '@job-scouting/contract/qr';
import { api, path, post } from './base';

export const qrApi = api.injectEndpoints({
  endpoints: (build) => ({
    qrCode: build.query<ValidQrCode, string>({ query: (code) => path`/qr/${code}`, keepUnusedDataFor: 0 }),
    redeemQrCode: build.mutation<InboxMessage, string>({
      query: (code) => post(path`/qr/${code}/redeem`),
      extraOptions: { quiet: ['QR_INVALID'] },
      invalidatesTags: ['inbox'],
    }),
  }),
});

export const { useQrCodeQuery, useRedeemQrCodeMutation } = qrApi;
