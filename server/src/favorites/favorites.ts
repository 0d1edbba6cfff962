import { one } from '@job-scouting/contract/changes';
import { DAY } from '@job-scouting/contract/time';
import { and, eq, exists, not, type SQL } from 'drizzle-orm';
import { deleteFavorites } from '../companies/delete-favorites';
import { companies } from '../db/companies';
import { favoriteOf, favorites } from '../db/favorites';
import { profiles } from '../db/profiles';
import { canOpenCard } from '../disclosure/gate';
import { lockSeeker } from '../disclosure/seekers';
import { FAVORITE_SUBJECT } from '../inbox/favorite-notices';
import { notify } from '../inbox/notify';
import { requireStaffed, type Recruiter } from '../platform/access/actors';
import { spend } from '../platform/access/rate-limits';
import type { Transaction } from '../platform/context';
import { only } from '../platform/errors';
import { changed, rooms } from '../platform/realtime/announcements';
import { dropInterest, hasDismissed } from './answers';

function announceHeart(tx: Transaction, companyId: string, publicCode: string, favorite: boolean) {
  const patch = { patch: 'card', publicCode, marks: { favorite } } as const;
  tx.announce(changed(rooms.company(companyId), one('favorites', publicCode), patch));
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
  const { seekerId } = await lockSeeker(tx, companyId, publicCode);
  if (await tx.db.$count(favorites, favoriteOf(companyId, seekerId))) return;
  await spend(tx, 'favorites', companyId);
  const dismissed = await hasDismissed(tx, seekerId, companyId);
  await tx.db
    .insert(favorites)
    .values({ companyId, seekerId, recruiterId: userId, seen: dismissed, createdAt: tx.now() });
  announceHeart(tx, companyId, publicCode, true);
  tx.announce(changed(rooms.user(seekerId), one('favorites', companyId)));
  if (dismissed) return;

  await notify(tx, { userIds: [seekerId] }, 'favorited', {
    values: { company: company.name },
    targetId: companyId,
    subject: FAVORITE_SUBJECT + companyId,
    quietFor: DAY,
  });
}

/** The seeker's answer stays, so that a heart removed by mistake can be put back. */
export async function removeHeart(tx: Transaction, companyId: string, publicCode: string): Promise<void> {
  const { seekerId } = await lockSeeker(tx, companyId, publicCode);
  const removed = await deleteFavorites(tx, favoriteOf(companyId, seekerId));
  if (removed) announceHeart(tx, companyId, publicCode, false);
}

function isOnShortlist({ db, now }: Transaction) {
  const openCard = and(eq(profiles.userId, favorites.seekerId), canOpenCard(favorites.companyId, now()));
  return exists(db.select({ id: profiles.userId }).from(profiles).where(openCard));
}

/** The company hears nothing of it, so it learns neither whose they were nor whether there were any. */
export async function clearHiddenFavorites(tx: Transaction, companyId: string): Promise<void> {
  const hidden = and(eq(favorites.companyId, companyId), not(isOnShortlist(tx)));
  await dropInterest(tx, hidden);
  await deleteFavorites(tx, hidden);
}

/**
 * For a block or a deletion. Only a company that still lists
 * the seeker is told, so call this before the card closes.
 */
export async function removeFavorites(tx: Transaction, which: SQL | undefined): Promise<void> {
  const listing = await tx.db
    .selectDistinct({ id: favorites.companyId })
    .from(favorites)
    .where(and(which, isOnShortlist(tx)));
  await deleteFavorites(tx, which);
  const companyRooms = listing.map(({ id }) => rooms.company(id));
  tx.announce(changed(companyRooms, 'favorites', 'seekers'));
}
