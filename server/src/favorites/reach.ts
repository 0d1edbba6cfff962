import {
  REACH_PERIOD,
  REACH_WEEKS,
  WEEK,
  type Reach,
  type ReachCounts,
} from '@job-scouting/contract/favorites';
import { SECOND, shift, type Instant } from '@job-scouting/contract/time';
import { lte, sql, type SQLWrapper } from 'drizzle-orm';
import { cardViews } from '../db/card-views';
import { favorites } from '../db/favorites';
import { scouts } from '../db/scouts';
import { lockSeeker } from '../disclosure/seekers';
import type { Context, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
import { inBatches, type Job } from '../platform/jobs';
import { changed, rooms } from '../platform/realtime/announcements';

const periodStart = (now: Instant) => shift(now, -REACH_PERIOD);

/** The seeker gets no event, since its moment could tell them who looked. */
export async function recordView(tx: Transaction, companyId: string, publicCode: string): Promise<void> {
  const { seekerId } = await lockSeeker(tx, companyId, publicCode);
  const viewedAt = tx.now();
  await tx.db
    .insert(cardViews)
    .values({ seekerId, companyId, day: viewedAt.slice(0, 10), viewedAt })
    .onConflictDoUpdate({
      target: [cardViews.seekerId, cardViews.companyId, cardViews.day],
      set: { viewedAt },
    });
  tx.announce(changed(rooms.company(companyId), { patch: 'card', publicCode, marks: { seen: true } }));
}

export const deleteOldViews: Job = (context) =>
  inBatches(context, async ({ db, now }, size) => {
    const { seekerId, companyId, day, viewedAt } = cardViews;
    const old = db
      .select({ seekerId, companyId, day })
      .from(cardViews)
      .where(lte(viewedAt, periodStart(now())))
      .limit(size)
      .for('update', { skipLocked: true });
    const deleted = await db
      .delete(cardViews)
      .where(sql`(${seekerId}, ${companyId}, ${day}) in ${old}`)
      .returning({ day });
    return deleted.length;
  });

type Measure = keyof ReachCounts;

function actsIn(
  table: typeof cardViews | typeof favorites | typeof scouts,
  time: SQLWrapper,
  measure: Measure,
) {
  const week = sql`ceil(extract(epoch from ${time} - ${param('since')}) / ${WEEK / SECOND})::int - 1`;
  return sql`select ${measure}::text as measure, company_id, ${week} as week from ${table}
    where seeker_id = ${param('seekerId')} and ${time} > ${param('since')}`;
}

/** A row without a week counts the whole period, in which a company also counts once. */
const companyCounts = prepared((db) =>
  db
    .select({
      measure: sql<Measure>`measure`,
      week: sql<number | null>`week`,
      companies: sql<number>`count(distinct company_id)::int`,
    })
    .from(
      sql`(${actsIn(cardViews, cardViews.viewedAt, 'companiesViewed')}
        union all ${actsIn(favorites, favorites.createdAt, 'favorites')}
        union all ${actsIn(scouts, scouts.createdAt, 'scouts')}) as acts`,
    )
    .groupBy(sql`measure, rollup (week)`),
);

export async function readReach({ db, now }: Context, seekerId: string): Promise<Reach> {
  const since = periodStart(now());
  const rows = await companyCounts(db).execute({ seekerId, since });
  const countsOf = (week: number | null): ReachCounts => {
    const count = (measure: Measure) =>
      rows.find((row) => row.week === week && row.measure === measure)?.companies ?? 0;
    return {
      companiesViewed: count('companiesViewed'),
      favorites: count('favorites'),
      scouts: count('scouts'),
    };
  };
  const weeks = Array.from({ length: REACH_WEEKS }, (_, week) => ({
    startsAt: shift(since, week * WEEK),
    ...countsOf(week),
  }));
  return { ...countsOf(null), weeks };
}
