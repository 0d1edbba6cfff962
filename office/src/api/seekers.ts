import { call, toRequest } from '@job-scouting/contract/calls';
import { api, READS, WRITES } from './base';

function toDataUrl(picture: Blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(picture);
  });
}

export const seekersApi = api.injectEndpoints({
  endpoints: (build) => ({
    seeker: build.query({ ...call('GET /operator/seekers/:publicCode'), ...READS }),
    // An `img` cannot send the token.
    photo: build.query<string, string>({
      query: (publicCode) => ({
        ...toRequest('GET /operator/seekers/:publicCode/photo', publicCode),
        responseHandler: async (response) =>
          response.ok ? toDataUrl(await response.blob()) : response.json(),
      }),
    }),
    suspendSeeker: build.mutation({ ...call('POST /operator/seekers/:publicCode/suspend'), ...WRITES }),
    restoreSeeker: build.mutation({ ...call('POST /operator/seekers/:publicCode/restore'), ...WRITES }),
    removePhoto: build.mutation({ ...call('POST /operator/seekers/:publicCode/remove-photo'), ...WRITES }),
  }),
});
