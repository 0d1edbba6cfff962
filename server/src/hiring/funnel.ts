import type { Funnel } from '@job-scouting/contract/hiring';
import { and, count, desc, eq, exists, lte, max, or, sql, type SQLWrapper } from 'drizzle-orm';
import { candidates, interviews } from '../db/hiring';
import { scouts } from '../db/scouts';
import type { Context } from '../platform/context';
import { param, prepared } from '../platform/database/queries';

const POSITIONS_SHOWN = 50;

const countWhere = (condition: SQLWrapper | undefined) =>
  sql<number>`count(*) filter (where ${condition})::int`;

const ours = eq(scouts.companyId, param('companyId'));

const stepsByPosition = prepared((db) => {
  const heldInterview = db
    .select({ id: interviews.id })
    .from(interviews)
    .where(
      and(
        eq(interviews.scoutId, scouts.id),
        eq(interviews.status, 'confirmed'),
        lte(interviews.startsAt, param('now')),
      ),
    );
  return db
    .select({
      position: sql<string>`mode() within group (order by ${scouts.position})`,
      steps: {
        sent: count(),
        opened: countWhere(scouts.opened),
        accepted: countWhere(eq(scouts.status, 'accepted')),
        interviewed: countWhere(or(candidates.interviewed, exists(heldInterview))),
        hired: countWhere(eq(candidates.stage, 'hired')),
      },
    })
    .from(scouts)
    .leftJoin(candidates, eq(candidates.scoutId, scouts.id))
    .where(ours)
    .groupBy(sql`lower(regexp_replace(normalize(${scouts.position}, nfkc), '\\s', '', 'g'))`)
    .orderBy(desc(max(scouts.createdAt)))
    .limit(POSITIONS_SHOWN);
});

const declinesByReason = prepared((db) =>
  db
    .select({ reason: scouts.declineReason, count: count() })
    .from(scouts)
    .where(and(ours, eq(scouts.status, 'declined')))
    .groupBy(scouts.declineReason)
    .orderBy(desc(count()), scouts.declineReason),
);

export async function readFunnel({ db, now }: Context, companyId: string): Promise<Funnel> {
  return {
    positions: await stepsByPosition(db).execute({ companyId, now: now() }),
    declines: await declinesByReason(db).execute({ companyId }),
  };
}
