import { LIMITS } from '@job-scouting/contract/limits';
import type { ReportInput } from '@job-scouting/contract/reports';
import { and, eq, isNull } from 'drizzle-orm';
import { reports } from '../db/reports';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { fault } from '../platform/errors';
import { findReported } from './reported';

export async function fileReport(
  context: Context,
  actor: Actor,
  id: string,
  input: ReportInput,
): Promise<void> {
  const reporterId = actor.userId;
  const open = await context.db.$count(
    reports,
    and(eq(reports.reporterId, reporterId), isNull(reports.resolvedAt)),
  );
  if (open >= LIMITS.openReports)
    throw fault(
      'RATE_LIMITED',
      `The limit is ${LIMITS.openReports} open reports. Try again once the operators have answered one.`,
    );
  const { target, reason } = input;
  const reported = await findReported(context, actor, input);
  await context.db
    .insert(reports)
    .values({ ...reported, id, target, reason, reporterId, createdAt: context.now() });
}
