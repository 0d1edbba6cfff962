import { api } from './base';
import { download } from './download';

export const { useExportDataMutation } = api.injectEndpoints({
  endpoints: (build) => ({ exportData: build.mutation(download('GET /me/export')) }),
});
