import type { Name, Skill } from './vocabulary';

/** The one skill that all readings lead to, if they agree. */
export function agreed(readings: (Skill | undefined)[]): Skill | undefined {
  const [skill, ...others] = new Set(readings.filter(Boolean));
  return others.length === 0 ? skill : undefined;
}

/** Finds a skill by a looser key than its spelling, unless two skills share that key. */
export function likenessIndex(names: Name[], keyOfName: (name: Name) => string | undefined) {
  const skills = new Map<string | undefined, Skill | undefined>();
  for (const name of names) {
    const key = keyOfName(name);
    if (key) skills.set(key, skills.has(key) && skills.get(key) !== name.skill ? undefined : name.skill);
  }
  return (key: string | undefined) => skills.get(key);
}
