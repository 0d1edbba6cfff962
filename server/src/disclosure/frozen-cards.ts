import { and, eq, inArray, isNotNull, not, notExists, sql, type SQL } from 'drizzle-orm';
import { images } from '../db/images';
import { disclosures, frozenCards, profiles } from '../db/profiles';
import { scouts } from '../db/scouts';
import type { Transaction } from '../platform/context';
import type { Db } from '../platform/database/queries';
import { cardColumnsOf, hasRevealed, hidesFrom, isOpenScout, type Value } from './gate';

/** The ids of the companies that the seeker hides from, and that hold an open scout or a reveal all the same. */
export function keepersOf(seekerId: Value, now: Value) {
  return sql`select id from (
      select ${scouts.companyId} from ${scouts} where ${scouts.seekerId} = ${seekerId} and ${isOpenScout(now)}
      union
      select ${disclosures.companyId} from ${disclosures} where ${disclosures.seekerId} = ${seekerId} and ${disclosures.revokedAt} is null
    ) as holder (id) where ${hidesFrom(seekerId, sql`holder.id`)}`;
}

/**
 * For the statement that changes a public field, in which it still sees the card from before. Until the first such
 * change, the live card is what a company last saw.
 */
export function freezingCards(db: Db, whichProfiles: SQL, now: Value) {
  return db.$with('frozen').as(
    db
      .insert(frozenCards)
      .select(
        db
          .select({
            seekerId: profiles.userId,
            companyId: sql<string>`keeper.id`.as('company_id'),
            ...cardColumnsOf(profiles),
          })
          .from(profiles)
          .crossJoin(sql`lateral (${keepersOf(profiles.userId, now)}) as keeper`)
          .where(whichProfiles),
      )
      .onConflictDoNothing(),
  );
}

/** Deletes each of these photos that no profile and no frozen card has. */
async function dropUnusedPhotos({ db }: Transaction, ids: (string | null)[]): Promise<void> {
  const photoIds = ids.filter((id) => id !== null);
  if (photoIds.length === 0) return;
  const unusedBy = (table: typeof profiles | typeof frozenCards) =>
    notExists(db.select().from(table).where(eq(table.photoId, images.id)));
  await db.delete(images).where(and(inArray(images.id, photoIds), unusedBy(profiles), unusedBy(frozenCards)));
}

export async function dropFrozenCards(tx: Transaction, which: SQL | undefined): Promise<void> {
  const dropped = await tx.db.delete(frozenCards).where(which).returning({ photoId: frozenCards.photoId });
  const photoIds = dropped.map(({ photoId }) => photoId);
  await dropUnusedPhotos(tx, photoIds);
}

/** After a change that may have ended a hiding, or a company's hold on the card. */
export function thawCards(tx: Transaction, which: SQL): Promise<void> {
  const isOver = sql`${frozenCards.companyId} not in (${keepersOf(frozenCards.seekerId, tx.now())})`;
  return dropFrozenCards(tx, and(which, isOver));
}

/** After a photo has left the profile. It is kept only for the companies whose frozen card shows it. */
export async function releasePhoto(tx: Transaction, seekerId: string, photoId: string | null): Promise<void> {
  const isOwn = eq(frozenCards.seekerId, seekerId);
  const isWithheld = and(frozenCards.photoAfterAccept, not(hasRevealed(seekerId, frozenCards.companyId)));
  await thawCards(tx, isOwn);
  const withheld = await tx.db
    .select({ id: frozenCards.photoId })
    .from(frozenCards)
    .where(and(isOwn, isWithheld));
  await tx.db.update(frozenCards).set({ photoId: null }).where(and(isOwn, isWithheld));
  await dropUnusedPhotos(tx, [photoId, ...withheld.map(({ id }) => id)]);
}

export async function dropFrozenPhotos({ db }: Transaction, seekerId: string): Promise<void> {
  const photos = db
    .select({ id: frozenCards.photoId })
    .from(frozenCards)
    .where(and(eq(frozenCards.seekerId, seekerId), isNotNull(frozenCards.photoId)));
  await db.delete(images).where(inArray(images.id, photos));
}
