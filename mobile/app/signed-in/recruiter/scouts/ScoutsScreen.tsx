import { SCOUT_STATUSES } from '@job-scouting/contract/scout-states';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { ScoutList, type Filters } from '@/components/scouts/ScoutList';
import { ListHeading } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { scoutTexts } from '@/constants/texts/scouts';
import { useDebounced } from '@/hooks/useDebounced';
import { ExportButton } from '../hiring/ExportButton';
import { only, ScoutFilters } from './ScoutFilters';

/** The company's scouts. The filters are not route parameters, which keeps a typed name out of a browser's history. */
export default function ScoutsScreen({ route: { params } }: ScreenProps<'Scouts'>) {
  const [filters, setFilters] = useState<Filters>({});
  // A link replaces every filter, so that the list agrees with the Dashboard's count that led here.
  const [lastLink, setLastLink] = useState<typeof params>();
  if (params && params !== lastLink) {
    setLastLink(params);
    setFilters({ status: only(params.status, SCOUT_STATUSES) });
  }
  const q = useDebounced(filters.q?.trim() || undefined);
  return (
    <ScoutList
      header={
        <>
          <Row spread wrap>
            <ListHeading title={scoutTexts.listTitle} />
            <ExportButton />
          </Row>
          <ScoutFilters filters={filters} onChange={setFilters} />
        </>
      }
      filters={{ ...filters, q }}
      onClearFilters={() => setFilters({})}
    />
  );
}
