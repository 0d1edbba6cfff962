import { toRequest, type FileEndpoint, type Input } from '@job-scouting/contract/calls';
import { MINUTE } from '@job-scouting/contract/time';
import type { AxiosRequestConfig } from 'axios';
import { settingsTexts } from '@/constants/texts/settings';
import type { ApiError } from '@/utils/apiError';
import { saveFile, type FileToSave } from '@/utils/saveFile';
import { showToast } from '@/utils/toast';
import type { baseQuery, Call } from './baseQuery';

/** As bytes, since reading it as text would drop the byte-order mark that Excel needs. */
const AS_FILE: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  timeout: 2 * MINUTE,
  transformResponse(bytes: ArrayBuffer, headers): unknown {
    const [mediaType = ''] = String(headers['content-type']).split(';');
    const [, name] = /filename="(.+)"/.exec(String(headers['content-disposition'])) ?? [];
    if (name) return { name, mediaType, bytes } satisfies FileToSave;
    return mediaType === 'application/json' ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
  },
};

type Send = (call: Call) => ReturnType<typeof baseQuery>;

/** Like `call`, for a mutation that hands the reply to `saveFile`. The file never enters the store. */
export function download<E extends FileEndpoint>(endpoint: E) {
  return {
    async queryFn(
      input: Input<E>,
      _api: unknown,
      _options: unknown,
      send: Send,
    ): Promise<{ data: null } | { error: ApiError }> {
      const { data, error } = await send({ ...AS_FILE, ...toRequest(endpoint, input) });
      if (error) return { error };
      try {
        await saveFile(data as FileToSave);
        return { data: null };
      } catch {
        showToast('danger', settingsTexts.fileNotSaved);
        return { error: { code: 'INTERNAL', message: settingsTexts.fileNotSaved } };
      }
    },
  };
}
