import { eq } from 'drizzle-orm';
import { profiles, type ProfileRow } from '../db/profiles';
import { dropFrozenPhotos, releasePhoto } from '../disclosure/frozen-cards';
import { gatedColumns, shownPhotoId } from '../disclosure/gate';
import { lockProfile } from '../disclosure/seekers';
import { partyOf, type Actor } from '../platform/access/actors';
import type { Context, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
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

const cardByCode = prepared((db) =>
  db
    .select({ owner: profiles.userId, card: gatedColumns(param('viewerId'), param('now')) })
    .from(profiles)
    .where(eq(profiles.publicCode, param('publicCode'))),
);

export async function findPhotoId(context: Context, actor: Actor, publicCode: string): Promise<string> {
  const viewerId = partyOf(actor).partyId;
  const [row] = await cardByCode(context.db).execute({ publicCode, viewerId, now: context.now() });
  const { owner, card } = found(row);
  if (actor.companyId) return found(shownPhotoId(card, actor.companyVerified === true));
  return found(owner === actor.userId ? card.photoId : null);
}
