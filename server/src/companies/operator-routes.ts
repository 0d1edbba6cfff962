import { lockCompany } from '../db/companies';
import { notify } from '../inbox/notify';
import { transact } from '../platform/context';
import { found, invalid } from '../platform/errors';
import { route, type Handler } from '../platform/http/routes';
import { updateCompany } from './company';
import { listCompanies } from './listing';

function settingVerified(
  verified: boolean,
): Handler<`POST /operator/companies/:id/${'verify' | 'unverify'}`> {
  return ({ context, params, body }) =>
    transact(context, async (tx) => {
      const before = found((await lockCompany(tx.db, params.id))[0]);
      if (verified && body?.name && body.name !== before.name)
        throw invalid({ name: 'The company has been renamed. Check it again.' });
      if (before.verified !== verified)
        await notify(tx, { companyId: before.id }, verified ? 'companyVerified' : 'companyUnverified', {
          values: {},
        });
      return updateCompany(tx, before.id, { verified });
    });
}

export const operatorCompanyRoutes = [
  route('GET /operator/companies', ({ context, actor, query }) =>
    listCompanies(context, actor, query, 'verified'),
  ),
  route('POST /operator/companies/:id/verify', settingVerified(true)),
  route('POST /operator/companies/:id/unverify', settingVerified(false)),
];
