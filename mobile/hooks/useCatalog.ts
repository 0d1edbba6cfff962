import type { Catalog } from '@job-scouting/contract/catalog';
import { useMemo } from 'react';
import { referenceApi } from '@/store/api/reference';

const EMPTY: Catalog = { jobTypes: [], areas: [], industries: [], currency: '' };

/** The job types, areas and industries to choose from, and `label(list, id)` to show one. */
export function useCatalog() {
  // The session keeps it fresh, so each card that shows a label need not follow its screen's focus.
  const { catalog } = referenceApi.endpoints.catalog.useQuery(undefined, {
    selectFromResult: ({ data }) => ({ catalog: data ?? EMPTY }),
  });
  return useMemo(
    () => ({
      ...catalog,
      label: (list: Exclude<keyof Catalog, 'currency'>, id: string) =>
        catalog[list].find((entry) => entry.id === id)?.label ?? id,
    }),
    [catalog],
  );
}
