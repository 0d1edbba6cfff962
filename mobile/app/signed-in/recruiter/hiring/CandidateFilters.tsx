import { STAGES, type CompanyScoutFilters } from '@job-scouting/contract/hiring';
import { LIMITS } from '@job-scouting/contract/limits';
import { FilterSelect } from '@/components/form/FilterSelect';
import { STAGE_OPTIONS } from '@/components/hiring/labels';
import { FilterPill, PillRow } from '@/components/ui/Pills';
import { SearchField } from '@/components/ui/SearchField';
import { candidateTexts as texts } from '@/constants/texts/candidates';
import { hiringTexts } from '@/constants/texts/hiring';

export type Filters = Partial<CompanyScoutFilters>;

export function CandidateFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}) {
  const { q = '', mine, waiting, stage } = filters;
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
        <FilterPill label={texts.mine} active={mine} onPress={() => set({ mine: !mine || undefined })} />
        <FilterPill
          label={texts.waiting}
          active={waiting}
          onPress={() => set({ waiting: !waiting || undefined })}
        />
        <FilterSelect
          label={hiringTexts.stage}
          options={STAGE_OPTIONS}
          value={stage?.[0]}
          onChange={(chosen) => set({ stage: chosen ? STAGES.filter((each) => each === chosen) : undefined })}
        />
      </PillRow>
    </>
  );
}
