import { companyRecord, operatorCompanyQuery, verifyInput } from '@job-scouting/contract/companies';
import { idParams, pageOf } from '@job-scouting/contract/fields';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { companies, lockCompany } from '../db/companies';
import { withLogoUrl } from '../disclosure/companies';
import { notify } from '../inbox/notify';
import { transact } from '../platform/context';
import { found, invalid } from '../platform/errors';
import { ordinalKey, readCursor, rowsToFetch, toPage } from '../platform/paging';
import { route } from '../platform/routes';
import { nameContains, updateCompany } from './company';

function verificationRoute(action: 'verify' | 'unverify', summary: string, title: string) {
  const verified = action === 'verify';
  return route(
    `POST /operator/companies/:id/${action}`,
    { summary, access: 'operator', params: idParams, body: verifyInput, reply: companyRecord },
    ({ context, params, body }) =>
      transact(context, async (work) => {
        const before = found((await lockCompany(work.db, params.id))[0]);
        if (verified && body?.name && body.name !== before.name)
          throw invalid({ name: 'The company has been renamed. Check it again.' });
        if (before.verified !== verified)
          await notify(work, { companyId: before.id }, { kind: 'system', title });
        return updateCompany(work, before.id, { verified });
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
    async ({ context, query }) => {
      const after = readCursor(query.cursor, z.tuple([z.boolean(), ordinalKey]));
      const rows = await context.db
        .select()
        .from(companies)
        .where(
          and(
            eq(companies.listed, true),
            nameContains(query.q),
            query.verified === undefined ? undefined : eq(companies.verified, query.verified),
            after && sql`(${companies.verified}, ${companies.ordinal}) > (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(companies.verified, companies.ordinal)
        .limit(rowsToFetch(query));
      return toPage(
        rows,
        query,
        (row) => [row.verified, row.ordinal],
        (row) => withLogoUrl(context.publicUrl, row),
      );
    },
  ),
  verificationRoute('verify', 'Verify a company', 'Your company is verified. You can now send scouts.'),
  verificationRoute('unverify', 'Take back a verification', 'Your company is no longer verified.'),
];
