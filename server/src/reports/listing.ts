import { SANCTIONS } from '@job-scouting/contract/moderation/log';
import type { ReportQuery } from '@job-scouting/contract/moderation/reports';
import { and, desc, eq, getTableColumns, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { isOneOf } from '../db/columns';
import { companies } from '../db/companies';
import { events } from '../db/events';
import { operatorLog } from '../db/operator-log';
import { profiles } from '../db/profiles';
import { reports } from '../db/reports';
import { withLogoUrl } from '../disclosure/companies';
import { photoOnShow } from '../disclosure/operators';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';

const sanctionsSince = sql`select from ${operatorLog}
  where (${operatorLog.companyId} = ${reports.companyId} or ${operatorLog.seekerId} = ${reports.seekerId})
    and ${operatorLog.createdAt} >= ${reports.createdAt} and ${isOneOf(operatorLog.action, SANCTIONS)}`;
export const actedOn = sql<boolean>`exists (${sanctionsSince})`;

const earlierReports = sql<number>`(select count(*)::int from ${reports} as earlier
  where (earlier.company_id = ${reports.companyId} or earlier.seeker_id = ${reports.seekerId})
    and earlier.ordinal < ${reports.ordinal})`;

async function isEarlierThan({ db }: Context, reportId: string) {
  const [row] = await db.select().from(reports).where(eq(reports.id, reportId));
  const { ordinal, companyId, seekerId } = found(row);
  return sql`${reports.ordinal} < ${ordinal}
    and (${reports.companyId} = ${companyId} or ${reports.seekerId} = ${seekerId})`;
}

export async function listReports(context: Context, query: ReportQuery) {
  const { resolved, companyId, publicCode, earlierThan } = query;
  const matching = and(
    resolved === undefined ? undefined : (resolved ? isNotNull : isNull)(reports.resolvedAt),
    companyId ? eq(reports.companyId, companyId) : undefined,
    publicCode ? eq(profiles.publicCode, publicCode) : undefined,
    earlierThan ? await isEarlierThan(context, earlierThan) : undefined,
  );
  return newestFirst(
    query,
    ({ before, limit }) =>
      context.db
        .select({
          ...getTableColumns(reports),
          reporterRole: users.role,
          photoId: photoOnShow,
          earlierReports,
          actedOn,
          company: {
            id: companies.id,
            name: companies.name,
            logoId: companies.logoId,
            suspendedAt: companies.suspendedAt,
          },
          profile: {
            publicCode: profiles.publicCode,
            suspended: profiles.suspended,
          },
          event: { id: events.id, title: events.title, status: events.status, endsAt: events.endsAt },
        })
        .from(reports)
        .leftJoin(users, eq(users.id, reports.reporterId))
        .leftJoin(companies, eq(companies.id, reports.companyId))
        .leftJoin(profiles, eq(profiles.userId, reports.seekerId))
        .leftJoin(events, eq(events.id, reports.eventId))
        .where(and(lt(reports.ordinal, before), matching))
        .orderBy(desc(reports.ordinal))
        .limit(limit),
    ({ company, profile, ...report }) => ({
      ...report,
      subject: company?.name ?? profile?.publicCode ?? null,
      company: company && withLogoUrl(context.publicUrl, company),
      profile: profile && { ...profile, hasPhoto: report.photoId !== null },
    }),
  );
}
