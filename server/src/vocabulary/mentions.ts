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
export function mentionsAt({ startOfName }: Vocabulary, units: Unit[], from: number): Mention[] {
  const mentions: Mention[] = [];
  let read = startOfName();
  for (let to = from + 1; read.next; to++) {
    const last = units[to - 1];
    if (!last || (read.folded && last.gap === 'stop')) break;
    read = read.next(last);
    const { skill, spelling, folded } = read;
    if (!skill) continue;
    const isInsideWord = units[from]?.gap === 'none' || units[to]?.gap === 'none';
    if (!(isInsideWord && TOO_SHORT_INSIDE_A_WORD.test(folded))) mentions.push({ skill, spelling, from, to });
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
  for (let from = 0; from < units.length; from++)
    for (const mention of mentionsAt(vocabulary, units, from)) mentions.push(mention);
  const long = mentions.filter(({ from, to }) => to - from > 1);
  return mentions.filter((inner) => !long.some((outer) => swallows(outer, inner)));
}
