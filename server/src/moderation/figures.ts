import { tz } from '@date-fns/tz';
import { LIMITS } from '@job-scouting/contract/limits';
import type { Figures } from '@job-scouting/contract/moderation/figures';
import { DAY, shift, type Instant } from '@job-scouting/contract/time';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { and, count, eq, gte, isNotNull, isNull, min, not, sql, type Column, type SQL } from 'drizzle-orm';
import { users } from '../db/accounts';
import { companies } from '../db/companies';
import { profiles } from '../db/profiles';
import { reports } from '../db/reports';
import { scouts } from '../db/scouts';
import type { Context } from '../platform/context';
import { only } from '../platform/errors';

const WEEKS = 8;

async function countWeeks({ db, now, settings }: Context): Promise<Figures['weeks']> {
  const thisWeek = startOfISOWeek(now(), { in: tz(settings.TIME_ZONE) });
  const mondays = Array.from({ length: WEEKS }, (_, index) => subWeeks(thisWeek, WEEKS - 1 - index));
  const starts: Instant[] = mondays.map((monday) => new Date(monday.getTime()).toISOString());
  const since = only(starts);
  const weekOf = (time: Column) =>
    sql<number>`width_bucket(${time}, ${sql.param(starts)}::timestamptz[]) - 1`.as('week');
  const countScouts = (time: Column, which?: SQL) =>
    db
      .select({ week: weekOf(time), all: count() })
      .from(scouts)
      .where(and(gte(time, since), which))
      .groupBy(({ week }) => week);

  const accounts = await db
    .select({ week: weekOf(users.createdAt), all: count(), visible: count(profiles.userId) })
    .from(users)
    .leftJoin(profiles, and(eq(profiles.userId, users.id), profiles.visible, not(profiles.suspended)))
    .where(and(gte(users.createdAt, since), sql`${users.role} is distinct from 'operator'`))
    .groupBy(({ week }) => week);
  const sent = await countScouts(scouts.createdAt);
  // No scout is answered later than this after it was sent, so one index serves both counts.
  const sentInTime = gte(scouts.createdAt, shift(since, -LIMITS.scoutDays * DAY));
  const accepted = await countScouts(scouts.respondedAt, and(eq(scouts.status, 'accepted'), sentInTime));

  return mondays.map((monday, index) => {
    const isThisWeek = ({ week }: { week: number }) => week === index;
    return {
      firstDay: format(monday, 'yyyy-MM-dd'),
      signUps: accounts.find(isThisWeek)?.all ?? 0,
      visibleProfiles: accounts.find(isThisWeek)?.visible ?? 0,
      scouts: sent.find(isThisWeek)?.all ?? 0,
      acceptances: accepted.find(isThisWeek)?.all ?? 0,
    };
  });
}

export async function readFigures(context: Context): Promise<Figures> {
  const { db } = context;
  const { deletions, oldest } = only(
    await db
      .select({ deletions: count(), oldest: min(users.deletionRequestedAt) })
      .from(users)
      .where(isNotNull(users.deletionRequestedAt)),
  );
  return {
    waiting: {
      verifications: await db.$count(companies, and(not(companies.verified), companies.listed)),
      reports: await db.$count(reports, isNull(reports.resolvedAt)),
      deletions,
    },
    nextDeletionDueAt: oldest && shift(oldest, LIMITS.deletionDays * DAY),
    weeks: await countWeeks(context),
  };
}
