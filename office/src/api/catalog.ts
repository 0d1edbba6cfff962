import { call } from '@job-scouting/contract/calls';
import { api } from './base';

const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({ catalog: build.query(call('GET /catalog')) }),
});

export function useLabelOf() {
  const { data: catalog } = catalogApi.useCatalogQuery(undefined, { refetchOnMountOrArgChange: false });
  return (list: 'jobTypes' | 'areas' | 'industries', id: string) =>
    catalog?.[list].find((entry) => entry.id === id)?.label ?? id;
}
