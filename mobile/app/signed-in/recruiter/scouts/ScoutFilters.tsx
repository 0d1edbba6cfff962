import { STAGES } from '@job-scouting/contract/hiring';
import { LIMITS } from '@job-scouting/contract/limits';
import { SCOUT_STATUSES } from '@job-scouting/contract/scout-states';
import { FilterSelect } from '@/components/form/FilterSelect';
import { STAGE_OPTIONS } from '@/components/hiring/labels';
import type { Filters } from '@/components/scouts/ScoutList';
import { FilterPill, PillRow } from '@/components/ui/Pills';
import { SearchField } from '@/components/ui/SearchField';
import { candidateTexts as texts } from '@/constants/texts/candidates';
import { hiringTexts } from '@/constants/texts/hiring';
import { scoutTexts } from '@/constants/texts/scouts';

const STATUS_OPTIONS = SCOUT_STATUSES.map((id) => ({ id, label: scoutTexts.statuses.company[id] }));

/** The filter for one of the known values, and none for any other. */
export function only<Value>(chosen: unknown, known: readonly Value[]): Value[] | undefined {
  const values = known.filter((each) => each === chosen);
  return values.length > 0 ? values : undefined;
}

export function ScoutFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}) {
  const { q = '', mine, waiting, stage, status } = filters;
  const set = (change: Filters) => onChange({ ...filters, ...change });
  return (
    <>
      <SearchField
        label={texts.find}
        value={q}
        maxLength={LIMITS.searchText}
        onChangeText={(typed) => set({ q: typed })}
      />
      <PillRow>
        <FilterSelect
          label={texts.status}
          options={STATUS_OPTIONS}
          value={status?.[0]}
          onChange={(chosen) => set({ status: only(chosen, SCOUT_STATUSES) })}
        />
        <FilterSelect
          label={hiringTexts.stage}
          options={STAGE_OPTIONS}
          value={stage?.[0]}
          onChange={(chosen) => set({ stage: only(chosen, STAGES) })}
        />
        <FilterPill label={texts.mine} active={mine} onPress={() => set({ mine: !mine || undefined })} />
        <FilterPill
          label={texts.waiting}
          active={waiting}
          onPress={() => set({ waiting: !waiting || undefined })}
        />
      </PillRow>
    </>
  );
}
