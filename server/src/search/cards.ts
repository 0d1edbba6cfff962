import type { SeekerResult } from '@job-scouting/contract/search';
import { and, eq, sql } from 'drizzle-orm';
import { profiles } from '../db/profiles';
import { canOpenCard, gatedColumns, isVisibleTo, presentSeeker } from '../disclosure/gate';
import { latestScout, presentScoutSummary } from '../disclosure/scout-summary';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { isInList, param, prepared, type Db } from '../platform/database/queries';
import { found } from '../platform/errors';
import { marksOf } from './marks';

const [companyId, now] = [param('companyId'), param('now')];

function selectCards(db: Db) {
  const scout = latestScout(db, companyId, profiles.userId);
  const { favorited, interested, seen, passed } = marksOf(companyId, profiles.userId, now);
  return db
    .select({
      seekerId: profiles.userId,
      seeker: gatedColumns(companyId, now),
      marks: { favorite: favorited, interested, seen, passed },
      scout: scout.columns,
    })
    .from(profiles)
    .leftJoinLateral(scout.table, sql`true`);
}

const cardByCode = prepared((db) =>
  selectCards(db).where(and(eq(profiles.publicCode, param('publicCode')), canOpenCard(companyId, now))),
);

type Reach = 'findable' | 'openable';

const cardsById = prepared((db, reach: Reach) =>
  selectCards(db).where(
    and(
      isInList(profiles.userId, 'ids'),
      reach === 'findable' ? isVisibleTo(companyId) : canOpenCard(companyId, now),
    ),
  ),
);

type Row = Awaited<ReturnType<ReturnType<typeof cardByCode>['execute']>>[number];

function present({ publicUrl }: Context, actor: Recruiter, at: string, row: Row): SeekerResult {
  return {
    seeker: found(presentSeeker(publicUrl, row.seeker, actor.companyVerified)),
    scout: presentScoutSummary(row.scout, at),
    ...row.marks,
  };
}

export async function readCard(context: Context, actor: Recruiter, publicCode: string) {
  const at = context.now();
  const [row] = await cardByCode(context.db).execute({ publicCode, now: at, companyId: actor.companyId });
  return present(context, actor, at, found(row));
}

/** Each row with its seeker's card, in the same order. Whoever has hidden since the rows were read is left out. */
export async function withCards<Listed extends { seekerId: string }>(
  context: Context,
  actor: Recruiter,
  listed: Listed[],
  reach: Reach,
) {
  if (listed.length === 0) return [];
  const at = context.now();
  const ids = listed.map(({ seekerId }) => seekerId);
  const rows = await cardsById(context.db, reach).execute({ ids, now: at, companyId: actor.companyId });
  const rowsById = new Map(rows.map((row) => [row.seekerId, row]));
  return listed.flatMap((item) => {
    const row = rowsById.get(item.seekerId);
    return row ? { item, card: present(context, actor, at, row) } : [];
  });
}
