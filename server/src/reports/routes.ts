import { and, desc, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { companies } from '../db/companies';
import { profiles } from '../db/profiles';
import { reports } from '../db/reports';
import { messages } from '../db/scouts';
import { notFound } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { findReported } from './reported';

export const reportRoutes = [
  route('POST /reports', async ({ context, actor, body }) => {
    const reported = await findReported(context, actor, body);
    await context.db.insert(reports).values({
      ...reported,
      target: body.target,
      reason: body.reason,
      reporterId: actor.userId,
      createdAt: context.now(),
    });
  }),
  route('GET /operator/reports', ({ context, query }) =>
    newestFirst(
      query,
      ({ before, limit }) =>
        context.db
          .select({
            ordinal: reports.ordinal,
            report: reports,
            reporterRole: users.role,
            companyName: companies.name,
            description: companies.description,
            publicCode: profiles.publicCode,
            intro: profiles.intro,
            text: messages.text,
          })
          .from(reports)
          .innerJoin(users, eq(users.id, reports.reporterId))
          .leftJoin(companies, eq(companies.id, reports.companyId))
          .leftJoin(profiles, eq(profiles.userId, reports.seekerId))
          .leftJoin(messages, eq(messages.id, reports.messageId))
          .where(
            and(
              lt(reports.ordinal, before),
              query.resolved === undefined
                ? undefined
                : (query.resolved ? isNotNull : isNull)(reports.resolvedAt),
            ),
          )
          .orderBy(desc(reports.ordinal))
          .limit(limit),
      (row) => ({
        ...row.report,
        reporterRole: row.reporterRole,
        subject: row.companyName ?? row.publicCode,
        content: row.text ?? row.description ?? row.intro ?? '',
      }),
    ),
  ),
  route('POST /operator/reports/:id/resolve', async ({ context, params }) => {
    const resolved = await context.db
      .update(reports)
      .set({ resolvedAt: sql`coalesce(${reports.resolvedAt}, ${context.now()})` })
      .where(eq(reports.id, params.id))
      .returning();
    if (resolved.length === 0) throw notFound();
  }),
];
