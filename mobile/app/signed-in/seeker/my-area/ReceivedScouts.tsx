import { SCOUT_STATUSES, type ScoutStatus } from '@job-scouting/contract/scout-states';
import { useState } from 'react';
import { ScoutList } from '@/components/scouts/ScoutList';
import { FilterPill, PillRow } from '@/components/ui/Pills';
import { scoutTexts } from '@/constants/texts/scouts';

export function ReceivedScouts() {
  const [status, setStatus] = useState<ScoutStatus>();
  const showAll = () => setStatus(undefined);
  return (
    <ScoutList
      filters={{ status: status && [status] }}
      onClearFilters={showAll}
      header={
        <PillRow>
          <FilterPill label={scoutTexts.all} active={!status} onPress={showAll} />
          {SCOUT_STATUSES.map((each) => (
            <FilterPill
              key={each}
              label={scoutTexts.statuses.seeker[each]}
              active={each === status}
              onPress={() => setStatus(each === status ? undefined : each)}
            />
          ))}
        </PillRow>
      }
    />
  );
}
