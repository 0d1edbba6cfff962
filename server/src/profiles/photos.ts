import { eq, sql } from 'drizzle-orm';
import { profiles, type ProfileRow } from '../db/profiles';
import { dropFrozenPhotos, releasePhoto } from '../disclosure/frozen-cards';
import { gatedColumns, shownPhotoId } from '../disclosure/gate';
import { lockProfile } from '../disclosure/seekers';
import { partyOf, type Actor } from '../platform/access/actors';
import type { Context, Transaction } from '../platform/context';
import { batchedLookUp, opaqueParam, param } from '../platform/database/queries';
import { found } from '../platform/errors';
import { replaceImage } from '../platform/images/store';
import { updateProfile } from './updating';

export async function setPhoto(tx: Transaction, before: ProfileRow, photo: Buffer | null): Promise<void> {
  await updateProfile(tx, before, { photoId: await replaceImage(tx, null, photo) });
  await releasePhoto(tx, before.userId, before.photoId);
}

/** For the operators: no company keeps an earlier photo either. */
export async function erasePhotos(tx: Transaction, userId: string): Promise<void> {
  await setPhoto(tx, await lockProfile(tx, userId), null);
  await dropFrozenPhotos(tx, userId);
}

/** A key is a viewer's id and a public code, with a space between. */
const cardFor = batchedLookUp((db) =>
  db
    .select({
      key: sql<string>`asked.key`,
      owner: profiles.userId,
      card: gatedColumns(sql`split_part(asked.key, ' ', 1)::uuid`, param('now')),
    })
    .from(profiles)
    .innerJoin(
      sql`unnest(${opaqueParam('keys', 'text[]')}) as asked (key)`,
      eq(profiles.publicCode, sql`split_part(asked.key, ' ', 2)`),
    ),
);

export async function findPhotoId(context: Context, actor: Actor, publicCode: string): Promise<string> {
  const { owner, card } = found(await cardFor(context, `${partyOf(actor).partyId} ${publicCode}`));
  if (actor.companyId) return found(shownPhotoId(card, actor.companyVerified === true));
  return found(owner === actor.userId ? card.photoId : null);
}
