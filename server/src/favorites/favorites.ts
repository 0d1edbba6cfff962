import { DAY } from '@job-scouting/contract/time';
import { and, eq, lte, not, type SQL } from 'drizzle-orm';
import { companies } from '../db/companies';
import { favorites } from '../db/favorites';
import { lockSeeker } from '../disclosure/seekers';
import { notify } from '../inbox/notify';
import { requireStaffed, type Recruiter } from '../platform/actors';
import { changed, rooms } from '../platform/announcements';
import type { Context, Work } from '../platform/context';
import { notFound, only } from '../platform/errors';
import { spend } from '../platform/rate-limits';

export function favoriteOf(companyId: string, seekerId: string) {
  return and(eq(favorites.companyId, companyId), eq(favorites.seekerId, seekerId));
}

function announceFavorite(work: Work, { companyId, seekerId }: { companyId: string; seekerId: string }) {
  work.announce(changed([rooms.user(seekerId), rooms.company(companyId)], 'favorites', 'seekers'));
}

export async function addFavorite(
  work: Work,
  { companyId, userId }: Recruiter,
  publicCode: string,
): Promise<void> {
  // Shared, so that favorites wait for a change of staff but not for each other.
  const company = only(
    await work.db
      .select({ name: companies.name, listed: companies.listed })
      .from(companies)
      .where(eq(companies.id, companyId))
      .for('share'),
  );
  requireStaffed(company);
  const { seekerId, visible } = await lockSeeker(work, companyId, publicCode);
  if (await work.db.$count(favorites, favoriteOf(companyId, seekerId))) return;
  if (!visible) throw notFound();
  await spend(work, 'favorites', companyId);
  await work.db.insert(favorites).values({ companyId, seekerId, recruiterId: userId, createdAt: work.now() });
  announceFavorite(work, { companyId, seekerId });

  await notify(
    work,
    { userIds: [seekerId] },
    {
      kind: 'favorite',
      title: `${company.name} favorited you`,
      target: 'company',
      targetId: companyId,
      toggle: 'favorites',
      subject: `favorite:${companyId}`,
      quietFor: DAY,
    },
  );
}

export async function removeFavorites(work: Work, which: SQL | undefined): Promise<void> {
  for (const removed of await work.db.delete(favorites).where(which).returning())
    announceFavorite(work, removed);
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
