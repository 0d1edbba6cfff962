import { beginsAnyOf, respell } from './spelling';
import type { Unit } from './units';

/** Some units in a row, read as a skill's name. */
export interface Reading<Skill> {
  folded: string;
  spelling: string;
  skill?: Skill;
  /** Reads one more. Absent when no name goes on from here. */
  next?: (unit: Unit) => Reading<Skill>;
}

const MOST_STEPS = 100_000;
const LONGEST_WORD = 40;

/** Returns a function that starts a reading. Most texts take the same steps, so each is worked out once. */
export function nameReader<Skill>(
  listed: Map<string, Skill>,
  lookUp: (spelling: string) => Skill | undefined,
) {
  const beginsAName = beginsAnyOf(listed.keys());
  const noName: Reading<Skill> = { folded: '', spelling: '' };
  let steps = 0;

  function readingOf(folded: string, endsInCharacter: boolean): Reading<Skill> {
    const spelling = beginsAName(folded) ? folded : respell(folded);
    const skill = endsInCharacter ? listed.get(spelling) : lookUp(spelling);
    if (beginsAName(spelling)) return { folded, spelling, skill, next: stepsFrom(folded) };
    return skill ? { folded, spelling, skill } : noName;
  }

  function stepsFrom(before: string) {
    const known = new Map<string | number | undefined, Reading<Skill>>();
    return ({ folded, isCharacter }: Unit) => {
      if (folded.length > LONGEST_WORD) return readingOf(before + folded, isCharacter);
      // A number is found faster than a new string.
      const key = isCharacter ? folded.codePointAt(0) : folded;
      let reading = known.get(key);
      if (!reading) {
        steps++;
        // A word that was cut from an intro would keep all of it in memory.
        const copy = isCharacter ? folded : structuredClone(folded);
        known.set(isCharacter ? key : copy, (reading = readingOf(before + copy, isCharacter)));
      }
      return reading;
    };
  }

  const start = { ...noName, next: stepsFrom('') };
  return (): Reading<Skill> => {
    if (steps > MOST_STEPS) [start.next, steps] = [stepsFrom(''), 0];
    return start;
  };
}
