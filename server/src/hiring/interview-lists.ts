import type { PageQuery } from '@job-scouting/contract/fields';
import { and, desc, eq, gt, lt, ne } from 'drizzle-orm';
import { interviews } from '../db/hiring';
import { scouts } from '../db/scouts';
import { partyOf, type Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { found, notFound } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { isOwnScout } from '../scouts/ownership';
import { readScout } from '../scouts/reading';

export function isInterviewOf(actor: Actor) {
  const { side, partyId } = partyOf(actor);
  return eq(interviews[`${side}Id`], partyId);
}

export async function findInterview({ db }: Context, actor: Actor, id: string) {
  const [row] = await db
    .select()
    .from(interviews)
    .where(and(eq(interviews.id, id), isInterviewOf(actor)));
  return found(row);
}

export async function listInterviews({ db }: Context, actor: Actor, scoutId: string, query: PageQuery) {
  if (!(await db.$count(scouts, isOwnScout(actor, scoutId)))) throw notFound();
  return newestFirst(
    query,
    ({ before, limit }) =>
      db
        .select()
        .from(interviews)
        .where(and(eq(interviews.scoutId, scoutId), lt(interviews.ordinal, before)))
        .orderBy(desc(interviews.ordinal))
        .limit(limit),
    (row) => row,
  );
}

/** The first to come of each status, the confirmed one leading. */
export async function nextInterviews(context: Context, actor: Actor) {
  const rows = await context.db
    .selectDistinctOn([interviews.status])
    .from(interviews)
    .where(
      and(
        isInterviewOf(actor),
        gt(interviews.currentUntil, context.now()),
        ne(interviews.status, 'cancelled'),
      ),
    )
    .orderBy(interviews.status, interviews.startsAt, interviews.currentUntil);
  const items = [];
  for (const row of rows) items.push({ ...row, scout: await readScout(context, actor, row.scoutId) });
  return { items };
}
