import { companyRecord, operatorCompanyQuery, verifyInput } from '@job-scouting/contract/companies';
import { idParams, pageOf } from '@job-scouting/contract/fields';
import { lockCompany } from '../db/companies';
import { notify } from '../inbox/notify';
import { transact } from '../platform/context';
import { found, invalid } from '../platform/errors';
import { route } from '../platform/http/routes';
import { updateCompany } from './company';
import { listCompanies } from './listing';

function verificationRoute(action: 'verify' | 'unverify', summary: string, title: string) {
  const verified = action === 'verify';
  return route(
    `POST /operator/companies/:id/${action}`,
    { summary, access: 'operator', params: idParams, body: verifyInput, reply: companyRecord },
    ({ context, params, body }) =>
      transact(context, async (tx) => {
        const before = found((await lockCompany(tx.db, params.id))[0]);
        if (verified && body?.name && body.name !== before.name)
          throw invalid({ name: 'The company has been renamed. Check it again.' });
        if (before.verified !== verified)
          await notify(tx, { companyId: before.id }, { kind: 'system', title });
        return updateCompany(tx, before.id, { verified });
      }),
  );
}

export const operatorCompanyRoutes = [
  route(
    'GET /operator/companies',
    {
      summary: 'Companies, unverified first',
      access: 'operator',
      query: operatorCompanyQuery,
      reply: pageOf(companyRecord),
    },
    ({ context, actor, query }) => listCompanies(context, actor, query, 'verified'),
  ),
  verificationRoute('verify', 'Verify a company', 'Your company is verified. You can now send scouts.'),
  verificationRoute('unverify', 'Take back a verification', 'Your company is no longer verified.'),
];
