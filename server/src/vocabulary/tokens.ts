import { hash } from 'node:crypto';
import { stem } from 'porter2';
import { isEverydayUse, isSpelledByChance } from './everyday-use';
import { mentionsIn } from './mentions';
import { remembered } from './remembered';
import { respell } from './spelling';
import { continues, type Unit } from './units';
import type { Vocabulary } from './vocabulary';

/** Raise it with any change to what a text's tokens are, and every profile is indexed again. */
export const TOKEN_RULES_VERSION = 4;

export const digest = (text: string) => hash('sha256', text, 'base64url').slice(0, 16);

const PLAIN = /^[\p{L}\p{M}\p{N}+#.-]{1,40}$/u;
const HASHED = '=';

/** Anything but a short, plain value is hashed, so no token can hold an operator or outgrow the index. */
const kind = (letter: string) => (value: string) =>
  letter + (PLAIN.test(value) ? value : HASHED + digest(value));

/** What a token was made from, unless that was hashed. */
export const valueOf = (token: string) => (token[1] === HASHED ? undefined : token.slice(1));

export const TOKEN = {
  stem: kind('w'),
  /** An everyday word that is also a skill, unstemmed: "go", but not "going". */
  everydayWord: kind('x'),
  /** Two neighbouring characters, or the last one of a run. None of them is a quote or a space. */
  pair: (characters: string) => `p${characters}`,
  mention: kind('m'),
  skill: kind('t'),
  jobType: kind('j'),
  area: kind('a'),
  gradYear: (year: number) => `y${year}`,
  /** One of the first four, found among the skills. */
  inSkills: (token: string) => `s${token}`,
  /** A few pairs of skills share each number. */
  twoSkills: (number: number) => `d${number.toString(36)}`,
  tooManyToPair: 'b',
  anyone: 'o',
  emptyCard: 'e',
};

/** They join keywords in a sentence, and say nothing of a person. */
export const LINKING_WORDS = new Set('a an and at for in it of the to with'.split(' '));

export const stemToken = remembered((folded) =>
  TOKEN.stem(stem(respell(folded).replace(/(?<=.{3})js$/, ''))),
);

/** As in "TOEIC900", which the keyword "TOEIC" should find. */
const BEFORE_LEVEL = /^[a-z]{3,}(?=[\d.]+$)/;

export interface Occurrence {
  token: string;
  start: number;
  end: number;
}

/** Everything that a keyword can find in a text, and where. */
export function occurrencesIn(vocabulary: Vocabulary, units: Unit[], style: 'label' | 'prose'): Occurrence[] {
  const found: Occurrence[] = [];
  const add = (token: string, from: number, to = from + 1) =>
    found.push({ token, start: units[from]?.start ?? 0, end: units[to - 1]?.end ?? 0 });

  // A tool's name is kept from the stemmer, which would merge Rails with "rail" and Excel with "excellent".
  const toolWords = new Set<number>();
  for (const mention of mentionsIn(vocabulary, units)) {
    const { skill, spelling, from, to } = mention;
    if (style === 'prose' && isSpelledByChance(vocabulary, units, mention)) continue;
    if (style === 'prose' && isEverydayUse(vocabulary, units, mention)) {
      if (!LINKING_WORDS.has(spelling)) add(TOKEN.everydayWord(spelling), from, to);
      continue;
    }
    add(TOKEN.mention(skill.key), from, to);
    if (skill.isTool && to === from + 1) toolWords.add(from);
  }

  function addWord(folded: string, at: number) {
    if (!toolWords.has(at) && !LINKING_WORDS.has(folded)) add(stemToken(folded), at);
    const beforeLevel = BEFORE_LEVEL.exec(folded)?.[0];
    const withLevel = beforeLevel && vocabulary.listed.get(beforeLevel);
    if (withLevel && !withLevel.isTool) add(TOKEN.mention(withLevel.key), at);
  }

  units.forEach((unit, at) => {
    const next = units[at + 1];
    if (unit.isCharacter && next && continues(next)) add(TOKEN.pair(unit.folded + next.folded), at, at + 2);
    else if (unit.isCharacter) add(TOKEN.pair(unit.folded), at);
    else addWord(unit.folded, at);
  });
  return found;
}
