import { companyTerms } from '@job-scouting/contract/company-names';
import { stem } from 'porter2';
import { respell } from './spelling';
import { spell, unitsOf, type Unit } from './units';
import type { Vocabulary } from './vocabulary';

/** A company's whole name, and its first words, unless those are a field of work, as in "Design Partners". */
export function spellingsOfCompany({ listed }: Vocabulary, name: string): string[] {
  const units = unitsOf(companyTerms(name).join(' '));
  const firstWords = units
    .flatMap(({ gap }, at) => (gap === 'none' ? [] : spell(units.slice(0, at))))
    .filter((words) => words.length > 1 && listed.get(respell(words))?.isTool !== false);
  return [...firstWords, spell(units)];
}

/** Where the name ends, if it starts at this unit. Spacing, "and" and a word ending make no difference. */
function endOfName(name: string, units: Unit[], from: number): number {
  let spelled = '';
  for (let at = from; at < units.length && name.startsWith(spelled); at++) {
    const folded = units[at]?.folded ?? '';
    if (spelled && folded === 'and') continue;
    spelled += folded;
    if (spelled[0] === name[0] && stem(spelled) === stem(name)) return at + 1;
  }
  return from;
}

/** The text less these spellings, with a stop in the place of each. */
export function withoutSpellings(units: Unit[], spellings: string[]): Unit[] {
  if (spellings.length === 0) return units;
  const kept: Unit[] = [];
  let cutUntil = 0;
  units.forEach((unit, at) => {
    const followsCut = at > 0 && cutUntil === at;
    for (const name of spellings) {
      const end = endOfName(name, units, at);
      if (end > at) cutUntil = Math.max(cutUntil, end);
    }
    if (at >= cutUntil) kept.push(followsCut ? { ...unit, gap: 'stop' } : unit);
  });
  return kept;
}
