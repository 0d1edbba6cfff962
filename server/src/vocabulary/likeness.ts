import type { Name, Skill } from './vocabulary';

/** Finds a skill by a looser key than its spelling, unless two skills share that key. Indexes at its first use. */
export function likenessIndex(names: Name[], keyOfName: (name: Name) => string | undefined) {
  const skills = new Map<string, Skill | undefined>();
  function index() {
    for (const name of names) {
      const key = keyOfName(name);
      if (key) skills.set(key, skills.has(key) && skills.get(key) !== name.skill ? undefined : name.skill);
    }
  }
  return (key: string | undefined) => {
    if (!key) return undefined;
    if (skills.size === 0) index();
    return skills.get(key);
  };
}
