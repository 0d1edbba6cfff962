import type { Condition } from './conditions';
import { mentionsAt } from './mentions';
import { respell, spellingOf } from './spelling';
import { LINKING_WORDS, stemToken, TOKEN } from './tokens';
import { continues, spell, unitsOf, type Unit } from './units';
import type { Vocabulary } from './vocabulary';

const PARTICLE = /^[のとでをがやには]$/;
/** Enough for "Microsoft SQL Server 2019". */
const LONGEST_NAME_BY_RULE = 5;

/** Where the longest name of a skill ends, of those that start at this unit. */
function endOfSkill(vocabulary: Vocabulary, units: Unit[], from: number): number | undefined {
  const ends = mentionsAt(vocabulary, units, from).map(({ to }) => to);
  for (let to = from + 2; to <= Math.min(units.length, from + LONGEST_NAME_BY_RULE); to++) {
    if (units[to - 1]?.gap === 'stop' || units[from]?.isCharacter) break;
    if (units[to]?.gap !== 'none' && vocabulary.lookUp(respell(spell(units.slice(from, to))))) ends.push(to);
  }
  return ends.length > 0 ? Math.max(...ends) : undefined;
}

/** Each keyword is a skill's name, another word, or the characters between those. */
function splitKeywords(vocabulary: Vocabulary, units: Unit[]): Unit[][] {
  const keywords: Unit[][] = [];
  let characters: Unit[] | undefined;
  let next = 0;
  units.forEach((unit, at) => {
    if (at < next) return;
    const skillEnd = endOfSkill(vocabulary, units, at);
    const isLink = LINKING_WORDS.has(unit.folded) || (units.length > 1 && PARTICLE.test(unit.typed));
    next = skillEnd ?? at + 1;
    if (!skillEnd && !isLink && characters && continues(unit)) return void characters.push(unit);
    const keyword = units.slice(at, next);
    if (skillEnd || !isLink) keywords.push(keyword);
    characters = unit.isCharacter && !skillEnd && !isLink ? keyword : undefined;
  });
  return keywords;
}

function asSkill({ lookUp, everydayWords }: Vocabulary, units: Unit[]): Condition[] {
  const spelling = respell(spell(units));
  const skill = lookUp(spelling);
  if (!skill) return [];
  return [TOKEN.mention(skill.key), ...(everydayWords.has(spelling) ? [TOKEN.everydayWord(spelling)] : [])];
}

/** Each word in any of its forms, and each pair of characters. */
function asTyped(vocabulary: Vocabulary, keyword: Unit[]): Condition[] {
  // コンピューター is also written without its last letter.
  const units = keyword.length > 3 && keyword.at(-1)?.folded === 'ー' ? keyword.slice(0, -1) : keyword;
  return units.flatMap((unit, at): Condition[] => {
    const [before, after] = [units[at - 1], units[at + 1]];
    if (unit.isCharacter && after && continues(after)) return [TOKEN.pair(unit.folded + after.folded)];
    if (unit.isCharacter)
      return before?.isCharacter && continues(unit) ? [] : [{ startsWith: TOKEN.pair(unit.folded) }];
    if (vocabulary.lookUp(respell(unit.folded))?.isTool) return [{ any: asSkill(vocabulary, [unit]) }];
    return LINKING_WORDS.has(unit.folded) ? [] : [stemToken(unit.folded)];
  });
}

function conditionOf(vocabulary: Vocabulary, keyword: Unit[]): Condition {
  const typed = asTyped(vocabulary, keyword);
  return { any: [...asSkill(vocabulary, keyword), ...(typed.length > 0 ? [{ all: typed }] : [])] };
}

export const skillToken = ({ keyOf }: Vocabulary, typed: string) => TOKEN.skill(keyOf(typed));

/** What a card needs to match the search box, and each keyword by itself, for ranking and for marking. */
export function readKeywords(vocabulary: Vocabulary, typed: string) {
  const units = unitsOf(typed);
  const keywords = splitKeywords(vocabulary, units).map((keyword) => conditionOf(vocabulary, keyword));
  const each = [...new Map(keywords.map((keyword) => [JSON.stringify(keyword), keyword])).values()];
  // Text without a word in it can only be someone's skill.
  if (each.length === 0) return { match: skillToken(vocabulary, typed), each };
  const named = vocabulary.lookUp(spellingOf(typed));
  if (named && each.length > 1) {
    const match = { any: [TOKEN.mention(named.key), { all: each }] };
    return { match, each: [match] };
  }
  // A public code or a single word may have been typed in two halves.
  const joined = units.length === 2 && keywords.length === 2 ? [stemToken(spell(units))] : [];
  return { match: { any: [{ all: each }, ...joined] }, each };
}
