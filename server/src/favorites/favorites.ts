import { DAY } from '@job-scouting/contract/time';
import { and, eq, lte, not, type SQL } from 'drizzle-orm';
import { companies } from '../db/companies';
import { favorites } from '../db/favorites';
import { lockSeeker } from '../disclosure/seekers';
import { notify } from '../inbox/notify';
import { requireStaffed, type Recruiter } from '../platform/access/actors';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Context, Transaction } from '../platform/context';
import { notFound, only } from '../platform/errors';
import { spend } from '../platform/access/rate-limits';

export function favoriteOf(companyId: string, seekerId: string) {
  return and(eq(favorites.companyId, companyId), eq(favorites.seekerId, seekerId));
}

function announceFavorite(tx: Transaction, { companyId, seekerId }: { companyId: string; seekerId: string }) {
  tx.announce(changed([rooms.user(seekerId), rooms.company(companyId)], 'favorites', 'seekers'));
}

export async function addFavorite(
  tx: Transaction,
  { companyId, userId }: Recruiter,
  publicCode: string,
): Promise<void> {
  // Shared, so that favorites wait for a change of staff but not for each other.
  const company = only(
    await tx.db
      .select({ name: companies.name, listed: companies.listed })
      .from(companies)
      .where(eq(companies.id, companyId))
      .for('share'),
  );
  requireStaffed(company);
  const { seekerId, visible } = await lockSeeker(tx, companyId, publicCode);
  if (await tx.db.$count(favorites, favoriteOf(companyId, seekerId))) return;
  if (!visible) throw notFound();
  await spend(tx, 'favorites', companyId);
  await tx.db.insert(favorites).values({ companyId, seekerId, recruiterId: userId, createdAt: tx.now() });
  announceFavorite(tx, { companyId, seekerId });

  await notify(tx, { userIds: [seekerId] }, 'favorited', {
    values: { company: company.name },
    targetId: companyId,
    subject: `favorite:${companyId}`,
    quietFor: DAY,
  });
}

export async function removeFavorites(tx: Transaction, which: SQL | undefined): Promise<void> {
  for (const removed of await tx.db.delete(favorites).where(which).returning()) announceFavorite(tx, removed);
}

export async function markSeen(context: Context, seekerId: string, until: string | undefined): Promise<void> {
  const shown = until ? lte(favorites.createdAt, until) : undefined;
  const marked = await context.db
    .update(favorites)
    .set({ seen: true })
    .where(and(eq(favorites.seekerId, seekerId), not(favorites.seen), shown))
    .returning({ seen: favorites.seen });
  if (marked.length > 0) context.announce(changed(rooms.user(seekerId), 'favorites'));
}
