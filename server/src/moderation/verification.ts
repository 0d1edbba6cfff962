import type { VerifyInput } from '@job-scouting/contract/moderation/subjects';
import { updateCompany } from '../companies/company';
import { lockCompany } from '../db/companies';
import { recordVerification } from '../disclosure/checked-names';
import { withLogoUrl } from '../disclosure/companies';
import { notify } from '../inbox/notify';
import type { Transaction } from '../platform/context';
import { found, invalid } from '../platform/errors';
import { logAction } from '../platform/operator-log';

export async function verifyCompany(
  tx: Transaction,
  operatorId: string,
  companyId: string,
  input: VerifyInput,
) {
  const company = found((await lockCompany(tx.db, companyId))[0]);
  if (input?.name && input.name !== company.name)
    throw invalid({ name: 'The company has been renamed. Check it again.' });
  if (company.verified) return withLogoUrl(tx.publicUrl, company);

  const verified = await updateCompany(tx, companyId, { verified: true });
  await recordVerification(tx, company, { namesake: input?.namesake });
  await notify(tx, { companyId }, 'companyVerified', { values: {} });
  const reason = input?.namesake ? 'Checked as a different company with the same name' : null;
  await logAction(tx, 'verifyCompany', { operatorId, companyId, label: company.name, reason });
  return verified;
}

export async function unverifyCompany(tx: Transaction, operatorId: string, companyId: string) {
  const company = found((await lockCompany(tx.db, companyId))[0]);
  if (!company.verified) return withLogoUrl(tx.publicUrl, company);

  await notify(tx, { companyId }, 'companyUnverified', { values: {} });
  await logAction(tx, 'unverifyCompany', { operatorId, companyId, label: company.name });
  return updateCompany(tx, companyId, { verified: false });
}
