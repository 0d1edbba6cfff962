import type { SearchCriteria } from '@job-scouting/contract/search';
import { NO_CRITERIA } from '@job-scouting/contract/search-criteria';
import { searchTexts } from '@/constants/texts/search';
import { seekerTexts } from '@/constants/texts/seekers';
import { useCatalog } from '@/hooks/useCatalog';

export interface FilterProps {
  criteria: SearchCriteria;
  /** Unknown until the results have come. */
  count?: { people: number; capped?: boolean };
  onChange: (criteria: SearchCriteria) => void;
}

export const SKILL_KINDS = ['skill', 'anySkill', 'notSkill'] as const;
export type SkillKind = (typeof SKILL_KINDS)[number];

export function findsTheSame(one: Partial<SearchCriteria>, other: Partial<SearchCriteria>): boolean {
  const keyOf = (criteria: typeof one) => JSON.stringify({ ...NO_CRITERIA, ...criteria, sort: undefined });
  return keyOf(one) === keyOf(other);
}

type Kind = Exclude<keyof SearchCriteria, 'q' | 'sort'>;

/** Each chosen value in words, and the criteria without it. */
export function useChosenFilters(criteria: SearchCriteria) {
  const { label } = useCatalog();
  const chosen = <K extends Kind>(kind: K, labelOf: (value: SearchCriteria[K][number]) => string) =>
    criteria[kind].map((value) => ({
      kind: kind as Kind,
      key: `${kind}:${value}`,
      label: labelOf(value),
      without: { ...criteria, [kind]: criteria[kind].filter((other) => other !== value) },
    }));
  return [
    ...chosen('jobType', (id) => label('jobTypes', id)),
    ...chosen('area', (id) => label('areas', id)),
    ...chosen('gradYear', seekerTexts.gradYear),
    ...SKILL_KINDS.flatMap((kind) => chosen(kind, searchTexts.skillKinds[kind].chip)),
    ...chosen('exclude', (mark) => searchTexts.exclusions[mark].chip),
  ];
}
