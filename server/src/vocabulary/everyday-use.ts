import type { Mention } from './mentions';
import { singular } from './spelling';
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
const SMALL_WORD = /^(?:a[mnst]?|be|by|do|for|[Ii][fnst]|m[ey]|o[fnr]|[Ss]o|[Tt]o|u[ps]|s)$/;
/** Longer runs of words seldom spell a name that nobody meant. */
const LONGEST_BY_CHANCE = 5;

/** "Segments" and "initiatives" are plain words, whatever "Segment" and "Initiative" may be. */
function isPlainInOtherNumber(
  { everydayWords, listed }: Vocabulary,
  typed: string,
  { skill, spelling }: Mention,
) {
  if (listed.has(spelling) || typed !== typed.toLowerCase()) return false;
  const name = skill.spellings.find((other) => singular(other) === singular(spelling));
  return name !== undefined && (skill.isTool || everydayWords.has(name));
}

/** "I am" is not IAM, "red is" not Redis, and the end of "I'd" not D. */
export function isSpelledByChance(vocabulary: Vocabulary, units: Unit[], mention: Mention): boolean {
  const { spelling, from, to } = mention;
  const [before = '', first = '', last = ''] = [from - 1, from, to - 1].map((at) => units[at]?.typed);
  if (to === from + 1)
    return (first === 'd' && PRONOUN.test(before)) || isPlainInOtherNumber(vocabulary, first, mention);
  const isSmall = (word: string) => PRONOUN.test(word) || SMALL_WORD.test(word);
  return spelling.length <= LONGEST_BY_CHANCE && (isSmall(first) || isSmall(last));
}
