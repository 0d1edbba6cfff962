import { and, desc, eq, lt } from 'drizzle-orm';
import { companies } from '../db/companies';
import { blocks } from '../db/profiles';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { transact } from '../platform/context';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { blockCompany, unblockCompany } from './blocking';

export const blockRoutes = [
  route('GET /me/blocks', ({ context, actor, query }) =>
    newestFirst(
      query,
      ({ before, limit }) =>
        context.db
          .select({ ordinal: blocks.ordinal, createdAt: blocks.createdAt, company: companyColumns })
          .from(blocks)
          .innerJoin(companies, eq(companies.id, blocks.companyId))
          .where(and(eq(blocks.seekerId, actor.userId), lt(blocks.ordinal, before)))
          .orderBy(desc(blocks.ordinal))
          .limit(limit),
      (row) => ({ ...row, company: withLogoUrl(context.publicUrl, row.company) }),
    ),
  ),
  route('PUT /me/blocks/:companyId', ({ context, actor, params: { companyId } }) =>
    transact(context, (tx) => blockCompany(tx, actor.userId, companyId)),
  ),
  route('DELETE /me/blocks/:companyId', ({ context, actor, params: { companyId } }) =>
    transact(context, (tx) => unblockCompany(tx, actor.userId, companyId)),
  ),
];
