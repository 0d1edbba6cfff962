import { and, desc, eq, lt } from 'drizzle-orm';
import { companies } from '../db/companies';
import { blocks } from '../db/profiles';
import { scouts } from '../db/scouts';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { lockOwnProfile, revoke } from '../disclosure/seekers';
import { favoriteOf, removeFavorites } from '../favorites/favorites';
import { changed, rooms } from '../platform/realtime/announcements';
import { transact, type Transaction } from '../platform/context';
import { notFound } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { endThreads } from '../scouts/moves';

/** A company that had no favorite or scout hears nothing, so blocking one's employer is silent. */
async function blockCompany(tx: Transaction, seekerId: string, companyId: string): Promise<void> {
  if (!(await tx.db.$count(companies, eq(companies.id, companyId)))) throw notFound();
  await lockOwnProfile(tx, seekerId);
  await tx.db.insert(blocks).values({ seekerId, companyId, createdAt: tx.now() }).onConflictDoNothing();
  await revoke(tx, seekerId, companyId);
  await removeFavorites(tx, favoriteOf(companyId, seekerId));
  await endThreads(tx, and(eq(scouts.seekerId, seekerId), eq(scouts.companyId, companyId)));
  tx.announce(changed(rooms.user(seekerId), 'blocks', 'disclosures'));
}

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
  route('DELETE /me/blocks/:companyId', async ({ context, actor, params: { companyId } }) => {
    await context.db
      .delete(blocks)
      .where(and(eq(blocks.seekerId, actor.userId), eq(blocks.companyId, companyId)));
    context.announce(changed(rooms.user(actor.userId), 'blocks'));
  }),
];
