import type { Mention } from './mentions';
import type { Unit } from './units';
import type { Vocabulary } from './vocabulary';

/** "I write Go" names the skill, and "I go hiking" does not. */
export function isEverydayUse(
  { everydayWords, listed }: Vocabulary,
  units: Unit[],
  { spelling, from }: Mention,
): boolean {
  const { typed = '', folded = '' } = units[from] ?? {};
  // "The next 5 years" is no version of Next.js, so a name found by rule is judged by its first word.
  const asSkill = everydayWords.get(listed.has(spelling) ? spelling : folded);
  if (asSkill === undefined) return false;
  return asSkill === asSkill.toLowerCase() || (typed !== asSkill && typed !== asSkill.toUpperCase());
}

const PRONOUN = /^(?:I|[Ww]e|[Hh]e|[Ss]he|[Yy]ou|[Tt]hey)$/;
const SMALL_WORD = /^(?:a[mnst]?|be|by|do|for|[Ii][fnst]|m[ey]|o[fnr]|[Ss]o|[Tt]o|u[ps])$/;
/** Longer runs of words seldom spell a name that nobody meant. */
const LONGEST_BY_CHANCE = 5;

/** "I am" is not IAM, "red is" not Redis, and the end of "I'd" not D. */
export function isSpelledByChance(units: Unit[], { spelling, from, to }: Mention): boolean {
  const typedAt = (at: number) => units[at]?.typed ?? '';
  if (to === from + 1) return typedAt(from) === 'd' && PRONOUN.test(typedAt(from - 1));
  const isSmall = (word: string) => PRONOUN.test(word) || SMALL_WORD.test(word);
  return spelling.length <= LONGEST_BY_CHANCE && (isSmall(typedAt(from)) || isSmall(typedAt(to - 1)));
}
