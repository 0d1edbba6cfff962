import { LIMITS } from '@job-scouting/contract/limits';
import { sql, type SQL } from 'drizzle-orm';
import { searchSkills } from '../db/search';
import { mayFind } from '../disclosure/gate';
import type { Context } from '../platform/context';
import { opaqueParam, param, prepared } from '../platform/database/queries';
import { spellingOf } from '../vocabulary/spelling';
import { vocabularyOf, type Vocabulary } from '../vocabulary/vocabulary';

const SUGGESTIONS = 10;
/** How many skills of each source are weighed, and by how many of the people who have each. */
const [CANDIDATES, OWNERS] = [sql.raw('20'), sql.raw('20')];
const LAST_CHARACTER = '\u{10ffff}';

/** How well a name completes what was typed. */
const CLOSENESS = { whole: 4, beginning: 3, beginningOfOtherName: 2, middle: 1, none: 0 };

function closenessOf({ name, spelling, skill }: Vocabulary['names'][number], typed: string): number {
  if (spelling === typed) return CLOSENESS.whole;
  if (name !== skill.usualName)
    return spelling.startsWith(typed) ? CLOSENESS.beginningOfOtherName : CLOSENESS.none;
  if (spelling.startsWith(typed)) return CLOSENESS.beginning;
  const isInOneWord = typed.length > 1 && name.split(/[ -]/).some((word) => spellingOf(word).includes(typed));
  return isInOneWord ? CLOSENESS.middle : CLOSENESS.none;
}

/** The catalogue's skills that complete the text, the closest and then the commonest first, each by its closest name. */
function listedLike({ names }: Vocabulary, typed: string) {
  const alike = names
    .filter(({ spelling }) => spelling.includes(typed))
    .map((entry) => ({
      key: entry.skill.key,
      name: entry.name,
      place: entry.skill.place,
      closeness: closenessOf(entry, typed),
    }))
    .filter(({ closeness }) => closeness > CLOSENESS.none)
    .sort((a, b) => b.closeness - a.closeness || a.place - b.place);
  const offered = new Set<string>();
  return alike.filter(({ key }) => !offered.has(key) && offered.add(key));
}

/** Not "Py" for Python, nor the reading かんごし for 看護師. */
function nameToOffer({ names, listed }: Vocabulary, { key, name }: { key: string; name: string }): string {
  const skill = listed.get(key);
  if (skill && key.startsWith(spellingOf(name))) return skill.usualName;
  if (!/^[ぁ-ゖー]+$/.test(name)) return name;
  return names.find((other) => other.skill === skill && /\p{sc=Han}/u.test(other.name))?.name ?? name;
}

/** For a seeker, who must learn nothing of the others. */
export function suggestListedSkills({ catalog }: Context, typed: string): string[] {
  const vocabulary = vocabularyOf(catalog);
  return listedLike(vocabulary, spellingOf(typed))
    .slice(0, 2 * SUGGESTIONS)
    .map((match) => nameToOffer(vocabulary, match))
    .filter((name) => name.length <= LIMITS.skill)
    .slice(0, SUGGESTIONS);
}

const heldSkills = prepared((db) => {
  const nextKey = (after: SQL) => sql`(select key from ${searchSkills}
    where ${after} and key ~<~ (${param('typed')}::text || ${LAST_CHARACTER}::text) order by key using ~<~ limit 1)`;
  const keysStartingSo = sql`(with recursive stored (key) as (
    ${nextKey(sql`key ~>=~ ${param('typed')}`)}
    union all select later.key from stored, lateral ${nextKey(sql`key ~>~ stored.key`)} as later) table stored)`;
  // The limit comes after the gate, so a hidden seeker's skill takes nobody's place.
  // An ordered range stops at its limit, where `=` would first list everyone who has the skill.
  const heldAmong = (
    keys: SQL,
  ) => sql`(select candidate.key, held.* from ${keys} as candidate (key), lateral (
      select mode() within group (order by label) as label, count(*)::int as owners from (
        select label from ${searchSkills} as skill
        where skill.key ~>=~ candidate.key and skill.key ~<=~ candidate.key
          and ${mayFind(sql`skill.seeker_id`, param('companyId'))}
        order by skill.key using ~<~ limit ${OWNERS}) as sample
      having count(*) > 0) as held
    limit ${CANDIDATES})`;
  return db
    .select({ key: sql<string>`key`, label: sql<string>`label`, owners: sql<number>`owners` })
    .from(
      sql`(${heldAmong(sql`unnest(${opaqueParam('listed', 'text[]')})`)} union ${heldAmong(keysStartingSo)}) as skills`,
    )
    .orderBy(sql`key`);
});

/** The skills of everyone that this company can find, each as most of them write it. */
export async function suggestHeldSkills(
  { db, catalog }: Context,
  companyId: string,
  text: string,
): Promise<string[]> {
  const typed = spellingOf(text);
  const vocabulary = vocabularyOf(catalog);
  const listed = [
    { key: vocabulary.writtenKeyOf(text), closeness: CLOSENESS.whole },
    ...listedLike(vocabulary, typed),
  ];
  const held = await heldSkills(db).execute({
    companyId,
    typed: vocabulary.lookUp(typed) ? typed : vocabulary.writtenKeyOf(text),
    listed: listed.map(({ key }) => key),
  });
  const closeness = (key: string) =>
    listed.find((skill) => skill.key === key)?.closeness ?? CLOSENESS.beginning;
  return held
    .sort((a, b) => closeness(b.key) - closeness(a.key) || b.owners - a.owners)
    .slice(0, SUGGESTIONS)
    .map(({ label }) => label);
}
