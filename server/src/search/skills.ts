import { matchKey } from '@job-scouting/contract/text';
import { and, desc, not, sql } from 'drizzle-orm';
import { profiles } from '../db/profiles';
import { searchEntries } from '../db/search';
import { hasBlocked } from '../disclosure/gate';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';

const SUGGESTION_SAMPLE = 2000;
const SUGGESTIONS = 10;

/** Drawn from cards that this company could find, so a hidden seeker's skill is never suggested. */
export async function suggestSkills({ db }: Context, actor: Recruiter, typed: string): Promise<string[]> {
  const recent = db
    .select({ id: searchEntries.seekerId })
    .from(searchEntries)
    .orderBy(desc(searchEntries.ordinal))
    .limit(SUGGESTION_SAMPLE);
  const rows = await db
    .select({ label: sql<string>`mode() within group (order by skill.label)` })
    .from(sql`${profiles}, unnest(${profiles.skills}, ${profiles.skillKeys}) as skill (label, key)`)
    .where(
      and(
        sql`${profiles.userId} = any(array${recent})`,
        not(hasBlocked(profiles.userId, actor.companyId)),
        sql`strpos(skill.key, ${matchKey(typed)}) > 0`,
      ),
    )
    .groupBy(sql`skill.key`)
    .orderBy(sql`starts_with(skill.key, ${matchKey(typed)}) desc, count(*) desc, skill.key`)
    .limit(SUGGESTIONS);
  return rows.map(({ label }) => label);
}
