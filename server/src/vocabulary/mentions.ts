import { respell } from './spelling';
import type { Unit } from './units';
import type { Skill, Vocabulary } from './vocabulary';

/** A skill that the units `from` up to `to` name. */
export interface Mention {
  skill: Skill;
  spelling: string;
  from: number;
  to: number;
}

/** So short a name turns up by chance inside other words, as ラスト does in イラスト. */
const TOO_SHORT_INSIDE_A_WORD = /^(?:[ぁ-ゖー]{1,3}|.)$/u;

/** The skills whose names start at this unit, the shortest first. */
export function mentionsAt(
  { beginnings, listed, lookUp }: Vocabulary,
  units: Unit[],
  from: number,
): Mention[] {
  const mentions: Mention[] = [];
  let folded = '';
  for (let to = from + 1; to <= units.length; to++) {
    const last = units[to - 1];
    if (!last || (folded && last.gap === 'stop')) break;
    folded += last.folded;
    const spelling = beginnings.has(folded) ? folded : respell(folded);
    const goesOn = beginnings.has(spelling);
    const skill = last.isCharacter ? goesOn && listed.get(spelling) : lookUp(spelling);
    const isInsideWord = units[from]?.gap === 'none' || units[to]?.gap === 'none';
    if (skill && !(isInsideWord && TOO_SHORT_INSIDE_A_WORD.test(folded)))
      mentions.push({ skill, spelling, from, to });
    if (!goesOn) break;
  }
  return mentions;
}

/** "React Native" also names React, but "Java Script" does not name Java, nor "R&D" R. */
function swallows(outer: Mention, inner: Mention): boolean {
  if (outer === inner || outer.from > inner.from || outer.to < inner.to) return false;
  const isOneWord = outer.spelling === outer.skill.key && /^\w+(?:\.js)?$/.test(outer.skill.usualName);
  return isOneWord || inner.spelling.length === 1;
}

export function mentionsIn(vocabulary: Vocabulary, units: Unit[]): Mention[] {
  const mentions: Mention[] = [];
  units.forEach(({ folded, isCharacter }, from) => {
    if (!isCharacter || vocabulary.beginnings.has(folded))
      mentions.push(...mentionsAt(vocabulary, units, from));
  });
  const long = mentions.filter(({ from, to }) => to - from > 1);
  return mentions.filter((inner) => !long.some((outer) => swallows(outer, inner)));
}
