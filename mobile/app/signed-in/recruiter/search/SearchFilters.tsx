import { LIMITS } from '@job-scouting/contract/limits';
import { useState } from 'react';
import { Chooser } from '@/components/form/Chooser';
import { PillFace, PillRow } from '@/components/ui/Pills';
import { Touchable } from '@/components/ui/Touchable';
import { commonTexts } from '@/constants/texts/common';
import { searchTexts } from '@/constants/texts/search';
import { useCatalog } from '@/hooks/useCatalog';
import { SKILL_KINDS, type FilterProps } from './filters';
import { SkillsSheet } from './SkillsSheet';

const YEARS_OF_STUDY = 6;
const LATEST_YEAR = new Date().getFullYear() + YEARS_OF_STUDY;
const YEARS = Array.from({ length: LATEST_YEAR - LIMITS.earliestGradYear + 1 }, (_, age) => {
  const id = String(LATEST_YEAR - age);
  return { id, label: id };
});

/** Job type, area, graduation year and skills. */
export function SearchFilters(props: FilterProps) {
  const { criteria, onChange } = props;
  const { jobTypes, areas } = useCatalog();
  const [choosingSkills, setChoosingSkills] = useState(false);
  const menus = [
    ['jobType', jobTypes],
    ['area', areas],
    ['gradYear', YEARS],
  ] as const;

  return (
    <>
      <PillRow>
        <Touchable aria-label={searchTexts.skills} onPress={() => setChoosingSkills(true)}>
          <PillFace
            label={searchTexts.skills}
            active={SKILL_KINDS.some((kind) => criteria[kind].length > 0)}
          />
        </Touchable>
        {menus.map(([kind, options]) => (
          <Chooser
            key={kind}
            label={searchTexts.filters[kind]}
            options={options.filter(({ id }) => !criteria[kind].map(String).includes(id))}
            value=""
            placeholder={commonTexts.choose}
            onChange={(id) =>
              id &&
              onChange({ ...criteria, [kind]: [...criteria[kind], kind === 'gradYear' ? Number(id) : id] })
            }
          >
            <PillFace
              label={searchTexts.shortFilters[kind]}
              active={criteria[kind].length > 0}
              trailingIcon="chevron-down"
            />
          </Chooser>
        ))}
      </PillRow>
      {choosingSkills && <SkillsSheet {...props} onClose={() => setChoosingSkills(false)} />}
    </>
  );
}
