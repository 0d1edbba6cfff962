import { eq } from 'drizzle-orm';
import { users } from '../db/accounts';
import { profiles } from '../db/profiles';
import { photoOnShow } from '../disclosure/operators';
import { notify } from '../inbox/notify';
import type { Transaction } from '../platform/context';
import { found } from '../platform/errors';
import { logAction } from '../platform/operator-log';
import { changed, rooms } from '../platform/realtime/announcements';
import { erasePhotos } from '../profiles/photos';
import { setSeekerSuspended } from '../profiles/updating';
import { explanation, type Decision } from './decision';
import { readSeekerFile } from './seeker-files';

/** Any recruiter may have the card on screen. Without its code, which a company that it hides from must not hear. */
const CARDS_CHANGED = changed(rooms.everyone, 'seekers');

/** The account, then the profile, as a deletion locks them. */
async function lockByCode({ db }: Transaction, publicCode: string) {
  const [row] = await db
    .select({ seekerId: users.id, suspended: profiles.suspended, photoId: photoOnShow })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(profiles.publicCode, publicCode))
    .for('no key update');
  return found(row);
}

function settingSuspended(suspended: boolean) {
  return async (tx: Transaction, publicCode: string, decision: Decision) => {
    const { seekerId, ...before } = await lockByCode(tx, publicCode);
    if (before.suspended !== suspended) {
      await tx.db
        .update(users)
        .set({ suspendedAt: suspended ? tx.now() : null })
        .where(eq(users.id, seekerId));
      await setSeekerSuspended(tx, seekerId, suspended);
      tx.announce(changed(rooms.user(seekerId), 'me'), CARDS_CHANGED);
      await notify(tx, { userIds: [seekerId] }, suspended ? 'seekerSuspended' : 'suspensionLifted', {
        values: explanation(tx, decision),
      });
      await logAction(tx, suspended ? 'suspendSeeker' : 'restoreSeeker', { ...decision, seekerId });
    }
    return readSeekerFile(tx, publicCode);
  };
}

export const suspendSeeker = settingSuspended(true);
export const restoreSeeker = settingSuspended(false);

export async function removePhoto(tx: Transaction, publicCode: string, decision: Decision) {
  const { seekerId, photoId } = await lockByCode(tx, publicCode);
  if (photoId) {
    await erasePhotos(tx, seekerId);
    tx.announce(CARDS_CHANGED);
    await notify(tx, { userIds: [seekerId] }, 'photoRemoved', { values: explanation(tx, decision) });
    await logAction(tx, 'removePhoto', { ...decision, seekerId });
  }
  return readSeekerFile(tx, publicCode);
}
