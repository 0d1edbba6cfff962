import { and, eq, sql } from 'drizzle-orm';
import { companies, lockCompany } from '../db/companies';
import { favorites } from '../db/favorites';
import { images } from '../db/images';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { hasBlocked } from '../disclosure/gate';
import { transact } from '../platform/context';
import { found, only } from '../platform/errors';
import { cleanLogo } from '../platform/images/clean';
import { replaceImage } from '../platform/images/store';
import { route } from '../platform/http/routes';
import { editCompany, updateCompany } from './company';
import { listCompanies } from './listing';

export const companyRoutes = [
  route('GET /companies', ({ context, actor, query }) => listCompanies(context, actor, query, 'nameKey')),
  route('GET /companies/:id', async ({ context, actor, params }) => {
    const [row] = await context.db
      .select({
        ...companyColumns,
        blocked: hasBlocked(actor.userId, params.id),
        favoritedMe: sql<boolean>`${favorites.companyId} is not null`,
      })
      .from(companies)
      .leftJoin(favorites, and(eq(favorites.companyId, companies.id), eq(favorites.seekerId, actor.userId)))
      .where(eq(companies.id, params.id));
    return withLogoUrl(context.publicUrl, found(row));
  }),
  route('GET /logos/:id', async ({ context, params, response }) => {
    const [row] = await context.db
      .select({ bytes: images.bytes })
      .from(images)
      .innerJoin(companies, eq(companies.logoId, images.id))
      .where(eq(images.id, params.id));
    if (row) response.header('cache-control', 'public, max-age=31536000, immutable');
    return found(row).bytes;
  }),
  route('GET /company', async ({ context, actor }) =>
    withLogoUrl(
      context.publicUrl,
      only(await context.db.select().from(companies).where(eq(companies.id, actor.companyId))),
    ),
  ),
  route('PUT /company', ({ context, actor, body }) =>
    transact(context, (tx) => editCompany(tx, actor.companyId, body)),
  ),
  route('PUT /company/logo', async ({ context, actor, body }) => {
    const logo = await cleanLogo(body);
    return transact(context, async (tx) => {
      const { logoId } = only(await lockCompany(tx.db, actor.companyId));
      return updateCompany(tx, actor.companyId, { logoId: await replaceImage(tx, logoId, logo) });
    });
  }),
];
