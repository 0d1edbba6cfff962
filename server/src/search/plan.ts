import { LIMITS } from '@job-scouting/contract/limits';
import type { SearchCriteria } from '@job-scouting/contract/search';
import { orderOf } from '@job-scouting/contract/search-criteria';
import { isBlank } from '@job-scouting/contract/text';
import { mapTokens, type Condition } from '../vocabulary/conditions';
import { readKeywords, skillToken } from '../vocabulary/keywords';
import { twoOfOnePile } from '../vocabulary/skill-pairs';
import { TOKEN } from '../vocabulary/tokens';
import type { Vocabulary } from '../vocabulary/vocabulary';

const MOST_MERITS = LIMITS.anyOfSkills;

/** A search's criteria, in tokens. */
export function planSearch(vocabulary: Vocabulary, criteria: SearchCriteria) {
  const tokensOf = (skills: string[]) => [...new Set(skills.map((typed) => skillToken(vocabulary, typed)))];
  const [required, anyOf] = [tokensOf(criteria.skill), tokensOf(criteria.anySkill)];
  const typed = isBlank(criteria.q) ? undefined : readKeywords(vocabulary, criteria.q);
  const keywords = typed?.each ?? [];
  const hasAnySkill: Condition = { any: anyOf };
  const choices = [
    criteria.jobType.map(TOKEN.jobType),
    criteria.area.map(TOKEN.area),
    criteria.gradYear.map(TOKEN.gradYear),
  ];
  const wanted: Condition[] = [
    ...(typed ? [typed.match] : []),
    ...(required.length > 1 ? [twoOfOnePile([required.slice(0, 2)]), { all: required }] : required),
    ...(anyOf.length > 0 ? [hasAnySkill] : []),
    ...choices.filter(({ length }) => length > 0).map((any) => ({ any })),
  ];
  const unwanted = tokensOf(criteria.notSkill).map((not) => ({ not }));
  const words = keywords
    .slice(0, MOST_MERITS - anyOf.length)
    .map((keyword) => mapTokens(keyword, TOKEN.inSkills));
  return {
    conditions: [...(wanted.length > 0 ? wanted : [TOKEN.anyone]), ...unwanted],
    hasAnySkill,
    /** Each one that a card has ranks it higher. */
    merits: orderOf(criteria) === 'match' ? { skills: anyOf, words } : { skills: [], words: [] },
    exclude: criteria.exclude,
    keywords,
    skills: [...criteria.skill, ...criteria.anySkill],
  };
}

export type Plan = ReturnType<typeof planSearch>;
