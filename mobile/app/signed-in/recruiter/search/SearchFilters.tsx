import { LIMITS } from '@job-scouting/contract/limits';
import type { SeekerFilters } from '@job-scouting/contract/search';
import { Chooser } from '@/components/form/Chooser';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Chip, PillFace, PillRow } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { commonTexts } from '@/constants/texts/common';
import { searchTexts } from '@/constants/texts/search';
import { seekerTexts } from '@/constants/texts/seekers';
import { useCatalog } from '@/hooks/useCatalog';
import { SkillSearch } from './SkillSearch';

type Kind = keyof SeekerFilters;

export const NO_FILTERS: SeekerFilters = { jobType: [], area: [], gradYear: [], skill: [] };

export const hasFilters = (filters: SeekerFilters) => Object.values(filters).some((list) => list.length > 0);

const YEARS_OF_STUDY = 6;
const LATEST_YEAR = new Date().getFullYear() + YEARS_OF_STUDY;
const YEARS = Array.from({ length: LATEST_YEAR - LIMITS.earliestGradYear + 1 }, (_, age) => {
  const id = String(LATEST_YEAR - age);
  return { id, label: id };
});

interface Props {
  filters: SeekerFilters;
  onChange: (filters: SeekerFilters) => void;
}

export function SearchFilters({ filters, onChange }: Props) {
  const { jobTypes, areas, label } = useCatalog();
  const add = (kind: Kind, id: string) =>
    onChange({ ...filters, [kind]: [...filters[kind], kind === 'gradYear' ? Number(id) : id] });
  const chip = (kind: Kind, value: string | number, text: string) => (
    <Chip
      key={`${kind}:${value}`}
      label={text}
      onRemove={() => onChange({ ...filters, [kind]: filters[kind].filter((other) => other !== value) })}
    />
  );
  const menus = [
    ['jobType', jobTypes],
    ['area', areas],
    ['gradYear', YEARS],
  ] as const;

  return (
    <>
      <SkillSearch chosen={filters.skill} onAdd={(skill) => add('skill', skill)} />
      <PillRow>
        {menus.map(([kind, options]) => (
          <Chooser
            key={kind}
            label={searchTexts.filters[kind]}
            options={options.filter(({ id }) => !filters[kind].map(String).includes(id))}
            value=""
            placeholder={commonTexts.choose}
            onChange={(id) => id && add(kind, id)}
          >
            <PillFace
              label={searchTexts.filters[kind]}
              active={filters[kind].length > 0}
              trailingIcon="chevron-down"
            />
          </Chooser>
        ))}
      </PillRow>
      {hasFilters(filters) && (
        <Row wrap style={{ rowGap: 0 }}>
          {filters.jobType.map((id) => chip('jobType', id, label('jobTypes', id)))}
          {filters.area.map((id) => chip('area', id, label('areas', id)))}
          {filters.gradYear.map((year) => chip('gradYear', year, seekerTexts.gradYear(year)))}
          {filters.skill.map((skill) => chip('skill', skill, skill))}
          <Button compact variant="link" label={searchTexts.clear} onPress={() => onChange(NO_FILTERS)} />
        </Row>
      )}
      {filters.skill.length > 1 && <Text variant="caption">{searchTexts.everySkill}</Text>}
    </>
  );
}
