import type { SeekerFilters, SeekerQuery, SeekerResult } from '@job-scouting/contract/search';
import { matchKey } from '@job-scouting/contract/text';
import {
  and,
  arrayContains,
  arrayOverlaps,
  desc,
  eq,
  lt,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { profiles, searchEntries } from '../db/profiles';
import { canOpenCard, gatedColumns, hasBlocked, presentSeeker } from '../disclosure/gate';
import { latestScout, presentScoutSummary } from '../disclosure/scout-summary';
import type { Recruiter } from '../platform/actors';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { newestFirst } from '../platform/paging';
import { tag } from '../profiles/search-entry';

/** Common filters fill a page from this many of the newest entries, without the tag index. */
const RECENT_ENTRIES = 5000;
const SUGGESTION_SAMPLE = 2000;
const SUGGESTIONS = 10;

async function readResults(context: Context, actor: Recruiter, which: SQL) {
  const now = context.now();
  const scout = latestScout(context.db, actor.companyId, profiles.userId);
  const rows = await context.db
    .select({
      ordinal: profiles.ordinal,
      seeker: gatedColumns(actor.companyId, now),
      favoritedAt: favorites.createdAt,
      scout: scout.columns,
    })
    .from(profiles)
    .leftJoin(
      favorites,
      and(eq(favorites.seekerId, profiles.userId), eq(favorites.companyId, actor.companyId)),
    )
    .leftJoinLateral(scout.table, sql`true`)
    .where(and(which, canOpenCard(actor.companyId, now)))
    .orderBy(desc(profiles.ordinal));
  return rows.map((row) => ({
    ordinal: row.ordinal,
    seeker: found(presentSeeker(context.publicUrl, row.seeker, actor.companyVerified)),
    favorite: row.favoritedAt !== null,
    scout: presentScoutSummary(row.scout, now),
  }));
}

export async function readSeeker(
  context: Context,
  actor: Recruiter,
  publicCode: string,
): Promise<SeekerResult> {
  return found((await readResults(context, actor, eq(profiles.publicCode, publicCode)))[0]);
}

function matches(tags: SQLWrapper, filters: SeekerFilters) {
  const alternatives = [
    filters.jobType.map(tag.jobType),
    filters.area.map(tag.area),
    filters.gradYear.map(tag.gradYear),
  ];
  const skills = filters.skill.map((skill) => tag.skill(matchKey(skill)));
  return and(
    ...alternatives.filter((values) => values.length > 0).map((values) => arrayOverlaps(tags, values)),
    skills.length > 0 ? arrayContains(tags, skills) : undefined,
  );
}

export function searchSeekers(context: Context, actor: Recruiter, query: SeekerQuery) {
  const { db } = context;
  return newestFirst(
    query,
    async ({ before, limit }) => {
      const older = lt(searchEntries.ordinal, before);
      const recent = db
        .select()
        .from(searchEntries)
        .where(older)
        .orderBy(desc(searchEntries.ordinal))
        .limit(RECENT_ENTRIES)
        .as('entries');
      // The limit stops the planner from walking the whole order index for values that never meet.
      const matching = db
        .select()
        .from(searchEntries)
        .where(and(older, matches(searchEntries.tags, query)))
        .limit(Number.MAX_SAFE_INTEGER)
        .as('entries');
      const pageFrom = (entries: typeof recent) => {
        const ids = db
          .select({ id: entries.seekerId })
          .from(entries)
          .where(and(matches(entries.tags, query), not(hasBlocked(entries.seekerId, actor.companyId))))
          .orderBy(desc(entries.ordinal))
          .limit(limit);
        return readResults(context, actor, sql`${profiles.userId} in ${ids}`);
      };
      const quick = await pageFrom(recent);
      return quick.length === limit ? quick : pageFrom(matching);
    },
    (row) => row,
  );
}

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
        sql`${profiles.userId} in ${recent}`,
        not(hasBlocked(profiles.userId, actor.companyId)),
        sql`strpos(skill.key, ${matchKey(typed)}) > 0`,
      ),
    )
    .groupBy(sql`skill.key`)
    .orderBy(sql`count(*) desc, skill.key`)
    .limit(SUGGESTIONS);
  return rows.map(({ label }) => label);
}
