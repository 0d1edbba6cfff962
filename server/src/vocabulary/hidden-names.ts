import { companyTerms } from '@job-scouting/contract/company-names';
import { stem } from 'porter2';
import { beginningsOf, respell } from './spelling';
import { spell, unitsOf, type Unit } from './units';
import type { Vocabulary } from './vocabulary';

/** An entry may say more than the name: "Tester at Larkfield, since 2020", or "開発部 株式会社キツネ". */
const ROLE = /^.*(?:\sat\s|@)/is;
const BETWEEN_PARTS = /[,，、/|]|\s[-–—(]|(?<=[^\0-\u2fff])\s(?=[^\0-\u2fff])/;

const unitsOfName = (name: string) => unitsOf(companyTerms(name).join(' '));

/** The entry, and the first words of each of its parts, unless those are a field of work, as in "Design Partners". */
export function spellingsOfCompany({ listed }: Vocabulary, entry: string): string[] {
  const firstWords = entry
    .replace(ROLE, '')
    .split(BETWEEN_PARTS)
    .map(unitsOfName)
    .flatMap((units) =>
      units.flatMap((_, last) => (units[last + 1]?.gap === 'none' ? [] : spell(units.slice(0, last + 1)))),
    )
    .filter((words) => words.length > 1 && listed.get(respell(words))?.isTool !== false);
  return [...firstWords, spell(unitsOfName(entry))];
}

/** Returns a function that takes these spellings out of a text, and leaves a stop in the place of each. */
export function cutterOf(spellings: string[]) {
  const stems = new Set(spellings.map(stem));
  const beginnings = beginningsOf(spellings);

  /** Where the longest name ends that starts at this unit. Spacing, "and" and a word ending make no difference. */
  function endOfName(units: Unit[], from: number): number {
    let [spelled, end] = ['', 0];
    for (let at = from; at < units.length && (at === from || beginnings.has(spelled)); at++) {
      const folded = units[at]?.folded ?? '';
      if (spelled && folded === 'and') continue;
      spelled += folded;
      if (stems.has(stem(spelled))) end = at + 1;
    }
    return end;
  }

  return (units: Unit[]): Unit[] => {
    if (spellings.length === 0) return units;
    let cutUntil = -1;
    return units.flatMap((unit, at): Unit[] => {
      const followsCut = cutUntil === at;
      cutUntil = Math.max(cutUntil, endOfName(units, at));
      return at < cutUntil ? [] : [followsCut ? { ...unit, gap: 'stop' } : unit];
    });
  };
}
