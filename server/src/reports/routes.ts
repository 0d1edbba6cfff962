import { id, idParams, pageOf, typedCode } from '@job-scouting/contract/fields';
import { report, reportInput, reportQuery, type ReportInput } from '@job-scouting/contract/reports';
import { and, desc, eq, exists, isNotNull, isNull, lt, not, or, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { companies } from '../db/companies';
import { profiles } from '../db/profiles';
import { reports } from '../db/reports';
import { messages, scouts } from '../db/scouts';
import { canOpenCard, hasBlocked } from '../disclosure/gate';
import type { Actor } from '../platform/actors';
import type { Context } from '../platform/context';
import { found, notFound } from '../platform/errors';
import { newestFirst } from '../platform/paging';
import { route } from '../platform/routes';
import { isPartyTo } from '../scouts/reading';

/** Only what the reporter can see, so a report is no way to learn that something exists. */
async function findReported({ db, now }: Context, actor: Actor, { target, targetId }: ReportInput) {
  if (target === 'seeker') {
    if (!actor.companyId) throw notFound();
    const scouted = exists(
      db
        .select()
        .from(scouts)
        .where(and(eq(scouts.seekerId, profiles.userId), isPartyTo(actor))),
    );
    const known = or(
      canOpenCard(actor.companyId, now()),
      and(scouted, not(profiles.deletionRequested), not(hasBlocked(profiles.userId, actor.companyId))),
    );
    const publicCode = found(typedCode.safeParse(targetId).data);
    return found(
      (
        await db
          .select({ seekerId: profiles.userId })
          .from(profiles)
          .where(and(eq(profiles.publicCode, publicCode), known))
      )[0],
    );
  }
  const itemId = found(id.safeParse(targetId).data);
  if (target === 'company')
    return found(
      (await db.select({ companyId: companies.id }).from(companies).where(eq(companies.id, itemId)))[0],
    );
  const [row] = await db
    .select({ from: messages.from, seekerId: scouts.seekerId, companyId: scouts.companyId })
    .from(messages)
    .innerJoin(scouts, eq(scouts.conversationId, messages.conversationId))
    .where(and(eq(messages.id, itemId), isPartyTo(actor)));
  const { from, seekerId, companyId } = found(row);
  return { messageId: itemId, ...(from === 'seeker' ? { seekerId } : { companyId }) };
}

export const reportRoutes = [
  route(
    'POST /reports',
    {
      summary: 'Report a company, a seeker or a message',
      access: 'party',
      body: reportInput,
      rate: 'reports',
      reply: 'nothing',
    },
    async ({ context, actor, body }) => {
      const reported = await findReported(context, actor, body);
      await context.db.insert(reports).values({
        ...reported,
        target: body.target,
        reason: body.reason,
        reporterId: actor.userId,
        createdAt: context.now(),
      });
    },
  ),
  route(
    'GET /operator/reports',
    { summary: 'Reports, newest first', access: 'operator', query: reportQuery, reply: pageOf(report) },
    ({ context, query }) =>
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
  route(
    'POST /operator/reports/:id/resolve',
    { summary: 'Mark a report resolved', access: 'operator', params: idParams, reply: 'nothing' },
    async ({ context, params }) => {
      found(
        (
          await context.db
            .update(reports)
            .set({ resolvedAt: sql`coalesce(${reports.resolvedAt}, ${context.now()})` })
            .where(eq(reports.id, params.id))
            .returning()
        )[0],
      );
    },
  ),
];
