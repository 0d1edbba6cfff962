import type { SearchCriteria } from './search';

export const NO_CRITERIA: SearchCriteria = {
  q: '',
  jobType: [],
  area: [],
  gradYear: [],
  skill: [],
  anySkill: [],
  notSkill: [],
  exclude: [],
};

export function withoutUnset(criteria: SearchCriteria): Partial<SearchCriteria> {
  return Object.fromEntries(Object.entries(criteria).filter(([, value]) => value?.length));
}

/** Without keywords or "any of" skills, every card matches equally well. */
export const canRank = ({ q, anySkill }: SearchCriteria) => q.trim() !== '' || anySkill.length > 0;

export function orderOf(criteria: SearchCriteria) {
  return canRank(criteria) ? (criteria.sort ?? 'match') : 'newest';
}
