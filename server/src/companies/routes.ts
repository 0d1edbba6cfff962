import { eq } from 'drizzle-orm';
import { companies } from '../db/companies';
import { images } from '../db/images';
import { withLogoUrl } from '../disclosure/companies';
import { transact } from '../platform/context';
import { found, only } from '../platform/errors';
import { cleanLogo } from '../platform/images/clean';
import { route } from '../platform/http/routes';
import { batchedLookUp, isInList, param, prepared } from '../platform/database/queries';
import { editCompany, setLogo } from './company';
import { listCompanies } from './listing';
import { readCompanyPage } from './page';

const logoById = batchedLookUp((db) =>
  db
    .select({ key: images.id, bytes: images.bytes })
    .from(images)
    .innerJoin(companies, eq(companies.logoId, images.id))
    .where(isInList(companies.logoId, 'keys')),
);

const ownCompany = prepared((db) =>
  db
    .select()
    .from(companies)
    .where(eq(companies.id, param('id'))),
);

export const companyRoutes = [
  route('GET /companies', ({ context, actor, query }) => listCompanies(context, actor, query)),
  route('GET /companies/:id', ({ context, actor, params }) =>
    readCompanyPage(context, actor.userId, params.id),
  ),
  route('GET /logos/:id', async ({ context, params, response }) => {
    const row = await logoById(context, params.id);
    if (row) response.header('cache-control', 'public, max-age=31536000, immutable');
    return found(row).bytes;
  }),
  route('GET /company', async ({ context, actor }) =>
    withLogoUrl(context.publicUrl, only(await ownCompany(context.db).execute({ id: actor.companyId }))),
  ),
  route('PUT /company', ({ context, actor, body }) =>
    transact(context, (tx) => editCompany(tx, actor.companyId, body)),
  ),
  route('PUT /company/logo', async ({ context, actor, body }) => {
    const logo = await cleanLogo(body);
    return transact(context, (tx) => setLogo(tx, actor.companyId, logo));
  }),
  route('DELETE /company/logo', ({ context, actor }) =>
    transact(context, (tx) => setLogo(tx, actor.companyId, null)),
  ),
];
