import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { ScoutList } from '@/components/scouts/ScoutList';
import { ListHeading } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { scoutTexts } from '@/constants/texts/scouts';
import { useDebounced } from '@/hooks/useDebounced';
import { CandidateFilters, type Filters } from '../hiring/CandidateFilters';
import { ExportButton } from '../hiring/ExportButton';

/**
 * The company's scouts. The state is a route parameter, so that the dashboard can open one. The other filters
 * are not, which keeps a typed name out of a browser's history.
 */
export default function ScoutsScreen({ route, navigation }: ScreenProps<'Scouts'>) {
  const [filters, setFilters] = useState<Filters>({});
  const q = useDebounced(filters.q?.trim() || undefined);
  return (
    <ScoutList
      header={
        <>
          <Row spread wrap>
            <ListHeading title={scoutTexts.listTitle} />
            <ExportButton />
          </Row>
          <CandidateFilters filters={filters} onChange={setFilters} />
        </>
      }
      filters={{ ...filters, q }}
      onClearFilters={() => setFilters({})}
      status={route.params?.status}
      onStatusChange={(status) => navigation.setParams({ status })}
    />
  );
}
