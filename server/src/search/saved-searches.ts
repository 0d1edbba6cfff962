import type { PageQuery } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import type { SavedSearch, SavedSearchValues } from '@job-scouting/contract/search';
import { NO_CRITERIA, withoutUnset } from '@job-scouting/contract/search-criteria';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { savedSearches, searchEntries } from '../db/search';
import type { Recruiter } from '../platform/access/actors';
import { transact, type Context } from '../platform/context';
import { createOnce } from '../platform/database/create-once';
import { found, only, refusal } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { changed, rooms } from '../platform/realtime/announcements';
import { vocabularyOf } from '../vocabulary/vocabulary';
import { planSearch } from './plan';
import { walk } from './walk';

type Row = typeof savedSearches.$inferSelect;

const newestOrdinal = (verified: boolean) =>
  sql`coalesce((select entry.ordinal from ${searchEntries} as entry
    where entry.verified = ${verified} order by entry.era desc, entry.ordinal desc limit 1), 0)`;

const SEEN_NOW = { seenVerified: newestOrdinal(true), seenUnverified: newestOrdinal(false) };

const ownSearch = ({ companyId }: Recruiter, id: string) =>
  and(eq(savedSearches.companyId, companyId), eq(savedSearches.id, id));

const announceSearches = (context: Context, { companyId }: Recruiter) =>
  context.announce(changed(rooms.company(companyId), 'searches'));

async function withNewCount(context: Context, actor: Recruiter, row: Row): Promise<SavedSearch> {
  const { conditions, exclude } = planSearch(vocabularyOf(context.catalog), { ...NO_CRITERIA, ...row.query });
  const after = actor.companyVerified ? row.seenVerified : row.seenUnverified;
  const { counted } = await walk(context, actor, {
    best: 1,
    conditions,
    exclude,
    ...{ points: [], least: 0, most: 0 },
    after,
    limit: LIMITS.countedMatches,
  });
  return { ...row, newCount: counted };
}

export async function listSavedSearches(context: Context, actor: Recruiter, query: PageQuery) {
  const page = await newestFirst(
    query,
    ({ before, limit }) =>
      context.db
        .select()
        .from(savedSearches)
        .where(and(eq(savedSearches.companyId, actor.companyId), lt(savedSearches.ordinal, before)))
        .orderBy(desc(savedSearches.ordinal))
        .limit(limit),
    (row) => row,
  );
  const items = [];
  // One at a time, so that a Dashboard takes one connection.
  for (const row of page.items) items.push(await withNewCount(context, actor, row));
  return { ...page, items };
}

export function saveSearch(context: Context, actor: Recruiter, { name, query, clientId }: SavedSearchValues) {
  const { companyId, userId } = actor;
  const values = { name, query: withoutUnset(query), ...SEEN_NOW };
  return createOnce<SavedSearch>(context, {
    table: savedSearches,
    userId,
    clientId,
    create: (id) =>
      transact(context, async (tx) => {
        await lockCompany(tx.db, companyId);
        const saved = await tx.db.$count(savedSearches, eq(savedSearches.companyId, companyId));
        if (saved >= LIMITS.savedSearches) throw refusal('SEARCH_LIMIT');
        announceSearches(tx, actor);
        return {
          ...only(
            await tx.db
              .insert(savedSearches)
              .values({ id, companyId, ...values })
              .returning(),
          ),
          newCount: 0,
        };
      }),
    repeat: (id) => markSearchSeen(context, actor, id),
  });
}

export async function markSearchSeen(context: Context, actor: Recruiter, id: string): Promise<SavedSearch> {
  const [row] = await context.db.update(savedSearches).set(SEEN_NOW).where(ownSearch(actor, id)).returning();
  const search = found(row);
  announceSearches(context, actor);
  return { ...search, newCount: 0 };
}

export async function deleteSavedSearch(context: Context, actor: Recruiter, id: string): Promise<void> {
  const [deleted] = await context.db.delete(savedSearches).where(ownSearch(actor, id)).returning();
  found(deleted);
  announceSearches(context, actor);
}
