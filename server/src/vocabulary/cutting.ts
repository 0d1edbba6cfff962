import { stem } from 'porter2';
import { namesToCut } from './hidden-names';
import { beginsAnyOf } from './spelling';
import { spell, type Unit } from './units';
import type { Vocabulary } from './vocabulary';

/** Returns where the longest of these names ends that starts at a unit, or 0. */
function finderOf(spellings: string[]) {
  const stems = new Set(spellings.map(stem));
  const beginsAName = beginsAnyOf(spellings);
  // Spacing, "and" and a word ending make no difference.
  return (units: Unit[], from: number): number => {
    let [spelled, end] = ['', 0];
    for (let at = from; at < units.length && (at === from || beginsAName(spelled)); at++) {
      const folded = units[at]?.folded ?? '';
      if (spelled && folded === 'and') continue;
      spelled += folded;
      if (stems.has(stem(spelled))) end = at + 1;
    }
    return end;
  };
}

/** Whether a field of work that starts at this unit may be a company's name. */
const MAY_BE_A_NAME = {
  knownSkill: () => false,
  text: (units: Unit[], at: number) =>
    units[at - 1]?.folded === 'at' || /^[\p{Lu}\p{sc=Katakana}]/u.test(units[at]?.typed ?? ''),
  school: () => true,
};

export type Cutter = (units: Unit[], field: keyof typeof MAY_BE_A_NAME) => Unit[];

/** Returns a function that takes these companies' names out of any of the texts, and leaves a stop in their place. */
export function cutterOf(vocabulary: Vocabulary, hiddenNames: string[], texts: Unit[][]): Cutter {
  const { sure, doubtful } = namesToCut(vocabulary, hiddenNames, texts.map(spell).join(' '));
  const [endOfSure, endOfDoubtful] = [finderOf(sure), finderOf(doubtful)];
  return (units, field) => {
    let cutUntil = -1;
    return units.flatMap((unit, at): Unit[] => {
      const followsCut = cutUntil === at;
      cutUntil = Math.max(cutUntil, endOfSure(units, at));
      if (MAY_BE_A_NAME[field](units, at)) cutUntil = Math.max(cutUntil, endOfDoubtful(units, at));
      return at < cutUntil ? [] : [followsCut ? { ...unit, gap: 'stop' } : unit];
    });
  };
}
