import { call, pagedCall } from '@job-scouting/contract/calls';
import { api, READS, WRITES } from './base';

export const qrCodesApi = api.injectEndpoints({
  endpoints: (build) => ({
    qrCodes: build.infiniteQuery({ ...pagedCall('GET /operator/qr-codes'), ...READS }),
    createQrCode: build.mutation({ ...call('POST /operator/qr-codes'), ...WRITES }),
    deactivate: build.mutation({ ...call('POST /operator/qr-codes/:code/deactivate'), ...WRITES }),
  }),
});
