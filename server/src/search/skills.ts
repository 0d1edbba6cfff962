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

/** One name for each of the catalogue's skills that has the text in a name: whole names, then beginnings, then the rest. */
function listedLike({ names }: Vocabulary, typed: string) {
  const closeness = ({ spelling }: { spelling: string }) =>
    Number(spelling === typed) + Number(spelling.startsWith(typed));
  const best = new Map<string, { key: string; name: string; closeness: number }>();
  const alike = names.filter(
    ({ spelling, words }) => spelling.startsWith(typed) || words.some((word) => word.includes(typed)),
  );
  for (const entry of alike.sort((a, b) => closeness(b) - closeness(a))) {
    const { key } = entry.skill;
    if (!best.has(key)) best.set(key, { key, name: entry.name, closeness: closeness(entry) });
  }
  return [...best.values()];
}

/** For a seeker, who must learn nothing of the others. */
export function suggestListedSkills({ catalog }: Context, typed: string): string[] {
  return listedLike(vocabularyOf(catalog), spellingOf(typed))
    .slice(0, SUGGESTIONS)
    .map(({ name }) => name);
}

const heldSkills = prepared((db) => {
  const nextKey = (after: SQL) => sql`(select key from ${searchSkills}
    where ${after} and key ~<~ (${param('typed')}::text || ${LAST_CHARACTER}::text) order by key using ~<~ limit 1)`;
  const keysStartingSo = sql`(with recursive stored (key) as (
    ${nextKey(sql`key ~>=~ ${param('typed')}`)}
    union all select later.key from stored, lateral ${nextKey(sql`key ~>~ stored.key`)} as later) table stored)`;
  // The limit comes after the gate, so a hidden seeker's skill takes nobody's place.
  const heldAmong = (
    keys: SQL,
  ) => sql`(select candidate.key, held.* from ${keys} as candidate (key), lateral (
      select mode() within group (order by label) as label, count(*)::int as owners from (
        select label from ${searchSkills} as skill
        where skill.key = candidate.key and ${mayFind(sql`skill.seeker_id`, param('companyId'))} limit ${OWNERS}) as sample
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
  const listed = [{ key: vocabulary.keyOf(text), closeness: 2 }, ...listedLike(vocabulary, typed)];
  const held = await heldSkills(db).execute({ companyId, typed, listed: listed.map(({ key }) => key) });
  const closeness = (key: string) => listed.find((skill) => skill.key === key)?.closeness ?? 1;
  return held
    .sort((a, b) => closeness(b.key) - closeness(a.key) || b.owners - a.owners)
    .slice(0, SUGGESTIONS)
    .map(({ label }) => label);
}
