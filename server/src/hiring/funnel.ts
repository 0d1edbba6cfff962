import type { Funnel } from '@job-scouting/contract/hiring';
import { and, count, desc, eq, exists, lte, max, or, sql, type SQLWrapper } from 'drizzle-orm';
import { candidates, interviews } from '../db/hiring';
import { scouts } from '../db/scouts';
import type { Context } from '../platform/context';

const POSITIONS_SHOWN = 50;

const countWhere = (condition: SQLWrapper | undefined) =>
  sql<number>`count(*) filter (where ${condition})::int`;

export async function readFunnel({ db, now }: Context, companyId: string): Promise<Funnel> {
  const ours = eq(scouts.companyId, companyId);
  const heldInterview = db
    .select({ id: interviews.id })
    .from(interviews)
    .where(
      and(
        eq(interviews.scoutId, scouts.id),
        eq(interviews.status, 'confirmed'),
        lte(interviews.startsAt, now()),
      ),
    );
  const positions = await db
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
  const declines = await db
    .select({ reason: scouts.declineReason, count: count() })
    .from(scouts)
    .where(and(ours, eq(scouts.status, 'declined')))
    .groupBy(scouts.declineReason)
    .orderBy(desc(count()), scouts.declineReason);
  return { positions, declines };
}
