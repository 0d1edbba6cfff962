import type { ResolveInput } from '@job-scouting/contract/moderation/reports';
import { eq, getTableColumns } from 'drizzle-orm';
import { companies } from '../db/companies';
import { reports } from '../db/reports';
import { withoutPublicCodes } from '../disclosure/operators';
import { notify } from '../inbox/notify';
import type { Transaction } from '../platform/context';
import { found } from '../platform/errors';
import { logAction } from '../platform/operator-log';
import { actedOn } from './listing';

export async function resolveReport(tx: Transaction, operatorId: string, id: string, input: ResolveInput) {
  const [row] = await tx.db
    .select({ ...getTableColumns(reports), actedOn, company: companies.name })
    .from(reports)
    .leftJoin(companies, eq(companies.id, reports.companyId))
    .where(eq(reports.id, id))
    .for('no key update', { of: reports });
  const report = found(row);
  if (report.resolvedAt) return;

  const { reporterId, target, company, companyId, seekerId } = report;
  const outcome = input?.outcome ?? (report.actedOn ? 'actionTaken' : 'noAction');
  const reason = await withoutPublicCodes(tx, input?.reason ?? '');
  await tx.db.update(reports).set({ resolvedAt: tx.now(), outcome }).where(eq(reports.id, id));
  if (reporterId)
    await notify(tx, { userIds: [reporterId] }, 'reportResolved', {
      values: { target, company, outcome, reason },
    });
  await logAction(tx, 'resolveReport', {
    operatorId,
    label: company,
    companyId,
    seekerId,
    itemId: id,
    reason: reason || null,
  });
}
